import type { JestWorkerFarm } from 'jest-worker';

import { checkSuccessRate } from '../cli/checkResults';
import { withWorkerPool } from '../cli/workerPool';
import type { Score } from './score';
import { SOLUTION_CASES } from './solutionCases';
import type * as SolutionWorker from './solutionWorker';

const WORKER_PATH = require.resolve('./solutionWorker');
const MIN_SUCCESS_RATE = 0.8;

/** Runs each solute in a drop of water with seeds from 0. */
export function scoreSolutions(seedCount: number, workerCount: number): Promise<Score> {
  return withWorkerPool(
    WORKER_PATH,
    workerCount,
    async (pool: JestWorkerFarm<typeof SolutionWorker>) => {
      const results = SOLUTION_CASES.map(async ({ figure }, caseIndex) => {
        const outcomes = await Promise.all(
          Array.from({ length: seedCount }, (_, seed) => pool.runSolution(caseIndex, seed))
        );
        return checkSuccessRate(
          `Runs in which ${figure}`,
          outcomes.filter(Boolean).length,
          seedCount,
          MIN_SUCCESS_RATE
        );
      });
      return { results: await Promise.all(results), details: [] };
    }
  );
}
