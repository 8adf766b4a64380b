import { computeDistance } from '@/src/chemistry/geometry';
import type { Potential } from '@/src/potential/potential';

import { computeEnergy, readFragment, relaxFragment } from './fragments';
import { checkErrorLimit, type Score } from './score';

const MAX_BARRIER_EV = 0.05;
const STEP_ANGSTROM = 0.05;
const END_DISTANCE_ANGSTROM = 4.5;
/** The radicals join at the first two atoms of their product. */
const PRODUCTS = {
  '2 NO₂': '[N+]([N+](=O)[O-])(=O)[O-]',
  '2 CH₃': '[CH3][CH3]',
  '2 NH₂': '[NH2][NH2]',
  'CH₃ + OH': '[CH3][OH]',
  'CH₃ + Cl': '[CH3][Cl]',
  'CH₃ + NO₂': '[CH3][N+](=O)[O-]',
};

/** Checks that two radicals meet no barrier along the relaxed scan of their new bond. */
export function scoreAssociations(potential: Potential): Score {
  const results = Object.entries(PRODUCTS).map(([name, smiles]) =>
    checkErrorLimit(`Barrier of ${name}, eV`, computeBarrier(potential, smiles), MAX_BARRIER_EV)
  );
  return { results, details: [] };
}

/** Returns the largest fall of the energy on the way out, which is a rise on the way in. */
function computeBarrier(potential: Potential, smiles: string): number {
  let fragment = relaxFragment(potential, readFragment(smiles));
  let peakEnergy = -Infinity;
  let barrier = 0;
  const bondLength = computeDistance(fragment.structure.positions, 0, 1);
  for (let value = bondLength; value < END_DISTANCE_ANGSTROM; value += STEP_ANGSTROM) {
    fragment = relaxFragment(potential, fragment, {
      constraints: [{ atomIndices: [0, 1], value }],
    });
    const energy = computeEnergy(potential, fragment);
    peakEnergy = Math.max(peakEnergy, energy);
    barrier = Math.max(barrier, peakEnergy - energy);
  }
  return barrier;
}
