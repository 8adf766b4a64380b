import { getExample } from '@/src/features/examples/catalog';
import { XYZ_FILES } from '@/src/features/examples/generated/xyzFiles';
import type { AtomPair } from '@/src/features/viewer/types';

import type { GuidedReaction, SteeredBond } from '../guidedReaction';
import { breakBond, formBond } from './bondChanges';

// Atoms 0 and 1 are O₂, atom 2 is the H radical, and atoms 3 to 6 are two H₂.
const O_O: AtomPair = [0, 1];
const RADICAL_O_H: AtomPair = [0, 2];
const FIRST_O_H: AtomPair = [1, 3];
const FIRST_H_H: AtomPair = [3, 4];
const SECOND_O_H: AtomPair = [1, 5];
const SECOND_H_H: AtomPair = [5, 6];

const FIRST_H2_WAITING = { atomIndices: FIRST_O_H, targetLength: 4.2, maxForce: 1 };
const SECOND_H2_WAITING = { atomIndices: SECOND_O_H, targetLength: 4.2, maxForce: 1 };
const FIRST_OH_DEPARTED = { atomIndices: O_O, targetLength: 16, maxForce: 1 };

/** O takes one atom of H₂. The H–H spring is too weak to break that bond on its own. */
function defineAbstraction(oxygenHydrogen: AtomPair, hydrogenHydrogen: AtomPair): SteeredBond[] {
  return [
    formBond(oxygenHydrogen, {
      targetLength: 1,
      completionLength: 1.2,
      maxForce: 4,
      isOneSided: true,
    }),
    breakBond(hydrogenHydrogen, {
      targetLength: 3,
      completionLength: 2,
      maxForce: 1,
      isOneSided: true,
    }),
  ];
}

export const WATER_FORMATION: GuidedReaction = {
  example: getExample('water-formation'),
  xyz: XYZ_FILES['water-formation-guided'],
  temperatureK: 100,
  equation: 'H + O₂ + 2 H₂ → H₂O + OH + 2 H',
  products: { H2O: 1, HO: 1, H: 2 },
  steps: [
    {
      title: 'A radical strikes',
      caption:
        'A spark has set a hydrogen atom free. Its unpaired electron makes it a radical, and it sticks to O₂.',
      rampPs: 0.7,
      durationPs: 0.8,
      changes: [formBond(RADICAL_O_H, { targetLength: 0.98, completionLength: 1.2, maxForce: 6 })],
      heldBonds: [FIRST_H2_WAITING, SECOND_H2_WAITING],
      alignmentAtoms: [0, 1, 2],
    },
    {
      title: 'H + O₂ → OH + O',
      caption:
        'The oxygen atoms part, and one radical has become two. This costs energy, which is why a fire needs heat.',
      rampPs: 0.8,
      durationPs: 0.8,
      changes: [breakBond(O_O, { targetLength: 4.8, completionLength: 4, maxForce: 7 })],
      heldBonds: [FIRST_H2_WAITING, SECOND_H2_WAITING],
      alignmentAtoms: O_O,
    },
    {
      title: 'O + H₂ → OH + H',
      caption:
        'The lone oxygen takes one atom from a hydrogen molecule. The other flies off as a new radical.',
      rampPs: 0.6,
      durationPs: 0.85,
      changes: defineAbstraction(FIRST_O_H, FIRST_H_H),
      heldBonds: [SECOND_H2_WAITING, FIRST_OH_DEPARTED],
      unframedAtoms: [0, 2, 4],
      alignmentAtoms: [1, 3, 4],
    },
    {
      title: 'OH + H₂ → H₂O + H',
      caption:
        'OH takes a second hydrogen and becomes water. Two free H atoms are left to start two new chains.',
      rampPs: 0.6,
      durationPs: 1.2,
      changes: defineAbstraction(SECOND_O_H, SECOND_H_H),
      heldBonds: [FIRST_OH_DEPARTED],
      unframedAtoms: [0, 2, 4, 6],
      alignmentAtoms: [1, 3, 5],
    },
  ],
};
