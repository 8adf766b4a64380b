import { getExample } from '@/src/features/examples/catalog';
import type { AtomPair } from '@/src/features/viewer/types';

import type { GuidedReaction } from '../guidedReaction';
import { breakBond, formBond } from './bondChanges';

const example = getExample('sn2');

const CARBON_CHLORINE: AtomPair = [0, 1];
const CARBON_BROMINE: AtomPair = [0, 2];

export const SN2: GuidedReaction = {
  example,
  xyz: example.xyz,
  temperatureK: 100,
  equation: 'Cl⁻ + CH₃Br → CH₃Cl + Br⁻',
  products: { CH3Cl: 1, Br: 1 },
  steps: [
    {
      title: 'Attack from behind',
      caption:
        'Bromine makes the carbon slightly positive. That draws the negative chloride ion in, on the opposite side.',
      rampPs: 0.7,
      durationPs: 0.75,
      changes: [
        formBond(CARBON_CHLORINE, { targetLength: 3.1, completionLength: 3.4, maxForce: 1 }),
      ],
    },
    {
      title: 'A flat carbon',
      caption:
        'One bond forms while the other breaks. Halfway, at the transition state, the three hydrogens lie flat.',
      rampPs: 0.55,
      durationPs: 0.6,
      changes: [
        formBond(CARBON_CHLORINE, { targetLength: 2.35, completionLength: 2.55, maxForce: 3 }),
        breakBond(CARBON_BROMINE, { targetLength: 2.45, completionLength: 2.25, maxForce: 3 }),
      ],
    },
    {
      title: 'The umbrella flips',
      caption:
        'The hydrogens swing over to the other side, like an umbrella in a gale. The carbon is now inside out.',
      rampPs: 0.55,
      durationPs: 0.6,
      changes: [
        formBond(CARBON_CHLORINE, { targetLength: 1.83, completionLength: 2.05, maxForce: 3 }),
        breakBond(CARBON_BROMINE, { targetLength: 3.3, completionLength: 3, maxForce: 3 }),
      ],
    },
    {
      title: 'Bromide leaves',
      caption:
        'Bromide takes the negative charge away with it. Chlorine has taken its place: a substitution.',
      rampPs: 0.7,
      durationPs: 0.75,
      changes: [
        breakBond(CARBON_BROMINE, { targetLength: 5.2, completionLength: 4.8, maxForce: 1 }),
      ],
    },
  ],
};
