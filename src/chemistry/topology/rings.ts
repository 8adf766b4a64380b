import type { AdjacencyList } from './types';

const MAX_SMALL_RING_SIZE = 8;

/** Returns whether the bond between `a` and `b` is part of a ring of at most eight atoms. */
export function isSmallRingBond(neighbors: AdjacencyList, a: number, b: number): boolean {
  let frontier = neighbors[a].filter(atom => atom !== b);
  const visitedAtoms = new Set([a]);
  for (let ringSize = 3; ringSize <= MAX_SMALL_RING_SIZE && frontier.length > 0; ringSize++) {
    frontier.forEach(atom => visitedAtoms.add(atom));
    frontier = frontier.flatMap(atom => neighbors[atom]).filter(atom => !visitedAtoms.has(atom));
    if (frontier.includes(b)) {
      return true;
    }
    frontier = [...new Set(frontier)];
  }
  return false;
}
