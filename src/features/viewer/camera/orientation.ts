import { computeCentroid } from '@/src/chemistry/geometry';
import {
  addScaledVector,
  computeCrossProduct,
  computeDotProduct,
  normalizeVector,
  scaleVector,
  type Vector3,
} from '@/src/chemistry/vector';

/** The screen's axes as orthonormal world vectors. `back` points at the viewer. */
export interface Orientation {
  right: Vector3;
  up: Vector3;
  back: Vector3;
}

/** Angles in radians by which the scene appears to turn. */
export interface Rotation {
  /** The near side moves right. */
  yaw?: number;
  /** The near side moves down. */
  pitch?: number;
  /** Clockwise in the screen plane. */
  roll?: number;
}

type Matrix3 = readonly [Vector3, Vector3, Vector3];

const POWER_ITERATION_COUNT = 24;

/** Added to the covariance diagonal so that a point, a line and a plane have three axes too. */
const COVARIANCE_REGULARIZATION = 1e-3;

/** Separates atoms that a mirror plane would put exactly behind each other. */
const PRINCIPAL_VIEW_TILT: Rotation = { yaw: 0.26, pitch: 0.34 };

export const WORLD_ORIENTATION: Orientation = { right: [1, 0, 0], up: [0, 1, 0], back: [0, 0, 1] };

/** A three-quarter view, which shows three faces of the box. */
export const DEFAULT_ORIENTATION = rotateOrientation(WORLD_ORIENTATION, { yaw: 0.48, pitch: 0.34 });

function rotateToward(axis: Vector3, perpendicularAxis: Vector3, angle: number): Vector3 {
  return addScaledVector(scaleVector(axis, Math.cos(angle)), perpendicularAxis, Math.sin(angle));
}

function orthonormalize(vector: Vector3, unitAxis: Vector3): Vector3 {
  return normalizeVector(addScaledVector(vector, unitAxis, -computeDotProduct(vector, unitAxis)));
}

export function rotateOrientation(
  orientation: Orientation,
  { yaw = 0, pitch = 0, roll = 0 }: Rotation
): Orientation {
  const yawedRight = rotateToward(orientation.right, orientation.back, yaw);
  const yawedBack = computeCrossProduct(yawedRight, orientation.up);
  const back = normalizeVector(rotateToward(yawedBack, orientation.up, pitch));
  const pitchedUp = computeCrossProduct(back, yawedRight);
  const right = orthonormalize(rotateToward(yawedRight, pitchedUp, roll), back);
  return { right, up: computeCrossProduct(back, right), back };
}

function computeCovariance(positions: Float64Array): Matrix3 {
  const [centerX, centerY, centerZ] = computeCentroid(positions);
  let [xx, yy, zz, xy, xz, yz] = [0, 0, 0, 0, 0, 0];
  for (let offset = 0; offset < positions.length; offset += 3) {
    const x = positions[offset] - centerX;
    const y = positions[offset + 1] - centerY;
    const z = positions[offset + 2] - centerZ;
    xx += x * x;
    yy += y * y;
    zz += z * z;
    xy += x * y;
    xz += x * z;
    yz += y * z;
  }
  return [
    [xx + COVARIANCE_REGULARIZATION, xy, xz],
    [xy, yy + COVARIANCE_REGULARIZATION, yz],
    [xz, yz, zz + COVARIANCE_REGULARIZATION],
  ];
}

/** Returns the dominant eigenvector perpendicular to `excludedAxis`, by power iteration. */
function findDominantAxis(matrix: Matrix3, initialAxis: Vector3, excludedAxis: Vector3): Vector3 {
  let axis = initialAxis;
  for (let iteration = 0; iteration < POWER_ITERATION_COUNT; iteration++) {
    const product: Vector3 = [
      computeDotProduct(matrix[0], axis),
      computeDotProduct(matrix[1], axis),
      computeDotProduct(matrix[2], axis),
    ];
    axis = orthonormalize(product, excludedAxis);
  }
  return axis;
}

/** Returns a view with the longest principal axis across the screen and the shortest into it. */
export function computePrincipalOrientation(positions: Float64Array): Orientation {
  const covariance = computeCovariance(positions);
  const right = findDominantAxis(covariance, normalizeVector([1, 0.31, 0.17]), [0, 0, 0]);
  const up = findDominantAxis(covariance, normalizeVector([0.13, 1, 0.29]), right);
  const back = computeCrossProduct(right, up);
  return rotateOrientation({ right, up, back }, PRINCIPAL_VIEW_TILT);
}
