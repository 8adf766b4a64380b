import { createFakePotential } from '@/dev/potential.fake';
import { computeDistance } from '@/src/chemistry/geometry';
import { createStructure, type Structure } from '@/src/chemistry/structure';
import { createPotentialResult, type Potential } from '@/src/potential/potential';
import { Simulation } from '@/src/simulation/Simulation';
import { ETHANOL, NEURAL_POTENTIAL } from '@/test/support/potential';
import {
  advanceSteps,
  createConfig,
  HYDROGEN,
  HYDROGEN_ATOM,
  METHANE,
  sampleSteps,
  type ConfigOverrides,
} from '@/test/support/simulation';

/** A constant force of 1 eV/Å along x on one atom, which has no minimum. */
const SLOPE_POTENTIAL: Potential = {
  evaluate(_elements, positions, _charge, output = createPotentialResult(1)) {
    output.energy = -positions[0];
    output.forces.set([1, 0, 0]);
    return output;
  },
};

/** A constant attraction of 20 eV/Å between two atoms on the x axis. */
const ATTRACTIVE_POTENTIAL: Potential = {
  evaluate(_elements, positions, _charge, output = createPotentialResult(2)) {
    output.energy = 20 * (positions[3] - positions[0]);
    output.forces.set([20, 0, 0, -20, 0, 0]);
    return output;
  },
};

function relaxStructure(potential: Potential, structure: Structure, overrides?: ConfigOverrides) {
  const config = createConfig(structure, { ...overrides, task: 'relaxation' });
  const simulation = new Simulation(potential, config);
  advanceSteps(simulation, Infinity);
  return simulation;
}

describe('relaxation', () => {
  it('converges when the largest force is below 0.05 eV/Å', () => {
    const { status, state } = relaxStructure(createFakePotential(), METHANE);

    expect(status).toBe('converged');
    expect(state.maxForce).toBeLessThan(0.05);
  });

  it('never moves two atoms within 0.5 Å of each other', () => {
    const config = createConfig(HYDROGEN, { task: 'relaxation', endStep: 20 });
    const simulation = new Simulation(ATTRACTIVE_POTENTIAL, config);

    const distances = sampleSteps(simulation, Infinity, () =>
      computeDistance(simulation.state.positions, 0, 1)
    );

    expect(Math.min(...distances)).toBeGreaterThanOrEqual(0.5);
  });

  it.each([0.6, 2.5])('finds the bond length of a dimer that starts at %f Å', distance => {
    const dimer = createStructure([
      ['C', 0, 0, 0],
      ['C', distance, 0, 0],
    ]);

    const { state } = relaxStructure(createFakePotential(), dimer);

    expect(computeDistance(state.positions, 0, 1)).toBeCloseTo(1.54, 2);
  });

  it('separates atoms that almost coincide', () => {
    const compressed = { ...METHANE, positions: METHANE.positions.map(value => value / 100) };

    expect(relaxStructure(createFakePotential(), compressed).status).toBe('converged');
  });

  it('moves an atom by at most 0.2 Å in a step', () => {
    const { state } = relaxStructure(SLOPE_POTENTIAL, HYDROGEN_ATOM);

    expect(state.positions[0] / state.step).toBeCloseTo(0.2, 10);
  });

  it('moves other atoms at full speed while one is limited', () => {
    const potential: Potential = {
      evaluate(_elements, _positions, _charge, output = createPotentialResult(2)) {
        output.forces.set([100, 0, 0, 1, 0, 0]);
        return output;
      },
    };
    const atoms = createStructure([
      ['H', 0, 0, 0],
      ['H', 0, 10, 0],
    ]);

    const { state } = relaxStructure(potential, atoms, { endStep: 1 });

    expect(state.positions[3]).toBeCloseTo(0.2, 10);
  });

  it('settles stiff bonds and soft torsions together within 50 steps', () => {
    const positions = ETHANOL.positions.map((value, index) => value + 0.1 * Math.sin(index ** 2));

    const { status, state } = relaxStructure(NEURAL_POTENTIAL, { ...ETHANOL, positions });

    expect(status).toBe('converged');
    expect(state.step).toBeLessThan(50);
  });

  it('takes no step from a minimum', () => {
    const { status, state } = relaxStructure(createFakePotential(), HYDROGEN_ATOM);

    expect([status, state.step]).toEqual(['converged', 0]);
  });

  it('stops after 1000 steps', () => {
    const { status, state } = relaxStructure(SLOPE_POTENTIAL, HYDROGEN_ATOM);

    expect([status, state.step]).toEqual(['stepLimit', 1000]);
  });

  it('zeroes the velocities', () => {
    const velocities = new Float64Array(15).fill(3);

    const { state } = relaxStructure(createFakePotential(), METHANE, { velocities });

    expect(state.velocities).toEqual(new Float64Array(15));
  });

  it('converges on a wall of the box', () => {
    const settings = { boxEnabled: true, boxLength: 6 };

    const { status, state } = relaxStructure(SLOPE_POTENTIAL, HYDROGEN_ATOM, { settings });

    expect([status, state.positions[0]]).toEqual(['converged', 3]);
  });

  it('keeps the length of a bond whose atom hits a wall', () => {
    const potential: Potential = {
      evaluate(_elements, _positions, _charge, output = createPotentialResult(2)) {
        output.forces.set([0.15, 0, 0, 0.15, 0, 0]);
        return output;
      },
    };
    const dimer = createStructure([
      ['H', 2.25, 0, 0],
      ['H', 2.99, 0, 0],
    ]);
    const settings = { boxEnabled: true, boxLength: 6 };

    const { state } = relaxStructure(potential, dimer, { settings, endStep: 1 });

    expect(state.positions[3]).toBe(3);
    expect(computeDistance(state.positions, 0, 1)).toBeCloseTo(0.74, 2);
  });

  it('converges with a molecule that the walls compress', () => {
    const dimer = createStructure([
      ['Na', -1, 0.1, 0],
      ['Na', 1, -0.1, 0],
    ]);
    const settings = { boxEnabled: true, boxLength: 2 };

    const { status, state } = relaxStructure(createFakePotential(), dimer, { settings });

    expect([status, ...state.positions]).toEqual(['converged', -1, 1, 0, 1, -1, 0]);
  });
});
