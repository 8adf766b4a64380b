import { createStructure } from '@/src/chemistry/structure';
import type { Potential } from '@/src/potential/potential';

/** The number of evaluations between two checks. */
export const CHECK_INTERVAL = 250;

/** In eV and eV/Å: far above the rounding differences between engines. */
const TOLERANCE = 0.01;

/** Chloride beside bromomethane, with no symmetry that would cancel an error. */
export const REFERENCE_STRUCTURE = createStructure([
  ['C', 0, 0, 0],
  ['H', 1.03, 0, -0.33],
  ['H', -0.52, 0.89, -0.33],
  ['H', -0.52, -0.89, -0.33],
  ['Br', 0, 0, 1.98],
  ['Cl', 0.2, 0.1, -3.1],
]);
export const REFERENCE_CHARGE = -1;

/** Returns the energy of `REFERENCE_STRUCTURE`, followed by its force components. */
export function computeReferenceValues(potential: Potential): number[] {
  const { elements, positions } = REFERENCE_STRUCTURE;
  const { energy, forces } = potential.evaluate(elements, positions, REFERENCE_CHARGE);
  return [energy, ...forces];
}

export function matchesReference(potential: Potential, expectedValues: readonly number[]): boolean {
  return computeReferenceValues(potential).every(
    (value, index) => Math.abs(value - expectedValues[index]) < TOLERANCE
  );
}

/**
 * Returns `potential` with a reference check after every `CHECK_INTERVAL` evaluations. An engine
 * recompiles hot code at any time, and WebKit's optimising tier has miscompiled SIMD.
 */
export function addPeriodicCheck(
  potential: Potential,
  expectedValues: readonly number[],
  onMismatch: () => void
): Potential {
  let evaluationCount = 0;
  return {
    evaluate(elements, positions, charge, output) {
      evaluationCount++;
      if (evaluationCount % CHECK_INTERVAL === 0 && !matchesReference(potential, expectedValues)) {
        onMismatch();
      }
      return potential.evaluate(elements, positions, charge, output);
    },
  };
}
