import { ELEMENTS } from '../elements';
import type { MolecularGraph } from './types';

/** Returns a 32-bit hash of `values` that does not depend on their order. */
export function hashMultiset(values: readonly number[]): number {
  return mixBits(values.reduce((sum, value) => (sum + mixBits(value)) | 0, values.length));
}

/** The finaliser of MurmurHash3. */
function mixBits(value: number): number {
  const first = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  const second = Math.imul(first ^ (first >>> 13), 0xc2b2ae35);
  return (second ^ (second >>> 16)) >>> 0;
}

/**
 * Returns a hash of each atom's surroundings that does not depend on the atom order. Colour
 * refinement alone confuses ring systems such as decalin and bicyclopentyl, so it starts from each
 * atom's graph distances to all others.
 */
export function computeAtomInvariants(graph: MolecularGraph): number[] {
  let invariants = graph.elements.map((element, atom) =>
    graph.neighbors[atom].length > 1 ? hashDistances(graph, atom) : ELEMENTS[element].atomicNumber
  );
  let classCount = 0;
  while (new Set(invariants).size > classCount) {
    const previous = invariants;
    classCount = new Set(previous).size;
    invariants = graph.neighbors.map((adjacent, atom) =>
      mixBits(previous[atom] + hashMultiset(adjacent.map(neighbor => previous[neighbor])))
    );
  }
  return invariants;
}

function hashDistances({ elements, neighbors }: MolecularGraph, startAtom: number): number {
  const distances = new Int16Array(elements.length).fill(-1);
  distances[startAtom] = 0;
  const queue = [startAtom];
  for (let queueIndex = 0; queueIndex < queue.length; queueIndex++) {
    const atom = queue[queueIndex];
    for (const neighbor of neighbors[atom]) {
      if (distances[neighbor] < 0) {
        distances[neighbor] = distances[atom] + 1;
        queue.push(neighbor);
      }
    }
  }
  return hashMultiset(
    queue.map(atom => (distances[atom] << 8) | ELEMENTS[elements[atom]].atomicNumber)
  );
}

/** Returns the part of a key that identifies which atoms are bonded. */
export function formatConstitutionKey(invariants: readonly number[]): string {
  return hashMultiset(invariants).toString(36);
}
