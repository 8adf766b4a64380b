import { BOND_FACTOR, STRETCHED_BOND_FACTOR } from '@/src/chemistry/bonds';
import { ELEMENTS, type ElementSymbol } from '@/src/chemistry/elements';

/**
 * Tracks bonds with hysteresis: a bond forms below BOND_FACTOR times the sum of the covalent radii
 * and breaks only beyond STRETCHED_BOND_FACTOR times that sum. An update allocates nothing.
 */
export class BondTracker {
  private readonly radii: Float64Array;
  /** N × N, row-major. The entry (a, b) with a < b is 1 for a bonded pair. */
  private readonly adjacencyMatrix: Uint8Array;

  constructor(elements: readonly ElementSymbol[]) {
    this.radii = Float64Array.from(elements, element => ELEMENTS[element].covalentRadius);
    this.adjacencyMatrix = new Uint8Array(elements.length ** 2);
  }

  /** Returns whether any bond formed or broke. */
  updateBonds(positions: Float64Array): boolean {
    const { radii, adjacencyMatrix } = this;
    const atomCount = radii.length;
    let hasChanged = false;
    for (let a = 0; a < atomCount; a++) {
      for (let b = a + 1; b < atomCount; b++) {
        const wasBonded = adjacencyMatrix[a * atomCount + b] === 1;
        const cutoff = (wasBonded ? STRETCHED_BOND_FACTOR : BOND_FACTOR) * (radii[a] + radii[b]);
        const dx = positions[3 * a] - positions[3 * b];
        const dy = positions[3 * a + 1] - positions[3 * b + 1];
        const dz = positions[3 * a + 2] - positions[3 * b + 2];
        const isBonded = dx * dx + dy * dy + dz * dz < cutoff * cutoff;
        if (isBonded !== wasBonded) {
          adjacencyMatrix[a * atomCount + b] = Number(isBonded);
          hasChanged = true;
        }
      }
    }
    return hasChanged;
  }

  /** Returns flat atom index pairs. */
  listBonds(): number[] {
    const atomCount = this.radii.length;
    const bonds: number[] = [];
    for (let a = 0; a < atomCount; a++) {
      for (let b = a + 1; b < atomCount; b++) {
        if (this.adjacencyMatrix[a * atomCount + b] === 1) {
          bonds.push(a, b);
        }
      }
    }
    return bonds;
  }
}
