import type { SystemState } from '@/src/chemistry/system';
import { createNeuralPotential } from '@/src/potential/neuralPotential';

import { observeRun, type RunOutcome, type RunPlan } from './observeRun';

const potential = createNeuralPotential();

export function runSystem(system: SystemState, plan: RunPlan): RunOutcome {
  return observeRun(potential, system, plan);
}
