import type { ElementSymbol } from '@/src/chemistry/elements';
import { getPosition, type Structure } from '@/src/chemistry/structure';
import { computeDotProduct } from '@/src/chemistry/vector';

import type { ViewSize } from '../camera/framing';
import { rotateOrientation } from '../camera/orientation';
import { computePrincipalOrientation } from '../camera/principalOrientation';
import { getBallRadius } from '../scene/radii';
import type { ScreenPoint } from '../types';

/** Lengths are in points. `z` grows toward the viewer. */
export interface Ball extends ScreenPoint {
  atomIndex: number;
  element: ElementSymbol;
  z: number;
  radius: number;
}

export interface ThumbnailLayout {
  /** Back to front. */
  balls: Ball[];
  /** Converts the lengths of a `StickStyle` to points. */
  stickScale: number;
}

const FILL_FRACTION = 0.8;

/** In Å across the shorter side: keeps one or two atoms from filling the tile. */
const MIN_SPAN = 2.7;

function projectBalls(
  structure: Structure,
  size: ViewSize,
  atomScale: number,
  formalCharges?: Int16Array
): Ball[] {
  // The long axis leans toward the tile's diagonal, where it has the most room.
  const roll = -0.6 * (size.height / size.width) ** 2;
  const { right, up, back } = rotateOrientation(computePrincipalOrientation(structure.positions), {
    roll,
  });
  return structure.elements.map((element, atomIndex) => {
    const position = getPosition(structure.positions, atomIndex);
    return {
      atomIndex,
      element,
      x: computeDotProduct(position, right),
      y: -computeDotProduct(position, up),
      z: computeDotProduct(position, back),
      radius: atomScale * getBallRadius(element, formalCharges?.[atomIndex]),
    };
  });
}

function measureSpan(balls: Ball[], axis: 'x' | 'y'): { center: number; length: number } {
  const min = Math.min(...balls.map(ball => ball[axis] - ball.radius));
  const max = Math.max(...balls.map(ball => ball[axis] + ball.radius));
  return { center: (min + max) / 2, length: max - min };
}

/** Projects `structure` orthographically along its shortest principal axis, to fit `size`. */
export function computeThumbnailLayout(
  structure: Structure,
  size: ViewSize,
  atomScale: number,
  formalCharges?: Int16Array
): ThumbnailLayout {
  const balls = projectBalls(structure, size, atomScale, formalCharges).sort((a, b) => a.z - b.z);
  const spanX = measureSpan(balls, 'x');
  const spanY = measureSpan(balls, 'y');
  const scale = Math.min(
    (FILL_FRACTION * size.width) / spanX.length,
    (FILL_FRACTION * size.height) / spanY.length,
    Math.min(size.width, size.height) / MIN_SPAN
  );
  for (const ball of balls) {
    ball.x = size.width / 2 + scale * (ball.x - spanX.center);
    ball.y = size.height / 2 + scale * (ball.y - spanY.center);
    ball.z *= scale;
    ball.radius *= scale;
  }
  return { balls, stickScale: atomScale * scale };
}
