import { findOverlaps } from '@/src/chemistry/contacts';
import type { ElementSymbol } from '@/src/chemistry/elements';
import { computeDistance } from '@/src/chemistry/geometry';

import { removeFrozenComponents, type FrozenSpace } from './frozenSpace';
import { ModelHessian } from './ModelHessian';
import {
  addScaledArray,
  combineArrays,
  computeArrayNorm,
  computeInnerProduct,
  computeMaxNorm,
  computeSquaredNorm,
  listCoordinateIndices,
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
/** In Å. It is rebuilt sooner when an atom moves this far, because the bonds' axes rotate. */
const HESSIAN_RANGE = 0.19;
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
  private hessianPositions: Float64Array = new Float64Array(0);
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
    const { velocities } = this;
    const accelerations = this.updateHessian(positions).solveSystem(forces, frozenSpace);
    this.stepCount++;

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

  /**
   * Returns the coordinates that the last step took beyond ±`maxCoordinate` to that bound, as in an
   * inelastic collision. Their bonded atoms follow, since a strained bond would reset the velocities.
   */
  resolveWallCollisions(
    positions: Float64Array,
    maxCoordinate: number,
    { fixedIndices = [] }: FrozenSpace
  ): void {
    const outsideIndices = [...positions.keys()].filter(
      index => Math.abs(positions[index]) > maxCoordinate
    );
    if (!this.hessian || outsideIndices.length === 0) {
      return;
    }
    const corrections = new Float64Array(positions.length);
    for (const index of outsideIndices) {
      corrections[index] = Math.sign(positions[index]) * maxCoordinate - positions[index];
    }
    this.hessian.minimizeStrain(corrections, fixedIndices.concat(outsideIndices));
    addScaledArray(positions, corrections, 1);
    addScaledArray(this.velocities, corrections, 1 / this.timestep);
  }

  /**
   * Returns the atoms that the last step made overlap to `startPositions`, and stops them. In a large
   * system, the rise of their energy would not reset the velocities.
   */
  resolveAtomCollisions(positions: Float64Array, startPositions: Float64Array): void {
    const overlaps = findOverlaps(positions);
    for (let offset = 0; offset < overlaps.length; offset += 2) {
      const [a, b] = overlaps.slice(offset, offset + 2);
      if (computeDistance(positions, a, b) < computeDistance(startPositions, a, b)) {
        for (const index of listCoordinateIndices([a, b])) {
          positions[index] = startPositions[index];
          this.velocities[index] = 0;
        }
      }
    }
  }

  private updateHessian(positions: Float64Array): ModelHessian {
    if (
      !this.hessian ||
      this.stepCount % STEPS_PER_HESSIAN === 0 ||
      computeMaxNorm(combineArrays([positions, this.hessianPositions], [1, -1])) > HESSIAN_RANGE
    ) {
      this.hessian = new ModelHessian({ elements: this.elements, positions });
      this.hessianPositions = positions.slice();
    }
    return this.hessian;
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
