import type { SystemState } from '@/src/chemistry/system';
import { SimulationDriver } from '@/src/engine/SimulationDriver';
import type { Potential } from '@/src/potential/potential';
import { createMasses } from '@/src/simulation/kinetics';
import { computeMean } from '@/src/simulation/statistics';
import {
  BAR_PER_EV_PER_CUBIC_ANGSTROM,
  BOLTZMANN_EV_PER_K,
  convertPsToSteps,
} from '@/src/simulation/units';

import { createRunConfig } from '../cli/runConfig';
import { simulateSystem } from '../simulate/simulateSystem';

const PRESSURE_DURATION_PS = 40;
/** Light and heavy molecules take about 20 ps to share their energy. */
const SPEED_DURATION_PS = 120;
const SAMPLE_INTERVAL_STEPS = 200;

/** Returns PV/NkT over the second half of a run, where N counts molecules. */
export function measureCompressibility(potential: Potential, system: SystemState): number {
  const { pressureBar, molecules } = simulateSystem(potential, system, {
    relax: false,
    durationPs: PRESSURE_DURATION_PS,
    seed: 0,
    thermostatEnabled: true,
    frameIntervalSteps: SAMPLE_INTERVAL_STEPS,
  });
  const workEv = ((pressureBar ?? NaN) / BAR_PER_EV_PER_CUBIC_ANGSTROM) * system.boxLength ** 3;
  return workEv / (molecules.length * BOLTZMANN_EV_PER_K * system.targetTemperature);
}

/** Returns each formula's rms speed over the second half of a run, divided by √(3kT/m). */
export function measureSpeedRatios(potential: Potential, system: SystemState): [string, number][] {
  const config = { ...createRunConfig(system), endStep: convertPsToSteps(SPEED_DURATION_PS) };
  const masses = createMasses(config.structure.elements);
  const driver = new SimulationDriver(potential, config);
  const energiesByFormula: Record<string, number[]> = {};
  let frame = driver.advance(config.endStep / 2);
  while (frame.status === 'running') {
    frame = driver.advance(SAMPLE_INTERVAL_STEPS);
    for (const { formula, atomIndices } of frame.topology.molecules) {
      (energiesByFormula[formula] ??= []).push(
        computeTranslationalEnergy(frame.velocities, masses, atomIndices)
      );
    }
  }
  const expectedEnergyEv = 1.5 * BOLTZMANN_EV_PER_K * system.targetTemperature;
  return Object.entries(energiesByFormula).map(([formula, energiesEv]) => [
    formula,
    Math.sqrt(computeMean(energiesEv) / expectedEnergyEv),
  ]);
}

/** Returns p²/2m in eV for the centre of mass of `atomIndices`. */
function computeTranslationalEnergy(
  velocities: Float64Array,
  masses: Float64Array,
  atomIndices: readonly number[]
): number {
  const mass = atomIndices.reduce((sum, index) => sum + masses[index], 0);
  const momentum = [0, 1, 2].map(axis =>
    atomIndices.reduce((sum, index) => sum + masses[index] * velocities[3 * index + axis], 0)
  );
  return Math.hypot(...momentum) ** 2 / (2 * mass);
}
