import type { ExperimentResult } from '@/src/simulation/experiments/limits';
import { runTask, type Task } from '@/src/simulation/task';

/** Runs an experiment whose input is known to be valid. */
export function requireResult<Value>(experiment: Task<ExperimentResult<Value>>): Value {
  const result = runTask(experiment);
  if (!result.ok) {
    throw new Error(`experiment must have a result, got "${result.message}"`);
  }
  return result;
}
