import type { Potential } from '@/src/potential/potential';
import { guideReaction, type ReactionPath } from '@/src/simulation/experiments/path/guideReaction';
import { runTask } from '@/src/simulation/task';

import { checkSuccessRate, type CheckResult } from '../cli/checkResults';
import { checkRange } from './checkRange';
import { BARRIER_COMPARISONS, HELD_OUT_STEPS, TUNING_STEPS } from './reactionSteps';
import { createStepInput, type ReactionStep } from './stepInput';

const MIN_SUCCESS_RATE = 0.9;
const MIN_BARRIER_DIFFERENCE_KJ_PER_MOL = 5;

/** Writes each step's outcome to the standard error stream as it ends. */
export function checkPaths(potential: Potential, seed: number): CheckResult[] {
  /** Returns null unless the path reaches the expected products. */
  function findPath(step: ReactionStep): ReactionPath | null {
    const path = runTask(guideReaction(potential, createStepInput(step, seed)));
    console.error(`${step.name}: ${path.ok ? describePath(path) : path.message}`);
    return path.ok && path.hasExpectedProducts ? path : null;
  }

  const [tuningCount, heldOutCount] = [TUNING_STEPS, HELD_OUT_STEPS].map(
    steps => steps.filter(findPath).length
  );
  return [
    checkSuccessRate(
      `Steps with the right products (${tuningCount} tuning, ${heldOutCount} held out)`,
      tuningCount + heldOutCount,
      TUNING_STEPS.length + HELD_OUT_STEPS.length,
      MIN_SUCCESS_RATE
    ),
    ...BARRIER_COMPARISONS.map(({ name, higher, lower }) => {
      const [higherBarrier, lowerBarrier] = [higher, lower].map(
        step => findPath(step)?.activationEnergyKjPerMol ?? NaN
      );
      return checkRange(
        `${name}, kJ/mol`,
        higherBarrier - lowerBarrier,
        MIN_BARRIER_DIFFERENCE_KJ_PER_MOL
      );
    }),
  ];
}

function describePath(path: ReactionPath): string {
  const barrier = path.transitionState
    ? `${path.activationEnergyKjPerMol.toFixed(0)} kJ/mol, ${path.transitionState.imaginaryWavenumber.toFixed(0)}i cm⁻¹`
    : 'no barrier';
  return `${path.hasExpectedProducts ? '' : 'OTHER PRODUCTS '}${path.equation} (${barrier})`;
}
