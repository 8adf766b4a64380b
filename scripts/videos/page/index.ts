// Runs in the recorded page before the app does.

import { consumeChanges, observeChanges } from './changeDetection';
import { paceEngine, waitForEngine } from './enginePacing';
import { installOverlay, showCaption, showTouches } from './overlay';

/** Defined by the bundler. */
declare const FRAME_RATE: number;

/** CSS animations ignore the paused clock, so they are stepped here. Returns whether one ran. */
function advanceAnimations(elapsedMs: number): boolean {
  const animations = document.getAnimations().filter(({ playState }) => playState !== 'finished');
  for (const animation of animations) {
    const timeMs =
      elapsedMs + (animation.playState === 'paused' ? Number(animation.currentTime) : 0);
    if (timeMs >= Number(animation.effect?.getComputedTiming().endTime)) {
      animation.finish();
    } else {
      animation.pause();
      animation.currentTime = timeMs;
    }
  }
  return animations.length > 0;
}

/** Resolves after the tasks that are already queued, which include React's pending render. */
function waitForQueuedTasks(): Promise<unknown> {
  return new Promise(resolve => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = resolve;
    port2.postMessage(null);
  });
}

/** Completes the work of one clock step. Returns whether the page has changed since the last. */
async function finishFrame(elapsedMs: number): Promise<boolean> {
  await waitForEngine();
  await waitForQueuedTasks();
  const hasAnimated = advanceAnimations(elapsedMs);
  return consumeChanges() || hasAnimated;
}

const recordingHooks = { finishFrame, showCaption, showTouches };

declare global {
  interface Window {
    recordingHooks: typeof recordingHooks;
  }
}

window.recordingHooks = recordingHooks;
paceEngine(FRAME_RATE);
observeChanges();
installOverlay();

// A drag is slow in real time, and the context menu event of a long press would cancel it.
addEventListener(
  'contextmenu',
  event => {
    event.preventDefault();
    event.stopImmediatePropagation();
  },
  { capture: true }
);
