import { isDeepStrictEqual } from 'node:util';

import type { Snapshot } from './snapshots';

/** It reads only as many snapshots as it needs, and the run stops there. */
export type RunPredicate = (snapshots: Iterable<Snapshot>) => boolean;

/** The testable form of an example's description. */
export interface Claim {
  statement: string;
  /** The length of the run on which `isSatisfied` is evaluated. */
  durationPs: number;
  isSatisfied: RunPredicate;
}

/** Holds as soon as `condition` does for one snapshot. */
export function requireEvent(
  condition: (snapshot: Snapshot, initial: Snapshot) => boolean
): RunPredicate {
  return snapshots => {
    let initial: Snapshot | undefined;
    for (const snapshot of snapshots) {
      initial ??= snapshot;
      if (condition(snapshot, initial)) {
        return true;
      }
    }
    return false;
  };
}

/** Holds as soon as one snapshot has at least `minCounts` of each Hill formula. */
export function requireSpecies(minCounts: Record<string, number>): RunPredicate {
  return requireEvent(({ species }) =>
    Object.entries(minCounts).every(([formula, minCount]) => (species[formula] ?? 0) >= minCount)
  );
}

/** Holds when nothing reacts, and `condition` does for the whole run. */
export function requireIntactRun(condition: (run: Snapshot[]) => boolean): RunPredicate {
  return snapshots => {
    const run = [...snapshots];
    return run.every(({ species }) => isDeepStrictEqual(species, run[0].species)) && condition(run);
  };
}
