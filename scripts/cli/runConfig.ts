import { extractStructure, type SystemState } from '@/src/chemistry/system';
import type { RunConfig } from '@/src/engine/protocol';
import type { SimulationTask } from '@/src/simulation/types';

/** Returns a run of `system` from rest, with the thermostat on unless `thermostatEnabled` is false. */
export function createRunConfig(
  { atoms, ...settings }: SystemState,
  task: SimulationTask = 'dynamics',
  thermostatEnabled = true
): RunConfig {
  return { task, structure: extractStructure(atoms), settings: { ...settings, thermostatEnabled } };
}
