import { computeDistance } from '@/src/chemistry/geometry';

import { requireIntactRun, requireThroughout, type Claim } from '../claim';
import { createRemovalControl, createTemperatureControl } from '../controls';
import { hasBondTurned, isPlanarOnAverage } from '../measurements';

/** In Å, from H to its acceptor. */
const MAX_HYDROGEN_BOND_LENGTH = 2.6;

// Each list of atom indices is a hydrogen bond or a dihedral angle.
const BASE_PAIR_HYDROGEN_BONDS = [
  [25, 9],
  [15, 23],
  [11, 22],
];
const CAFFEINE_RING_DIHEDRALS = [
  [1, 2, 3, 4],
  [4, 5, 6, 8],
  [8, 10, 12, 4],
];
const CAFFEINE_METHYL_DIHEDRALS = [
  [14, 0, 1, 2],
  [18, 9, 8, 6],
  [21, 13, 12, 4],
];
const CYSTEINE_DIHEDRALS = [
  [0, 1, 2, 3],
  [0, 1, 4, 5],
  [1, 2, 3, 12],
];

export const BIOCHEMISTRY_CLAIMS: Record<string, Claim> = {
  'dna-base-pair': {
    statement: 'All three hydrogen bonds hold',
    durationPs: 2,
    isSatisfied: requireThroughout(({ positions }) =>
      BASE_PAIR_HYDROGEN_BONDS.every(
        ([a, b]) => computeDistance(positions, a, b) < MAX_HYDROGEN_BOND_LENGTH
      )
    ),
    control: createTemperatureControl(1500),
  },
  zwitterion: {
    statement: 'Glycine keeps its NH₃⁺ and COO⁻',
    durationPs: 3,
    isSatisfied: requireThroughout(({ molecules }) =>
      molecules.some(({ label }) => label === 'NH₃⁺CH₂COO⁻')
    ),
    control: createRemovalControl('H₂O'),
  },
  cysteine: {
    statement: 'A single bond turns over 60°',
    durationPs: 2,
    isSatisfied: requireIntactRun(run => hasBondTurned(run, CYSTEINE_DIHEDRALS, 60)),
    control: createTemperatureControl(30),
  },
  caffeine: {
    statement: 'Ring dihedrals average 0 ± 3°, and a methyl group turns over 120°',
    durationPs: 2,
    isSatisfied: requireIntactRun(
      run =>
        isPlanarOnAverage(run, CAFFEINE_RING_DIHEDRALS) &&
        hasBondTurned(run, CAFFEINE_METHYL_DIHEDRALS, 120)
    ),
    control: createTemperatureControl(10),
  },
};
