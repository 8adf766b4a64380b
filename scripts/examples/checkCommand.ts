import { appendFileSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Argument, Command } from 'commander';

import type { Structure } from '@/src/chemistry/structure';
import { formatXyz } from '@/src/chemistry/xyz';
import { getExample } from '@/src/features/examples/catalog';
import { createNeuralPotential } from '@/src/potential/neuralPotential';
import type { Potential } from '@/src/potential/potential';

import { formatTable, type TableRow } from '../bench/table';
import { createNumberParser } from '../cli/numberOptions';

export interface CheckContext {
  potential: Potential;
  seeds: number[];
  /** Appends `structure` to the trajectory file, if one was requested. */
  recordFrame(structure: Structure): void;
}

export interface CheckResult {
  row: TableRow;
  hasPassed: boolean;
}

interface CheckDefinition {
  name: string;
  description: string;
  /** Example ids. */
  ids: string[];
  defaultSeedCount: number;
  runCheck(id: string, context: CheckContext): CheckResult[];
}

interface Options {
  seeds: number;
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
    .option('--trajectory-directory <path>', 'write the frames of each example to ID.extxyz there')
    .action((ids: string[], options: Options) => runChecks(definition, ids, options))
    .parseAsync()
    .catch(error => command.error(String(error)));
}

function runChecks(definition: CheckDefinition, ids: string[], options: Options): void {
  const potential = createNeuralPotential();
  const seeds = Array.from({ length: options.seeds }, (_, seed) => seed);
  const results = ids.flatMap(id => {
    console.error(`Checking ${id}`);
    const recordFrame = createFrameRecorder(id, options.trajectoryDirectory);
    return definition.runCheck(id, { potential, seeds, recordFrame });
  });
  console.log(
    formatTable(
      results.map(({ row, hasPassed }) => ({ ...row, Result: hasPassed ? 'pass' : 'FAIL' }))
    )
  );
  process.exitCode = results.every(result => result.hasPassed) ? 0 : 1;
}

function createFrameRecorder(id: string, directory?: string): CheckContext['recordFrame'] {
  if (directory === undefined) {
    return () => {};
  }
  const { charge } = getExample(id);
  const filePath = path.join(directory, `${id}.extxyz`);
  mkdirSync(directory, { recursive: true });
  writeFileSync(filePath, '');
  return structure => appendFileSync(filePath, formatXyz(structure, { comment: '', charge }));
}
