import type { SystemState } from '@/src/chemistry/system';
import { createNeuralPotential } from '@/src/potential/neuralPotential';

import { observeRun, type RunOutcome, type ObservationPlan } from './observeRun';

const potential = createNeuralPotential();

export function runSystem(system: SystemState, plan: ObservationPlan): RunOutcome {
  return observeRun(potential, system, plan);
}
