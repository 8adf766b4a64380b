import { createFakePotential } from '@/dev/potential.fake';
import { Simulation } from '@/src/simulation/Simulation';
import { computeMean } from '@/src/simulation/statistics';
import {
  advanceSteps,
  createConfig,
  HYDROGEN,
  HYDROGEN_ATOM,
  IDEAL_GAS_POTENTIAL,
  METHANE,
  sampleSteps,
  WATER,
} from '@/test/support/simulation';

function getTotalEnergy({ state }: Simulation): number {
  return state.potentialEnergyEv + state.kineticEnergyEv;
}

function getMaxCoordinate({ state }: Simulation): number {
  return Math.max(...state.positions.map(Math.abs));
}

describe('dynamics', () => {
  it('moves a free atom by v × 0.5 fs per step', () => {
    const config = createConfig(HYDROGEN_ATOM, {
      velocities: Float64Array.of(10, 0, 0),
      settings: { thermostatEnabled: false },
    });
    const simulation = new Simulation(IDEAL_GAS_POTENTIAL, config);

    advanceSteps(simulation, 200);

    expect(simulation.state.positions[0]).toBeCloseTo(1, 10);
  });

  it('conserves the total energy without the thermostat', () => {
    const config = createConfig(HYDROGEN, { settings: { thermostatEnabled: false } });
    const simulation = new Simulation(createFakePotential(), config);
    const initialEnergyEv = getTotalEnergy(simulation);

    advanceSteps(simulation, 20_000);

    expect(getTotalEnergy(simulation)).toBeCloseTo(initialEnergyEv, 2);
  });

  it('completes at endStep', () => {
    const config = createConfig(WATER, { startStep: 100, endStep: 105 });
    const simulation = new Simulation(createFakePotential(), config);

    const statuses = sampleSteps(simulation, 50, () => simulation.status);

    expect(statuses).toEqual(['running', 'running', 'running', 'running', 'completed']);
  });

  it('does not change the arrays of its config', () => {
    const positions = WATER.positions.slice();
    const simulation = new Simulation(createFakePotential(), createConfig({ ...WATER, positions }));

    advanceSteps(simulation, 10);

    expect(positions).toEqual(WATER.positions);
  });

  it('rejects velocities of the wrong length', () => {
    const config = createConfig(WATER, { velocities: Float64Array.of(1, 2, 3) });

    expect(() => new Simulation(createFakePotential(), config)).toThrow(
      'velocities.length must be 3 * elements.length (9), got 3'
    );
  });
});

describe('box walls', () => {
  it('reverse only the outward velocity component', () => {
    const config = createConfig(HYDROGEN_ATOM, {
      velocities: Float64Array.of(50, 1, 0),
      settings: { thermostatEnabled: false, boxEnabled: true, boxLength: 5 },
    });
    const simulation = new Simulation(IDEAL_GAS_POTENTIAL, config);

    advanceSteps(simulation, 150);

    expect(simulation.state.velocities).toEqual(Float64Array.of(-50, 1, 0));
  });

  it('keep every atom inside at every step at 3000 K', () => {
    const settings = { boxEnabled: true, boxLength: 5, targetTemperature: 3000 };
    const config = createConfig(METHANE, { settings, velocities: new Float64Array(15).fill(20) });
    const simulation = new Simulation(createFakePotential(), config);

    const coordinates = sampleSteps(simulation, 20_000, () => getMaxCoordinate(simulation));

    expect(Math.max(...coordinates)).toBeGreaterThan(2.4);
    expect(Math.max(...coordinates)).toBeLessThanOrEqual(2.5);
  });

  it('keep the energy of a vibrating molecule through 20 ps of reflections', () => {
    const config = createConfig(WATER, {
      velocities: new Float64Array(WATER.elements.flatMap(() => [20, 15, 10])),
      settings: { thermostatEnabled: false, boxEnabled: true, boxLength: 5 },
    });
    const simulation = new Simulation(createFakePotential(), config);

    const energiesEv = sampleSteps(simulation, 40_000, () => getTotalEnergy(simulation));

    const driftEv = computeMean(energiesEv.slice(-4000)) - computeMean(energiesEv.slice(0, 4000));
    expect(Math.abs(driftEv)).toBeLessThan(0.02);
  });

  it.each([0, 3000])('hold an atom that is dragged against them at %i K', targetTemperature => {
    const settings = { boxEnabled: true, boxLength: 5, targetTemperature };
    const simulation = new Simulation(createFakePotential(), createConfig(METHANE, { settings }));
    simulation.setDrag({ atomIndex: 1, target: [50, 0, 0] });

    const coordinates = sampleSteps(simulation, 20_000, () => getMaxCoordinate(simulation));

    expect(coordinates).toHaveLength(20_000);
    expect(Math.max(...coordinates)).toBeLessThanOrEqual(2.5);
  });
});

describe('instability', () => {
  it('is reported when the first evaluation is NaN', () => {
    const potential = createFakePotential({ returnsNaN: true });

    expect(new Simulation(potential, createConfig(WATER)).status).toBe('unstable');
  });

  it.each([
    [499, 'running'],
    [501, 'unstable'],
  ])('at %i Å/ps gives the status %s', (speed, expectedStatus) => {
    const config = createConfig(HYDROGEN_ATOM, { settings: { thermostatEnabled: false } });
    const simulation = new Simulation(IDEAL_GAS_POTENTIAL, config);
    simulation.pushAtom(0, [0.6 * speed, 0.8 * speed, 0]);

    simulation.advanceStep();

    expect(simulation.status).toBe(expectedStatus);
  });

  it('keeps the last stable state', () => {
    const potential = createFakePotential();
    const simulation = new Simulation(potential, createConfig(WATER));
    const reference = new Simulation(createFakePotential(), createConfig(WATER));
    advanceSteps(simulation, 5);
    advanceSteps(reference, 5);
    potential.returnsNaN = true;

    simulation.advanceStep();

    expect(simulation.status).toBe('unstable');
    expect(simulation.state).toEqual(reference.state);
  });
});
