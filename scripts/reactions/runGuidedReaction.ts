import { isDeepStrictEqual } from 'node:util';

import { findBonds } from '@/src/chemistry/bonds';
import { findSpecies } from '@/src/chemistry/species';
import type { Structure } from '@/src/chemistry/structure';
import type { GuidedReaction } from '@/src/features/reactions/guidedReaction';
import {
  advanceState,
  createInitialState,
  createStepConfig,
  type ReactionState,
} from '@/src/features/reactions/stepConfig';
import { findBondMismatches, findStepFailure } from '@/src/features/reactions/stepOutcome';
import type { Potential } from '@/src/potential/potential';
import { convertStepsToPs } from '@/src/simulation/units';

import { generateFrames } from '../examples/generateFrames';

export interface GuidedFrame {
  timePs: number;
  positions: Float64Array;
}

export interface GuidedRun {
  seed: number;
  /** The frames of each step, from its start to its end. */
  stepFrames: GuidedFrame[][];
  /** Where the last step, or the step that failed, ended. */
  state: ReactionState;
  /** Such as `step 2: sideReaction`, or null when the run ended in the products. */
  failure: string | null;
}

/** Runs the steps of `reaction` in order, as its screen does, until one fails. */
export function runGuidedReaction(
  potential: Potential,
  reaction: GuidedReaction,
  seed: number,
  onFrame?: (structure: Structure) => void
): GuidedRun {
  const stepFrames: GuidedFrame[][] = [];
  let state = createInitialState(reaction, seed);
  for (const stepIndex of reaction.steps.keys()) {
    stepFrames.push([]);
    const config = createStepConfig(reaction, stepIndex, state, seed);
    for (const frame of generateFrames(potential, config)) {
      state = advanceState(state, frame);
      stepFrames[stepIndex].push({
        timePs: convertStepsToPs(frame.step),
        positions: frame.positions,
      });
      onFrame?.(state.structure);
      const failure =
        frame.status === 'running' ? null : findStepFailure(reaction, stepIndex, frame);
      if (failure !== null) {
        return { seed, stepFrames, state, failure: `step ${stepIndex + 1}: ${failure}` };
      }
    }
  }
  const failure = hasProducts(reaction, state.structure) ? null : 'wrong products';
  return { seed, stepFrames, state, failure };
}

/** Returns whether `structure` has the reaction's product formulas, and exactly their bonds. */
export function hasProducts(reaction: GuidedReaction, structure: Structure): boolean {
  return (
    isDeepStrictEqual(findSpecies(structure), reaction.products) &&
    findBondMismatches(reaction, reaction.steps.length, findBonds(structure).bonds).length === 0
  );
}
