import { getExample } from '@/src/features/examples/catalog';

import type { GuidedReaction, SteeredBond } from '../guidedReaction';
import { formBond } from './steering';

const example = getExample('diels-alder');

/** From each end of butadiene (atoms 0 to 3) to one carbon of ethene. */
function formRingBonds(targetLength: number): SteeredBond[] {
  return [formBond([0, 4], targetLength), formBond([3, 5], targetLength)];
}

export const DIELS_ALDER: GuidedReaction = {
  example,
  xyz: example.xyz,
  equation: 'butadiene + ethene → cyclohexene',
  products: { C6H10: 1 },
  steps: [
    {
      title: 'Face to face',
      caption:
        'Butadiene has two double bonds and ethene has one. Ethene lines up with both ends of the curled chain.',
      rampDurationsPs: [0.4],
      changes: formRingBonds(3.3),
    },
    {
      title: 'Pushing uphill',
      caption:
        'Their electrons repel each other, so getting closer costs energy. Most collisions bounce off here.',
      rampDurationsPs: [0.4],
      changes: formRingBonds(2.65),
    },
    {
      title: 'Top of the barrier',
      caption:
        'Both new carbon–carbon bonds are partly made. This highest point on the way is the transition state.',
      rampDurationsPs: [0.4],
      changes: formRingBonds(2.23),
    },
    {
      title: 'The ring closes',
      caption:
        'Downhill from here, giving out heat. The ring has two new single bonds, and one double bond in a new place.',
      rampDurationsPs: [0.9],
      changes: formRingBonds(1.54),
      alignmentAtoms: [0, 1, 2, 3, 4, 5],
    },
  ],
};
