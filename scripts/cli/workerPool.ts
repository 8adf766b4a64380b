import { availableParallelism } from 'node:os';

import { Option } from 'commander';
import { Worker } from 'jest-worker';

import { createNumberParser } from './numberOptions';

export function createWorkerCountOption(): Option {
  return new Option('--workers <count>', 'the number of processes that run simulations')
    .argParser(createNumberParser({ min: 1, max: 256 }, { isInteger: true }))
    .default(availableParallelism(), 'one per core');
}

/** Calls `action` with a pool whose methods run the exports of `modulePath` in child processes. */
export async function withWorkerPool<Pool extends Worker, Result>(
  modulePath: string,
  workerCount: number,
  action: (pool: Pool) => Promise<Result>
): Promise<Result> {
  const pool = new Worker(modulePath, { numWorkers: workerCount, forkOptions: { silent: false } });
  try {
    return await action(pool as Pool);
  } finally {
    await pool.end();
  }
}
