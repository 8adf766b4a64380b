import type { Potential } from '@/src/potential/potential';

import { FireMinimizer } from './FireMinimizer';
import type { Particles } from './Particles';
import type { SimulationSettings, SimulationStatus } from './types';
import { zeroComponents } from './vectorArrays';
import { clampToWalls, findBlockedCoordinates } from './walls';

/** A relaxation has converged when the largest force is below this value in eV/Å. */
const FORCE_TOLERANCE = 0.05;
export const RELAXATION_STEP_LIMIT = 1000;

/** Moves `particles` to the nearest minimum of the energy inside the box. */
export class Relaxation {
  private readonly minimizer: FireMinimizer;
  private blockedIndices: number[] = [];

  constructor(
    private readonly potential: Potential,
    private readonly particles: Particles,
    settings: SimulationSettings
  ) {
    this.minimizer = new FireMinimizer(particles.elements);
    this.updateForces(settings);
  }

  advanceStep(settings: SimulationSettings): void {
    const { positions, result } = this.particles;
    this.minimizer.advancePositions(positions, result.forces, this.blockedIndices);
    clampToWalls(this.particles, settings);
    this.updateForces(settings);
  }

  determineStatus(): SimulationStatus {
    const { step, observables } = this.particles;
    if (observables.maxForce < FORCE_TOLERANCE) {
      return 'converged';
    }
    return step >= RELAXATION_STEP_LIMIT ? 'stepLimit' : 'running';
  }

  private updateForces(settings: SimulationSettings): void {
    const { elements, positions, result } = this.particles;
    this.potential.evaluate(elements, positions, settings.charge, result);
    this.blockedIndices = findBlockedCoordinates(this.particles, settings);
    zeroComponents(result.forces, this.blockedIndices);
  }
}
