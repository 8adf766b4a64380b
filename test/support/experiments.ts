import type { Potential } from '@/src/potential/potential';
import type { ExperimentResult } from '@/src/simulation/experiments/limits';
import type { Task } from '@/src/simulation/task';
import { requireResult } from '@/scripts/experiments/requireResult';

import { NEURAL_POTENTIAL } from './potential';

/** Runs an experiment on the real model. Throws when it has no result. */
export function runExperiment<Input, Value>(
  experiment: (potential: Potential, input: Input) => Task<ExperimentResult<Value>>,
  input: Input
) {
  return requireResult(experiment(NEURAL_POTENTIAL, input));
}
