import { getExample } from '@/src/features/examples/catalog';
import type { AtomPair } from '@/src/features/viewer/types';

import type { GuidedReaction } from '../guidedReaction';
import { breakBond, formBond } from './steering';

const example = getExample('sn2');

const CARBON_CHLORINE: AtomPair = [0, 1];
const CARBON_BROMINE: AtomPair = [0, 2];

export const SN2: GuidedReaction = {
  example,
  xyz: example.xyz,
  equation: 'Cl⁻ + CH₃Br → CH₃Cl + Br⁻',
  products: { CH3Cl: 1, Br: 1 },
  steps: [
    {
      title: 'Attack from behind',
      caption:
        'Bromine makes the carbon slightly positive. That draws the negative chloride ion in, on the opposite side.',
      rampDurationsPs: [0.65],
      changes: [formBond(CARBON_CHLORINE, 3.1)],
    },
    {
      title: 'The transition state',
      caption:
        'One bond forms as the other breaks. This is a gas: a solvent would cling to the ion and raise this low barrier.',
      rampDurationsPs: [0.5],
      changes: [formBond(CARBON_CHLORINE, 2.35), breakBond(CARBON_BROMINE, 2.4)],
    },
    {
      title: 'The umbrella flips',
      caption:
        'The hydrogens swing over to the other side, like an umbrella in a gale. The carbon is now inverted.',
      rampDurationsPs: [0.5],
      changes: [formBond(CARBON_CHLORINE, 1.83), breakBond(CARBON_BROMINE, 3.25)],
    },
    {
      title: 'Bromide leaves',
      caption:
        'Bromide takes the negative charge away with it. Chlorine has taken its place: a substitution.',
      rampDurationsPs: [0.65],
      changes: [breakBond(CARBON_BROMINE, 5.2)],
    },
  ],
};
