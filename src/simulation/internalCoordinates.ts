import {
  computeAngleDegrees,
  computeDihedralDegrees,
  computeDistance,
} from '@/src/chemistry/geometry';

import { listCoordinateIndices } from './vectorArrays';

/** In Å. */
const DIFFERENCE_STEP = 1e-7;

/** Returns the distance in Å of two atoms, or the angle of three or dihedral of four in degrees. */
export function computeCoordinate(
  positions: ArrayLike<number>,
  atomIndices: readonly number[]
): number {
  const [a, b, c] = atomIndices;
  switch (atomIndices.length) {
    case 2:
      return computeDistance(positions, a, b);
    case 3:
      return computeAngleDegrees(positions, a, b, c);
    case 4:
      return computeDihedralDegrees(positions, atomIndices);
    default:
      throw new RangeError(`atomIndices.length must be 2, 3 or 4, got ${atomIndices.length}`);
  }
}

/** Returns the coordinate minus `value`. For a dihedral the result is within ±180°. */
export function computeCoordinateDeviation(
  positions: ArrayLike<number>,
  atomIndices: readonly number[],
  value: number
): number {
  const deviation = computeCoordinate(positions, atomIndices) - value;
  return atomIndices.length === 4 ? deviation - 360 * Math.round(deviation / 360) : deviation;
}

/**
 * Returns the coordinate's 3N derivatives per Å. Forward differences give a bending direction even
 * at a straight angle, where the analytic gradient is undefined.
 */
export function computeCoordinateGradient(
  positions: Float64Array,
  atomIndices: readonly number[]
): Float64Array {
  const value = computeCoordinate(positions, atomIndices);
  const gradient = new Float64Array(positions.length);
  const displaced = positions.slice();
  for (const index of listCoordinateIndices(atomIndices)) {
    displaced[index] += DIFFERENCE_STEP;
    gradient[index] = computeCoordinateDeviation(displaced, atomIndices, value) / DIFFERENCE_STEP;
    displaced[index] = positions[index];
  }
  return gradient;
}
