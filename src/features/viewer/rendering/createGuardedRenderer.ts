import type { ExpoWebGLRenderingContext } from 'expo-gl';

import type { FrameRenderer } from '../ViewController';
import { SceneRenderer } from './SceneRenderer';

/**
 * Returns a renderer for `gl` that stops drawing at its first error and calls `onFailure`. An
 * uncaught error would be fatal in a release build.
 */
export function createGuardedRenderer(
  gl: ExpoWebGLRenderingContext,
  onFailure: () => void
): FrameRenderer {
  let renderer: SceneRenderer | undefined;
  let hasFailed = false;

  return {
    drawFrame(state) {
      if (hasFailed) {
        return;
      }
      try {
        renderer ??= new SceneRenderer(gl);
        renderer.drawFrame(state);
      } catch (error) {
        hasFailed = true;
        // A quick tab switch on Android destroys the context while its shaders compile. Every call
        // then returns undefined, and a new context follows when the view is back on screen.
        const isContextDestroyed = gl.getError() === undefined;
        if (!isContextDestroyed) {
          // eslint-disable-next-line no-console -- The notice omits the cause, which a developer needs.
          console.error('SceneRenderer threw an exception:', error);
          onFailure();
        }
      }
    },

    drawOffscreen(state) {
      return hasFailed ? undefined : renderer?.drawOffscreen(state);
    },
  };
}
