import type { ExpoWebGLRenderingContext } from 'expo-gl';
// The package root installs browser polyfills and replaces `console.warn`.
import Renderer from 'expo-three/build/Renderer';

/**
 * Creates three's renderer with the global `WebGLRenderingContext` hidden. three refuses an instance
 * of that class as WebGL 1, and an Expo Go built before expo/expo#51572 derives WebGL 2 from it.
 */
export function createRenderer(gl: ExpoWebGLRenderingContext): Renderer {
  const { WebGLRenderingContext } = globalThis;
  Object.assign(globalThis, { WebGLRenderingContext: undefined });
  try {
    return new Renderer({ gl });
  } finally {
    Object.assign(globalThis, { WebGLRenderingContext });
  }
}
