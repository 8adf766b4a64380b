import { computeDihedralDegrees } from '@/src/chemistry/geometry';
import { isInRange, type NumericRange } from '@/src/chemistry/limits';

import { isPyramidInverted } from '../examples/measurements';
import { measureGuidedBarrier, type StepRange } from './barriers';
import type { GuidedRun } from './runGuidedReaction';

export interface ReactionExpectation {
  /** Each has at most one transition state. A step that only parts two products is in none. */
  elementarySteps: StepRange[];
  /** Of the curve's last point, around the value for the real gases. */
  reactionEnergyEv: NumericRange;
  /** What a caption or a textbook says beyond the bonds that change. */
  claims?: { statement: string; isSatisfied(run: GuidedRun): boolean }[];
}

function isCarbonInverted({ stepFrames, state: { structure } }: GuidedRun): boolean {
  return isPyramidInverted(structure, { ...structure, positions: stepFrames[0][0].positions });
}

function isAntiAtTransitionState({ stepFrames }: GuidedRun): boolean {
  const hydrogenToBromine = [4, 0, 1, 3];
  return Math.abs(computeDihedralDegrees(stepFrames[2][0].positions, hydrogenToBromine)) > 150;
}

function hasDielsAlderBarrier(run: GuidedRun): boolean {
  return isInRange(measureGuidedBarrier(run, [1, 4], 0).heightEv, { min: 0.7, max: 1.3 });
}

// prettier-ignore
const EXPECTATIONS: Partial<Record<string, ReactionExpectation>> = {
  'water-formation': {
    elementarySteps: [[1, 1], [2, 2], [3, 3], [4, 4], [5, 5]],
    reactionEnergyEv: { min: -5.6, max: -4.8 },
  },
  'hbr-addition': {
    elementarySteps: [[1, 4]],
    reactionEnergyEv: { min: -1.3, max: -0.6 },
  },
  sn2: {
    elementarySteps: [[1, 3]],
    reactionEnergyEv: { min: -0.65, max: -0.05 },
    claims: [{ statement: 'The carbon is inverted', isSatisfied: isCarbonInverted }],
  },
  'e2-elimination': {
    elementarySteps: [[1, 3]],
    reactionEnergyEv: { min: -2.6, max: -1.7 },
    claims: [{ statement: 'H and Br leave from opposite sides', isSatisfied: isAntiAtTransitionState }],
  },
  'diels-alder': {
    elementarySteps: [[1, 4]],
    reactionEnergyEv: { min: -2.3, max: -1.6 },
    claims: [{ statement: 'The barrier is 0.7 to 1.3 eV', isSatisfied: hasDielsAlderBarrier }],
  },
  'ester-hydrolysis': {
    elementarySteps: [[1, 2], [3, 4]],
    reactionEnergyEv: { min: -2.5, max: -1.4 },
  },
  'lactide-formation': {
    elementarySteps: [[1, 2], [3, 3], [4, 5], [6, 6]],
    reactionEnergyEv: { min: 0, max: 0.8 },
  },
};

export function getExpectation(reactionId: string): ReactionExpectation {
  const expectation = EXPECTATIONS[reactionId];
  if (!expectation) {
    throw new RangeError(`reactionId must have an entry in EXPECTATIONS, got ${reactionId}`);
  }
  return expectation;
}
