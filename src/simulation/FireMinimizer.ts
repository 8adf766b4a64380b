import { computeInnerProduct, computeMaxNorm } from './vectorArrays';

/** A relaxation has converged when the largest force is below this value in eV/Å. */
export const RELAXATION_FORCE_TOLERANCE = 0.05;
export const RELAXATION_STEP_LIMIT = 1000;

// Every atom has unit mass, so the timesteps are in Å/√eV and have no physical meaning.
const INITIAL_TIMESTEP = 0.05;
const MAX_TIMESTEP = 0.5;
const TIMESTEP_GROWTH = 1.1;
const TIMESTEP_REDUCTION = 0.5;
const INITIAL_MIXING = 0.1;
const MIXING_DECAY = 0.99;
const DOWNHILL_STEPS_BEFORE_GROWTH = 5;
/** In Å, per atom and step. */
const MAX_DISPLACEMENT = 0.1;

/** The fast inertial relaxation engine (Bitzek, Koskinen, Gähler, Moseler and Gumbsch, 2006). */
export class FireMinimizer {
  private readonly velocities: Float64Array;
  private timestep = INITIAL_TIMESTEP;
  private mixing = INITIAL_MIXING;
  private downhillStepCount = 0;

  constructor(atomCount: number) {
    this.velocities = new Float64Array(3 * atomCount);
  }

  /** Moves `positions` one step, given the nonzero `forces` at those positions. */
  advancePositions(positions: Float64Array, forces: Float64Array): void {
    const { velocities } = this;
    if (computeInnerProduct(forces, velocities) >= 0) {
      this.steerVelocities(forces);
    } else {
      this.resetVelocities();
    }

    for (let index = 0; index < velocities.length; index++) {
      velocities[index] += this.timestep * forces[index];
    }
    const cappedTimestep = Math.min(this.timestep, MAX_DISPLACEMENT / computeMaxNorm(velocities));
    for (let index = 0; index < positions.length; index++) {
      positions[index] += cappedTimestep * velocities[index];
    }
  }

  /** v = (1 − α)·v + α·|v|·F/|F| */
  private steerVelocities(forces: Float64Array): void {
    const { velocities, mixing } = this;
    const speedPerForce = Math.sqrt(
      computeInnerProduct(velocities, velocities) / computeInnerProduct(forces, forces)
    );
    for (let index = 0; index < velocities.length; index++) {
      velocities[index] = (1 - mixing) * velocities[index] + mixing * speedPerForce * forces[index];
    }

    this.downhillStepCount++;
    if (this.downhillStepCount > DOWNHILL_STEPS_BEFORE_GROWTH) {
      this.timestep = Math.min(MAX_TIMESTEP, this.timestep * TIMESTEP_GROWTH);
      this.mixing *= MIXING_DECAY;
    }
  }

  private resetVelocities(): void {
    this.velocities.fill(0);
    this.timestep *= TIMESTEP_REDUCTION;
    this.mixing = INITIAL_MIXING;
    this.downhillStepCount = 0;
  }
}
