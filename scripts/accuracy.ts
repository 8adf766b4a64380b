import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { program } from 'commander';

import type { ModelAccuracy } from '@/src/features/about/accuracy';
import { createNeuralPotential } from '@/src/potential/neuralPotential';

import { findBenchmarkFile, readBenchmark } from './accuracy/benchmarkFiles';
import { scoreBondLengths } from './accuracy/bondLengths';
import { readDftLabels } from './accuracy/dftLabels';
import { scoreForces } from './accuracy/forces';
import { scorePairCurves } from './accuracy/pairCurves';
import { scoreReactions } from './accuracy/reactions';
import { scoreStability } from './accuracy/stability';
import { createNumberParser } from './cli/numberOptions';

const SUMMARY_PATH = path.join(__dirname, '../assets/model/accuracy.json');

function loadBenchmark(directory: string, fileName: string) {
  const filePath = findBenchmarkFile(directory, fileName);
  return filePath ? readBenchmark(filePath) : program.error(`${directory} has no ${fileName}`);
}

program
  .name('accuracy')
  .description('Prints the accuracy tables of the shipped model.')
  .argument('<directory>', 'directory that holds gmtkn55.json and geometries.json')
  .option(
    '--mixtures <count>',
    'random mixtures to run for 5 ps at 3000 K, about 10 s each',
    createNumberParser({ min: 0, max: 1000 }, { isInteger: true }),
    0
  )
  .option('--update-summary', 'write the figures that the About screen shows')
  .action((directory: string, options: { mixtures: number; updateSummary?: boolean }) => {
    const potential = createNeuralPotential();
    const labels = readDftLabels();
    const reactions = scoreReactions(potential, loadBenchmark(directory, 'gmtkn55.json'));
    const bondLengths = scoreBondLengths(potential, loadBenchmark(directory, 'geometries.json'));
    const forces = scoreForces(potential, labels);
    for (const { report } of [reactions, bondLengths, forces]) {
      console.log(`${report}\n`);
    }
    console.log(`${scorePairCurves(potential, labels)}\n`);
    console.log(scoreStability(potential, options.mixtures));

    if (options.updateSummary) {
      const summary: ModelAccuracy = {
        reactionErrorKcalPerMol: Number(reactions.error.toFixed(1)),
        forceErrorEvPerAngstrom: Number(forces.error.toFixed(2)),
        bondLengthErrorAngstrom: Number(bondLengths.error.toFixed(3)),
        dftLabelCount: labels.length,
      };
      writeFileSync(SUMMARY_PATH, `${JSON.stringify(summary, null, 2)}\n`);
    }
  })
  .parse();
