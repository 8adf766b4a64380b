import type { NumericRange } from './limits';
import { getPosition } from './structure';
import {
  computeCrossProduct,
  computeDotProduct,
  computeLength,
  computeTripleProduct,
  addScaledVector,
  scaleVector,
  subtractVectors,
  ZERO_VECTOR,
  type Vector3,
} from './vector';

/** The axis-aligned bounding box of the atom centres, in Å. */
export interface Extent {
  min: Vector3;
  max: Vector3;
  center: Vector3;
  size: Vector3;
}

/** Returns the distance in Å between two atoms. */
export function computeDistance(
  positions: ArrayLike<number>,
  firstIndex: number,
  secondIndex: number
): number {
  return Math.sqrt(computeSquaredAtomDistance(positions, firstIndex, secondIndex));
}

export function computeSquaredAtomDistance(
  positions: ArrayLike<number>,
  firstIndex: number,
  secondIndex: number
): number {
  const dx = positions[3 * firstIndex] - positions[3 * secondIndex];
  const dy = positions[3 * firstIndex + 1] - positions[3 * secondIndex + 1];
  const dz = positions[3 * firstIndex + 2] - positions[3 * secondIndex + 2];
  return dx * dx + dy * dy + dz * dz;
}

/** Returns the angle first–vertex–last, from 0 to 180 degrees. */
export function computeAngleDegrees(
  positions: ArrayLike<number>,
  firstIndex: number,
  vertexIndex: number,
  lastIndex: number
): number {
  const vertex = getPosition(positions, vertexIndex);
  const toFirst = subtractVectors(getPosition(positions, firstIndex), vertex);
  const toLast = subtractVectors(getPosition(positions, lastIndex), vertex);
  const radians = Math.atan2(
    computeLength(computeCrossProduct(toFirst, toLast)),
    computeDotProduct(toFirst, toLast)
  );
  return (radians * 180) / Math.PI;
}

/** Returns the dihedral angle of the four `atomIndices`, from −180 to 180 degrees. */
export function computeDihedralDegrees(
  positions: ArrayLike<number>,
  atomIndices: readonly number[]
): number {
  const [a, b, c, d] = atomIndices.map(atomIndex => getPosition(positions, atomIndex));
  const first = subtractVectors(b, a);
  const axis = subtractVectors(c, b);
  const last = subtractVectors(d, c);
  const radians = Math.atan2(
    computeLength(axis) * computeTripleProduct(first, axis, last),
    computeDotProduct(computeCrossProduct(first, axis), computeCrossProduct(axis, last))
  );
  return (radians * 180) / Math.PI;
}

/** Returns the unweighted mean position, or the origin when `positions` is empty. */
export function computeCentroid(positions: ArrayLike<number>): Vector3 {
  if (positions.length === 0) {
    return ZERO_VECTOR;
  }
  const sum: [number, number, number] = [0, 0, 0];
  for (let index = 0; index < positions.length; index++) {
    sum[index % 3] += positions[index];
  }
  return scaleVector(sum, 3 / positions.length);
}

/** Returns a zero-sized extent at the origin when `positions` is empty. */
export function computeExtent(positions: ArrayLike<number>): Extent {
  if (positions.length === 0) {
    return { min: ZERO_VECTOR, max: ZERO_VECTOR, center: ZERO_VECTOR, size: ZERO_VECTOR };
  }
  const [x, y, z] = [0, 1, 2].map(axis => computeCoordinateRange(positions, axis));
  const min: Vector3 = [x.min, y.min, z.min];
  const max: Vector3 = [x.max, y.max, z.max];
  const size = subtractVectors(max, min);
  return { min, max, center: addScaledVector(min, size, 0.5), size };
}

function computeCoordinateRange(positions: ArrayLike<number>, axis: number): NumericRange {
  const coordinateCount = positions.length;
  let min = Infinity;
  let max = -Infinity;
  for (let index = axis; index < coordinateCount; index += 3) {
    const coordinate = positions[index];
    min = coordinate < min ? coordinate : min;
    max = coordinate > max ? coordinate : max;
  }
  return { min, max };
}
