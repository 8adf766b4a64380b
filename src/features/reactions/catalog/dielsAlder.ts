import { getExample } from '@/src/features/examples/catalog';
import type { AtomPair } from '@/src/features/viewer/types';

import type { GuidedReaction } from '../guidedReaction';
import { formBond } from './bondChanges';

const example = getExample('diels-alder');

/** From each end of butadiene (atoms 0 to 3) to one carbon of ethene. */
const NEW_BONDS: AtomPair[] = [
  [0, 4],
  [3, 5],
];

export const DIELS_ALDER: GuidedReaction = {
  example,
  xyz: example.xyz,
  temperatureK: 100,
  equation: 'butadiene + ethene → cyclohexene',
  products: { C6H10: 1 },
  steps: [
    {
      title: 'Face to face',
      caption:
        'Butadiene has two double bonds and ethene has one. Ethene lines up with both ends of the curled chain.',
      rampPs: 0.5,
      durationPs: 0.5,
      changes: NEW_BONDS.map(bond =>
        formBond(bond, { targetLength: 3.3, completionLength: 3.6, maxForce: 1 })
      ),
    },
    {
      title: 'Pushing uphill',
      caption:
        'Their electrons repel each other, so getting closer costs energy. Most collisions bounce off here.',
      rampPs: 0.5,
      durationPs: 0.5,
      changes: NEW_BONDS.map(bond =>
        formBond(bond, { targetLength: 2.65, completionLength: 2.9, maxForce: 2 })
      ),
    },
    {
      title: 'Top of the barrier',
      caption:
        'Both new carbon–carbon bonds are half made. This highest point on the way is the transition state.',
      rampPs: 0.45,
      durationPs: 0.5,
      changes: NEW_BONDS.map(bond =>
        formBond(bond, { targetLength: 2.23, completionLength: 2.45, maxForce: 3 })
      ),
    },
    {
      title: 'The ring snaps shut',
      caption:
        'From here it is all downhill. The ring closes by itself and gives off its spare energy as heat.',
      rampPs: 0.3,
      durationPs: 1.1,
      changes: NEW_BONDS.map(bond =>
        formBond(bond, { targetLength: 1.9, completionLength: 1.7, maxForce: 3, isOneSided: true })
      ),
      alignmentAtoms: [0, 1, 2, 3, 4, 5],
    },
  ],
};
