import type { AdjacencyList } from './types';

const NONE = -1;

/** A matching in a general graph that grows by augmenting paths (Edmonds' blossom algorithm). */
export class Matching {
  private readonly mates: Int32Array;

  // The alternating tree of the current search.
  private readonly parents: Int32Array;
  /** The base of the contracted blossom that holds each vertex. */
  private readonly bases: Int32Array;
  /** The vertices at an even distance from the root. It is also the search queue. */
  private outerVertices = new Set<number>();

  constructor(private readonly neighbors: AdjacencyList) {
    this.mates = new Int32Array(neighbors.length).fill(NONE);
    this.parents = new Int32Array(neighbors.length);
    this.bases = new Int32Array(neighbors.length);
  }

  isMatched(vertex: number): boolean {
    return this.mates[vertex] !== NONE;
  }

  /** Returns a copy of each vertex's mate, which is negative for an unmatched vertex. */
  copyMates(): Int32Array {
    return this.mates.slice();
  }

  /**
   * Matches the unmatched `root` and one unmatched vertex that satisfies `isTarget`, and keeps all
   * matched vertices matched. Returns false when that is impossible.
   */
  augmentFrom(root: number, isTarget: (vertex: number) => boolean): boolean {
    const { mates, parents, bases } = this;
    parents.fill(NONE);
    bases.forEach((_, vertex) => (bases[vertex] = vertex));
    this.outerVertices = new Set([root]);

    for (const vertex of this.outerVertices) {
      for (const neighbor of this.neighbors[vertex]) {
        if (bases[vertex] === bases[neighbor] || mates[vertex] === neighbor) {
          continue;
        }
        if (this.outerVertices.has(neighbor)) {
          this.contractBlossom(vertex, neighbor);
        } else if (this.isMatched(neighbor) && parents[neighbor] === NONE) {
          parents[neighbor] = vertex;
          this.outerVertices.add(mates[neighbor]);
        } else if (!this.isMatched(neighbor) && isTarget(neighbor)) {
          parents[neighbor] = vertex;
          this.invertPath(neighbor);
          return true;
        }
      }
    }
    return false;
  }

  private invertPath(endVertex: number): void {
    let vertex = endVertex;
    while (vertex !== NONE) {
      const parent = this.parents[vertex];
      const nextVertex = this.mates[parent];
      this.mates[vertex] = parent;
      this.mates[parent] = vertex;
      vertex = nextVertex;
    }
  }

  /** Contracts the odd cycle that the edge between two outer vertices closes. */
  private contractBlossom(first: number, second: number): void {
    const firstAncestors = this.listAncestorBases(first);
    const [base] = this.listAncestorBases(second).filter(other => firstAncestors.includes(other));
    const mergedBases = new Set([
      ...this.linkPathToBase(first, second, base),
      ...this.linkPathToBase(second, first, base),
    ]);
    this.bases.forEach((previousBase, vertex) => {
      if (mergedBases.has(previousBase)) {
        this.bases[vertex] = base;
        this.outerVertices.add(vertex);
      }
    });
  }

  private listAncestorBases(vertex: number): number[] {
    let base = this.bases[vertex];
    const ancestors = [base];
    while (this.isMatched(base)) {
      base = this.bases[this.parents[this.mates[base]]];
      ancestors.push(base);
    }
    return ancestors;
  }

  /** Makes one side of a blossom traversable in reverse, and returns the bases along it. */
  private linkPathToBase(startVertex: number, oppositeVertex: number, base: number): number[] {
    const pathBases: number[] = [];
    let vertex = startVertex;
    let child = oppositeVertex;
    while (this.bases[vertex] !== base) {
      this.parents[vertex] = child;
      child = this.mates[vertex];
      pathBases.push(this.bases[vertex], this.bases[child]);
      vertex = this.parents[child];
    }
    return pathBases;
  }
}
