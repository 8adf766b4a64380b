import type { RenderState } from '@/src/features/viewer/rendering/uniforms';
import type { DragMarker } from '@/src/features/viewer/types';
import { createLatticeRows } from '@/test/support/chemistry';
import { buildScene, createTestView, WATER_ROWS } from '@/test/support/viewer';

function createRenderer() {
  return { drawFrame: jest.fn<void, [RenderState]>(), drawOffscreen: jest.fn() };
}

function createIdleView() {
  const view = createTestView(buildScene(WATER_ROWS));
  const renderer = createRenderer();
  view.controller.setRenderer(renderer);
  jest.runAllTimers();
  renderer.drawFrame.mockClear();
  return { ...view, drawFrame: renderer.drawFrame };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('draws nothing while nothing changes', () => {
  const { drawFrame } = createIdleView();

  jest.advanceTimersByTime(5000);

  expect(drawFrame).not.toHaveBeenCalled();
});

it('draws one frame for several scenes published at once', () => {
  const { publishAtoms, drawFrame } = createIdleView();

  publishAtoms(WATER_ROWS, 'motion');
  publishAtoms(WATER_ROWS, 'motion');
  jest.runAllTimers();

  expect(drawFrame).toHaveBeenCalledTimes(1);
});

it('draws a drag marker without waiting for a new scene', () => {
  const { controller, drawFrame } = createIdleView();
  const dragMarker: DragMarker = {
    mode: 'move',
    atomIndex: 0,
    position: [1, 0, 0],
    displacement: [1, 0, 0],
    translation: { x: 80, y: 0 },
    point: { x: 280, y: 250 },
  };

  controller.setDragMarker(dragMarker);
  jest.runOnlyPendingTimers();

  expect(drawFrame.mock.calls).toMatchObject([[{ dragMarker }]]);
});

it('draws nothing while the view is not visible', () => {
  const { controller, publishAtoms, drawFrame } = createIdleView();
  controller.setEnvironment({ ...controller.environment, isVisible: false });

  publishAtoms(WATER_ROWS, 'motion');
  jest.runAllTimers();

  expect(drawFrame).not.toHaveBeenCalled();
});

it('still draws 400 ms after a resize, when a busy UI thread may clear the surface', () => {
  const { controller, drawFrame } = createIdleView();
  controller.setSize({ width: 500, height: 400 });
  jest.advanceTimersByTime(400);
  drawFrame.mockClear();

  jest.runAllTimers();

  expect(drawFrame).toHaveBeenCalled();
});

it('cancels the pending frame when disconnected', () => {
  const { publishAtoms, disconnectStore, drawFrame } = createIdleView();

  publishAtoms(WATER_ROWS, 'motion');
  disconnectStore();
  jest.runAllTimers();

  expect(drawFrame).not.toHaveBeenCalled();
});

it('shows a load in a single frame with reduced motion', () => {
  const { controller, publishAtoms, drawFrame } = createIdleView();
  controller.setEnvironment({ ...controller.environment, isMotionReduced: true });

  publishAtoms(createLatticeRows(64), 'load');
  jest.runAllTimers();

  expect(drawFrame).toHaveBeenCalledTimes(1);
});

it('gives the renderer of a recreated context the same camera', () => {
  const { controller, camera } = createIdleView();
  camera.rotateByDrag({ x: 50, y: 20 });
  const projection = camera.getProjection();
  const renderer = createRenderer();

  controller.setRenderer(renderer);

  expect(renderer.drawFrame.mock.lastCall?.[0].projection).toEqual(projection);
});
