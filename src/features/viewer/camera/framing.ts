import {
  addScaledVector,
  computeLength,
  subtractVectors,
  ZERO_VECTOR,
} from '@/src/chemistry/vector';

import { ZERO_INSETS } from '../displayOptions';
import type { ViewInsets } from '../types';
import type { Bounds } from './bounds';
import type { Orientation } from './orientation';
import type { Projection } from './projection';

/** In points. */
export interface ViewSize {
  width: number;
  height: number;
}

/** The sphere that fills the part of the view between the insets. */
export interface Framing extends Bounds, ViewInsets {
  /** Half of the height in Å that must fit. It is below `radius` for wide, followed atoms. */
  verticalRadius: number;
  /** Radius in Å that the atoms or the box occupy. The rest of `radius` is room to build. */
  contentRadius: number;
  /** Radius in Å of the whole system, which the camera stays outside at any zoom. */
  systemRadius: number;
}

/** The camera distance in system radii, which sets the strength of the perspective. */
export const DISTANCE_PER_SYSTEM_RADIUS = 4;

/** The insets never reduce the framed diameter below this fraction of the view's height. */
const MIN_HEIGHT_FRACTION = 0.25;

const RADIUS_FIELDS = ['radius', 'verticalRadius', 'contentRadius', 'systemRadius'] as const;
const INSET_FIELDS = ['topInset', 'rightInset', 'bottomInset', 'leftInset'] as const;

const RELATIVE_TOLERANCE = 0.002;
const INSET_TOLERANCE_POINTS = 0.3;

/** Leaves room to build a small molecule around the first atom. */
export const EMPTY_FRAMING: Framing = {
  center: ZERO_VECTOR,
  radius: 3.8,
  verticalRadius: 3.8,
  contentRadius: 0,
  systemRadius: 3.8,
  ...ZERO_INSETS,
};

export function createProjection(
  framing: Framing,
  orientation: Orientation,
  size: ViewSize
): Projection {
  const { center, radius, verticalRadius, contentRadius, systemRadius } = framing;
  const { left, right, top, bottom } = getFreeArea(framing, size);
  const minDiameter = MIN_HEIGHT_FRACTION * size.height;
  const pointsPerAngstrom = Math.min(
    Math.max(right - left, minDiameter) / (2 * radius),
    Math.max(bottom - top, minDiameter) / (2 * verticalRadius)
  );
  const distance = DISTANCE_PER_SYSTEM_RADIUS * Math.max(systemRadius, radius);

  // The content leaves the middle of the view only as far as a side inset requires.
  const margin = contentRadius * pointsPerAngstrom;
  const origin = {
    x: Math.min(Math.max(size.width / 2, left + margin), right - margin),
    y: (top + bottom) / 2,
  };
  return { center, origin, orientation, distance, focalLength: pointsPerAngstrom * distance };
}

/** Returns the edges, in points, of the part of the view that `insets` leave uncovered. */
export function getFreeArea(insets: ViewInsets, size: ViewSize) {
  return {
    left: insets.leftInset,
    right: size.width - insets.rightInset,
    top: insets.topInset,
    bottom: size.height - insets.bottomInset,
  };
}

/** Changes the scale by the factor `zoom`, and keeps the projection's origin. */
export function magnifyFraming(framing: Framing, zoom: number): Framing {
  return {
    ...framing,
    radius: framing.radius / zoom,
    verticalRadius: framing.verticalRadius / zoom,
    contentRadius: framing.contentRadius / zoom,
  };
}

export function interpolateFraming(start: Framing, end: Framing, fraction: number): Framing {
  const center = addScaledVector(start.center, subtractVectors(end.center, start.center), fraction);
  const framing = { ...start, center };
  for (const field of [...RADIUS_FIELDS, ...INSET_FIELDS]) {
    framing[field] += fraction * (end[field] - start[field]);
  }
  return framing;
}

/** Returns whether the two framings differ by less than about half a point on screen. */
export function isSameFraming(a: Framing, b: Framing): boolean {
  const tolerance = RELATIVE_TOLERANCE * b.radius;
  return (
    computeLength(subtractVectors(a.center, b.center)) < tolerance &&
    RADIUS_FIELDS.every(field => Math.abs(a[field] - b[field]) < tolerance) &&
    INSET_FIELDS.every(field => Math.abs(a[field] - b[field]) < INSET_TOLERANCE_POINTS)
  );
}
