import { getPosition } from '@/src/chemistry/structure';

/** In Å. The pairs stay valid until an atom has moved half this far. */
const SKIN = 1;

/** A Verlet list of the pairs of atoms that may be within the sum of their `radii` (Å). */
export class NeighborList {
  private pairs: number[] = [];
  /** The positions at which the pairs were selected. */
  private readonly referencePositions: Float64Array;

  constructor(private readonly radii: readonly number[]) {
    this.referencePositions = new Float64Array(3 * radii.length).fill(Infinity);
  }

  /** Returns flat index pairs in ascending order, so that equal selections give equal lists. */
  listPairs(positions: Float64Array): number[] {
    if (this.arePairsOutdated(positions)) {
      this.selectPairs(positions);
    }
    return this.pairs;
  }

  private arePairsOutdated(positions: Float64Array): boolean {
    const { referencePositions } = this;
    for (let offset = 0; offset < positions.length; offset += 3) {
      const dx = positions[offset] - referencePositions[offset];
      const dy = positions[offset + 1] - referencePositions[offset + 1];
      const dz = positions[offset + 2] - referencePositions[offset + 2];
      if (dx * dx + dy * dy + dz * dz > (SKIN * SKIN) / 4) {
        return true;
      }
    }
    return false;
  }

  private selectPairs(positions: Float64Array): void {
    const { radii } = this;
    const pairs: number[] = [];
    for (let a = 0; a < radii.length; a++) {
      const [x, y, z] = getPosition(positions, a);
      const reach = radii[a] + SKIN;
      for (let b = a + 1; b < radii.length; b++) {
        const dx = positions[3 * b] - x;
        const dy = positions[3 * b + 1] - y;
        const dz = positions[3 * b + 2] - z;
        const cutoff = reach + radii[b];
        if (dx * dx + dy * dy + dz * dz < cutoff * cutoff) {
          pairs.push(a, b);
        }
      }
    }
    this.pairs = pairs;
    this.referencePositions.set(positions);
  }
}
