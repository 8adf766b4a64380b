const FRAME_INTERVAL_MS = 16;

/** Node has no display, so this defines the animation frame functions on a 16 ms timer. */
export function installAnimationFrame(): void {
  Object.assign(globalThis, {
    requestAnimationFrame: (callback: (timeMs: number) => void) =>
      setTimeout(() => callback(performance.now()), FRAME_INTERVAL_MS),
    cancelAnimationFrame: (timer: ReturnType<typeof setTimeout>) => clearTimeout(timer),
  });
}
