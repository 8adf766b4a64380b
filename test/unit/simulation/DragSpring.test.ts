import { createFakePotential } from '@/dev/potential.fake';
import { computeDistance } from '@/src/chemistry/geometry';
import { findSpecies } from '@/src/chemistry/species';
import { createStructure, getPosition } from '@/src/chemistry/structure';
import { addVectors, type Vector3 } from '@/src/chemistry/vector';
import { Simulation } from '@/src/simulation/Simulation';
import { computeMaxNorm } from '@/src/simulation/vectorArrays';
import { NEURAL_POTENTIAL } from '@/test/support/potential';
import {
  advanceSteps,
  createConfig,
  HYDROGEN,
  sampleSteps,
  WATER,
} from '@/test/support/simulation';

function createSimulation(structure = HYDROGEN): Simulation {
  return new Simulation(createFakePotential(), createConfig(structure));
}

describe('drag spring', () => {
  it.each(['H', 'I'] as const)('brings %s to a distant target below 150 Å/ps', element => {
    const simulation = createSimulation(createStructure([[element, 0, 0, 0]]));
    simulation.setDrag({ atomIndex: 0, target: [30, 0, 0] });

    const speeds = sampleSteps(simulation, 4000, () => computeMaxNorm(simulation.state.velocities));

    expect(simulation.state.positions[0]).toBeCloseTo(30, 0);
    expect(Math.max(...speeds)).toBeLessThan(150);
  });

  it('moves a whole molecule in a slow drag', () => {
    const simulation = createSimulation();

    for (let x = 0.4; x < 5; x += 0.02) {
      simulation.setDrag({ atomIndex: 1, target: [x, 0, 0] });
      advanceSteps(simulation, 10);
    }

    expect(simulation.state.positions[0]).toBeGreaterThan(3.5);
  });

  it('moves a whole molecule to a distant target', () => {
    const simulation = createSimulation();

    simulation.setDrag({ atomIndex: 1, target: [20, 0, 0] });
    advanceSteps(simulation, 1000);

    expect(simulation.state.positions[0]).toBeGreaterThan(19);
  });

  it('breaks a bond in a fast drag', () => {
    const simulation = createSimulation();

    simulation.setDrag({ atomIndex: 1, target: [5, 0, 0], cleavageDirection: [1, 0, 0] });
    advanceSteps(simulation, 400);

    expect(simulation.status).toBe('running');
    expect(computeDistance(simulation.state.positions, 0, 1)).toBeGreaterThan(4);
  });

  it.each<Vector3>([
    [0, 1, 0],
    [1, 0, 0],
    [0, -1, 0],
  ])(
    'breaks an O–H bond in a 1 Å fast drag along (%i, %i, %i) that lasts 5 steps',
    (...direction) => {
      const simulation = new Simulation(NEURAL_POTENTIAL, createConfig(WATER));
      const target = addVectors(getPosition(WATER.positions, 1), direction);
      simulation.setDrag({ atomIndex: 1, target, cleavageDirection: direction });
      advanceSteps(simulation, 5);

      simulation.setDrag(null);
      advanceSteps(simulation, 300);

      expect(findSpecies({ ...WATER, positions: simulation.state.positions })).toEqual({
        H: 1,
        HO: 1,
      });
    }
  );

  it('stops acting when released', () => {
    const simulation = createSimulation();
    const reference = createSimulation();
    simulation.setDrag({ atomIndex: 1, target: [5, 0, 0] });

    simulation.setDrag(null);
    advanceSteps(simulation, 10);
    advanceSteps(reference, 10);

    expect(simulation.state).toEqual(reference.state);
  });
});
