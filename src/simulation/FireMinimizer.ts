import type { ElementSymbol } from '@/src/chemistry/elements';

import { removeFrozenComponents, type FrozenSpace } from './frozenSpace';
import { ModelHessian } from './ModelHessian';
import {
  addScaledArray,
  computeArrayNorm,
  computeInnerProduct,
  computeMaxNorm,
  scaleArray,
} from './vectorArrays';

// The timesteps have no unit. From rest, a timestep of 1 is a Newton step on the model Hessian.
const INITIAL_TIMESTEP = 0.7;
const MAX_TIMESTEP = 1.2;
const TIMESTEP_GROWTH = 1.06;
const TIMESTEP_REDUCTION = 0.85;
const INITIAL_MIXING = 0.4;
const MIXING_DECAY = 0.99;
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
    const accelerations = new ModelHessian({ elements, positions }).solveSystem(
      forces,
      frozenSpace
    );

    removeFrozenComponents(velocities, frozenSpace);
    if (computeInnerProduct(forces, velocities) >= 0) {
      this.steerVelocities(accelerations);
    } else {
      this.resetVelocities();
    }
    addScaledArray(velocities, accelerations, this.timestep);
    const displacement = this.timestep * computeMaxNorm(velocities);
    scaleArray(velocities, Math.min(1, MAX_DISPLACEMENT / displacement));
    addScaledArray(positions, velocities, this.timestep);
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
