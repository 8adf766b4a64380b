import { computeCoordinate } from '@/src/simulation/internalCoordinates';
import { relaxStructure } from '@/src/simulation/relaxStructure';
import { Simulation } from '@/src/simulation/Simulation';
import { ECLIPSED_ETHANE, ETHANE_DIHEDRALS, LINEAR_WATER } from '@/test/fixtures/saddlePoints';
import { expectBetween, NEURAL_POTENTIAL } from '@/test/support/potential';
import { advanceSteps, createConfig, sampleSteps, WATER } from '@/test/support/simulation';

describe.each([
  ['distance', WATER, { atomIndices: [0, 1], value: 1.3 }],
  ['angle', WATER, { atomIndices: [1, 0, 2], value: 130 }],
  ['angle that starts straight', LINEAR_WATER, { atomIndices: [1, 0, 2], value: 150 }],
  ['dihedral', ECLIPSED_ETHANE, { atomIndices: ETHANE_DIHEDRALS[0], value: -100 }],
])('a constrained %s', (_name, structure, constraint) => {
  const constraints = [constraint];

  it('holds in a converged relaxation', () => {
    const { status, state } = relaxStructure(NEURAL_POTENTIAL, structure, {
      charge: 0,
      constraints,
    });

    expect(status).toBe('converged');
    expect(computeCoordinate(state.positions, constraint.atomIndices)).toBeCloseTo(
      constraint.value,
      5
    );
  });

  it('holds in dynamics', () => {
    const simulation = new Simulation(NEURAL_POTENTIAL, createConfig(structure, { constraints }));

    advanceSteps(simulation, 200);

    const { step, positions } = simulation.state;
    expect(step).toBe(200);
    expect(computeCoordinate(positions, constraint.atomIndices)).toBeCloseTo(constraint.value, 5);
  });
});

it('turns the whole methyl group with one constrained dihedral', () => {
  const constraints = [{ atomIndices: ETHANE_DIHEDRALS[0], value: 150 }];

  const { state } = relaxStructure(NEURAL_POTENTIAL, ECLIPSED_ETHANE, { charge: 0, constraints });

  for (const atomIndices of ETHANE_DIHEDRALS) {
    expectBetween(computeCoordinate(state.positions, atomIndices), 145, 155);
  }
});

it('conserves the energy of constrained dynamics', () => {
  const config = createConfig(WATER, {
    constraints: [1, 2].map(atomIndex => ({ atomIndices: [0, atomIndex], value: 0.96 })),
    settings: { targetTemperature: 1000, thermostatEnabled: false },
  });
  const simulation = new Simulation(NEURAL_POTENTIAL, config);
  const { state } = simulation;

  const energies = sampleSteps(
    simulation,
    1000,
    () => state.potentialEnergyEv + state.kineticEnergyEv
  );

  expect(Math.max(...energies) - Math.min(...energies)).toBeLessThan(0.005);
});
