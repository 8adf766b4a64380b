import { getExample } from '@/src/features/examples/catalog';
import type { AtomPair } from '@/src/features/viewer/types';

import type { GuidedReaction } from '../guidedReaction';
import { breakBond, formBond, holdDistance } from './steering';

const example = getExample('e2-elimination');

// Atom 4 is the hydrogen opposite the bromine, and atom 11 is hydroxide's oxygen.
const OXYGEN_HYDROGEN: AtomPair = [11, 4];
const CARBON_HYDROGEN: AtomPair = [0, 4];
const CARBON_BROMINE: AtomPair = [1, 3];
const OXYGEN_BROMINE: AtomPair = [11, 3];

export const E2_ELIMINATION: GuidedReaction = {
  example,
  xyz: example.xyz,
  equation: '2-bromopropane + OH⁻ → propene + H₂O + Br⁻',
  products: { C3H6: 1, H2O: 1, Br: 1 },
  steps: [
    {
      title: 'A base nears',
      caption:
        'Hydroxide is a strong base. It goes for a hydrogen on the carbon next door, pointing away from the bromine.',
      rampDurationsPs: [0.7],
      changes: [formBond(OXYGEN_HYDROGEN, 1.9)],
    },
    {
      title: 'All in one step',
      caption:
        'The base pulls H off while bromine starts to leave. In this gas that is easy. In a solvent it needs heating.',
      rampDurationsPs: [0.5],
      changes: [
        formBond(OXYGEN_HYDROGEN, 1.22),
        breakBond(CARBON_HYDROGEN, 1.36),
        breakBond(CARBON_BROMINE, 2.18),
      ],
    },
    {
      title: 'A double bond forms',
      caption:
        'The electrons of the C–H bond move in between the two carbons, and those of the C–Br bond go with bromine.',
      rampDurationsPs: [0.6],
      changes: [
        formBond(OXYGEN_HYDROGEN, 0.97),
        breakBond(CARBON_HYDROGEN, 2.3),
        breakBond(CARBON_BROMINE, 3.5),
      ],
    },
    {
      title: 'Three products',
      caption:
        'Water and a bromide ion leave propene behind. The molecule has lost H and Br: an elimination.',
      rampDurationsPs: [0.6],
      changes: [breakBond(CARBON_HYDROGEN, 3.6), breakBond(CARBON_BROMINE, 4.6)],
      heldDistances: [holdDistance(OXYGEN_BROMINE, 9)],
    },
  ],
};
