import { getExample } from '@/src/features/examples/catalog';
import { XYZ_FILES } from '@/src/features/examples/generated/xyzFiles';

import type { GuidedReaction, SteeredDistance } from '../guidedReaction';
import { breakBond, formBond, holdDistance } from './steering';

// Atom indices. One H₂ waits above the O₂ and one below it, all in the plane of the view.
const LEFT_O = 0;
const RIGHT_O = 1;
const RADICAL_H = 2;
const UPPER_INNER_H = 3;
const UPPER_OUTER_H = 4;
const LOWER_INNER_H = 5;
const LOWER_OUTER_H = 6;

/** In Å. With the two outer H atoms, the parted O atoms form a rhombus. */
const OXYGEN_DISTANCE = 5;
const WAITING_DISTANCE = 4;

const OXYGENS_APART = holdDistance([LEFT_O, RIGHT_O], OXYGEN_DISTANCE);

function holdHydrogen(hydrogenIndex: number): SteeredDistance[] {
  return [LEFT_O, RIGHT_O].map(index => holdDistance([index, hydrogenIndex], WAITING_DISTANCE));
}

export const WATER_FORMATION: GuidedReaction = {
  example: getExample('water-formation'),
  xyz: XYZ_FILES['water-formation-guided'],
  equation: '2 H₂ + O₂ → 2 H₂O',
  products: { H2O: 2, H: 1 },
  steps: [
    {
      title: 'A radical strikes',
      caption:
        'A spark has set a hydrogen atom free. Its unpaired electron makes it a radical, and it sticks to O₂.',
      rampDurationsPs: [0.7],
      changes: [formBond([LEFT_O, RADICAL_H], 0.98)],
      heldDistances: [
        // The radical comes in at the bond angle of HO₂.
        holdDistance([RIGHT_O, RADICAL_H], 1.8),
        ...holdHydrogen(UPPER_OUTER_H),
        ...holdHydrogen(LOWER_OUTER_H),
      ],
    },
    {
      title: 'HO₂ → OH + O',
      caption:
        'The oxygen atoms part, and one radical has become two. This costs energy, which is why a fire needs heat.',
      rampDurationsPs: [0.7],
      changes: [breakBond([LEFT_O, RIGHT_O], OXYGEN_DISTANCE)],
      heldDistances: [...holdHydrogen(UPPER_OUTER_H), ...holdHydrogen(LOWER_OUTER_H)],
    },
    {
      title: 'O + H₂ → OH + H',
      caption:
        'The lone oxygen takes one atom from a hydrogen molecule. The other is left as a new radical.',
      rampDurationsPs: [0.3, 0.15, 0.35],
      changes: [
        formBond([RIGHT_O, UPPER_INNER_H], 1.8, 1.19, 0.97),
        breakBond([UPPER_INNER_H, UPPER_OUTER_H], 0.75, 0.92, 3.05),
      ],
      heldDistances: [
        OXYGENS_APART,
        holdDistance([LEFT_O, UPPER_OUTER_H], WAITING_DISTANCE),
        holdDistance([RIGHT_O, UPPER_OUTER_H], 2.55, 2.11, WAITING_DISTANCE),
        ...holdHydrogen(LOWER_OUTER_H),
      ],
    },
    {
      title: 'OH + H₂ → H₂O + H',
      caption:
        'That OH takes an atom from the second hydrogen molecule and becomes water. Another radical is left.',
      rampDurationsPs: [0.3, 0.15, 0.35],
      changes: [
        formBond([RIGHT_O, LOWER_INNER_H], 1.9, 1.32, 0.96),
        breakBond([LOWER_INNER_H, LOWER_OUTER_H], 0.75, 0.83, 3.05),
      ],
      heldDistances: [
        OXYGENS_APART,
        ...holdHydrogen(UPPER_OUTER_H),
        holdDistance([LEFT_O, LOWER_OUTER_H], WAITING_DISTANCE),
        holdDistance([RIGHT_O, LOWER_OUTER_H], 2.65, 2.15, WAITING_DISTANCE),
      ],
    },
    {
      title: 'OH + H → H₂O',
      caption:
        'Two radicals pair up into a second water. Overall much heat is given out, and one H is left to start again.',
      rampDurationsPs: [0.8],
      changes: [formBond([LEFT_O, UPPER_OUTER_H], 0.96)],
      heldDistances: [
        OXYGENS_APART,
        ...holdHydrogen(LOWER_OUTER_H),
        // Keeps the two free H atoms from meeting on the way.
        holdDistance([UPPER_OUTER_H, LOWER_OUTER_H], 4.4),
      ],
    },
  ],
};
