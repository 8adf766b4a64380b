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
const OXYGEN_OTHER_METHYL: AtomPair = [11, 2];
const HEAVY_ATOMS = [0, 1, 2, 3, 11];

export const E2_ELIMINATION: GuidedReaction = {
  example,
  xyz: example.xyz,
  equation: 'CH₃CHBrCH₃ + OH⁻ → C₃H₆ + H₂O + Br⁻',
  products: { C3H6: 1, H2O: 1, Br: 1 },
  steps: [
    {
      title: 'A base nears',
      caption:
        'Hydroxide is a strong base. It goes for a hydrogen that lies opposite the bromine, on the next carbon.',
      rampDurationsPs: [0.7],
      changes: [formBond(OXYGEN_HYDROGEN, 1.9)],
      heldDistances: [holdDistance(OXYGEN_OTHER_METHYL, 3.5)],
    },
    {
      title: 'All in one step',
      caption:
        'The base pulls H off while bromine starts to leave. In this gas that is easy. In a solvent it needs heating.',
      rampDurationsPs: [0.5],
      changes: [
        formBond(OXYGEN_HYDROGEN, 1.38),
        breakBond(CARBON_HYDROGEN, 1.25),
        breakBond(CARBON_BROMINE, 2.15),
      ],
      heldDistances: [holdDistance(OXYGEN_OTHER_METHYL, 3.6)],
    },
    {
      title: 'A double bond forms',
      caption:
        'The C–H bond’s electrons move in between the two carbons. Bromine leaves with those of its own bond.',
      rampDurationsPs: [0.6],
      changes: [
        formBond(OXYGEN_HYDROGEN, 0.97),
        breakBond(CARBON_HYDROGEN, 2.3),
        breakBond(CARBON_BROMINE, 3.5),
      ],
      heldDistances: [holdDistance(OXYGEN_BROMINE, 7.3)],
      alignmentAtoms: HEAVY_ATOMS,
    },
    {
      title: 'Three products',
      caption:
        'Water and a bromide ion leave propene behind. The molecule has lost H and Br: an elimination.',
      rampDurationsPs: [0.6],
      changes: [breakBond(CARBON_HYDROGEN, 3.6), breakBond(CARBON_BROMINE, 4.6)],
      heldDistances: [holdDistance(OXYGEN_BROMINE, 9)],
      alignmentAtoms: HEAVY_ATOMS,
    },
  ],
};
