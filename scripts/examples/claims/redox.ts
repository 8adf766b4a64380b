import { requireLasting, requireLastingSpecies, type Claim } from '../claim';
import { createMixtureControl, createTemperatureControl } from '../controls';
import { listAtoms, listAtomsNear } from '../measurements';
import type { Snapshot } from '../snapshots';

/** In Å. */
const MAX_C_O_LENGTH = 1.7;
const MAX_ION_PAIR_LENGTH = 3.2;

function countOxidizedCarbons(snapshot: Snapshot): number {
  return listAtoms(snapshot, 'C').filter(
    carbon => listAtomsNear(snapshot, carbon, 'O', MAX_C_O_LENGTH).length > 0
  ).length;
}

function isEveryNonMetalInSalt(snapshot: Snapshot): boolean {
  return snapshot.elements.every(
    (element, index) =>
      element === 'Na' ||
      (listAtomsNear(snapshot, index, element, MAX_ION_PAIR_LENGTH).length === 0 &&
        listAtomsNear(snapshot, index, 'Na', MAX_ION_PAIR_LENGTH).length > 0)
  );
}

export const REDOX_CLAIMS: Record<string, Claim> = {
  'water-formation': {
    statement: 'At least 7 of the 13 O atoms are in H₂O',
    durationPs: 40,
    isSatisfied: requireLastingSpecies({ H2O: 7 }),
    control: createTemperatureControl(300),
  },
  'methane-burning': {
    statement: 'Two of the three C atoms bind O, beside at least four H₂O',
    durationPs: 40,
    isSatisfied: requireLasting(
      snapshot => countOxidizedCarbons(snapshot) >= 2 && (snapshot.species.H2O ?? 0) >= 4
    ),
    control: createTemperatureControl(300),
  },
  'sodium-chlorine': {
    statement: 'Every atom of the gas has left its partner and binds Na',
    durationPs: 5,
    isSatisfied: requireLasting(isEveryNonMetalInSalt),
    control: createMixtureControl(['sodium', 'sodium', 'nitrogen'], 2),
  },
  'sodium-in-water': {
    statement: 'H₂ and two hydroxides form',
    durationPs: 30,
    isSatisfied: requireLasting(
      ({ species: { H2 = 0, HO = 0, HNaO = 0 } }) => H2 >= 1 && HO + HNaO >= 2
    ),
    control: createMixtureControl(['water'], 6),
  },
};
