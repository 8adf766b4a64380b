import { Platform } from 'react-native';

import { ZERO_INSETS } from '@/src/features/viewer/displayOptions';
import { SceneRenderer } from '@/src/features/viewer/rendering/SceneRenderer';
import { createRecordingContext } from '@/test/support/glContext';
import { buildScene, createTestView, VIEW_SIZE, WATER_ROWS } from '@/test/support/viewer';

/** Returns a view of a water molecule, and the GL methods that it calls after its first frame. */
function createRecordingView() {
  const methodNames: string[] = [];
  const { controller } = createTestView(buildScene(WATER_ROWS));
  controller.setEnvironment({ ...controller.environment, isVisible: false });
  controller.setRenderer(new SceneRenderer(createRecordingContext(methodNames)));
  methodNames.length = 0;
  return { controller, methodNames };
}

function recordFrame(): string[] {
  const { controller, methodNames } = createRecordingView();
  controller.drawFrame(0);
  return methodNames;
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

it('throws with the log of a shader that the driver rejects', () => {
  const gl = Object.assign(createRecordingContext(), {
    getProgramParameter: () => false,
    getShaderInfoLog: () => 'too many uniforms',
  });
  const { controller } = createTestView(buildScene(WATER_ROWS));

  expect(() => controller.setRenderer(new SceneRenderer(gl))).toThrow('too many uniforms');
});

describe('captureImage', () => {
  const layout = { size: VIEW_SIZE, insets: ZERO_INSETS };

  it('submits every GL call before the frame is encoded', async () => {
    const { controller, methodNames } = createRecordingView();

    const lastMethodName = await controller.captureImage(layout, async () => methodNames.at(-1)!);

    expect(lastMethodName).toBe('endFrameEXP');
  });

  it('deletes its framebuffer when the encoding fails', async () => {
    const { controller, methodNames } = createRecordingView();

    const capture = controller.captureImage(layout, () => Promise.reject(new Error('ENOSPC')));

    await expect(capture).rejects.toThrow('ENOSPC');
    expect(methodNames).toContain('deleteFramebuffer');
  });
});
