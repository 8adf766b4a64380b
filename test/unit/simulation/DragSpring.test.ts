import { createFakePotential } from '@/dev/potential.fake';
import { computeDistance } from '@/src/chemistry/geometry';
import { createStructure } from '@/src/chemistry/structure';
import { Simulation } from '@/src/simulation/Simulation';
import { computeMaxNorm } from '@/src/simulation/vectorArrays';
import { advanceSteps, createConfig, HYDROGEN, sampleSteps } from '@/test/support/simulation';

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

  it('breaks a bond in a fast drag', () => {
    const simulation = createSimulation();

    simulation.setDrag({ atomIndex: 1, target: [5, 0, 0] });
    advanceSteps(simulation, 400);

    expect(simulation.status).toBe('running');
    expect(computeDistance(simulation.state.positions, 0, 1)).toBeGreaterThan(4);
  });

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
