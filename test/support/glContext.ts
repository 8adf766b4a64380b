import type { ExpoWebGLRenderingContext } from 'expo-gl';

/** What three needs to hear from the context. Every other method returns null. */
const QUERY_RESULTS: Record<string, (...parameters: unknown[]) => unknown> = {
  getContextAttributes: () => ({ alpha: true }),
  getParameter: name => (name === 'VERSION' ? 'OpenGL ES 3.0' : 16),
  getShaderPrecisionFormat: () => ({ precision: 23 }),
  getProgramParameter: (_program, name) => (name === 'LINK_STATUS' ? true : 0),
  getProgramInfoLog: () => '',
  getShaderInfoLog: () => '',
};

/** Returns a context without a canvas, like expo-gl's. The value of a constant is its name. */
export function createRecordingContext(methodNames: string[] = []): ExpoWebGLRenderingContext {
  function getProperty(_target: object, name: string) {
    if (/^[A-Z]/.test(name)) {
      return name;
    }
    return (...parameters: unknown[]) => {
      methodNames.push(name);
      return QUERY_RESULTS[name]?.(...parameters) ?? null;
    };
  }
  const prototype = new Proxy({}, { get: getProperty });
  return Object.assign(Object.create(prototype), { drawingBufferWidth: 1, drawingBufferHeight: 1 });
}
