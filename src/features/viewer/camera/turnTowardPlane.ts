import { getPosition } from '@/src/chemistry/structure';
import { computeDotProduct, subtractVectors } from '@/src/chemistry/vector';

import { computeBounds } from './bounds';
import { rotateOrientation, type Orientation } from './orientation';

/** Per call, a small tilt of a line of atoms shrinks by this fraction. */
const TURN_FRACTION = 0.06;

/**
 * Returns `orientation` after one step of gradient descent on the variances in depth and height of
 * two or more atoms. Repeated calls show their plane face on, with its long axis across the screen.
 */
export function turnTowardPlane(
  orientation: Orientation,
  positions: Float64Array,
  atomIndices: readonly number[]
): Orientation {
  const { center } = computeBounds(positions, atomIndices);
  let [sumXY, sumXZ, sumYZ, sumSquaredDistance] = [0, 0, 0, 0];
  for (const atomIndex of atomIndices) {
    const offset = subtractVectors(getPosition(positions, atomIndex), center);
    const x = computeDotProduct(offset, orientation.right);
    const y = computeDotProduct(offset, orientation.up);
    const z = computeDotProduct(offset, orientation.back);
    sumXY += x * y;
    sumXZ += x * z;
    sumYZ += y * z;
    sumSquaredDistance += computeDotProduct(offset, offset);
  }
  const factor = TURN_FRACTION / sumSquaredDistance;
  return rotateOrientation(orientation, {
    yaw: factor * sumXZ,
    pitch: -factor * sumYZ,
    roll: factor * sumXY,
  });
}
