import type { ElementSymbol } from '@/src/chemistry/elements';

import { removeFrozenComponents, type FrozenSpace } from './frozenSpace';
import { ModelHessian } from './ModelHessian';
import {
  addScaledArray,
  computeArrayNorm,
  computeInnerProduct,
  computeSquaredNorm,
  scaleArray,
} from './vectorArrays';

// The timesteps have no unit. From rest, a timestep of 1 is a Newton step on the model Hessian.
const INITIAL_TIMESTEP = 0.7;
const MAX_TIMESTEP = 1;
const TIMESTEP_GROWTH = 1.06;
const TIMESTEP_REDUCTION = 0.85;
const INITIAL_MIXING = 0.4;
const MIXING_DECAY = 0.99;
/** Building the model Hessian costs half as much as an evaluation, and it changes slowly. */
const STEPS_PER_HESSIAN = 4;
/** In Å, per atom and step. */
export const MAX_DISPLACEMENT = 0.2;

/**
 * The fast inertial relaxation engine (Bitzek, Koskinen, Gähler, Moseler and Gumbsch, 2006). Its
 * mass matrix is a model Hessian, so stiff bonds and soft contacts settle at a similar rate.
 */
export class FireMinimizer {
  private readonly velocities: Float64Array;
  private timestep = INITIAL_TIMESTEP;
  private mixing = INITIAL_MIXING;
  private hessian: ModelHessian | null = null;
  private stepCount = 0;

  constructor(private readonly elements: readonly ElementSymbol[]) {
    this.velocities = new Float64Array(3 * elements.length);
  }

  /**
   * Moves `positions` one step, given the nonzero `forces` at those positions. The step has no
   * component in `frozenSpace`, and neither may the forces.
   */
  advancePositions(
    positions: Float64Array,
    forces: Float64Array,
    frozenSpace: FrozenSpace = {}
  ): void {
    const { elements, velocities } = this;
    if (!this.hessian || this.stepCount % STEPS_PER_HESSIAN === 0) {
      this.hessian = new ModelHessian({ elements, positions });
    }
    this.stepCount++;
    const accelerations = this.hessian.solveSystem(forces, frozenSpace);

    removeFrozenComponents(velocities, frozenSpace);
    if (computeInnerProduct(forces, velocities) >= 0) {
      this.steerVelocities(accelerations);
    } else {
      this.resetVelocities();
    }
    addScaledArray(velocities, accelerations, this.timestep);
    this.limitSpeeds();
    removeFrozenComponents(velocities, frozenSpace);
    addScaledArray(positions, velocities, this.timestep);
  }

  /** Limits each atom by itself, so that one strained site does not slow all the others. */
  private limitSpeeds(): void {
    const { velocities } = this;
    for (let atomIndex = 0; atomIndex < this.elements.length; atomIndex++) {
      const displacement = this.timestep * Math.sqrt(computeSquaredNorm(velocities, atomIndex));
      if (displacement > MAX_DISPLACEMENT) {
        const velocity = velocities.subarray(3 * atomIndex, 3 * atomIndex + 3);
        scaleArray(velocity, MAX_DISPLACEMENT / displacement);
      }
    }
  }

  /** v = (1 − α)·v + α·|v|·a/|a| */
  private steerVelocities(accelerations: Float64Array): void {
    const { velocities, mixing } = this;
    const speed = computeArrayNorm(velocities);
    const acceleration = computeArrayNorm(accelerations);
    scaleArray(velocities, 1 - mixing);
    addScaledArray(velocities, accelerations, (mixing * speed) / acceleration);
    this.timestep = Math.min(MAX_TIMESTEP, this.timestep * TIMESTEP_GROWTH);
    this.mixing *= MIXING_DECAY;
  }

  private resetVelocities(): void {
    this.velocities.fill(0);
    this.timestep *= TIMESTEP_REDUCTION;
    this.mixing = INITIAL_MIXING;
  }
}
