import { computeAngleDegrees, computeDihedralDegrees } from '@/src/chemistry/geometry';
import { computeMean } from '@/src/simulation/statistics';

import {
  requireChanges,
  requireIntactRun,
  requireLasting,
  requireThroughout,
  type Claim,
  type RunPredicate,
} from '../claim';
import { createMixtureControl, createTemperatureControl } from '../controls';
import { computePyramidVolume, computeSpan, listBondAngles } from '../measurements';
import type { Snapshot } from '../snapshots';

/** The ideal bond angles in degrees, by Hill formula. */
const IDEAL_ANGLES: Partial<Record<string, number[]>> = {
  CO2: [180],
  BF3: [120],
  CH4: [109.5],
  F5P: [90, 120, 180],
  F6S: [90, 180],
  P4: [60],
};
/** In Å³: half that of relaxed NH₃. */
const MIN_PYRAMID_VOLUME = 0.07;

// Each list of atom indices is an angle or a dihedral angle.
const HEXANE_DIHEDRALS = [0, 1, 2].map(start => [start, start + 1, start + 2, start + 3]);
const SI_O_SI_ANGLE = [1, 4, 5];
const C_SI_C_ANGLES = [
  [0, 1, 2],
  [0, 1, 3],
  [2, 1, 3],
  [6, 5, 7],
  [6, 5, 8],
  [7, 5, 8],
];

function requireIdealAngles(toleranceDegrees: number): RunPredicate {
  return requireThroughout(snapshot =>
    snapshot.molecules.every(molecule =>
      listBondAngles(snapshot, molecule).every(angle =>
        IDEAL_ANGLES[molecule.formula]?.some(ideal => Math.abs(angle - ideal) < toleranceDegrees)
      )
    )
  );
}

/** Returns whether each molecule's mean bond angle is over 1° below that of the previous one. */
function areAnglesDescending(run: Snapshot[]): boolean {
  const meanAngles = run[0].molecules.map(molecule =>
    computeMean(run.flatMap(snapshot => listBondAngles(snapshot, molecule)))
  );
  return meanAngles.slice(1).every((angle, index) => angle < meanAngles[index] - 1);
}

/** Returns the side of its H atoms that the N atom of NH₃ is on, or null while it is nearly flat. */
function getPyramidSide(snapshot: Snapshot): number | null {
  const volume = computePyramidVolume(snapshot);
  return 'H3N' in snapshot.species && Math.abs(volume) > MIN_PYRAMID_VOLUME
    ? Math.sign(volume)
    : null;
}

function computeAngleSpan(run: Snapshot[], [a, b, c]: number[]): number {
  return computeSpan(run.map(({ positions }) => computeAngleDegrees(positions, a, b, c)));
}

export const SHAPE_CLAIMS: Record<string, Claim> = {
  'vsepr-shapes': {
    statement: 'Every bond angle stays within 15° of its ideal',
    durationPs: 0.85,
    isSatisfied: requireIdealAngles(15),
    control: createTemperatureControl(3000),
  },
  'lone-pairs': {
    statement: 'The mean bond angle falls by over 1° from each molecule to the next',
    durationPs: 0.85,
    isSatisfied: requireIntactRun(areAnglesDescending),
    control: createMixtureControl(['methane', 'borane', 'carbon dioxide']),
  },
  'sulfur-hexafluoride': {
    statement: 'Every bond angle stays within 10° of 90° or 180°',
    durationPs: 2,
    isSatisfied: requireIdealAngles(10),
    control: createTemperatureControl(3000),
  },
  'white-phosphorus': {
    statement: 'Every bond angle stays within 5° of 60°',
    durationPs: 2,
    isSatisfied: requireIdealAngles(5),
    control: createTemperatureControl(3000),
  },
  'ammonia-inversion': {
    statement: 'The intact pyramid inverts five times',
    durationPs: 5,
    isSatisfied: requireChanges(5, getPyramidSide),
    control: createTemperatureControl(100),
  },
  'hexane-twisting': {
    statement: 'The intact chain leaves its zigzag, and keeps at least one gauche bond',
    durationPs: 5,
    isSatisfied: requireLasting(
      ({ species, positions }) =>
        'C6H14' in species &&
        HEXANE_DIHEDRALS.some(
          dihedral => Math.abs(computeDihedralDegrees(positions, dihedral)) < 120
        )
    ),
    control: createTemperatureControl(100),
  },
  silicone: {
    statement: 'The Si–O–Si angle ranges over 30°, and 1.3 times as far as a C–Si–C angle',
    durationPs: 3,
    isSatisfied: requireIntactRun(run => {
      const carbonSpan = computeMean(C_SI_C_ANGLES.map(angle => computeAngleSpan(run, angle)));
      return computeAngleSpan(run, SI_O_SI_ANGLE) > Math.max(30, 1.3 * carbonSpan);
    }),
    control: createTemperatureControl(10),
  },
};
