import { createFakePotential } from '@/dev/potential.fake';
import { createStructure } from '@/src/chemistry/structure';
import { createPotentialResult, type Potential } from '@/src/potential/potential';
import { Simulation } from '@/src/simulation/Simulation';
import {
  advanceSteps,
  createConfig,
  HYDROGEN_ATOM,
  IDEAL_GAS_POTENTIAL,
  WATER,
} from '@/test/support/simulation';

const INSULATED_BOX = { thermostatEnabled: false, boxEnabled: true, boxLength: 10 };

/** The energy falls by 1 eV within about 0.02 Å of x = 1, less than a step of a fast H atom. */
const STEP_POTENTIAL: Potential = {
  evaluate(_elements, positions, _charge, output = createPotentialResult(1)) {
    const width = 0.01;
    const tangent = Math.tanh((positions[0] - 1) / width);
    output.energy = -tangent / 2;
    output.forces.set([(1 - tangent ** 2) / (2 * width), 0, 0]);
    return output;
  },
};

/** Its energy rises along x with no force, which a run sees as drift. */
const DRIFTING_POTENTIAL: Potential = {
  evaluate(_elements, positions, _charge, output = createPotentialResult(1)) {
    output.energy = 0.1 * positions[0];
    output.forces.fill(0);
    return output;
  },
};

function startAtom(potential: Potential, speed: number): Simulation {
  const velocities = Float64Array.of(speed, 0, 0);
  const config = createConfig(HYDROGEN_ATOM, { velocities, settings: INSULATED_BOX });
  return new Simulation(potential, config);
}

function countEvaluations(potential: Potential, simulation: Simulation, stepCount: number): number {
  const evaluate = jest.spyOn(potential, 'evaluate');
  advanceSteps(simulation, stepCount);
  const evaluationCount = evaluate.mock.calls.length;
  evaluate.mockRestore();
  return evaluationCount;
}

describe('an insulated run', () => {
  it('evaluates the potential once per step at 1000 K', () => {
    const potential = createFakePotential();
    const settings = { ...INSULATED_BOX, targetTemperature: 1000 };
    const simulation = new Simulation(potential, createConfig(WATER, { settings }));

    expect(countEvaluations(potential, simulation, 2000)).toBe(2000);
  });

  it.each([
    [2, 3700],
    [4, 6000],
  ])('takes every step in %i parts at %i K', (partCount, targetTemperature) => {
    const settings = { ...INSULATED_BOX, targetTemperature };
    const simulation = new Simulation(IDEAL_GAS_POTENTIAL, createConfig(WATER, { settings }));

    expect(countEvaluations(IDEAL_GAS_POTENTIAL, simulation, 100)).toBe(100 * partCount);
  });

  it('takes every step in two halves once its energy has drifted', () => {
    const simulation = startAtom(DRIFTING_POTENTIAL, 20);
    advanceSteps(simulation, 300);

    expect(countEvaluations(DRIFTING_POTENTIAL, simulation, 100)).toBe(200);
  });

  it.each([40, 55, 70])('conserves energy across a sudden drop of 1 eV at %i Å/ps', speed => {
    const simulation = startAtom(STEP_POTENTIAL, speed);
    const { state } = simulation;
    const initialKineticEnergyEv = state.kineticEnergyEv;

    advanceSteps(simulation, 60);

    expect(state.kineticEnergyEv - initialKineticEnergyEv).toBeCloseTo(1, 1);
  });

  it('does not take the heat of an earlier thermostat for drift', () => {
    const simulation = startAtom(IDEAL_GAS_POTENTIAL, 5);
    advanceSteps(simulation, 500);
    const insulatedSettings = simulation.settings;
    simulation.settings = { ...insulatedSettings, thermostatEnabled: true, targetTemperature: 900 };
    advanceSteps(simulation, 500);

    simulation.settings = insulatedSettings;

    expect(countEvaluations(IDEAL_GAS_POTENTIAL, simulation, 200)).toBe(200);
  });

  it('does not take the work of the piston for drift', () => {
    const simulation = startAtom(IDEAL_GAS_POTENTIAL, 45);

    simulation.setTargetBoxLength(5);

    expect(countEvaluations(IDEAL_GAS_POTENTIAL, simulation, 2000)).toBe(2000);
  });

  it('does not take the work of a drag for drift', () => {
    const simulation = startAtom(IDEAL_GAS_POTENTIAL, 50);
    advanceSteps(simulation, 100);

    simulation.setDrag({ atomIndex: 0, target: [2.5, 0, 0] });

    expect(countEvaluations(IDEAL_GAS_POTENTIAL, simulation, 400)).toBe(400);
  });

  it('counts the wall impulse of a repeated step once', () => {
    const atoms = createStructure([
      ['H', 0.98, 0, 0],
      ['H', 0, 4.94, 0],
    ]);
    const measurePressure = (potential: Potential) => {
      const velocities = Float64Array.of(55, 0, 0, 0, 50, 0);
      const config = createConfig(atoms, { velocities, settings: INSULATED_BOX });
      const simulation = new Simulation(potential, config);
      simulation.advanceStep();
      return simulation.state.pressureBar;
    };

    const ratio = measurePressure(STEP_POTENTIAL) / measurePressure(IDEAL_GAS_POTENTIAL);

    expect(ratio).toBeCloseTo(1, 1);
  });
});

describe('a thermostatted run', () => {
  it('evaluates the potential once per step at 3000 K', () => {
    const potential = createFakePotential();
    const settings = { targetTemperature: 3000 };
    const simulation = new Simulation(potential, createConfig(WATER, { settings }));

    expect(countEvaluations(potential, simulation, 2000)).toBe(2000);
  });

  // A whole step ends in the middle of the drop, where a force of 50 eV/Å would add over 1 eV too much.
  it('conserves energy across a 1 eV drop that is narrower than one step', () => {
    const atom = createStructure([['H', 0.95, 0, 0]]);
    const config = createConfig(atom, { velocities: Float64Array.of(100, 0, 0) });
    const simulation = new Simulation(STEP_POTENTIAL, config);
    const initialEnergyEv = simulation.state.kineticEnergyEv;

    advanceSteps(simulation, 2);

    expect(simulation.state.kineticEnergyEv - initialEnergyEv).toBeCloseTo(1, 0);
  });
});
