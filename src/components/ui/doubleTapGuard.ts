/** Two taps within this time and this distance in pt are one double tap. */
export const DOUBLE_TAP_TIMEOUT_MS = 500;
export const DOUBLE_TAP_SLOP = 24;

/** A position in the window, in pt. */
export interface TapPosition {
  absoluteX: number;
  absoluteY: number;
}

let recentTap: { targetId: string | null; position: TapPosition } | null = null;
let expiryTimer: ReturnType<typeof setTimeout> | undefined;

/**
 * Returns whether the target should act on a tap. It should not on the second half of a double tap
 * that began on another target: that tap was aimed at a control that has since disappeared. A
 * `targetId` of `null` also refuses the second half of the target's own double tap.
 */
export function acceptTap(targetId: string | null, position: TapPosition): boolean {
  const isRepeat = targetId !== null && targetId === recentTap?.targetId;
  if (recentTap && !isRepeat && isWithinSlop(recentTap.position, position)) {
    return false;
  }
  recentTap = { targetId, position };
  // Unlike a comparison of clock times, a timer queues behind a tap that a slow render has delayed.
  clearTimeout(expiryTimer);
  expiryTimer = setTimeout(() => (recentTap = null), DOUBLE_TAP_TIMEOUT_MS);
  return true;
}

function isWithinSlop(first: TapPosition, second: TapPosition): boolean {
  const deltaX = second.absoluteX - first.absoluteX;
  const deltaY = second.absoluteY - first.absoluteY;
  return Math.hypot(deltaX, deltaY) < DOUBLE_TAP_SLOP;
}
