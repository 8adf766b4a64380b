import { program } from 'commander';
import type { JestWorkerFarm } from 'jest-worker';

import { getLibraryEntry, listLibraryEntries } from '@/src/chemistry/library';

import { checkSuccessRate, printCheckResults } from './cli/checkResults';
import { createWorkerCountOption, withWorkerPool } from './cli/workerPool';
import type * as CheckWorker from './library/checkWorker';

const WORKER_PATH = require.resolve('./library/checkWorker');
const MIN_STABLE_RATE = 0.98;

async function checkLibrary(names: string[], options: { workers: number }): Promise<void> {
  const entries = names.length > 0 ? names.map(getLibraryEntry) : listLibraryEntries();
  const changes = await withWorkerPool(
    WORKER_PATH,
    options.workers,
    (pool: JestWorkerFarm<typeof CheckWorker>) =>
      Promise.all(entries.map(entry => pool.checkEntry(entry)))
  );
  const failures = entries.flatMap(({ name }, index) =>
    changes[index] === null ? [] : `${name}: ${changes[index]}`
  );
  failures.forEach(failure => console.log(failure));
  printCheckResults([
    checkSuccessRate(
      'Entries that keep their bonds and stereochemistry',
      entries.length - failures.length,
      entries.length,
      MIN_STABLE_RATE
    ),
  ]);
}

program
  .name('check:library')
  .description(
    'Relaxes each library entry, runs it for 1 ps at 300 K, and lists those that change.'
  )
  .argument('[names...]', 'entry names (default: all)')
  .addOption(createWorkerCountOption())
  .action(checkLibrary)
  .parseAsync()
  .catch(error => program.error(String(error)));
