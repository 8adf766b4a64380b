import { useEffectEvent, useLayoutEffect } from 'react';

import { useIsVisible } from './useIsVisible';

/** After a longer gap between frames, an animation resumes without a jump. */
const MAX_FRAME_INTERVAL_MS = 100;

/** Calls `onFrame` on every display frame while `isActive` is set and the screen is visible. */
export function useFrameLoop(isActive: boolean, onFrame: (elapsedMs: number) => void): void {
  const isRunning = useIsVisible() && isActive;
  const handleFrame = useEffectEvent(onFrame);

  // A layout effect stops the loop before the next component shows its own scene.
  useLayoutEffect(() => {
    if (!isRunning) {
      return;
    }
    let previousTimeMs: number | undefined;
    let requestId = requestAnimationFrame(function advanceFrame(timeMs) {
      requestId = requestAnimationFrame(advanceFrame);
      handleFrame(Math.min(timeMs - (previousTimeMs ?? timeMs), MAX_FRAME_INTERVAL_MS));
      previousTimeMs = timeMs;
    });
    return () => cancelAnimationFrame(requestId);
  }, [isRunning]);
}
