import path from 'node:path';

import { program } from 'commander';

import { createNeuralPotential } from '@/src/potential/neuralPotential';

import { checkSuccessRate, printCheckResults, type CheckResult } from './cli/checkResults';
import { createNumberParser } from './cli/numberOptions';
import { hasReferenceLewisStructure, type ReferenceMolecule } from './topology/lewisScore';
import { listLibraryMolecules, readReferenceMolecules } from './topology/referenceSets';
import { checkRuns, RUN_CHECKS } from './topology/runChecks';

/** The output of `training/generate_drug_like.py --seed 2`. No rule may be tuned on it. */
const HELD_OUT_PATH = path.join(__dirname, 'topology/drug-like.jsonl');

const MIN_LIBRARY_RATE = 0.98;
const MIN_DRUG_LIKE_RATE = 0.97;

const parseSeedCount = createNumberParser({ min: 0, max: 10_000 }, { isInteger: true });

function checkLewisStructures(
  name: string,
  references: ReferenceMolecule[],
  minRate: number
): CheckResult {
  const successCount = references.filter(hasReferenceLewisStructure).length;
  return checkSuccessRate(`Lewis structures of ${name}`, successCount, references.length, minRate);
}

program
  .name('check:topology')
  .description('Checks perceived Lewis structures, and the species and events of some examples.')
  .option('--molecules <file>', 'JSON lines from generate_drug_like.py', HELD_OUT_PATH)
  .option('--seeds <count>', 'the number of runs of each example', parseSeedCount, 20)
  .action((options: { molecules: string; seeds: number }) => {
    const drugLikeMolecules = readReferenceMolecules(options.molecules);
    const potential = createNeuralPotential();
    const seeds = Array.from({ length: options.seeds }, (_, seed) => seed);
    printCheckResults([
      checkLewisStructures('the library', listLibraryMolecules(), MIN_LIBRARY_RATE),
      checkLewisStructures('drug-like molecules', drugLikeMolecules, MIN_DRUG_LIKE_RATE),
      ...(seeds.length > 0 ? RUN_CHECKS : []).map(check => checkRuns(check, potential, seeds)),
    ]);
  })
  .parseAsync()
  .catch(error => program.error(String(error)));
