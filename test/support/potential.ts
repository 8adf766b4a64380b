import type { ElementSymbol } from '@/src/chemistry/elements';
import { createStructure, type AtomRow, type Structure } from '@/src/chemistry/structure';
import { createNeuralPotential } from '@/src/potential/neuralPotential';
import type { Constraint } from '@/src/simulation/constraints';
import { relaxStructure as runRelaxation } from '@/src/simulation/relaxStructure';

const FORCE_TOLERANCE = 0.002;

export const NEURAL_POTENTIAL = createNeuralPotential();

export const ETHANOL = createStructure([
  ['C', 1.17, -0.4, 0],
  ['C', 0, 0.56, 0],
  ['O', -1.19, -0.23, 0],
  ['H', -1.95, 0.38, 0],
  ['H', 0.04, 1.21, 0.89],
  ['H', 0.04, 1.21, -0.89],
  ['H', 2.12, 0.14, 0],
  ['H', 1.13, -1.04, 0.89],
  ['H', 1.13, -1.04, -0.89],
]);

export function computeEnergy({ elements, positions }: Structure, charge = 0): number {
  return NEURAL_POTENTIAL.evaluate(elements, positions, charge).energy;
}

/** Converges to a far smaller force than the app's Relax, or throws. */
export function relaxStructure(
  structure: Structure,
  charge = 0,
  constraints: readonly Constraint[] = []
): Structure {
  const options = { charge, constraints, forceTolerance: FORCE_TOLERANCE };
  const { status, state } = runRelaxation(NEURAL_POTENTIAL, structure, options);
  if (status !== 'converged') {
    throw new Error(`status must be "converged", got "${status}" with maxForce ${state.maxForce}`);
  }
  return { elements: structure.elements, positions: state.positions };
}

/** Returns `center` above three ligands, with bond angles of about 112°. */
export function createPyramid(
  center: ElementSymbol,
  ligand: ElementSymbol,
  bondLength: number
): Structure {
  const ligands = [0, 1, 2].map((index): AtomRow => {
    const angle = (2 * Math.PI * index) / 3;
    const radius = 0.957 * bondLength;
    return [ligand, radius * Math.cos(angle), radius * Math.sin(angle), -0.29 * bondLength];
  });
  return createStructure([[center, 0, 0, 0], ...ligands]);
}

export function expectBetween(value: number, min: number, max: number): void {
  expect(value).toBeGreaterThanOrEqual(min);
  expect(value).toBeLessThanOrEqual(max);
}
