import { computeDihedralDegrees } from '@/src/chemistry/geometry';
import { computeMean } from '@/src/simulation/statistics';

import { requireEvent, requireSpecies, type Claim } from '../claim';
import { isPyramidInverted, listAtoms, listAtomsNear } from '../measurements';
import type { Snapshot } from '../snapshots';

/** In Å. */
const MAX_NA_CL_CONTACT_LENGTH = 3.3;
const HEXANE_DIHEDRALS = [0, 1, 2].map(start => [start, start + 1, start + 2, start + 3]);

/** Returns the fraction of the Na–Cl contacts in `snapshot` that `initial` does not have. */
function computeNewContactFraction(snapshot: Snapshot, initial: Snapshot): number {
  const isContactNew = listAtoms(snapshot, 'Na').flatMap(sodium => {
    const initialNeighbors = listAtomsNear(initial, sodium, 'Cl', MAX_NA_CL_CONTACT_LENGTH);
    return listAtomsNear(snapshot, sodium, 'Cl', MAX_NA_CL_CONTACT_LENGTH).map(
      index => !initialNeighbors.includes(index)
    );
  });
  return computeMean(isContactNew.map(Number));
}

export const HEAT_CLAIMS: Record<string, Claim> = {
  'evaporating-drop': {
    statement: 'Two intact H₂O are over 6 Å from all others',
    durationPs: 5,
    isSatisfied: requireEvent(
      (snapshot, initial) =>
        snapshot.species.H2O === initial.species.H2O &&
        listAtoms(snapshot, 'O').filter(
          oxygen => listAtomsNear(snapshot, oxygen, 'O', 6).length === 0
        ).length >= 2
    ),
  },
  'melting-salt': {
    statement: 'A quarter of the Na–Cl contacts are new',
    durationPs: 10,
    isSatisfied: requireEvent(
      (snapshot, initial) => computeNewContactFraction(snapshot, initial) >= 0.25
    ),
  },
  'weak-bonds': {
    statement: 'A free I atom appears beside four intact N₂',
    durationPs: 80,
    isSatisfied: requireSpecies({ I: 1, N2: 4 }),
  },
  'peroxide-splitting': {
    statement: 'Two H₂O and one O₂ form',
    durationPs: 40,
    isSatisfied: requireSpecies({ H2O: 2, O2: 1 }),
  },
  'ammonia-inversion': {
    statement: 'The intact pyramid inverts',
    durationPs: 5,
    isSatisfied: requireEvent(
      (snapshot, initial) => 'H3N' in snapshot.species && isPyramidInverted(snapshot, initial)
    ),
  },
  'hexane-twisting': {
    statement: 'A bond of the intact chain turns from anti to gauche',
    durationPs: 5,
    isSatisfied: requireEvent(
      snapshot =>
        'C6H14' in snapshot.species &&
        HEXANE_DIHEDRALS.some(
          dihedral => Math.abs(computeDihedralDegrees(snapshot.positions, dihedral)) < 90
        )
    ),
  },
};
