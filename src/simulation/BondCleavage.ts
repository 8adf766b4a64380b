import {
  findBonds,
  listNeighbors,
  STRETCHED_BOND_FACTOR,
  sumCovalentRadii,
} from '@/src/chemistry/bonds';
import { computeDistance } from '@/src/chemistry/geometry';
import { getPosition } from '@/src/chemistry/structure';
import {
  addScaledVector,
  computeDotProduct,
  subtractVectors,
  type Vector3,
} from '@/src/chemistry/vector';

import { addGroupSpringForces } from './groupSpring';
import type { Particles } from './Particles';
import type { AtomDrag } from './types';
import { listCoordinateIndices } from './vectorArrays';

/** The force caps exceed the strength of every single bond. */
const PULLING_SPRING = { stiffness: 6, maxForce: 14 };
const HOLDING_SPRING = { stiffness: 25, maxForce: 9 };
/** In Å beyond the length of a stretched bond: the least separation of the fragments. */
const CLEARANCE = 2.5;
/** In Å. */
const SEPARATION_TOLERANCE = 0.3;
/** A bond that outlasts this many steps is too strong to break. */
const MAX_STEP_COUNT = 800;
const RELEASE_ENERGY_EV = 0.15;

/** Holds one bonded neighbour of a dragged atom in place, and pulls the atom clear of it. */
export class BondCleavage {
  readonly atomIndex: number;
  target: Vector3;
  private readonly endStep: number;
  /** The atom and its terminal neighbours, such as a methyl group. */
  private readonly pulledIndices: readonly number[];
  /** Undefined when the atom has no bond. */
  private readonly heldIndex: number | undefined;
  private readonly startPositions: Float64Array;

  constructor(
    private readonly particles: Particles,
    { atomIndex, target }: AtomDrag,
    private readonly direction: Vector3
  ) {
    this.atomIndex = atomIndex;
    this.target = target;
    this.endStep = particles.step + MAX_STEP_COUNT;
    this.startPositions = particles.positions.slice();

    const { bonds, stretchedBonds } = findBonds(particles);
    const neighbors = listNeighbors(particles.elements.length, [...bonds, ...stretchedBonds]);
    const isTerminal = (index: number) => neighbors[index].length === 1;
    // The rest of the molecule is held, or else the terminal atom that is farthest behind.
    const [heldIndex, ...otherIndices] = neighbors[atomIndex].sort(
      (a, b) =>
        Number(isTerminal(a)) - Number(isTerminal(b)) ||
        computeDotProduct(this.computeOffset(b, getPosition(particles.positions, a)), direction)
    );
    this.heldIndex = heldIndex;
    this.pulledIndices = [atomIndex, ...otherIndices.filter(isTerminal)];
  }

  /** At the Slow speed the finger lifts after a few steps, so the pull continues until this holds. */
  isComplete(): boolean {
    const { particles, atomIndex, heldIndex } = this;
    return (
      heldIndex === undefined ||
      particles.step >= this.endStep ||
      computeDistance(particles.positions, atomIndex, heldIndex) >
        this.computeMinSeparation(heldIndex) - SEPARATION_TOLERANCE
    );
  }

  addForces(): void {
    const { particles, atomIndex, heldIndex, direction } = this;
    let { target } = this;
    if (heldIndex !== undefined) {
      const heldPosition = getPosition(this.startPositions, heldIndex);
      addGroupSpringForces(
        particles,
        [heldIndex],
        this.computeOffset(heldIndex, heldPosition),
        HOLDING_SPRING
      );

      // In a magnified view the finger moves less than a bond length.
      const separation = computeDotProduct(subtractVectors(target, heldPosition), direction);
      const minSeparation = this.computeMinSeparation(heldIndex);
      target = addScaledVector(target, direction, Math.max(0, minSeparation - separation));
    }
    addGroupSpringForces(
      particles,
      this.pulledIndices,
      this.computeOffset(atomIndex, target),
      PULLING_SPRING
    );
  }

  /** Gives the pulled atoms an outward velocity, because fragments at rest soon recombine. */
  releaseFragment(): void {
    if (this.heldIndex === undefined) {
      return;
    }
    const { masses, velocities } = this.particles;
    const mass = this.pulledIndices.reduce((sum, index) => sum + masses[index], 0);
    const speed = Math.sqrt((2 * RELEASE_ENERGY_EV) / mass);
    for (const index of listCoordinateIndices(this.pulledIndices)) {
      velocities[index] += speed * this.direction[index % 3];
    }
  }

  private computeMinSeparation(heldIndex: number): number {
    const { elements } = this.particles;
    return (
      STRETCHED_BOND_FACTOR * sumCovalentRadii(elements[this.atomIndex], elements[heldIndex]) +
      CLEARANCE
    );
  }

  private computeOffset(atomIndex: number, point: Vector3): Vector3 {
    return subtractVectors(point, getPosition(this.particles.positions, atomIndex));
  }
}
