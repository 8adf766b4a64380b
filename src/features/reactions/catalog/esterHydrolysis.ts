import { getExample } from '@/src/features/examples/catalog';

import type { GuidedReaction } from '../guidedReaction';
import { breakBond, formBond, holdDistance } from './steering';

const example = getExample('ester-hydrolysis');

// Atom indices.
const METHOXY_C = 0;
const METHOXY_O = 1;
const CARBONYL_C = 2;
const ALPHA_C = 3;
const CARBONYL_O = 4;
const HYDROXIDE_O = 11;
const HYDROXIDE_H = 12;
const OUTER_ATOMS = [METHOXY_C, METHOXY_O, ALPHA_C, CARBONYL_O, HYDROXIDE_O];

export const ESTER_HYDROLYSIS: GuidedReaction = {
  example,
  xyz: example.xyz,
  equation: 'CH₃COOCH₃ + OH⁻ → CH₃COO⁻ + CH₃OH',
  products: { C2H3O2: 1, CH4O: 1 },
  steps: [
    {
      title: 'A nucleophile nears',
      caption:
        'The ester’s C=O carbon is slightly positive. With no solvent in the way, the ester draws hydroxide close.',
      rampDurationsPs: [0.7],
      changes: [formBond([CARBONYL_C, HYDROXIDE_O], 3.5)],
      // The complex between both CH₃ groups. Closer to them, bare hydroxide takes a proton.
      heldDistances: [
        holdDistance([ALPHA_C, HYDROXIDE_O], 3.1),
        holdDistance([METHOXY_C, HYDROXIDE_O], 3.05),
      ],
      alignmentAtoms: OUTER_ATOMS,
    },
    {
      title: 'A tetrahedral intermediate',
      caption:
        'Hydroxide bonds to the carbon. The double bond opens, and its oxygen takes the negative charge.',
      rampDurationsPs: [0.4, 0.7],
      changes: [formBond([CARBONYL_C, HYDROXIDE_O], 2.7, 1.48)],
      heldDistances: [
        holdDistance([ALPHA_C, HYDROXIDE_O], 3.2, 2.4),
        holdDistance([CARBONYL_O, HYDROXIDE_H], 3.3, 2.15),
      ],
      alignmentAtoms: OUTER_ATOMS,
    },
    {
      title: 'Methoxide leaves',
      caption:
        'The double bond forms again and pushes out CH₃O⁻, a methoxide ion. What is left is ethanoic acid.',
      rampDurationsPs: [0.7],
      changes: [breakBond([CARBONYL_C, METHOXY_O], 2.4)],
      heldDistances: [
        holdDistance([METHOXY_O, HYDROXIDE_H], 2.3),
        holdDistance([CARBONYL_C, METHOXY_C], 3.7),
      ],
      alignmentAtoms: OUTER_ATOMS,
    },
    {
      title: 'The proton crosses',
      caption:
        'Methoxide is a strong base, so it takes the acid’s proton at once. That makes the reaction one-way.',
      rampDurationsPs: [0.4, 0.25],
      changes: [
        formBond([METHOXY_O, HYDROXIDE_H], 1.5, 1),
        breakBond([HYDROXIDE_O, HYDROXIDE_H], 1.04, 1.65),
      ],
      heldDistances: [
        holdDistance([CARBONYL_C, METHOXY_O], 2.9, 3.3),
        holdDistance([CARBONYL_C, METHOXY_C], 3.8, 4.2),
      ],
      alignmentAtoms: OUTER_ATOMS,
    },
    {
      title: 'The ester is split',
      caption:
        'The products are methanol and an ethanoate ion. Soap is made from fats in the same way.',
      rampDurationsPs: [0.5],
      changes: [breakBond([HYDROXIDE_O, HYDROXIDE_H], 3)],
      heldDistances: [
        holdDistance([CARBONYL_C, METHOXY_O], 4.6),
        holdDistance([CARBONYL_C, METHOXY_C], 5.6),
      ],
      alignmentAtoms: OUTER_ATOMS,
    },
  ],
};
