import type { Molecule } from '@/src/chemistry/topology';
import type { Scene } from '@/src/store/scene';

import { InstanceList } from './InstanceList';

/** Returns the atoms with more than one ionic contact: the ions of a crystal or a melt. */
function findLatticeAtoms(ionicContacts: Uint16Array): Set<number> {
  const contactAtoms = new Set<number>();
  const latticeAtoms = new Set<number>();
  ionicContacts.forEach(atom => (contactAtoms.has(atom) ? latticeAtoms : contactAtoms).add(atom));
  return latticeAtoms;
}

/** The instances of the dipole shader. */
export class DipoleBuffer {
  /** The molecule's centroid in Å, and one of its atoms. */
  readonly centers = new InstanceList();
  /** The dipole moment in e·Å, and the molecule's atom count. */
  readonly moments = new InstanceList();

  clear(): void {
    this.centers.clear();
    this.moments.clear();
  }

  /** Skips ions, whose moment depends on the origin, and the arbitrary ion pairs of a lattice. */
  addDipoles({ structure, topology, partialCharges }: Scene): void {
    if (partialCharges === null) {
      return;
    }
    const latticeAtoms = findLatticeAtoms(topology.ionicContacts);
    const isLatticeAtom = (atom: number) => latticeAtoms.has(atom);
    topology.molecules.forEach(molecule => {
      const { charge, atomIndices } = molecule;
      const isInLattice = latticeAtoms.size > 0 && atomIndices.some(isLatticeAtom);
      if (charge === 0 && atomIndices.length > 1 && !isInLattice) {
        this.addDipole(molecule, structure.positions, partialCharges);
      }
    });
  }

  /** Takes the moment about the centroid, since the partial charges need not add up to exactly 0. */
  private addDipole(
    { atomIndices }: Molecule,
    positions: Float64Array,
    partialCharges: ArrayLike<number>
  ): void {
    const count = atomIndices.length;
    const center = { x: 0, y: 0, z: 0 };
    const moment = { x: 0, y: 0, z: 0 };
    let netCharge = 0;
    for (let index = 0; index < count; index++) {
      const atom = atomIndices[index];
      const charge = partialCharges[atom];
      const x = positions[3 * atom];
      const y = positions[3 * atom + 1];
      const z = positions[3 * atom + 2];
      center.x += x / count;
      center.y += y / count;
      center.z += z / count;
      moment.x += charge * x;
      moment.y += charge * y;
      moment.z += charge * z;
      netCharge += charge;
    }
    this.centers.push(center.x, center.y, center.z, atomIndices[0]);
    this.moments.push(
      moment.x - netCharge * center.x,
      moment.y - netCharge * center.y,
      moment.z - netCharge * center.z,
      count
    );
  }
}
