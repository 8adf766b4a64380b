import { BOND_FACTOR, findCovalentPairs, sumCovalentRadii } from '@/src/chemistry/bonds';
import { computeDistance } from '@/src/chemistry/geometry';
import { getPosition, type Structure } from '@/src/chemistry/structure';
import { normalizeVector, subtractVectors } from '@/src/chemistry/vector';

import { solveByConjugateGradient } from './conjugateGradient';
import { removeFrozenComponents, type FrozenSpace } from './frozenSpace';
import { addScaledArray, zeroComponents } from './vectorArrays';

/** Pairs get a spring within this multiple of their covalent radii, as in a hydrogen bond. */
export const CONTACT_FACTOR = 2;
/** A pair at distance r has the stiffness (STIFFNESS_SCALE / r₀)·(r₀/r)⁶, for a radius sum r₀. */
const STIFFNESS_SCALE = 42;
/** The upper limit of r₀/r, which keeps overlapping atoms mobile. */
const MAX_COMPRESSION = 1.6;
/** The stiffness across a pair's axis, relative to that along it. */
const TRANSVERSE_FRACTION = 0.03;
/** The stiffness between the ends of a bond angle, relative to the mean of its two bonds. */
const ANGLE_FRACTION = 0.17;
/** An atom with more bonds gets no angle springs, whose count is quadratic in its bond count. */
const MAX_COORDINATION_NUMBER = 12;
/** In eV/Å². It ties each atom to its position, which makes the matrix positive definite. */
const DIAGONAL_STIFFNESS = 0.4;

/** A spring's values: its unit axis x, y, z, then its axial and transverse stiffness in eV/Å². */
const VALUES_PER_SPRING = 5;

interface Bond {
  neighborIndex: number;
  stiffness: number;
}

/**
 * A sparse estimate of the energy's second derivatives from the geometry alone: springs on bonds,
 * close contacts and bond angles.
 */
export class ModelHessian {
  // Flat arrays, because V8 allocates each floating-point field of an object separately.
  /** For each spring, the indices of its two atoms' x components. */
  private readonly springOffsets: number[] = [];
  private readonly springValues: number[] = [];

  constructor(private readonly structure: Structure) {
    for (const bonds of this.addPairSprings()) {
      if (bonds.length <= MAX_COORDINATION_NUMBER) {
        this.addAngleSprings(bonds);
      }
    }
  }

  /** Returns the approximate displacements H⁻¹·forces, with no component in `frozenSpace`. */
  solveSystem(forces: Float64Array, frozenSpace: FrozenSpace = {}): Float64Array {
    return solveByConjugateGradient((vectors, product) => {
      this.multiplyVectors(vectors, product);
      removeFrozenComponents(product, frozenSpace);
    }, forces);
  }

  /** Changes `displacements` outside `fixedIndices` to those that strain the springs least. */
  minimizeStrain(displacements: Float64Array, fixedIndices: readonly number[]): void {
    const gradient = new Float64Array(displacements.length);
    this.multiplyVectors(displacements, gradient);
    zeroComponents(gradient, fixedIndices);
    addScaledArray(displacements, this.solveSystem(gradient, { fixedIndices }), -1);
  }

  /** product = H·vectors */
  multiplyVectors(vectors: Float64Array, product: Float64Array): void {
    for (let index = 0; index < vectors.length; index++) {
      product[index] = DIAGONAL_STIFFNESS * vectors[index];
    }
    const { springOffsets, springValues } = this;
    for (let index = 0; index < springOffsets.length / 2; index++) {
      const firstOffset = springOffsets[2 * index];
      const secondOffset = springOffsets[2 * index + 1];
      const valueOffset = VALUES_PER_SPRING * index;
      const axisX = springValues[valueOffset];
      const axisY = springValues[valueOffset + 1];
      const axisZ = springValues[valueOffset + 2];
      const axialStiffness = springValues[valueOffset + 3];
      const transverseStiffness = springValues[valueOffset + 4];
      const dx = vectors[firstOffset] - vectors[secondOffset];
      const dy = vectors[firstOffset + 1] - vectors[secondOffset + 1];
      const dz = vectors[firstOffset + 2] - vectors[secondOffset + 2];
      // F = k⊥·d + (k∥ − k⊥)·(d·u)·u
      const tension =
        (axialStiffness - transverseStiffness) * (dx * axisX + dy * axisY + dz * axisZ);
      const fx = transverseStiffness * dx + tension * axisX;
      const fy = transverseStiffness * dy + tension * axisY;
      const fz = transverseStiffness * dz + tension * axisZ;
      product[firstOffset] += fx;
      product[firstOffset + 1] += fy;
      product[firstOffset + 2] += fz;
      product[secondOffset] -= fx;
      product[secondOffset + 1] -= fy;
      product[secondOffset + 2] -= fz;
    }
  }

  /** Returns the bonds of each atom. */
  private addPairSprings(): Bond[][] {
    const { elements, positions } = this.structure;
    const bondsByAtom = elements.map((): Bond[] => []);
    const pairs = findCovalentPairs(this.structure, CONTACT_FACTOR);
    for (let index = 0; index < pairs.length; index += 2) {
      const a = pairs[index];
      const b = pairs[index + 1];
      const radiusSum = sumCovalentRadii(elements[a], elements[b]);
      const distance = computeDistance(positions, a, b);
      const compression = Math.min(MAX_COMPRESSION, radiusSum / distance);
      const stiffness = (STIFFNESS_SCALE / radiusSum) * compression ** 6;
      this.addSpring(a, b, stiffness, TRANSVERSE_FRACTION * stiffness);
      if (distance < BOND_FACTOR * radiusSum) {
        bondsByAtom[a].push({ neighborIndex: b, stiffness });
        bondsByAtom[b].push({ neighborIndex: a, stiffness });
      }
    }
    return bondsByAtom;
  }

  private addAngleSprings(bonds: readonly Bond[]): void {
    for (let a = 0; a < bonds.length; a++) {
      for (let b = 0; b < a; b++) {
        const stiffness = ANGLE_FRACTION * Math.sqrt(bonds[a].stiffness * bonds[b].stiffness);
        this.addSpring(bonds[a].neighborIndex, bonds[b].neighborIndex, stiffness, 0);
      }
    }
  }

  private addSpring(
    firstIndex: number,
    secondIndex: number,
    axialStiffness: number,
    transverseStiffness: number
  ): void {
    const { positions } = this.structure;
    const [axisX, axisY, axisZ] = normalizeVector(
      subtractVectors(getPosition(positions, firstIndex), getPosition(positions, secondIndex))
    );
    this.springOffsets.push(3 * firstIndex, 3 * secondIndex);
    this.springValues.push(axisX, axisY, axisZ, axialStiffness, transverseStiffness);
  }
}
