import { program } from 'commander';

import { createNeuralPotential } from '@/src/potential/neuralPotential';

import { printCheckResults } from './cli/checkResults';
import { parseSeed } from './cli/numberOptions';
import { checkPaths } from './experiments/checkPaths';
import { checkVibrations } from './experiments/checkVibrations';

program
  .name('check:experiments')
  .description('Checks reaction paths, spectra and enthalpies of the real model.')
  .option('--seed <seed>', 'the seed of the reactants’ orientations', parseSeed, 0)
  .action(({ seed }: { seed: number }) => {
    const potential = createNeuralPotential();
    printCheckResults([...checkPaths(potential, seed), ...checkVibrations(potential)]);
  })
  .parse();
