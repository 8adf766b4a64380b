import { isDeepStrictEqual } from 'node:util';

import type { SystemState } from '@/src/chemistry/system';

import type { Snapshot } from './snapshots';

/** The share of frames that must meet a lasting condition. Thermal motion may spoil the others. */
const MIN_FRAME_FRACTION = 0.9;

export interface RunPlan extends SystemState {
  /** In Å. Halfway through the run, the walls start to move to this box length. */
  pistonLength?: number;
}

export interface RunTiming {
  /** The number of snapshots in the whole run. */
  frameCount: number;
  /** The number of snapshots for which an effect must stay on screen. */
  holdFrameCount: number;
}

/** It reads only as many snapshots as its result needs, and the run stops there. */
export type RunPredicate = (snapshots: Iterable<Snapshot>, timing: RunTiming) => boolean;

type FrameCondition = (snapshot: Snapshot, initial: Snapshot) => boolean;

/** A change to an example that must remove its effect. */
export interface Control {
  description: string;
  modifyPlan(plan: RunPlan): RunPlan;
}

/** The testable form of an example's description. */
export interface Claim extends Pick<RunPlan, 'pistonLength'> {
  statement: string;
  /** The time limit of the run on which `isSatisfied` is evaluated. */
  durationPs: number;
  isSatisfied: RunPredicate;
  control: Control;
}

function* evaluateCondition(snapshots: Iterable<Snapshot>, condition: FrameCondition) {
  let initial: Snapshot | undefined;
  for (const snapshot of snapshots) {
    initial ??= snapshot;
    yield condition(snapshot, initial);
  }
}

/** Holds as soon as `condition` has held for `holdFrameCount` snapshots. */
export function requireLasting(condition: FrameCondition): RunPredicate {
  return (snapshots, { holdFrameCount }) => {
    const results: boolean[] = [];
    for (const result of evaluateCondition(snapshots, condition)) {
      results.push(result);
      const metCount = results.slice(-holdFrameCount).filter(Boolean).length;
      if (metCount >= MIN_FRAME_FRACTION * holdFrameCount) {
        return true;
      }
    }
    return false;
  };
}

/** Holds once the chips have shown at least `minCounts` of each Hill formula for the hold time. */
export function requireLastingSpecies(minCounts: Record<string, number>): RunPredicate {
  return requireLasting(({ species }) =>
    Object.entries(minCounts).every(([formula, minCount]) => (species[formula] ?? 0) >= minCount)
  );
}

/** Holds when `condition` does over the whole run. */
export function requireThroughout(condition: FrameCondition): RunPredicate {
  return (snapshots, { frameCount }) => {
    let failureCount = 0;
    for (const result of evaluateCondition(snapshots, condition)) {
      failureCount += result ? 0 : 1;
      if (frameCount - failureCount < MIN_FRAME_FRACTION * frameCount) {
        return false;
      }
    }
    return true;
  };
}

/**
 * Holds as soon as `getState` has changed `minChangeCount` times. It returns null for a snapshot
 * between two states, so that a vibration about a threshold is no change.
 */
export function requireChanges(
  minChangeCount: number,
  getState: (snapshot: Snapshot) => number | null
): RunPredicate {
  return snapshots => {
    const states: number[] = [];
    for (const snapshot of snapshots) {
      const state = getState(snapshot);
      if (state !== null && state !== states.at(-1)) {
        states.push(state);
      }
      if (states.length > minChangeCount) {
        return true;
      }
    }
    return false;
  };
}

/** Holds when each of `predicates` does. The run always reaches its time limit. */
export function requireAll(...predicates: RunPredicate[]): RunPredicate {
  return (snapshots, timing) => {
    const run = [...snapshots];
    return predicates.every(predicate => predicate(run, timing));
  };
}

/** Holds when nothing reacts, and `condition` does for the list of all snapshots. */
export function requireIntactRun(condition: (run: Snapshot[]) => boolean): RunPredicate {
  return snapshots => {
    const run = [...snapshots];
    return run.every(({ species }) => isDeepStrictEqual(species, run[0].species)) && condition(run);
  };
}
