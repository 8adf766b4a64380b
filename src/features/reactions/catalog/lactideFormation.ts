import { getExample } from '@/src/features/examples/catalog';

import type { GuidedReaction, ReactionStep } from '../guidedReaction';
import { breakBond, formBond, holdDistance } from './steering';

const example = getExample('lactide-formation');

/** Atom indices in one molecule's acid group and the other's alcohol group. */
interface EsterAtoms {
  acidC: number;
  carbonylO: number;
  /** The oxygen of the acid's OH, which leaves as water. */
  leavingO: number;
  alcoholO: number;
  alcoholH: number;
}

type Steering = Pick<ReactionStep, 'rampDurationsPs' | 'changes'>;

/** Returns the steps of an esterification without a catalyst. Each has a four-centre peak. */
function defineEsterification(
  atoms: EsterAtoms
): Record<'approach' | 'addition' | 'elimination', Steering> {
  const { acidC, carbonylO, leavingO, alcoholO, alcoholH } = atoms;
  return {
    approach: {
      rampDurationsPs: [0.6],
      changes: [formBond([acidC, alcoholO], 2.7), formBond([carbonylO, alcoholH], 2.2)],
    },
    addition: {
      rampDurationsPs: [0.3, 0.25],
      changes: [
        formBond([acidC, alcoholO], 1.92, 1.42),
        formBond([carbonylO, alcoholH], 1.14, 0.96),
        breakBond([alcoholO, alcoholH], 1.33, 2.4),
      ],
    },
    elimination: {
      rampDurationsPs: [0.45, 0.2, 0.25],
      changes: [
        formBond([leavingO, alcoholH], 1.32, 0.97, 0.96),
        breakBond([carbonylO, alcoholH], 1.17, 2, 3.3),
        breakBond([acidC, leavingO], 1.88, 2.8, 4.6),
      ],
    },
  };
}

const FIRST_ESTER = defineEsterification({
  acidC: 0,
  carbonylO: 1,
  leavingO: 2,
  alcoholO: 16,
  alcoholH: 20,
});
const SECOND_ESTER = defineEsterification({
  acidC: 12,
  carbonylO: 13,
  leavingO: 14,
  alcoholO: 4,
  alcoholH: 8,
});
const RING_ATOMS = [0, 3, 4, 12, 15, 16];
const FIRST_ESTER_LINK = [3, 0, 1, 16, 15];
const CHAIN_ENDS = [4, 8, 12, 13];
const FIRST_WATER_O = 2;
const SECOND_WATER_O = 14;

// The chain has four single bonds that can turn. A distance across three bonds sets the rotation
// about the middle one, and a second distance sets its sign.
/** The first molecule's alcohol lies beside the ester link. */
const ALCOHOL_INWARD = [holdDistance([4, 16], 2.8), holdDistance([7, 16], 2.55)];
/** The second acid group turns its less crowded face to that alcohol. */
const ACID_FACING = [holdDistance([13, 16], 2.75), holdDistance([13, 19], 3.2)];
/** The ester link is trans. */
const OPEN_CHAIN = [
  holdDistance([0, 17], 3),
  holdDistance([0, 19], 3.27),
  holdDistance([3, 15], 3.68),
];
/** The ester link is cis, and two hydrogens face each other across the ring's lowest conformer. */
const BOAT = [
  holdDistance([0, 17], 3.65),
  holdDistance([3, 15], 2.75),
  holdDistance([7, 19], 2.28),
];
/** From both OH groups of the first molecule to the C=O of the second. */
const HYDROGEN_BONDS = [holdDistance([6, 13], 2.05), holdDistance([8, 13], 2.05)];
/** Beyond the first C=O, and so in the plane of the ring. */
const FIRST_WATER_APART = [
  holdDistance([0, FIRST_WATER_O], 4.8),
  holdDistance([1, FIRST_WATER_O], 3.7),
];

export const LACTIDE_FORMATION: GuidedReaction = {
  example,
  xyz: example.xyz,
  equation: '2 lactic acid → lactide + 2 H₂O',
  products: { C6H8O4: 1, H2O: 2 },
  steps: [
    {
      title: 'Alcohol meets acid',
      caption:
        'Lactic acid has an acid group and an alcohol group. One molecule’s alcohol nears the other’s C=O carbon.',
      ...FIRST_ESTER.approach,
      heldDistances: [...HYDROGEN_BONDS, holdDistance([0, 17], 4)],
    },
    {
      title: 'A tetrahedral intermediate',
      caption:
        'The alcohol adds across the C=O bond: O to carbon, H to oxygen. That carbon now has four single bonds.',
      ...FIRST_ESTER.addition,
      heldDistances: [
        ...HYDROGEN_BONDS,
        holdDistance([3, 15], 3.8, 3.7),
        holdDistance([0, 17], 3.45, 3),
      ],
    },
    {
      title: 'The first water leaves',
      caption:
        'One OH takes the other’s H and leaves as water. The C=O bond is back, and an ester link joins the two.',
      ...FIRST_ESTER.elimination,
      heldDistances: [...OPEN_CHAIN, ...ALCOHOL_INWARD, ...ACID_FACING],
      alignmentAtoms: [...FIRST_ESTER_LINK, FIRST_WATER_O],
    },
    {
      title: 'The chain curls up',
      caption:
        'The chain still has an alcohol at one end and an acid at the other. It twists until the two meet.',
      ...SECOND_ESTER.approach,
      heldDistances: [...BOAT, ...ALCOHOL_INWARD, ...ACID_FACING, ...FIRST_WATER_APART],
      alignmentAtoms: [...CHAIN_ENDS, FIRST_WATER_O],
    },
    {
      title: 'The ring closes',
      caption:
        'The same addition makes a second tetrahedral intermediate. An acid catalyst would lower all these barriers.',
      ...SECOND_ESTER.addition,
      heldDistances: [...BOAT, ...ALCOHOL_INWARD, ...ACID_FACING, ...FIRST_WATER_APART],
      alignmentAtoms: [...RING_ATOMS, FIRST_WATER_O],
    },
    {
      title: 'The second water leaves',
      caption:
        'The ring is lactide, the building block of the plastic PLA. Factories remove the water, or it would reopen.',
      ...SECOND_ESTER.elimination,
      heldDistances: [...BOAT, ...FIRST_WATER_APART],
      alignmentAtoms: [...RING_ATOMS, FIRST_WATER_O, SECOND_WATER_O],
    },
  ],
};
