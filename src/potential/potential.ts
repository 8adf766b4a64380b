export interface PotentialResult {
  /** Potential energy in eV. Free neutral atoms have 0 eV. */
  energy: number;
  /** Forces in eV/Å, 3N. */
  forces: Float64Array;
  /** Atomic charges in units of e, N. They sum to the total charge. */
  partialCharges: Float64Array;
}

/** An interatomic potential: the only thing that the simulation knows about the model. */
export interface Potential {
  /**
   * Evaluates `positions` (Å, 3N) at total `charge`. Writes into `output` when given, so that a
   * step allocates nothing; otherwise returns a new result.
   */
  evaluate(
    elements: readonly string[],
    positions: Float64Array,
    charge: number,
    output?: PotentialResult
  ): PotentialResult;
}

export function createPotentialResult(atomCount: number): PotentialResult {
  return {
    energy: 0,
    forces: new Float64Array(3 * atomCount),
    partialCharges: new Float64Array(atomCount),
  };
}
