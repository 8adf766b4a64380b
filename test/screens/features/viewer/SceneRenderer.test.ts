import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { Platform } from 'react-native';

import { SceneRenderer } from '@/src/features/viewer/rendering/SceneRenderer';
import { buildScene, createTestView, WATER_ROWS } from '@/test/support/viewer';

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
function createRecordingContext(methodNames: string[]): ExpoWebGLRenderingContext {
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

/** Returns the GL methods that the second frame of a water molecule calls, in order. */
function recordFrame(): string[] {
  const methodNames: string[] = [];
  const { controller } = createTestView(buildScene(WATER_ROWS));
  controller.setEnvironment({ ...controller.environment, isVisible: false });
  controller.setRenderer(new SceneRenderer(createRecordingContext(methodNames)));
  const firstFrameCallCount = methodNames.length;
  controller.drawFrame(0);
  return methodNames.slice(firstFrameCallCount);
}

it('draws with three in an environment without a DOM', () => {
  expect(recordFrame()).toContain('drawElementsInstanced');
});

it('presents each frame', () => {
  expect(recordFrame().at(-1)).toBe('endFrameEXP');
});

it('binds the default framebuffer in each frame', () => {
  expect(recordFrame()).toContain('bindFramebuffer');
});

it('waits for the previous frame only on Android', () => {
  expect(recordFrame().includes('flushEXP')).toBe(Platform.OS === 'android');
});

it('makes no blocking query after the first frame', () => {
  expect(recordFrame().filter(name => name.startsWith('get'))).toEqual([]);
});
