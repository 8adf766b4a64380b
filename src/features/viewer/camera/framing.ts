import {
  addScaledVector,
  computeLength,
  subtractVectors,
  ZERO_VECTOR,
} from '@/src/chemistry/vector';

import type { Bounds } from './bounds';
import type { Orientation } from './orientation';
import type { Projection } from './projection';

/** In points. */
export interface ViewSize {
  width: number;
  height: number;
}

/** The sphere that fills the part of the view between the insets. */
export interface Framing extends Bounds {
  /** Radius in Å of the whole system, which the camera stays outside at any zoom. */
  systemRadius: number;
  topInset: number;
  bottomInset: number;
}

/** The camera distance in system radii, which sets the strength of the perspective. */
export const DISTANCE_PER_SYSTEM_RADIUS = 4;

/** The insets never reduce the framed height below this fraction of the view. */
const MIN_HEIGHT_FRACTION = 0.25;

const RELATIVE_TOLERANCE = 0.002;
const INSET_TOLERANCE_POINTS = 0.3;

/** Leaves room to build a small molecule around the first atom. */
export const EMPTY_FRAMING: Framing = {
  center: ZERO_VECTOR,
  radius: 3.8,
  systemRadius: 3.8,
  topInset: 0,
  bottomInset: 0,
};

export function createProjection(
  framing: Framing,
  orientation: Orientation,
  size: ViewSize
): Projection {
  const { center, radius, systemRadius, topInset, bottomInset } = framing;
  const height = Math.max(size.height - topInset - bottomInset, MIN_HEIGHT_FRACTION * size.height);
  const pointsPerAngstrom = Math.min(size.width, height) / (2 * radius);
  const distance = DISTANCE_PER_SYSTEM_RADIUS * Math.max(systemRadius, radius);
  const origin = { x: size.width / 2, y: (topInset + size.height - bottomInset) / 2 };
  return { center, origin, orientation, distance, focalLength: pointsPerAngstrom * distance };
}

export function interpolateFraming(start: Framing, end: Framing, fraction: number): Framing {
  const interpolateField = (field: Exclude<keyof Framing, 'center'>) =>
    start[field] + fraction * (end[field] - start[field]);
  return {
    center: addScaledVector(start.center, subtractVectors(end.center, start.center), fraction),
    radius: interpolateField('radius'),
    systemRadius: interpolateField('systemRadius'),
    topInset: interpolateField('topInset'),
    bottomInset: interpolateField('bottomInset'),
  };
}

/** Returns whether the two framings differ by less than about half a point on screen. */
export function isSameFraming(a: Framing, b: Framing): boolean {
  return (
    computeLength(subtractVectors(a.center, b.center)) < RELATIVE_TOLERANCE * b.radius &&
    Math.abs(a.radius - b.radius) < RELATIVE_TOLERANCE * b.radius &&
    Math.abs(a.systemRadius - b.systemRadius) < RELATIVE_TOLERANCE * b.systemRadius &&
    Math.abs(a.topInset - b.topInset) < INSET_TOLERANCE_POINTS &&
    Math.abs(a.bottomInset - b.bottomInset) < INSET_TOLERANCE_POINTS
  );
}
