import type { ElementSymbol } from '@/src/chemistry/elements';
import { computeAngleDegrees, computeDistance } from '@/src/chemistry/geometry';
import { computeMean } from '@/src/simulation/statistics';

import {
  requireIntactRun,
  requireLasting,
  requireLastingSpecies,
  requireThroughout,
  type Claim,
} from '../claim';
import { createMixtureControl, createTemperatureControl } from '../controls';
import {
  computeKeptContactFraction,
  computeSpan,
  isPlanarOnAverage,
  listAtoms,
  listAtomsNear,
} from '../measurements';
import type { Snapshot } from '../snapshots';

/** In Å. */
const MAX_O_H_LENGTH = 1.3;
/** The atom indices of each dihedral of a ring of atoms 0 to 5. */
const RING_DIHEDRALS = [0, 1, 2, 3, 4, 5].map(start =>
  [0, 1, 2, 3].map(offset => (start + offset) % 6)
);

/** Returns the ion–O–H angles in degrees of each H₂O whose O is within `radius` Å of the ion. */
function listShellAngles(snapshot: Snapshot, ion: ElementSymbol, radius: number): number[][] {
  const [ionIndex] = listAtoms(snapshot, ion);
  return listAtomsNear(snapshot, ionIndex, 'O', radius)
    .map(oxygen =>
      listAtomsNear(snapshot, oxygen, 'H', MAX_O_H_LENGTH).map(hydrogen =>
        computeAngleDegrees(snapshot.positions, ionIndex, oxygen, hydrogen)
      )
    )
    .filter(angles => angles.length === 2);
}

/**
 * Returns whether, on average, over half of the H₂O in an ion's shell are oriented, and at least
 * two. `shells` has one list of flags per snapshot.
 */
function isShellOriented(shells: boolean[][]): boolean {
  const shellSize = computeMean(shells.map(shell => shell.length));
  const orientedCount = computeMean(shells.map(shell => shell.filter(Boolean).length));
  return orientedCount >= 2 && orientedCount > shellSize / 2;
}

/** Of randomly oriented H₂O, 21% meet the condition for Na⁺ and 13% that for Cl⁻. */
function areBothShellsOriented(run: Snapshot[]): boolean {
  const sodiumShells = run.map(snapshot =>
    listShellAngles(snapshot, 'Na', 3).map(angles => Math.min(...angles) > 90)
  );
  const chlorideShells = run.map(snapshot =>
    listShellAngles(snapshot, 'Cl', 3.6).map(angles => Math.min(...angles) < 30)
  );
  return isShellOriented(sodiumShells) && isShellOriented(chlorideShells);
}

function listMeanRingLengths(run: Snapshot[]): number[] {
  return RING_DIHEDRALS.map(([a, b]) =>
    computeMean(run.map(({ positions }) => computeDistance(positions, a, b)))
  );
}

export const BONDING_CLAIMS: Record<string, Claim> = {
  'salt-crystal': {
    statement: 'Over 95% of the initial Na–Cl contacts remain',
    durationPs: 2,
    isSatisfied: requireThroughout(
      (snapshot, initial) => computeKeptContactFraction(snapshot, initial, ['Na', 'Cl']) > 0.95
    ),
    control: createTemperatureControl(2000),
  },
  'weak-bonds': {
    statement: 'Two free I atoms appear beside three intact N₂',
    durationPs: 70,
    isSatisfied: requireLastingSpecies({ I: 2, N2: 3 }),
    control: createTemperatureControl(1000),
  },
  'salt-in-water': {
    statement: 'After 1 ps, most adjacent H₂O face Na⁺ with O and Cl⁻ with H',
    durationPs: 2,
    isSatisfied: snapshots => {
      // The initial structure is already oriented, so only the second half of the run counts.
      const run = [...snapshots];
      return areBothShellsOriented(run.slice(run.length / 2));
    },
    control: createTemperatureControl(2000),
  },
  'lithium-hydration': {
    statement: 'At least four intact H₂O have their O within 2.4 Å of Li⁺',
    durationPs: 5,
    isSatisfied: requireLasting(
      snapshot => snapshot.species.H2O === 6 && listAtomsNear(snapshot, 0, 'O', 2.4).length >= 4
    ),
    control: createTemperatureControl(3000),
  },
  benzene: {
    statement: 'Mean C–C lengths agree within 0.02 Å, and ring dihedrals average 0 ± 3°',
    durationPs: 1,
    isSatisfied: requireIntactRun(
      run => computeSpan(listMeanRingLengths(run)) < 0.02 && isPlanarOnAverage(run, RING_DIHEDRALS)
    ),
    control: createMixtureControl(['cyclohexane']),
  },
};
