import { createFakePotential } from '@/dev/potential.fake';
import { computeTemperature } from '@/src/simulation/kinetics';
import { Simulation } from '@/src/simulation/Simulation';
import { computeMean } from '@/src/simulation/statistics';
import { convertPsToSteps } from '@/src/simulation/units';
import {
  advanceSteps,
  computeVariance,
  createConfig,
  HYDROGEN_ATOM,
  IDEAL_GAS_POTENTIAL,
  METHANE,
  sampleSteps,
} from '@/test/support/simulation';

function getTemperature({ state, elements }: Simulation): number {
  return computeTemperature(state.kineticEnergyEv, elements.length);
}

function setTargetTemperature(simulation: Simulation, targetTemperature: number): void {
  simulation.settings = { ...simulation.settings, targetTemperature };
}

describe('thermostat', () => {
  it('holds the mean temperature at the target', () => {
    const simulation = new Simulation(createFakePotential(), createConfig(METHANE));
    advanceSteps(simulation, 4000);

    const temperatures = sampleSteps(simulation, 100_000, () => getTemperature(simulation));

    expect(computeMean(temperatures) / 300).toBeCloseTo(1, 1);
  });

  it('gives the canonical temperature variance, 2·T² / 3N', () => {
    const simulation = new Simulation(IDEAL_GAS_POTENTIAL, createConfig(METHANE));

    const temperatures = sampleSteps(simulation, 200_000, () => getTemperature(simulation));

    const varianceRatio = computeVariance(temperatures) / ((2 * 300 ** 2) / 15);
    expect(Math.abs(varianceRatio - 1)).toBeLessThan(0.15);
  });

  it('cools by a factor of e in 100 fs at a 0 K target', () => {
    const simulation = new Simulation(IDEAL_GAS_POTENTIAL, createConfig(METHANE));
    setTargetTemperature(simulation, 0);

    advanceSteps(simulation, convertPsToSteps(0.1));

    expect(getTemperature(simulation)).toBeCloseTo(300 / Math.E, 6);
  });

  it('leaves an atom at rest at a 0 K target', () => {
    const config = createConfig(HYDROGEN_ATOM, { settings: { targetTemperature: 0 } });
    const simulation = new Simulation(IDEAL_GAS_POTENTIAL, config);

    advanceSteps(simulation, 10);

    expect(simulation.state).toMatchObject({ step: 10, kineticEnergyEv: 0 });
  });

  it('restarts motion when the target rises from 0 K', () => {
    const config = createConfig(HYDROGEN_ATOM, { settings: { targetTemperature: 0 } });
    const simulation = new Simulation(IDEAL_GAS_POTENTIAL, config);
    setTargetTemperature(simulation, 300);

    advanceSteps(simulation, 1);

    expect(getTemperature(simulation)).toBeCloseTo(300, 6);
  });

  it('ignores the target while it is off', () => {
    const config = createConfig(METHANE, { settings: { thermostatEnabled: false } });
    const simulation = new Simulation(IDEAL_GAS_POTENTIAL, config);
    setTargetTemperature(simulation, 3000);

    advanceSteps(simulation, 100);

    expect(getTemperature(simulation)).toBeCloseTo(300, 6);
  });
});
