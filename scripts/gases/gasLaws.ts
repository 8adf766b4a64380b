import type { SystemState } from '@/src/chemistry/system';
import { SimulationDriver } from '@/src/engine/SimulationDriver';
import type { Potential } from '@/src/potential/potential';
import { computeIdealPressure, computeMoleculeSpeed } from '@/src/simulation/idealGas';
import { createMasses } from '@/src/simulation/kinetics';
import { computeMean } from '@/src/simulation/statistics';
import type { SimulationStatus } from '@/src/simulation/types';
import { BOLTZMANN_EV_PER_K, convertPsToSteps } from '@/src/simulation/units';

import { createRunConfig } from '../cli/runConfig';
import { simulateSystem } from '../simulate/simulateSystem';

const PRESSURE_DURATION_PS = 40;
/** Light and heavy molecules take about 20 ps to share their energy. */
const SPEED_DURATION_PS = 120;
const SAMPLE_INTERVAL_STEPS = 200;

/** Returns PV/NkT over the second half of a run, where N counts molecules. */
export function measureCompressibility(potential: Potential, system: SystemState): number {
  const { status, pressureBar, molecules } = simulateSystem(potential, system, {
    relax: false,
    durationPs: PRESSURE_DURATION_PS,
    seed: 0,
    thermostatEnabled: true,
    frameIntervalSteps: SAMPLE_INTERVAL_STEPS,
  });
  assertCompleted(status);
  const { targetTemperature, boxLength } = system;
  return (
    (pressureBar ?? NaN) / computeIdealPressure(molecules.length, targetTemperature, boxLength)
  );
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
      const mass = atomIndices.reduce((sum, atomIndex) => sum + masses[atomIndex], 0);
      const speed = computeMoleculeSpeed(frame.velocities, masses, atomIndices);
      (energiesByFormula[formula] ??= []).push(0.5 * mass * speed ** 2);
    }
  }
  assertCompleted(frame.status);
  const expectedEnergyEv = 1.5 * BOLTZMANN_EV_PER_K * system.targetTemperature;
  return Object.entries(energiesByFormula).map(([formula, energiesEv]) => [
    formula,
    Math.sqrt(computeMean(energiesEv) / expectedEnergyEv),
  ]);
}

function assertCompleted(status: SimulationStatus): void {
  if (status !== 'completed') {
    throw new Error(`The status of the run must be completed, got ${status}`);
  }
}
