import type { Structure } from '@/src/chemistry/structure';
import type { Potential } from '@/src/potential/potential';
import { computeMaxNorm } from '@/src/simulation/vectorArrays';

import type { Evaluation } from './protocol';

/** Evaluates the potential once. Throws when the energy or a force is not finite. */
export function evaluateStructure(
  potential: Potential,
  structure: Structure,
  charge: number
): Evaluation {
  const result = potential.evaluate(structure.elements, structure.positions, charge);
  const { energy, forces, partialCharges } = result;
  const maxForce = computeMaxNorm(forces);
  if (!Number.isFinite(energy + maxForce)) {
    throw new RangeError(`energy and maxForce must be finite, got ${energy} and ${maxForce}`);
  }
  return { energyEv: energy, forces, maxForce, partialCharges };
}
