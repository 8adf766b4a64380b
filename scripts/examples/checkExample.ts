import { parseTrustedXyz } from '@/src/chemistry/xyz';
import { MAX_STEPS_PER_FRAME } from '@/src/engine/EngineRun';
import { createExampleSystem, type Example } from '@/src/features/examples/example';
import { getGuidedReaction } from '@/src/features/reactions/catalog';
import { computeDurationPs } from '@/src/features/reactions/guidedReaction';
import { convertPsToSteps } from '@/src/simulation/units';

import { formatNumber } from '../bench/table';
import type { CheckResult } from '../cli/checkResults';
import { createRunConfig } from '../cli/runConfig';
import type { CheckContext } from './checkContext';
import type { Claim } from './claim';
import { CLAIMS } from './claims';
import { generateFrames } from './generateFrames';
import { runGuidedReaction } from '../reactions/runGuidedReaction';
import { generateSnapshots, UnstableRunError } from './snapshots';

export const MIN_EXAMPLE_SUCCESS_RATE = 0.9;

const FRAMES_PER_SECOND = 60;
/** The assumed cost of the model on a phone. */
const SECONDS_PER_ATOM_STEP = 10e-6;

/** A card without a claim about its free run claims that its guided reaction gives the products. */
export function checkExample(example: Example, context: CheckContext): CheckResult {
  const claim = CLAIMS[example.id];
  const { statement, durationPs, successCount } = claim
    ? { ...claim, successCount: countSuccessfulRuns(example, claim, context) }
    : runGuidedExample(example, context);
  return {
    row: {
      Example: example.id,
      Predicate: statement,
      ps: formatNumber(durationPs),
      'Watching, s': Math.ceil(computePlaybackDurationSec(example, durationPs)),
      Seeds: `${successCount} of ${context.seeds.length}`,
    },
    hasPassed: successCount >= MIN_EXAMPLE_SUCCESS_RATE * context.seeds.length,
  };
}

/** Returns how long `durationPs` of `example` takes at its suggested speed. */
export function computePlaybackDurationSec(example: Example, durationPs: number): number {
  const atomCount = parseTrustedXyz(example.xyz).elements.length;
  const pacedSecondsPerStep = 1 / (FRAMES_PER_SECOND * MAX_STEPS_PER_FRAME[example.suggestedSpeed]);
  return (
    convertPsToSteps(durationPs) * Math.max(pacedSecondsPerStep, atomCount * SECONDS_PER_ATOM_STEP)
  );
}

/** Runs `example` once per seed, as the Workspace does, and counts the runs in which `claim` holds. */
export function countSuccessfulRuns(
  example: Example,
  claim: Claim,
  { potential, seeds, recordFrame }: CheckContext
): number {
  const config = createRunConfig(createExampleSystem(example));
  const endStep = convertPsToSteps(claim.durationPs);
  return seeds.filter(seed => {
    const frames = generateFrames(potential, { ...config, seed, endStep });
    try {
      return claim.isSatisfied(generateSnapshots(config.structure.elements, frames, recordFrame));
    } catch (error) {
      if (!(error instanceof UnstableRunError)) {
        throw error;
      }
      console.error(`${example.id}, seed ${seed}: ${error.message}`);
      return false;
    }
  }).length;
}

function runGuidedExample(example: Example, { potential, seeds, recordFrame }: CheckContext) {
  const reaction = getGuidedReaction(example.id);
  const runs = seeds.map(seed => runGuidedReaction(potential, reaction, seed, recordFrame));
  return {
    statement: `Guided: ${reaction.equation}`,
    durationPs: computeDurationPs(reaction.steps),
    successCount: runs.filter(run => run.failure === null).length,
  };
}
