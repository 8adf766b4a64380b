import type { AtomQuad } from '@/src/chemistry/notation/stereoGraph';
import {
  addScaledVector,
  addVectors,
  computeCrossProduct,
  computeDotProduct,
  scaleVector,
  type Vector3,
} from '@/src/chemistry/vector';

/** In Å⁴. Keeps a torsion finite when three of its atoms are in line. */
const NORMAL_REGULARIZATION = 1e-3;

/** E = weight · (the distance's excess beyond `min` or `max`)² */
export interface DistanceTerm {
  first: number;
  second: number;
  min: number;
  max: number;
  weight: number;
}

/** The same for the signed volume (b − a) · ((c − a) × (d − a)). */
export interface VolumeTerm {
  atoms: AtomQuad;
  min: number;
  max: number;
  weight: number;
}

/** E = Σ amplitudes[n − 1] · cos nφ, for n from 1 to 3. */
export interface TorsionTerm {
  atoms: AtomQuad;
  amplitudes: Vector3;
}

export interface ForceField {
  distances: DistanceTerm[];
  volumes: VolumeTerm[];
  torsions: TorsionTerm[];
  /** E = weight · Σ w², where w is an atom's fourth coordinate. */
  fourthDimensionWeight: number;
}

/**
 * Returns the energy and writes its `gradient`. `coordinates` holds 3N positions, and may continue
 * with a fourth coordinate per atom, which only the distances see.
 */
export function evaluateForceField(
  forceField: ForceField,
  atomCount: number,
  coordinates: Float64Array,
  gradient: Float64Array
): number {
  gradient.fill(0);
  let energy = addDistanceTerms(forceField.distances, atomCount, coordinates, gradient);
  for (const term of forceField.volumes) {
    energy += addVolumeTerm(term, coordinates, gradient);
  }
  for (const term of forceField.torsions) {
    energy += addTorsionTerm(term, coordinates, gradient);
  }
  for (let index = 3 * atomCount; index < coordinates.length; index++) {
    energy += forceField.fourthDimensionWeight * coordinates[index] ** 2;
    gradient[index] += 2 * forceField.fourthDimensionWeight * coordinates[index];
  }
  return energy;
}

export function computeSignedVolume(positions: Float64Array, [a, b, c, d]: AtomQuad): number {
  const normal = computeCrossProduct(getOffset(positions, a, c), getOffset(positions, a, d));
  return computeDotProduct(getOffset(positions, a, b), normal);
}

function addDistanceTerms(
  terms: readonly DistanceTerm[],
  atomCount: number,
  coordinates: Float64Array,
  gradient: Float64Array
): number {
  const wOffset = 3 * atomCount;
  const is4d = coordinates.length > wOffset;
  let energy = 0;
  for (const { first, second, min, max, weight } of terms) {
    const dx = coordinates[3 * first] - coordinates[3 * second];
    const dy = coordinates[3 * first + 1] - coordinates[3 * second + 1];
    const dz = coordinates[3 * first + 2] - coordinates[3 * second + 2];
    const dw = is4d ? coordinates[wOffset + first] - coordinates[wOffset + second] : 0;
    const squaredDistance = dx * dx + dy * dy + dz * dz + dw * dw;
    if (squaredDistance >= min * min && squaredDistance <= max * max) {
      continue;
    }
    const distance = Math.sqrt(squaredDistance);
    const excess = distance - (distance < min ? min : max);
    const factor = (2 * weight * excess) / distance;
    energy += weight * excess * excess;
    gradient[3 * first] += factor * dx;
    gradient[3 * first + 1] += factor * dy;
    gradient[3 * first + 2] += factor * dz;
    gradient[3 * second] -= factor * dx;
    gradient[3 * second + 1] -= factor * dy;
    gradient[3 * second + 2] -= factor * dz;
    if (is4d) {
      gradient[wOffset + first] += factor * dw;
      gradient[wOffset + second] -= factor * dw;
    }
  }
  return energy;
}

function addVolumeTerm(term: VolumeTerm, positions: Float64Array, gradient: Float64Array): number {
  const { atoms, min, max, weight } = term;
  const volume = computeSignedVolume(positions, atoms);
  if (volume >= min && volume <= max) {
    return 0;
  }
  const excess = volume - (volume < min ? min : max);
  const slope = 2 * weight * excess;
  const [a, b, c, d] = atoms;
  const ab = getOffset(positions, a, b);
  const ac = getOffset(positions, a, c);
  const ad = getOffset(positions, a, d);
  addOffsetGradient(gradient, a, b, computeCrossProduct(ac, ad), slope);
  addOffsetGradient(gradient, a, c, computeCrossProduct(ad, ab), slope);
  addOffsetGradient(gradient, a, d, computeCrossProduct(ab, ac), slope);
  return weight * excess * excess;
}

/** cos φ = m · n / (|m| |n|), with the normals m = ab × bc and n = bc × cd. */
function addTorsionTerm(
  term: TorsionTerm,
  positions: Float64Array,
  gradient: Float64Array
): number {
  const [a, b, c, d] = term.atoms;
  const [k1, k2, k3] = term.amplitudes;
  const ab = getOffset(positions, a, b);
  const bc = getOffset(positions, b, c);
  const cd = getOffset(positions, c, d);
  const m = computeCrossProduct(ab, bc);
  const n = computeCrossProduct(bc, cd);
  const mSquared = computeDotProduct(m, m) + NORMAL_REGULARIZATION;
  const nSquared = computeDotProduct(n, n) + NORMAL_REGULARIZATION;
  const inverseNorm = 1 / Math.sqrt(mSquared * nSquared);
  const cosine = computeDotProduct(m, n) * inverseNorm;

  const mGradient = addScaledVector(scaleVector(n, inverseNorm), m, -cosine / mSquared);
  const nGradient = addScaledVector(scaleVector(m, inverseNorm), n, -cosine / nSquared);
  const axisGradient = addVectors(
    computeCrossProduct(mGradient, ab),
    computeCrossProduct(cd, nGradient)
  );
  const squaredCosine = cosine * cosine;
  const slope = k1 + 4 * k2 * cosine + k3 * (12 * squaredCosine - 3);
  addOffsetGradient(gradient, a, b, computeCrossProduct(bc, mGradient), slope);
  addOffsetGradient(gradient, b, c, axisGradient, slope);
  addOffsetGradient(gradient, c, d, computeCrossProduct(nGradient, bc), slope);
  return k1 * cosine + k2 * (2 * squaredCosine - 1) + k3 * (4 * squaredCosine - 3) * cosine;
}

function getOffset(positions: Float64Array, from: number, to: number): Vector3 {
  return [
    positions[3 * to] - positions[3 * from],
    positions[3 * to + 1] - positions[3 * from + 1],
    positions[3 * to + 2] - positions[3 * from + 2],
  ];
}

/** Adds `factor` times a `derivative` with respect to the offset between two atoms. */
function addOffsetGradient(
  gradient: Float64Array,
  from: number,
  to: number,
  derivative: Vector3,
  factor: number
): void {
  for (let axis = 0; axis < 3; axis++) {
    gradient[3 * to + axis] += factor * derivative[axis];
    gradient[3 * from + axis] -= factor * derivative[axis];
  }
}
