import { findCovalentPairs, listNeighbors, STRETCHED_BOND_FACTOR } from '@/src/chemistry/bonds';
import { findConnectedComponents } from '@/src/chemistry/connectedComponents';
import { getPosition } from '@/src/chemistry/structure';
import { subtractVectors } from '@/src/chemistry/vector';

import { BondCleavage } from './BondCleavage';
import { addGroupSpringForces } from './groupSpring';
import type { Particles } from './Particles';
import type { AtomDrag } from './types';

const MOLECULE_SPRING = { stiffness: 4, maxForce: 12 };
/** The dragged molecule can react, so its atoms are found again at this interval. */
const MOLECULE_UPDATE_INTERVAL_STEPS = 20;

/**
 * The forces of the Move tool. A slow drag accelerates the atom's whole molecule, so it strains no
 * bond at any run speed. A quick drag pulls the atom off instead.
 */
export class DragSpring {
  private drag: AtomDrag | null = null;
  private cleavage: BondCleavage | null = null;
  private moleculeIndices: readonly number[] = [];

  constructor(private readonly particles: Particles) {}

  setDrag(drag: AtomDrag | null): void {
    if (drag?.cleavageDirection && !this.drag?.cleavageDirection) {
      this.cleavage = new BondCleavage(this.particles, drag, drag.cleavageDirection);
    }
    if (drag && drag.atomIndex === this.cleavage?.atomIndex) {
      this.cleavage.target = drag.target;
    }
    this.drag = drag;
  }

  isAttached(): boolean {
    return this.drag !== null || this.cleavage !== null;
  }

  addForces(): void {
    const { drag } = this;
    if (this.cleavage?.isComplete() && !drag?.cleavageDirection) {
      this.cleavage.releaseFragment();
      this.cleavage = null;
      this.moleculeIndices = [];
    }
    this.cleavage?.addForces();
    if (drag && drag.atomIndex !== this.cleavage?.atomIndex) {
      this.pullMolecule(drag);
    }
  }

  private pullMolecule({ atomIndex, target }: AtomDrag): void {
    const { particles } = this;
    const isUpdateDue = particles.step % MOLECULE_UPDATE_INTERVAL_STEPS === 0;
    if (isUpdateDue || !this.moleculeIndices.includes(atomIndex)) {
      const pairs = findCovalentPairs(particles, STRETCHED_BOND_FACTOR);
      const molecules = findConnectedComponents(listNeighbors(particles.elements.length, pairs));
      this.moleculeIndices = molecules.find(indices => indices.includes(atomIndex)) ?? [];
    }
    const extension = subtractVectors(target, getPosition(particles.positions, atomIndex));
    addGroupSpringForces(particles, this.moleculeIndices, extension, MOLECULE_SPRING);
  }
}
