import { findContacts } from '@/src/chemistry/contacts';
import { clampToBox } from '@/src/chemistry/editing/box';
import { computeDistance } from '@/src/chemistry/geometry';
import { getPosition } from '@/src/chemistry/structure';
import type { Box } from '@/src/chemistry/system';
import {
  addScaledVector,
  computeLength,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '@/src/chemistry/vector';

import { WALL_CLEARANCE, type RigidBody } from './RigidBody';

/** Forces of unit stiffness that push overlapping atoms apart and keep them inside the box. */
export class SoftSpheres {
  readonly forces: Float64Array;
  /** Each atom's deepest overlap in Å with another atom or a wall. */
  private readonly overlaps: Float64Array;

  constructor(
    private readonly positions: Float64Array,
    private readonly radii: readonly number[],
    /** One per atom. Atoms with the same value do not repel each other. */
    private readonly bodyIndices: readonly number[],
    private readonly box: Box
  ) {
    this.forces = new Float64Array(positions.length);
    this.overlaps = new Float64Array(radii.length);
  }

  updateForces(): void {
    const { positions, radii, bodyIndices } = this;
    this.forces.fill(0);
    this.overlaps.fill(0);
    const pairs = findContacts(positions, radii);
    for (let index = 0; index < pairs.length; index += 2) {
      const a = pairs[index];
      const b = pairs[index + 1];
      if (bodyIndices[a] !== bodyIndices[b]) {
        const offset = subtractVectors(getPosition(positions, a), getPosition(positions, b));
        const overlap = radii[a] + radii[b] - computeLength(offset);
        this.addRepulsion(a, offset, overlap);
        this.addRepulsion(b, scaleVector(offset, -1), overlap);
      }
    }
    for (let atomIndex = 0; atomIndex < radii.length; atomIndex++) {
      const position = getPosition(positions, atomIndex);
      const offset = subtractVectors(clampToBox(position, this.box, WALL_CLEARANCE), position);
      this.addRepulsion(atomIndex, offset, computeLength(offset));
    }
  }

  /** Returns the deepest overlap of `body` in Å at the last `updateForces`. */
  getOverlap(body: RigidBody): number {
    return Math.max(...body.atomIndices.map(atomIndex => this.overlaps[atomIndex]));
  }

  /** Returns the sum of the squared overlaps of `body` with the atoms before it. */
  computeInsertionEnergy({ atomIndices }: RigidBody): number {
    const { positions, radii } = this;
    let energy = 0;
    for (const a of atomIndices) {
      for (let b = 0; b < atomIndices[0]; b++) {
        energy += Math.max(0, radii[a] + radii[b] - computeDistance(positions, a, b)) ** 2;
      }
    }
    return energy;
  }

  private addRepulsion(atomIndex: number, direction: Vector3, overlap: number): void {
    const force = getPosition(this.forces, atomIndex);
    this.forces.set(addScaledVector(force, normalizeVector(direction), overlap), 3 * atomIndex);
    this.overlaps[atomIndex] = Math.max(this.overlaps[atomIndex], overlap);
  }
}
