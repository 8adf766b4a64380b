import { getExample } from '@/src/features/examples/catalog';
import type { AtomPair } from '@/src/features/viewer/types';

import type { GuidedReaction } from '../guidedReaction';
import { breakBond, formBond, holdDistance } from './steering';

const example = getExample('hbr-addition');

// Atom 0 is propene's end carbon, and atom 1 its middle one.
const CARBON_HYDROGEN: AtomPair = [0, 10];
const CARBON_BROMINE: AtomPair = [1, 9];
const HYDROGEN_BROMINE: AtomPair = [10, 9];

export const HBR_ADDITION: GuidedReaction = {
  example,
  xyz: example.xyz,
  equation: 'propene + HBr → 2-bromopropane',
  products: { C3H7Br: 1 },
  steps: [
    {
      title: 'An electrophile nears',
      caption:
        'The hydrogen of HBr is slightly positive. It is drawn to the electrons of propene’s double bond.',
      rampDurationsPs: [0.7],
      changes: [formBond(CARBON_HYDROGEN, 2.3)],
      heldDistances: [holdDistance(CARBON_BROMINE, 3.7)],
    },
    {
      title: 'Hydrogen adds first',
      caption:
        'H joins the end carbon and leaves its electrons with bromine. The middle carbon turns positive: a carbocation.',
      rampDurationsPs: [0.6],
      changes: [
        formBond(CARBON_HYDROGEN, 1.2),
        formBond(CARBON_BROMINE, 2.85),
        breakBond(HYDROGEN_BROMINE, 1.92),
      ],
    },
    {
      title: 'Bromide attacks',
      caption:
        'In a solvent the two ions would last for a moment. In this gas, bromide falls straight onto the positive carbon.',
      rampDurationsPs: [0.5],
      changes: [
        formBond(CARBON_HYDROGEN, 1.09),
        formBond(CARBON_BROMINE, 2.3),
        breakBond(HYDROGEN_BROMINE, 2.35),
      ],
    },
    {
      title: 'Markovnikov’s rule',
      caption:
        'H went to the carbon that had more hydrogens, because that gives the more stable carbocation.',
      rampDurationsPs: [0.6],
      changes: [formBond(CARBON_BROMINE, 1.97)],
      heldDistances: [holdDistance(HYDROGEN_BROMINE, 3)],
    },
  ],
};
