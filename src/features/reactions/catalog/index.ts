import type { GuidedReaction } from '../guidedReaction';
import { DIELS_ALDER } from './dielsAlder';
import { E2_ELIMINATION } from './e2Elimination';
import { ESTER_HYDROLYSIS } from './esterHydrolysis';
import { HBR_ADDITION } from './hbrAddition';
import { LACTIDE_FORMATION } from './lactideFormation';
import { SN2 } from './sn2';
import { WATER_FORMATION } from './waterFormation';

export const GUIDED_REACTIONS: readonly GuidedReaction[] = [
  WATER_FORMATION,
  HBR_ADDITION,
  SN2,
  E2_ELIMINATION,
  DIELS_ALDER,
  ESTER_HYDROLYSIS,
  LACTIDE_FORMATION,
];

/** Maps an example id to the number of steps of its guided reaction. */
export const GUIDED_STEP_COUNTS = Object.fromEntries(
  GUIDED_REACTIONS.map(({ example, steps }) => [example.id, steps.length])
);

export function findGuidedReaction(exampleId: string): GuidedReaction | undefined {
  return GUIDED_REACTIONS.find(reaction => reaction.example.id === exampleId);
}

export function getGuidedReaction(exampleId: string): GuidedReaction {
  const reaction = findGuidedReaction(exampleId);
  if (!reaction) {
    throw new RangeError(`exampleId must have a guided reaction, got ${exampleId}`);
  }
  return reaction;
}
