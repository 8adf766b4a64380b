import { getExample } from '@/src/features/examples/catalog';

import type { GuidedReaction, ReactionStep } from '../guidedReaction';
import { breakBond, formBond } from './bondChanges';

const example = getExample('lactide-formation');

/** Atom indices in one molecule's acid group and the other's alcohol group. */
interface EsterAtoms {
  acidC: number;
  /** The oxygen of the acid's OH, which leaves as water. */
  acidO: number;
  alcoholO: number;
  alcoholH: number;
}

/** Returns the restraints of the three steps of a concerted, uncatalysed esterification. */
function defineEsterification({ acidC, acidO, alcoholO, alcoholH }: EsterAtoms) {
  return {
    approach: {
      rampPs: 0.7,
      durationPs: 0.8,
      changes: [
        formBond([acidC, alcoholO], { targetLength: 2.6, completionLength: 2.9, maxForce: 2 }),
        formBond([acidO, alcoholH], { targetLength: 2.1, completionLength: 2.4, maxForce: 2 }),
      ],
    },
    transfer: {
      rampPs: 0.55,
      durationPs: 0.6,
      changes: [
        formBond([acidC, alcoholO], { targetLength: 1.8, completionLength: 2.1, maxForce: 6 }),
        formBond([acidO, alcoholH], { targetLength: 1.2, completionLength: 1.5, maxForce: 6 }),
        breakBond([acidC, acidO], { targetLength: 1.7, completionLength: 1.5, maxForce: 6 }),
        breakBond([alcoholO, alcoholH], { targetLength: 1.2, completionLength: 1.05, maxForce: 6 }),
      ],
      alignmentAtoms: [acidC, acidO, alcoholO],
    },
    departure: {
      rampPs: 0.7,
      durationPs: 0.9,
      changes: [
        formBond([acidC, alcoholO], {
          targetLength: 1.45,
          completionLength: 1.55,
          maxForce: 6,
          isOneSided: true,
        }),
        formBond([acidO, alcoholH], {
          targetLength: 1.05,
          completionLength: 1.15,
          maxForce: 6,
          isOneSided: true,
        }),
        breakBond([acidC, acidO], { targetLength: 4.2, completionLength: 3.5, maxForce: 6 }),
        breakBond([alcoholO, alcoholH], {
          targetLength: 3.3,
          completionLength: 2.5,
          maxForce: 6,
          isOneSided: true,
        }),
      ],
    },
  };
}

const FIRST_ESTER = defineEsterification({ acidC: 0, acidO: 2, alcoholO: 16, alcoholH: 20 });
const SECOND_ESTER = defineEsterification({ acidC: 12, acidO: 14, alcoholO: 4, alcoholH: 8 });
const RING_ATOMS = [0, 3, 4, 12, 15, 16];

const FIRST_WATER_ELIMINATED: Pick<ReactionStep, 'heldBonds' | 'unframedAtoms'> = {
  heldBonds: [{ atomIndices: [0, 2], targetLength: 12, maxForce: 1 }],
  unframedAtoms: [2, 6, 20],
};

export const LACTIDE_FORMATION: GuidedReaction = {
  example,
  xyz: example.xyz,
  temperatureK: 100,
  equation: '2 lactic acid → lactide + 2 H₂O',
  products: { C6H8O4: 1, H2O: 2 },
  steps: [
    {
      title: 'Alcohol meets acid',
      caption:
        'Lactic acid has an acid group and an alcohol group. One molecule’s alcohol nears the other’s acid carbon.',
      ...FIRST_ESTER.approach,
    },
    {
      title: 'Swapping partners',
      caption:
        'The alcohol’s oxygen reaches for the carbon, while its hydrogen crosses over to the acid’s OH.',
      ...FIRST_ESTER.transfer,
    },
    {
      title: 'The first water leaves',
      caption:
        'That OH and hydrogen leave as water. An ester link now joins the two molecules into one chain.',
      ...FIRST_ESTER.departure,
    },
    {
      title: 'The chain curls up',
      caption:
        'The chain still has an alcohol at one end and an acid at the other. It twists until the two meet.',
      ...SECOND_ESTER.approach,
      alignmentAtoms: RING_ATOMS,
      ...FIRST_WATER_ELIMINATED,
    },
    {
      title: 'The same swap again',
      caption:
        'Oxygen reaches for carbon, and hydrogen crosses over. Factories use a catalyst to lower this high barrier.',
      ...SECOND_ESTER.transfer,
      ...FIRST_WATER_ELIMINATED,
    },
    {
      title: 'The ring closes',
      caption:
        'A second water leaves. The ring is lactide, the building block of the compostable plastic PLA.',
      ...SECOND_ESTER.departure,
      alignmentAtoms: RING_ATOMS,
      ...FIRST_WATER_ELIMINATED,
    },
  ],
};
