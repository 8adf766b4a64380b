import { listNeighbors } from '@/src/chemistry/bonds';
import type { Topology } from '@/src/chemistry/topology';

/** Stands for a missing atom index in the shaders' instance data. */
export const NO_ATOM = -1;

/** The adjacency of a topology. It ignores positions, so vibration never changes its answers. */
export class BondGraph {
  readonly neighbors: readonly number[][];

  private readonly delocalizedNeighbors = new Map<number, number[]>();

  constructor(private readonly topology: Topology) {
    const { bonds, delocalizedFlags, formalCharges } = topology;
    this.neighbors = listNeighbors(formalCharges.length, bonds);
    for (let bondIndex = 0; bondIndex < delocalizedFlags.length; bondIndex++) {
      if (delocalizedFlags[bondIndex] === 1) {
        this.addDelocalizedNeighbor(bonds[2 * bondIndex], bonds[2 * bondIndex + 1]);
        this.addDelocalizedNeighbor(bonds[2 * bondIndex + 1], bonds[2 * bondIndex]);
      }
    }
  }

  /**
   * Returns the plane atom of a bond: a third atom in its plane, or NO_ATOM in a linear molecule.
   * The end with fewer delocalised bonds supplies it, which keeps it in the same fused ring.
   */
  findPlaneAtom(firstAtom: number, secondAtom: number): number {
    const isThirdAtom = (atom: number) => atom !== firstAtom && atom !== secondAtom;
    const bentAtoms = [firstAtom, secondAtom].filter(atom => !this.isLinear(atom));
    const [delocalizedAtoms] = bentAtoms
      .map(atom => this.delocalizedNeighbors.get(atom)?.filter(isThirdAtom) ?? [])
      .filter(atoms => atoms.length > 0)
      .sort((a, b) => a.length - b.length);
    const candidates = delocalizedAtoms ?? bentAtoms.flatMap(atom => this.neighbors[atom]);
    return candidates.find(isThirdAtom) ?? NO_ATOM;
  }

  private isLinear(atom: number): boolean {
    const { lonePairCounts, unpairedElectronCounts } = this.topology;
    const neighborCount = this.neighbors[atom].length;
    const hasNonbondingElectrons = lonePairCounts[atom] + unpairedElectronCounts[atom] > 0;
    return neighborCount === 1 || (neighborCount === 2 && !hasNonbondingElectrons);
  }

  private addDelocalizedNeighbor(atom: number, neighbor: number): void {
    this.delocalizedNeighbors.set(atom, [...(this.delocalizedNeighbors.get(atom) ?? []), neighbor]);
  }
}
