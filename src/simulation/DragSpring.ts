import { findBonds, listNeighbors } from '@/src/chemistry/bonds';
import type { Vector3 } from '@/src/chemistry/vector';

import type { Particles } from './Particles';
import type { AtomDrag } from './types';

/** In eV/Å². */
const STIFFNESS = 4;
/** The largest steady bond tension in eV/Å, which is enough to break a single bond. */
const MAX_TENSION = 8;
/** Friction coefficient of the dragged atom in eV·ps/Å². It keeps that atom below 150 Å/ps. */
const MIN_FRICTION = 0.1;
/** Friction coefficient in eV·ps/Å² that the dragged atom's bonded neighbours share. */
const NEIGHBOR_FRICTION = 0.12;

/**
 * Pulls one atom towards `target` with a capped, damped spring. Friction on the atom's bonded
 * neighbours turns the drag speed into bond tension: a slow drag moves the whole molecule, and a
 * fast one pulls the atom off.
 */
export class DragSpring {
  readonly atomIndex: number;
  target: Vector3;
  private readonly friction: number;
  private readonly maxForce: number;
  private readonly neighborIndices: readonly number[];

  constructor(drag: AtomDrag, particles: Particles) {
    const { masses } = particles;
    this.atomIndex = drag.atomIndex;
    this.target = drag.target;
    const criticalFriction = 2 * Math.sqrt(STIFFNESS * masses[drag.atomIndex]);
    this.friction = Math.max(MIN_FRICTION, criticalFriction);
    this.maxForce = MAX_TENSION * (1 + this.friction / NEIGHBOR_FRICTION);
    this.neighborIndices = listNeighbors(masses.length, findBonds(particles).bonds)[drag.atomIndex];
  }

  addForces({ positions, velocities, result: { forces } }: Particles): void {
    const { target, neighborIndices } = this;
    const offset = 3 * this.atomIndex;
    let squaredDistance = 0;
    for (let axis = 0; axis < 3; axis++) {
      squaredDistance += (target[axis] - positions[offset + axis]) ** 2;
    }
    const cappedStiffness = Math.min(STIFFNESS, this.maxForce / Math.sqrt(squaredDistance));

    for (let axis = 0; axis < 3; axis++) {
      forces[offset + axis] +=
        cappedStiffness * (target[axis] - positions[offset + axis]) -
        this.friction * velocities[offset + axis];
      for (const neighborIndex of neighborIndices) {
        const index = 3 * neighborIndex + axis;
        forces[index] -= (NEIGHBOR_FRICTION / neighborIndices.length) * velocities[index];
      }
    }
  }
}
