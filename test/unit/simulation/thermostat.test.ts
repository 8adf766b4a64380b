import { createFakePotential } from '@/dev/potential.fake';
import { computeKineticEnergy, computeTemperature, createMasses } from '@/src/simulation/kinetics';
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

describe('atoms at rest', () => {
  /** Only the carbon atom moves. */
  const velocities = new Float64Array(15).fill(2, 0, 1);

  it('get a thermal velocity although another atom moves', () => {
    const { state } = new Simulation(IDEAL_GAS_POTENTIAL, createConfig(METHANE, { velocities }));

    const energyEv = computeKineticEnergy(
      state.velocities.slice(3),
      createMasses(METHANE.elements.slice(1))
    );
    expect(computeTemperature(energyEv, 4)).toBeCloseTo(300);
  });

  it('do not change the velocity of an atom that moves', () => {
    const { state } = new Simulation(IDEAL_GAS_POTENTIAL, createConfig(METHANE, { velocities }));

    expect([...state.velocities.slice(0, 3)]).toEqual([2, 0, 0]);
  });

  it('add their thermal velocity to a push', () => {
    const unpushed = new Simulation(IDEAL_GAS_POTENTIAL, createConfig(METHANE));

    const pushed = new Simulation(
      IDEAL_GAS_POTENTIAL,
      createConfig(METHANE, { velocities, pushedAtomIndices: [0] })
    );

    expect(pushed.state.velocities).toEqual(
      unpushed.state.velocities.map((value, index) => value + velocities[index])
    );
  });

  it('start to move when the target rises from 0 K', () => {
    const config = createConfig(METHANE, { velocities, settings: { targetTemperature: 0 } });
    const simulation = new Simulation(IDEAL_GAS_POTENTIAL, config);
    setTargetTemperature(simulation, 300);

    advanceSteps(simulation, 1);

    expect([...simulation.state.velocities]).not.toContain(0);
  });
});
