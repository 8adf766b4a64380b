import type { Structure } from '@/src/chemistry/structure';
import { extractStructure } from '@/src/chemistry/system';
import { createExampleSystem, type Example } from '@/src/features/examples/example';
import { convertPsToSteps } from '@/src/simulation/units';

import { formatNumber } from '../bench/table';
import type { CheckResult } from '../cli/checkResults';
import { createRunConfig } from '../cli/runConfig';
import type { CheckContext } from './checkContext';
import type { Claim, RunPlan } from './claim';
import { FRAME_INTERVAL_STEPS, generateFrames, type ScheduledCommand } from './generateFrames';
import { computeRadius } from './measurements';
import { computePlaybackDurationSec } from './playback';
import { generateSnapshots, UnstableRunError, type Snapshot } from './snapshots';

const MIN_SUCCESS_RATE = 0.9;
/** An effect lasts when it stays on screen this long. */
const HOLD_DURATION_SEC = 2;
/** A control runs as long as the effect took, and at least this long if the claim's limit allows. */
const MIN_CONTROL_DURATION_PS = 5;
/** In Å. Without a box, an atom that gets this far beyond the initial structure leaves the view. */
const VIEW_MARGIN = 4;

interface SeedResult {
  /** Null when the example showed its effect and the control did not. */
  failure: string | null;
  /** When the example's run stopped. */
  timePs: number;
}

export function checkExample(example: Example, claim: Claim, context: CheckContext): CheckResult {
  const results = context.seeds.map(seed => {
    const result = checkSeed(example, claim, seed, context);
    if (result.failure !== null) {
      console.error(`${example.id}, seed ${seed}: ${result.failure}`);
    }
    return result;
  });
  const successCount = results.filter(result => result.failure === null).length;
  const longestTimePs = Math.max(...results.map(result => result.timePs));
  return {
    row: {
      Example: example.id,
      Effect: claim.statement,
      Control: claim.control.description,
      'Longest run, ps': formatNumber(longestTimePs),
      'Watching, s': Math.ceil(computePlaybackDurationSec(example, longestTimePs)),
      Seeds: `${successCount} of ${results.length}`,
    },
    hasPassed: successCount >= MIN_SUCCESS_RATE * results.length,
  };
}

/** Runs `example` as the Workspace does, and then its control. */
export function checkSeed(
  example: Example,
  claim: Claim,
  seed: number,
  { potential, recordFrame }: Omit<CheckContext, 'seeds'>
): SeedResult {
  const holdDurationPs = HOLD_DURATION_SEC / computePlaybackDurationSec(example, 1);

  function runPlan(plan: RunPlan, durationPs: number, onFrame?: (structure: Structure) => void) {
    const config = { ...createRunConfig(plan), seed, endStep: convertPsToSteps(durationPs) };
    const frames = generateFrames(potential, config, createSchedule(plan, durationPs));
    let last!: Snapshot;
    const snapshots = generateSnapshots(config.structure.elements, frames, snapshot => {
      last = snapshot;
      onFrame?.(snapshot);
    });
    const isShown = claim.isSatisfied(snapshots, {
      frameCount: countFrames(durationPs),
      holdFrameCount: countFrames(holdDurationPs),
    });
    return { isShown, last };
  }

  try {
    const plan = { ...createExampleSystem(example), pistonLength: claim.pistonLength };
    const { isShown, last } = runPlan(plan, claim.durationPs, recordFrame);
    const { timePs } = last;
    if (!isShown) {
      return { failure: `No effect, with the species ${JSON.stringify(last.species)}`, timePs };
    }
    if (!isInView(plan, last)) {
      return { failure: 'An atom left the view', timePs };
    }
    const controlDurationPs = Math.max(timePs, Math.min(claim.durationPs, MIN_CONTROL_DURATION_PS));
    const control = runPlan(claim.control.modifyPlan(plan), controlDurationPs);
    return { failure: control.isShown ? 'The control showed the effect' : null, timePs };
  } catch (error) {
    if (error instanceof UnstableRunError) {
      return { failure: error.message, timePs: 0 };
    }
    throw error;
  }
}

function createSchedule({ pistonLength }: RunPlan, durationPs: number): ScheduledCommand[] {
  return pistonLength === undefined
    ? []
    : [
        {
          timePs: durationPs / 2,
          command: { type: 'setTargetBoxLength', boxLength: pistonLength },
        },
      ];
}

function countFrames(durationPs: number): number {
  return Math.ceil(convertPsToSteps(durationPs) / FRAME_INTERVAL_STEPS);
}

function isInView({ boxEnabled, atoms }: RunPlan, structure: Structure): boolean {
  return (
    boxEnabled || computeRadius(structure) < computeRadius(extractStructure(atoms)) + VIEW_MARGIN
  );
}
