import type { ElementSymbol } from '@/src/chemistry/elements';
import type { Topology } from '@/src/chemistry/topology';

import { BondGraph } from '../scene/BondGraph';
import { StickBuffer } from '../scene/StickBuffer';
import { STICK_PATTERNS } from '../scene/stickStyles';
import type { ScreenPoint } from '../types';
import type { Ball, ThumbnailLayout } from './layout';

/** Lengths are in points. */
export interface HalfStick {
  element: ElementSymbol;
  start: ScreenPoint;
  end: ScreenPoint;
  width: number;
  isDashed: boolean;
}

/** Returns the unit normal of the line between two balls, on the side of `planeBall`. */
function computeSpreadDirection(far: Ball, near: Ball, planeBall: Ball = far): ScreenPoint {
  const angle = Math.atan2(near.y - far.y, near.x - far.x);
  const x = -Math.sin(angle);
  const y = Math.cos(angle);
  const sign = x * (planeBall.x - far.x) + y * (planeBall.y - far.y) < 0 ? -1 : 1;
  return { x: sign * x, y: sign * y };
}

function splitStick(far: Ball, near: Ball, offset: ScreenPoint) {
  const length = Math.hypot(near.x - far.x, near.y - far.y, near.z - far.z);
  if (length <= far.radius + near.radius) {
    return [];
  }
  const getPoint = (fraction: number) => ({
    x: far.x + offset.x + fraction * (near.x - far.x),
    y: far.y + offset.y + fraction * (near.y - far.y),
  });
  const surfaceDistance = Math.sqrt(far.radius ** 2 - offset.x ** 2 - offset.y ** 2);
  // The colours meet halfway along the part between the two balls.
  const boundary = getPoint(0.5 + (far.radius - near.radius) / (2 * length));
  return [
    { element: far.element, start: getPoint(surfaceDistance / length), end: boundary },
    { element: near.element, start: boundary, end: getPoint(1) },
  ];
}

/** Returns, for each of the back-to-front balls, the sticks that join it to balls behind it. */
export function listHalfSticks(
  topology: Topology,
  { balls, stickScale }: ThumbnailLayout
): HalfStick[][] {
  const sticks = new StickBuffer();
  sticks.writeBonds(topology, new BondGraph(topology));
  sticks.addIonicContacts(topology);
  const findBallIndex = (atom: number) => balls.findIndex(ball => ball.atomIndex === atom);

  const halfSticks = balls.map((): HalfStick[] => []);
  for (let stickIndex = 0; stickIndex < sticks.atoms.count; stickIndex++) {
    const [firstIndex, secondIndex, planeIndex] = sticks.atoms
      .getInstance(stickIndex)
      .map(findBallIndex);
    const [radius, offset, pattern] = sticks.shapes.getInstance(stickIndex);
    const nearIndex = Math.max(firstIndex, secondIndex);
    const far = balls[Math.min(firstIndex, secondIndex)];
    const { x, y } = computeSpreadDirection(far, balls[nearIndex], balls[planeIndex]);
    const distance = stickScale * offset;
    const style = { width: 2 * stickScale * radius, isDashed: pattern === STICK_PATTERNS.dashed };
    for (const half of splitStick(far, balls[nearIndex], { x: distance * x, y: distance * y })) {
      halfSticks[nearIndex].push({ ...half, ...style });
    }
  }
  return halfSticks;
}
