import type { SystemState } from '@/src/chemistry/system';
import type { SimulationFrame } from '@/src/engine/protocol';
import { SimulationDriver } from '@/src/engine/SimulationDriver';
import type { Potential } from '@/src/potential/potential';

import { createRunConfig } from '../cli/runConfig';

/** Returns the last frame of the app's Relax. */
export function relaxSystem(potential: Potential, system: SystemState): SimulationFrame {
  return new SimulationDriver(potential, createRunConfig(system, 'relaxation')).advance(Infinity);
}
