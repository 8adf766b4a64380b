import type { JestWorkerFarm } from 'jest-worker';

import { MIN_ATOM_DISTANCE } from '@/src/chemistry/limits';
import type { SystemState } from '@/src/chemistry/system';

import { checkSuccessRate } from '../cli/checkResults';
import { withWorkerPool } from '../cli/workerPool';
import type { RunOutcome, ObservationPlan } from './observeRun';
import type { Score } from './score';
import {
  createHydrides,
  createLongRunSystems,
  createRandomMixture,
  createPairSystems,
} from './stabilitySystems';
import type * as StabilityWorker from './stabilityWorker';

const WORKER_PATH = require.resolve('./stabilityWorker');
const MIN_MIXTURE_SUCCESS_RATE = 0.99;

type StabilityPool = JestWorkerFarm<typeof StabilityWorker>;

interface StabilityCheck {
  figure: string;
  systems: SystemState[];
  plan: ObservationPlan;
  /** Returns null for a run that passes. */
  describeFailure(outcome: RunOutcome): string | null;
  /** By default every run must pass. */
  minSuccessRate?: number;
}

/** Runs what the Add and Add H tools make, with and without Relax. */
export function scoreEditedSystems(workerCount: number): Promise<Score> {
  const groups = [
    { name: 'Pairs placed 1.5 Å apart', systems: createPairSystems() },
    { name: 'Add H products', systems: createHydrides() },
  ];
  const checks = groups.flatMap(({ name, systems }) => [
    {
      figure: `${name} that survive Relax and 1 ps at 300 K`,
      systems,
      plan: { relax: true, durationPs: 1 },
      describeFailure: describeInstability,
    },
    {
      figure: `${name} that give no NaN without Relax`,
      systems,
      plan: { relax: false, durationPs: 1 },
      describeFailure: describeNonFiniteResult,
    },
  ]);
  return runChecks(checks, workerCount);
}

export function scoreLongRuns(workerCount: number): Promise<Score> {
  const check = {
    figure: 'Caffeine, lactic acid and a drop of 98 H₂O, intact for 50 ps at 300 K',
    systems: createLongRunSystems(),
    plan: { relax: false, durationPs: 50 },
    describeFailure: describeDecomposition,
  };
  return runChecks([check], workerCount);
}

export function scoreMixtures(mixtureCount: number, workerCount: number): Promise<Score> {
  const check = {
    figure: `Mixtures that survive Relax and 5 ps at 3000 K, with no two atoms within ${MIN_ATOM_DISTANCE} Å`,
    systems: Array.from({ length: mixtureCount }, (_, seed) => createRandomMixture(seed)),
    plan: { relax: true, durationPs: 5 },
    describeFailure: describeInstability,
    minSuccessRate: MIN_MIXTURE_SUCCESS_RATE,
  };
  return runChecks([check], workerCount);
}

function runChecks(checks: StabilityCheck[], workerCount: number): Promise<Score> {
  return withWorkerPool(WORKER_PATH, workerCount, async (pool: StabilityPool) => {
    const score: Score = { results: [], details: [] };
    for (const { figure, systems, plan, describeFailure, minSuccessRate } of checks) {
      const outcomes = await Promise.all(systems.map(system => pool.runSystem(system, plan)));
      const failures = outcomes.flatMap(outcome => {
        const failure = describeFailure(outcome);
        return failure === null ? [] : [`- ${outcome.name}: ${failure}`];
      });
      const successCount = systems.length - failures.length;
      score.results.push(checkSuccessRate(figure, successCount, systems.length, minSuccessRate));
      if (failures.length > 0) {
        score.details.push(`Exceptions to “${figure}”:`, failures.join('\n'));
      }
    }
    return score;
  });
}

function describeNonFiniteResult({ isFinite }: RunOutcome): string | null {
  return isFinite ? null : 'non-finite energy or force';
}

function describeInstability({ isStable, overlap }: RunOutcome): string | null {
  if (!isStable) {
    return 'unstable';
  }
  return overlap && `${overlap.pair} at ${overlap.distance.toFixed(3)} Å`;
}

function describeDecomposition(outcome: RunOutcome): string | null {
  if (!outcome.hasKeptBonds) {
    return 'a bond broke or formed';
  }
  if (outcome.clusterCount > 1) {
    return `split into ${outcome.clusterCount} clusters`;
  }
  return describeInstability(outcome);
}
