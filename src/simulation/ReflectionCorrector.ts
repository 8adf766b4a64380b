import type { Particles } from './Particles';

/**
 * Removes the integration error that wall reflections add to the total energy.
 *
 * Velocity Verlet conserves E + (Δt²/12)·v·H·v − (Δt²/24)·F·F/m, where H is the Hessian. Reversing
 * the component vᵢ at step n changes that sum by (Δt/6)·vᵢ·(Fᵢ(n + 1) − Fᵢ(n − 1)). This is a few
 * meV for an atom of hot H₂, and thousands of reflections add up as a random walk.
 */
export class ReflectionCorrector {
  /** Å/ps, 3N. `Piston.reflectAtoms` writes it at the start of a step. */
  readonly incidentVelocities: Float64Array;
  /** A ring buffer of the forces at the last three steps. */
  private readonly forceHistory: Float64Array[];
  private recordCount = 0;

  constructor(atomCount: number) {
    this.incidentVelocities = new Float64Array(3 * atomCount);
    this.forceHistory = Array.from({ length: 3 }, () => new Float64Array(3 * atomCount));
  }

  /** Call after every force evaluation. */
  recordForces(forces: Float64Array): void {
    this.recordCount++;
    this.getForces(0).set(forces);
  }

  /** Call at the end of a step. Takes the error of its reflections out of the kinetic energy. */
  correctVelocities(particles: Particles, timestepPs: number): void {
    if (this.recordCount < this.forceHistory.length) {
      return;
    }
    const { velocities } = particles;
    const forcesAfter = this.getForces(0);
    const forcesBefore = this.getForces(2);
    let errorEv = 0;
    for (let index = 0; index < velocities.length; index++) {
      const forceChange = forcesAfter[index] - forcesBefore[index];
      errorEv += (timestepPs / 6) * this.incidentVelocities[index] * forceChange;
    }
    if (errorEv !== 0) {
      particles.addKineticEnergy(-errorEv);
    }
  }

  private getForces(ageSteps: number): Float64Array {
    return this.forceHistory[(this.recordCount - ageSteps) % this.forceHistory.length];
  }
}
