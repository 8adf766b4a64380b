import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Option, program } from 'commander';

import type { ModelAccuracy } from '@/src/features/about/accuracy';
import { createNeuralPotential } from '@/src/potential/neuralPotential';

import { scoreAssociations } from './accuracy/associations';
import { readBenchmark } from './accuracy/benchmarkFiles';
import { scoreBondLengths } from './accuracy/bondLengths';
import { readDftLabels } from './accuracy/dftLabels';
import { scoreDistantPairs } from './accuracy/distantPairs';
import { scoreForces } from './accuracy/forces';
import { scorePairCurves } from './accuracy/pairCurves';
import { evaluatePeers, SCORED_PEERS } from './accuracy/peers';
import { scoreReactions } from './accuracy/reactions';
import { scoreSalts } from './accuracy/salts';
import type { Score } from './accuracy/score';
import { scoreSmallIons } from './accuracy/smallIons';
import { scoreSolutions } from './accuracy/solutions';
import { scoreEditedSystems, scoreLongRuns, scoreMixtures } from './accuracy/stability';
import { scoreTorsions } from './accuracy/torsions';
import { scoreTransfers } from './accuracy/transfers';
import type { PeerInterpreters } from './bench/peers';
import { printCheckResults, type CheckResult } from './cli/checkResults';
import { createNumberParser } from './cli/numberOptions';
import { createWorkerCountOption } from './cli/workerPool';

const SUMMARY_PATH = path.join(__dirname, '../assets/model/accuracy.json');
const SECTION_IDS = [
  'reactions',
  'bonds',
  'forces',
  'pairs',
  'distant-pairs',
  'small-ions',
  'torsions',
  'associations',
  'transfers',
  'salts',
  'solutions',
  'edits',
  'long-runs',
  'mixtures',
] as const;

type SectionId = (typeof SECTION_IDS)[number];

interface Options extends PeerInterpreters {
  only: readonly SectionId[];
  mixtures: number;
  seeds: number;
  workers: number;
  updateSummary?: boolean;
}

async function scoreSection(
  id: SectionId,
  directory: string | undefined,
  options: Options
): Promise<Score> {
  const potential = createNeuralPotential();
  switch (id) {
    case 'reactions': {
      const benchmark = readBenchmark(directory, 'gmtkn55.json');
      return scoreReactions(potential, benchmark, evaluatePeers(benchmark.filePath, options));
    }
    case 'bonds':
      return scoreBondLengths(potential, readBenchmark(directory, 'geometries.json'));
    case 'forces':
      return scoreForces(potential, readDftLabels());
    case 'pairs':
      return scorePairCurves(potential, readDftLabels());
    case 'distant-pairs':
      return scoreDistantPairs(potential);
    case 'small-ions':
      return scoreSmallIons(potential, readDftLabels());
    case 'torsions':
      return scoreTorsions(potential, readDftLabels());
    case 'associations':
      return scoreAssociations(potential);
    case 'transfers':
      return scoreTransfers(potential);
    case 'salts':
      return scoreSalts(potential);
    case 'solutions':
      return scoreSolutions(options.seeds, options.workers);
    case 'edits':
      return scoreEditedSystems(options.workers);
    case 'long-runs':
      return scoreLongRuns(options.workers);
    case 'mixtures':
      return scoreMixtures(options.mixtures, options.workers);
  }
}

function updateSummary(figures: Partial<ModelAccuracy>): void {
  const summary: ModelAccuracy = JSON.parse(readFileSync(SUMMARY_PATH, 'utf8'));
  writeFileSync(SUMMARY_PATH, `${JSON.stringify({ ...summary, ...figures }, null, 2)}\n`);
}

async function printScores(directory: string | undefined, options: Options): Promise<void> {
  const results: CheckResult[] = [];
  for (const id of options.only) {
    console.error(`Scoring ${id}`);
    const score = await scoreSection(id, directory, options);
    results.push(...score.results);
    for (const paragraph of score.details) {
      console.log(`${paragraph}\n`);
    }
    if (options.updateSummary && score.summary) {
      updateSummary(score.summary);
    }
  }
  printCheckResults(results);
}

program
  .name('accuracy')
  .description('Scores the shipped model in Markdown, and exits with 1 if it misses a target.')
  .argument('[directory]', 'holds gmtkn55.json (for reactions) and geometries.json (for bonds)')
  .addOption(
    new Option('--only <sections...>', 'the sections to score')
      .choices(SECTION_IDS)
      .default(SECTION_IDS, 'all')
  )
  .option(
    '--mixtures <count>',
    'the number of random mixtures',
    createNumberParser({ min: 1, max: 1000 }, { isInteger: true }),
    100
  )
  .option(
    '--seeds <count>',
    'the number of runs of each solution',
    createNumberParser({ min: 1, max: 100 }, { isInteger: true }),
    10
  )
  .addOption(createWorkerCountOption())
  .option('--update-summary', 'write the figures that the About screen shows');
for (const { id, label } of SCORED_PEERS) {
  program.option(`--${id} <python>`, `also score ${label}, with this Python interpreter`);
}
program
  .action(printScores)
  .parseAsync()
  .catch(error => program.error(String(error)));
