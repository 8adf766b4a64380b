import { createStructure, type Structure } from '@/src/chemistry/structure';
import type { Potential } from '@/src/potential/potential';
import { createPotentialResult } from '@/src/potential/potential';
import type { Simulation } from '@/src/simulation/Simulation';
import { computeMean } from '@/src/simulation/statistics';
import type { SimulationConfig, SimulationSettings } from '@/src/simulation/types';

export const HYDROGEN_ATOM = createStructure([['H', 0, 0, 0]]);

export const HYDROGEN = createStructure([
  ['H', -0.37, 0, 0],
  ['H', 0.37, 0, 0],
]);

export const WATER = createStructure([
  ['O', 0, 0, 0.12],
  ['H', 0, 0.76, -0.47],
  ['H', 0, -0.76, -0.47],
]);

export const METHANE = createStructure([
  ['C', 0, 0, 0],
  ['H', 0.63, 0.63, 0.63],
  ['H', 0.63, -0.63, -0.63],
  ['H', -0.63, 0.63, -0.63],
  ['H', -0.63, -0.63, 0.63],
]);

/** Atoms that do not interact. */
export const IDEAL_GAS_POTENTIAL: Potential = {
  evaluate(elements, _positions, _charge, output = createPotentialResult(elements.length)) {
    output.forces.fill(0);
    return output;
  },
};

export type ConfigOverrides = Partial<Omit<SimulationConfig, 'structure' | 'settings'>> & {
  settings?: Partial<SimulationSettings>;
};

/** Defaults to neutral dynamics at 300 K with the thermostat on and no box. */
export function createConfig(
  structure: Structure,
  { settings, ...overrides }: ConfigOverrides = {}
): SimulationConfig {
  return {
    task: 'dynamics',
    structure,
    settings: {
      charge: 0,
      boxEnabled: false,
      boxLength: 20,
      targetTemperature: 300,
      thermostatEnabled: true,
      ...settings,
    },
    ...overrides,
  };
}

/** Takes `stepCount` steps, or fewer when the simulation ends. */
export function advanceSteps(simulation: Simulation, stepCount: number): void {
  sampleSteps(simulation, stepCount, () => null);
}

/** Like `advanceSteps`, and returns the value of `measure` after each step. */
export function sampleSteps<T>(simulation: Simulation, stepCount: number, measure: () => T): T[] {
  const samples: T[] = [];
  while (samples.length < stepCount && simulation.status === 'running') {
    simulation.advanceStep();
    samples.push(measure());
  }
  return samples;
}

export function computeVariance(values: readonly number[]): number {
  const mean = computeMean(values);
  return computeMean(values.map(value => (value - mean) ** 2));
}
