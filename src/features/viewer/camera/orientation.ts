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

export const WORLD_ORIENTATION: Orientation = { right: [1, 0, 0], up: [0, 1, 0], back: [0, 0, 1] };

/** A three-quarter view, which shows three faces of the box. */
export const DEFAULT_ORIENTATION = rotateOrientation(WORLD_ORIENTATION, { yaw: 0.48, pitch: 0.34 });

function rotateToward(axis: Vector3, perpendicularAxis: Vector3, angle: number): Vector3 {
  return addScaledVector(scaleVector(axis, Math.cos(angle)), perpendicularAxis, Math.sin(angle));
}

/** Returns the unit vector along the part of `vector` that is perpendicular to `unitAxis`. */
export function orthonormalizeVector(vector: Vector3, unitAxis: Vector3): Vector3 {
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
  const right = orthonormalizeVector(rotateToward(yawedRight, pitchedUp, roll), back);
  return { right, up: computeCrossProduct(back, right), back };
}
