import {
  addScaledVector,
  computeDotProduct,
  subtractVectors,
  type Vector3,
} from '@/src/chemistry/vector';

import type { ScreenPoint } from '../types';
import type { Orientation } from './orientation';

/** Atoms nearer than this fraction of the camera distance are neither drawn nor picked. */
export const NEAR_DEPTH_FRACTION = 0.25;

/** A perspective projection from world coordinates in Å to the view's coordinates in points. */
export interface Projection {
  /** The world point that appears at `origin`. */
  center: Vector3;
  origin: ScreenPoint;
  orientation: Orientation;
  /** From the camera to `center`, in Å. */
  distance: number;
  /** In points: 1 Å at depth `d` spans `focalLength / d` points. */
  focalLength: number;
}

export interface ProjectedPoint extends ScreenPoint {
  /** From the camera along the view axis, in Å. */
  depth: number;
}

export function projectPoint(projection: Projection, position: Vector3): ProjectedPoint {
  const { center, origin, orientation, distance, focalLength } = projection;
  const offset = subtractVectors(position, center);
  const depth = distance - computeDotProduct(offset, orientation.back);
  return {
    x: origin.x + (computeDotProduct(offset, orientation.right) * focalLength) / depth,
    y: origin.y - (computeDotProduct(offset, orientation.up) * focalLength) / depth,
    depth,
  };
}

/** Returns the world point at `depth` that appears at `point`. */
export function unprojectPoint(projection: Projection, point: ScreenPoint, depth: number): Vector3 {
  const { center, origin, orientation, distance, focalLength } = projection;
  const x = ((point.x - origin.x) * depth) / focalLength;
  const y = ((origin.y - point.y) * depth) / focalLength;
  const planeCenter = addScaledVector(center, orientation.back, distance - depth);
  return addScaledVector(addScaledVector(planeCenter, orientation.right, x), orientation.up, y);
}
