import { Argument, Command } from 'commander';
import type { JestWorkerFarm } from 'jest-worker';

import { printCheckResults, type CheckResult } from '../cli/checkResults';
import { createNumberParser, parseSeed } from '../cli/numberOptions';
import { createWorkerCountOption, withWorkerPool } from '../cli/workerPool';
import type { CheckRequest } from './checkContext';
import type * as CheckWorker from './checkWorker';

const WORKER_PATH = require.resolve('./checkWorker');

type CheckPool = JestWorkerFarm<typeof CheckWorker>;

interface CheckDefinition {
  name: string;
  description: string;
  /** Example ids. */
  ids: string[];
  defaultSeedCount: number;
  runCheck(pool: CheckPool, request: CheckRequest): Promise<CheckResult[]>;
}

interface Options {
  seeds: number;
  firstSeed: number;
  workers: number;
  trajectoryDirectory?: string;
}

const parseSeedCount = createNumberParser({ min: 1, max: 10_000 }, { isInteger: true });

/** Parses the command line, prints the results as a table, and exits with 1 if any failed. */
export function runCheckCommand(definition: CheckDefinition): void {
  const command = new Command(definition.name);
  command
    .description(definition.description)
    .addArgument(
      new Argument('[ids...]', 'example ids').choices(definition.ids).default(definition.ids, 'all')
    )
    .option('--seeds <count>', 'the number of seeds', parseSeedCount, definition.defaultSeedCount)
    .option('--first-seed <seed>', 'the first of these consecutive seeds', parseSeed, 0)
    .addOption(createWorkerCountOption())
    .option('--trajectory-directory <path>', 'write the frames of each example to ID.extxyz there')
    .action((ids: string[], options: Options) => runChecks(definition, ids, options))
    .parseAsync()
    .catch(error => command.error(String(error)));
}

async function runChecks(definition: CheckDefinition, ids: string[], options: Options) {
  const { firstSeed, workers, trajectoryDirectory } = options;
  const seeds = Array.from({ length: options.seeds }, (_, index) => firstSeed + index);
  const results = await withWorkerPool(WORKER_PATH, workers, (pool: CheckPool) =>
    Promise.all(
      ids.map(exampleId =>
        definition
          .runCheck(pool, { exampleId, seeds, trajectoryDirectory })
          .finally(() => console.error(`Finished ${exampleId}`))
      )
    )
  );
  printCheckResults(results.flat());
}
