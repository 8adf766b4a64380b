import { listNeighbors } from '../bonds';
import { findConnectedComponents } from '../connectedComponents';
import type { Structure } from '../structure';
import { sortByLength } from './connectivity';
import { Constitution } from './Constitution';
import type { AdjacencyList, AtomPair } from './types';

/** Atoms that covalent bonds connect, before they have a charge. */
export interface Fragment {
  /** Ascending. */
  atomIndices: number[];
  constitution: Constitution;
}

/** Bounds the memory of a hot run, which keeps making new graphs. */
const MAX_CACHE_SIZE = 500;

/** Splits atoms into fragments, and solves each distinct graph once. */
export class FragmentFinder {
  private readonly constitutionsBySignature = new Map<string, Constitution>();

  /** Returns the fragments that hold `atomIndices`. */
  findFragments(
    structure: Structure,
    neighbors: AdjacencyList,
    atomIndices: readonly number[]
  ): Fragment[] {
    return findConnectedComponents(neighbors, atomIndices).map(component => ({
      atomIndices: component,
      constitution: this.getConstitution(structure, neighbors, component),
    }));
  }

  private getConstitution(
    structure: Structure,
    neighbors: AdjacencyList,
    atomIndices: readonly number[]
  ): Constitution {
    let signature = '';
    for (const atom of atomIndices) {
      const localNeighbors = neighbors[atom].map(neighbor => atomIndices.indexOf(neighbor));
      signature += structure.elements[atom] + localNeighbors.sort((a, b) => a - b).join();
    }
    let constitution = this.constitutionsBySignature.get(signature);
    if (!constitution) {
      if (this.constitutionsBySignature.size === MAX_CACHE_SIZE) {
        this.constitutionsBySignature.clear();
      }
      constitution = createConstitution(structure, neighbors, atomIndices);
      this.constitutionsBySignature.set(signature, constitution);
    }
    return constitution;
  }
}

/** The shortest bonds come first, so the Kekulé form follows the geometry where it has a choice. */
function createConstitution(
  structure: Structure,
  neighbors: AdjacencyList,
  atomIndices: readonly number[]
): Constitution {
  const pairs = atomIndices.flatMap(a => neighbors[a].flatMap(b => (a < b ? [a, b] : [])));
  const edges = sortByLength(structure, pairs).map(([a, b]): AtomPair => [
    atomIndices.indexOf(a),
    atomIndices.indexOf(b),
  ]);
  return new Constitution({
    elements: atomIndices.map(atom => structure.elements[atom]),
    edges,
    neighbors: listNeighbors(atomIndices.length, edges.flat()),
  });
}
