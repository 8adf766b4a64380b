import { computeDistance } from '@/src/chemistry/geometry';

import {
  requireAll,
  requireLasting,
  requireLastingSpecies,
  requireThroughout,
  type Claim,
} from '../claim';
import { createMixtureControl, createRemovalControl, createTemperatureControl } from '../controls';
import { listAtoms, listAtomsNear } from '../measurements';
import type { Snapshot } from '../snapshots';

// In Å. A proton that two O atoms share is 1.2 Å from each.
const MAX_O_H_LENGTH = 1.15;
const MIN_HYDROGEN_BOND_LENGTH = 1.3;

function countTransferredProtons(snapshot: Snapshot, initial: Snapshot): number {
  return listAtoms(snapshot, 'H').filter(hydrogen =>
    listAtomsNear(snapshot, hydrogen, 'O', MAX_O_H_LENGTH).some(
      oxygen => computeDistance(initial.positions, hydrogen, oxygen) > MIN_HYDROGEN_BOND_LENGTH
    )
  ).length;
}

export const ACID_CLAIMS: Record<string, Claim> = {
  'strong-and-weak-acids': {
    statement: 'Cl⁻ and H₃O⁺ appear, and CH₃COOH is intact in 90% of frames',
    durationPs: 2,
    isSatisfied: requireAll(
      requireLastingSpecies({ Cl: 1, H3O: 1, C2H4O2: 1 }),
      requireThroughout(({ species }) => 'C2H4O2' in species)
    ),
    control: createRemovalControl('H₂O'),
  },
  neutralisation: {
    statement: 'Only H₂O is left',
    durationPs: 0.85,
    isSatisfied: requireLasting(({ molecules }) => molecules.every(({ label }) => label === 'H₂O')),
    control: createRemovalControl('OH⁻'),
  },
  'proton-hopping': {
    statement: 'Two protons each stay on another O',
    durationPs: 5,
    isSatisfied: requireLasting(
      (snapshot, initial) => countTransferredProtons(snapshot, initial) >= 2
    ),
    control: createRemovalControl('H₃O⁺'),
  },
  ammonium: {
    statement: 'NH₄⁺ forms',
    durationPs: 0.85,
    isSatisfied: requireLastingSpecies({ H4N: 1 }),
    control: createMixtureControl(['ammonia', 'water']),
  },
  'ammonium-chloride': {
    statement: 'At least two NH₄⁺ and two Cl⁻ form',
    durationPs: 20,
    isSatisfied: requireLastingSpecies({ H4N: 2, Cl: 2 }),
    control: createTemperatureControl(2000),
  },
  'ammonia-borane': {
    statement: 'The two molecules become one',
    durationPs: 0.85,
    isSatisfied: requireLasting(({ molecules }) => molecules.length === 1),
    control: createMixtureControl(['methane', 'borane']),
  },
};
