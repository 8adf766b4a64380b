import { computeDistance } from '@/src/chemistry/geometry';
import { computeMean } from '@/src/simulation/statistics';

import { requireEvent, requireSpecies, type Claim } from '../claim';
import { listAtoms, listAtomsNear } from '../measurements';
import type { Snapshot } from '../snapshots';

/** In Å. A proton that two O atoms share is 1.2 Å from each. */
const MAX_O_H_LENGTH = 1.1;

function countTransferredProtons(snapshot: Snapshot, initial: Snapshot): number {
  return listAtoms(snapshot, 'H').filter(hydrogen =>
    listAtomsNear(snapshot, hydrogen, 'O', MAX_O_H_LENGTH).some(
      oxygen => computeDistance(initial.positions, hydrogen, oxygen) > 1.3
    )
  ).length;
}

/** Returns how much nearer to the ion, in Å, its three nearest H atoms are than its three nearest O. */
function computeShellOffset(snapshot: Snapshot, ionIndex: number): number {
  const [oxygenDistance, hydrogenDistance] = (['O', 'H'] as const).map(element => {
    const distances = listAtoms(snapshot, element).map(index =>
      computeDistance(snapshot.positions, ionIndex, index)
    );
    return computeMean(distances.sort((a, b) => a - b).slice(0, 3));
  });
  return oxygenDistance - hydrogenDistance;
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
    statement: 'On average, O is nearest to Na⁺ and H to Cl⁻, by over 0.3 Å',
    durationPs: 1,
    isSatisfied: snapshots => {
      const run = [...snapshots];
      const [sodiumOffset, chlorideOffset] = [0, 1].map(ionIndex =>
        computeMean(run.map(snapshot => computeShellOffset(snapshot, ionIndex)))
      );
      return sodiumOffset < -0.3 && chlorideOffset > 0.3;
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
