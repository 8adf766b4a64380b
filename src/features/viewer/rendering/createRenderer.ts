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
    const renderer = new Renderer({ gl });
    renderer.debug.onShaderError = throwShaderError;
    return renderer;
  } finally {
    Object.assign(globalThis, { WebGLRenderingContext });
  }
}

/** By default three only logs a shader that the driver rejects, and the view stays blank. */
function throwShaderError(
  gl: WebGLRenderingContext,
  program: WebGLProgram,
  ...shaders: WebGLShader[]
): never {
  const logs = [
    gl.getProgramInfoLog(program),
    ...shaders.map(shader => gl.getShaderInfoLog(shader)),
  ];
  throw new Error(`LINK_STATUS of program must be true, got false:\n${logs.join('\n')}`);
}
