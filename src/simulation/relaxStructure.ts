import type { Structure } from '@/src/chemistry/structure';
import { DEFAULT_BOX_LENGTH } from '@/src/chemistry/limits';
import type { Potential } from '@/src/potential/potential';

import { Simulation } from './Simulation';
import type { SimulationConfig } from './types';

export interface RelaxationOptions extends Pick<
  SimulationConfig,
  'constraints' | 'forceTolerance' | 'minimumCheckEnabled'
> {
  charge: number;
}

/** Returns a relaxation without a box. Call its `advanceStep` while its `status` is `running`. */
export function createRelaxation(
  potential: Potential,
  structure: Structure,
  { charge, ...options }: RelaxationOptions
): Simulation {
  return new Simulation(potential, {
    ...options,
    task: 'relaxation',
    structure,
    settings: {
      charge,
      boxEnabled: false,
      boxLength: DEFAULT_BOX_LENGTH,
      targetTemperature: 0,
      thermostatEnabled: false,
    },
  });
}

/** Returns a finished relaxation, whose `status` says whether it converged. */
export function relaxStructure(
  potential: Potential,
  structure: Structure,
  options: RelaxationOptions
): Simulation {
  const relaxation = createRelaxation(potential, structure, options);
  while (relaxation.status === 'running') {
    relaxation.advanceStep();
  }
  return relaxation;
}
