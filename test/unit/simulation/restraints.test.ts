import { createFakePotential } from '@/dev/potential.fake';
import { computeDistance } from '@/src/chemistry/geometry';
import { Particles } from '@/src/simulation/Particles';
import {
  addRestraintForces,
  computeRestLength,
  type DistanceRestraint,
} from '@/src/simulation/restraints';
import { Simulation } from '@/src/simulation/Simulation';
import { convertPsToSteps } from '@/src/simulation/units';
import { advanceSteps, createConfig, HYDROGEN } from '@/test/support/simulation';

const RESTRAINT: DistanceRestraint = {
  atomIndices: [0, 1],
  startDistance: 1,
  endDistance: 3,
  startTimePs: 1,
  endTimePs: 2,
  releaseTimePs: 3,
  stiffness: 10,
  maxForce: 4,
};

/** Returns the energy, and the force that separates two atoms `distance` apart. */
function evaluateRestraint(restraint: DistanceRestraint, distance: number, timePs = 2) {
  const structure = { ...HYDROGEN, positions: Float64Array.of(0, 0, 0, distance, 0, 0) };
  const particles = new Particles(createConfig(structure, { startStep: convertPsToSteps(timePs) }));
  addRestraintForces(particles, [restraint]);
  return { energyEv: particles.observables.restraintEnergyEv, force: particles.result.forces[3] };
}

describe('distance restraint', () => {
  it('moves its rest length linearly and then holds it', () => {
    const lengths = [1, 1.5, 2, 2.5].map(timePs => computeRestLength(RESTRAINT, timePs));

    expect(lengths).toEqual([1, 2, 3, 3]);
  });

  it.each([1, 2.9, 3.2, 8])('has a force of minus the energy gradient at %f Å', distance => {
    const lower = evaluateRestraint(RESTRAINT, distance - 1e-5);
    const upper = evaluateRestraint(RESTRAINT, distance + 1e-5);

    const expectedForce = (lower.energyEv - upper.energyEv) / 2e-5;

    expect(evaluateRestraint(RESTRAINT, distance).force).toBeCloseTo(expectedForce, 5);
  });

  it('caps its force when too short and when too long', () => {
    const forces = [1, 8].map(distance => evaluateRestraint(RESTRAINT, distance).force);

    expect(forces).toEqual([4, -4]);
  });

  it.each([0.99, 3])('is inactive at %f ps', timePs => {
    expect(evaluateRestraint(RESTRAINT, 8, timePs)).toEqual({ energyEv: 0, force: 0 });
  });

  it('pulls a bond apart in dynamics', () => {
    const config = createConfig(HYDROGEN, { restraints: [RESTRAINT] });
    const simulation = new Simulation(createFakePotential(), config);

    advanceSteps(simulation, 5000);

    expect(computeDistance(simulation.state.positions, 0, 1)).toBeCloseTo(3, 0);
  });

  it('reports its energy apart from the potential energy', () => {
    const config = createConfig(HYDROGEN, { restraints: [RESTRAINT], startStep: 2000 });

    const { state } = new Simulation(createFakePotential(), config);

    expect(state.potentialEnergyEv).toBeCloseTo(-1, 2);
    expect(state.restraintEnergyEv).toBeCloseTo(0.5 * 10 * 0.26 ** 2, 10);
  });
});
