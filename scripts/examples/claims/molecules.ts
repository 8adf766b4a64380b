import {
  computeAngleDegrees,
  computeDihedralDegrees,
  computeDistance,
} from '@/src/chemistry/geometry';
import { computeMean } from '@/src/simulation/statistics';

import { requireIntactRun, type Claim } from '../claim';
import { listAtoms, listAtomsNear } from '../measurements';
import type { Snapshot } from '../snapshots';

// Each list of atom indices is a bond, an angle or a dihedral angle.
const BENZENE_DIHEDRALS = [0, 1, 2, 3, 4, 5].map(start =>
  [0, 1, 2, 3].map(offset => (start + offset) % 6)
);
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
const SI_O_SI_ANGLE = [1, 4, 5];
const C_SI_C_ANGLES = [
  [0, 1, 2],
  [0, 1, 3],
  [2, 1, 3],
  [6, 5, 7],
  [6, 5, 8],
  [7, 5, 8],
];
const PHOSPHORUS_ANGLES = [
  [0, 1, 2],
  [1, 2, 3],
  [2, 3, 0],
  [3, 0, 1],
];
/** Atom 0 is S, and F atom n + 3 is opposite F atom n. */
const FLUORINE_INDICES = [1, 2, 3, 4, 5, 6];
const SF6_RIGHT_ANGLES = FLUORINE_INDICES.flatMap(a =>
  FLUORINE_INDICES.filter(b => b > a && b !== a + 3).map(b => [a, 0, b])
);

function listLengths(run: Snapshot[], [a, b]: number[]): number[] {
  return run.map(({ positions }) => computeDistance(positions, a, b));
}

function listAngles(run: Snapshot[], [a, b, c]: number[]): number[] {
  return run.map(({ positions }) => computeAngleDegrees(positions, a, b, c));
}

function listDihedrals(run: Snapshot[], atomIndices: number[]): number[] {
  return run.map(snapshot => computeDihedralDegrees(snapshot.positions, atomIndices));
}

function computeSpan(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

function computeMeanSpan(run: Snapshot[], angles: number[][]): number {
  return computeMean(angles.map(angle => computeSpan(listAngles(run, angle))));
}

function hasMeanAngles(run: Snapshot[], angles: number[][], expectedDegrees: number): boolean {
  return angles.every(angle => Math.abs(computeMean(listAngles(run, angle)) - expectedDegrees) < 3);
}

function isPlanarOnAverage(run: Snapshot[], dihedrals: number[][]): boolean {
  return dihedrals.every(dihedral => Math.abs(computeMean(listDihedrals(run, dihedral))) < 3);
}

/** Magnitudes have no jump at ±180°, and never overstate a rotation. */
function hasBondTurned(run: Snapshot[], dihedrals: number[][], minDegrees: number): boolean {
  return dihedrals.some(
    dihedral => computeSpan(listDihedrals(run, dihedral).map(Math.abs)) > minDegrees
  );
}

export const MOLECULE_CLAIMS: Record<string, Claim> = {
  caffeine: {
    statement: 'Ring dihedrals average 0 ± 3°, and a methyl group turns over 120°',
    durationPs: 2,
    isSatisfied: requireIntactRun(
      run =>
        isPlanarOnAverage(run, CAFFEINE_RING_DIHEDRALS) &&
        hasBondTurned(run, CAFFEINE_METHYL_DIHEDRALS, 120)
    ),
  },
  benzene: {
    statement: 'Mean C–C lengths agree within 0.02 Å, and ring dihedrals average 0 ± 3°',
    durationPs: 1,
    isSatisfied: requireIntactRun(
      run =>
        computeSpan(BENZENE_DIHEDRALS.map(([a, b]) => computeMean(listLengths(run, [a, b])))) <
          0.02 && isPlanarOnAverage(run, BENZENE_DIHEDRALS)
    ),
  },
  'water-drop': {
    statement: 'Every H₂O keeps a neighbour within 4 Å',
    durationPs: 0.5,
    isSatisfied: requireIntactRun(run =>
      run.every(snapshot =>
        listAtoms(snapshot, 'O').every(oxygen => listAtomsNear(snapshot, oxygen, 'O', 4).length > 0)
      )
    ),
  },
  cysteine: {
    statement: 'A single bond turns over 60°',
    durationPs: 2,
    isSatisfied: requireIntactRun(run => hasBondTurned(run, CYSTEINE_DIHEDRALS, 60)),
  },
  silicone: {
    statement: 'The Si–O–Si angle’s range is over 1.3 times that of a C–Si–C angle',
    durationPs: 5,
    isSatisfied: requireIntactRun(
      run => computeMeanSpan(run, [SI_O_SI_ANGLE]) > 1.3 * computeMeanSpan(run, C_SI_C_ANGLES)
    ),
  },
  'white-phosphorus': {
    statement: 'P–P–P angles average 60 ± 3°',
    durationPs: 2,
    isSatisfied: requireIntactRun(run => hasMeanAngles(run, PHOSPHORUS_ANGLES, 60)),
  },
  'sulfur-hexafluoride': {
    statement: 'The twelve angles between adjacent bonds average 90 ± 3°',
    durationPs: 2,
    isSatisfied: requireIntactRun(run => hasMeanAngles(run, SF6_RIGHT_ANGLES, 90)),
  },
};
