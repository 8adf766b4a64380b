import type { ElementSymbol } from '@/src/chemistry/elements';
import { computeAngleDegrees, computeDistance } from '@/src/chemistry/geometry';
import { computeMean } from '@/src/simulation/statistics';

import { requireEvent, requireSpecies, type Claim } from '../claim';
import { listAtoms, listAtomsNear } from '../measurements';
import type { Snapshot } from '../snapshots';

// In Å. A proton that two O atoms share is 1.2 Å from each.
const MAX_O_H_LENGTH = 1.1;
const MIN_HYDROGEN_BOND_LENGTH = 1.3;

function countTransferredProtons(snapshot: Snapshot, initial: Snapshot): number {
  return listAtoms(snapshot, 'H').filter(hydrogen =>
    listAtomsNear(snapshot, hydrogen, 'O', MAX_O_H_LENGTH).some(
      oxygen => computeDistance(initial.positions, hydrogen, oxygen) > MIN_HYDROGEN_BOND_LENGTH
    )
  ).length;
}

/** Returns the ion–O–H angles in degrees of each H₂O whose O is within `radius` Å of the ion. */
function listShellAngles(snapshot: Snapshot, ion: ElementSymbol, radius: number): number[][] {
  const [ionIndex] = listAtoms(snapshot, ion);
  return listAtomsNear(snapshot, ionIndex, 'O', radius)
    .map(oxygen =>
      listAtomsNear(snapshot, oxygen, 'H', MIN_HYDROGEN_BOND_LENGTH).map(hydrogen =>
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

export const ION_CLAIMS: Record<string, Claim> = {
  'proton-hopping': {
    statement: 'A proton moves to another O',
    durationPs: 5,
    isSatisfied: requireEvent(
      (snapshot, initial) => countTransferredProtons(snapshot, initial) > 0
    ),
  },
  'salt-in-water': {
    statement: 'After 1.5 ps, most adjacent H₂O face Na⁺ with O and Cl⁻ with H',
    durationPs: 3,
    isSatisfied: snapshots => {
      // The initial structure is already oriented, so only the second half of the run counts.
      const run = [...snapshots];
      return areBothShellsOriented(run.slice(Math.floor(run.length / 2)));
    },
  },
  neutralisation: {
    statement: 'Only H₂O is left',
    durationPs: 0.85,
    isSatisfied: requireSpecies({ H2O: 4 }),
  },
  ammonium: {
    statement: 'NH₄⁺ and H₂O form',
    durationPs: 0.85,
    isSatisfied: requireSpecies({ H4N: 1, H2O: 1 }),
  },
  'lithium-hydration': {
    statement: 'At least four intact H₂O have their O within 2.4 Å of Li⁺',
    durationPs: 5,
    isSatisfied: requireEvent(
      snapshot => snapshot.species.H2O === 6 && listAtomsNear(snapshot, 0, 'O', 2.4).length >= 4
    ),
  },
};
