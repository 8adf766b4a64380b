import {
  computeConstraintGradients,
  computeCorrection,
  enforceConstraints,
  type Constraint,
} from './constraints';
import type { Particles } from './Particles';
import { addScaledArray, computeInnerProduct } from './vectorArrays';

/** Keeps constraints satisfied in velocity Verlet by the RATTLE method. */
export class Rattle {
  /** The acceleration by each constraint's force, at the end of the last step. */
  private directions: Float64Array[] = [];

  constructor(
    private readonly particles: Particles,
    private readonly constraints: readonly Constraint[]
  ) {
    this.correctVelocities();
  }

  /** Call after the positions have advanced by `timestepPs`. */
  correctPositions(timestepPs: number): void {
    const { positions, velocities } = this.particles;
    const freePositions = positions.slice();
    enforceConstraints(positions, this.constraints, () => this.directions);
    positions.forEach((coordinate, index) => {
      velocities[index] += (coordinate - freePositions[index]) / timestepPs;
    });
  }

  /** Call at the end of a step. */
  correctVelocities(): void {
    const { positions, velocities, masses } = this.particles;
    const gradients = computeConstraintGradients(positions, this.constraints);
    this.directions = gradients.map(gradient =>
      gradient.map((component, index) => component / masses[Math.floor(index / 3)])
    );
    const rates = gradients.map(gradient => computeInnerProduct(gradient, velocities));
    addScaledArray(velocities, computeCorrection(gradients, this.directions, rates), 1);
  }
}
