import { BOND_FACTOR, STRETCHED_BOND_FACTOR } from '@/src/chemistry/bonds';
import { ELEMENTS, type ElementSymbol } from '@/src/chemistry/elements';
import { computeSquaredAtomDistance } from '@/src/chemistry/geometry';

/** In Å. The candidate pairs stay valid until an atom has moved half this far. */
const SKIN = 2;

/**
 * Tracks bonds with hysteresis: a bond forms below BOND_FACTOR times the sum of the covalent radii
 * and breaks only beyond STRETCHED_BOND_FACTOR times that sum. An update allocates nothing.
 */
export class BondTracker {
  private readonly radii: Float64Array;
  /** N × N, row-major. The entry (a, b) with a < b is 1 for a bonded pair. */
  private readonly adjacencyMatrix: Uint8Array;
  /** Flat index pairs: every bond, and every pair that was within SKIN of being one. */
  private readonly candidatePairs: Uint16Array;
  private candidateIndexCount = 0;
  /** The positions at which the candidates were selected. */
  private readonly referencePositions: Float64Array;

  constructor(elements: readonly ElementSymbol[]) {
    this.radii = Float64Array.from(elements, element => ELEMENTS[element].covalentRadius);
    this.adjacencyMatrix = new Uint8Array(elements.length ** 2);
    this.candidatePairs = new Uint16Array(elements.length ** 2);
    this.referencePositions = new Float64Array(3 * elements.length).fill(Infinity);
  }

  /** Returns whether any bond formed or broke. */
  updateBonds(positions: Float64Array): boolean {
    if (this.areCandidatesOutdated(positions)) {
      this.selectCandidates(positions);
    }
    const { radii, adjacencyMatrix, candidatePairs, candidateIndexCount } = this;
    let hasChanged = false;
    for (let index = 0; index < candidateIndexCount; index += 2) {
      const a = candidatePairs[index];
      const b = candidatePairs[index + 1];
      const wasBonded = this.isBonded(a, b);
      const cutoff = (wasBonded ? STRETCHED_BOND_FACTOR : BOND_FACTOR) * (radii[a] + radii[b]);
      const isBonded = computeSquaredAtomDistance(positions, a, b) < cutoff * cutoff;
      if (isBonded !== wasBonded) {
        adjacencyMatrix[a * radii.length + b] = Number(isBonded);
        hasChanged = true;
      }
    }
    return hasChanged;
  }

  /** Returns flat atom index pairs. */
  listBonds(): number[] {
    const { candidatePairs, candidateIndexCount } = this;
    const bonds: number[] = [];
    for (let index = 0; index < candidateIndexCount; index += 2) {
      if (this.isBonded(candidatePairs[index], candidatePairs[index + 1])) {
        bonds.push(candidatePairs[index], candidatePairs[index + 1]);
      }
    }
    return bonds;
  }

  private isBonded(a: number, b: number): boolean {
    return this.adjacencyMatrix[a * this.radii.length + b] === 1;
  }

  private areCandidatesOutdated(positions: Float64Array): boolean {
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

  private selectCandidates(positions: Float64Array): void {
    const { radii, candidatePairs } = this;
    let indexCount = 0;
    for (let a = 0; a < radii.length; a++) {
      for (let b = a + 1; b < radii.length; b++) {
        const cutoff = STRETCHED_BOND_FACTOR * (radii[a] + radii[b]) + SKIN;
        if (computeSquaredAtomDistance(positions, a, b) < cutoff * cutoff || this.isBonded(a, b)) {
          candidatePairs[indexCount++] = a;
          candidatePairs[indexCount++] = b;
        }
      }
    }
    this.candidateIndexCount = indexCount;
    this.referencePositions.set(positions);
  }
}
