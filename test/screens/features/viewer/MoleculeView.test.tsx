import { fireEvent, screen } from '@testing-library/react-native';
import {
  usePanGesture,
  usePinchGesture,
  useRotationGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { projectPoint, type Projection } from '@/src/features/viewer/camera/projection';
import { MoleculeView } from '@/src/features/viewer/components/MoleculeView';
import type { RenderState } from '@/src/features/viewer/rendering/uniforms';
import type { InputOptions } from '@/src/features/viewer/types';
import { createSceneStore } from '@/src/store/scene';
import { fireViewPan, fireViewTap } from '@/test/support/gestures';
import { advanceTime, emitAppState, pressButton, renderScreen } from '@/test/support/render';
import { buildScene, VIEW_CENTER, VIEW_SIZE } from '@/test/support/viewer';

const mockDrawFrame = jest.fn<void, [RenderState]>();
jest.mock('@/src/features/viewer/rendering/SceneRenderer', () => ({
  SceneRenderer: class {
    drawFrame = mockDrawFrame;
  },
}));

// Under Jest the library itself defaults `disableReanimated` to true, so the hooks' input is observed.
jest.mock('react-native-gesture-handler', () => {
  const library = jest.requireActual('react-native-gesture-handler');
  const hooks = {
    usePanGesture: jest.fn(library.usePanGesture),
    usePinchGesture: jest.fn(library.usePinchGesture),
    useRotationGesture: jest.fn(library.useRotationGesture),
    useTapGesture: jest.fn(library.useTapGesture),
  };
  // Spreading `library` would load its deprecated exports, which warn.
  return Object.setPrototypeOf(hooks, library);
});

const EMPTY_SPACE = { x: 40, y: 60 };
const DRAG_END = { x: 280, y: 210 };

/** Renders one carbon atom at the centre of the view. */
async function renderView(input: InputOptions = {}) {
  const handlers = { onTap: jest.fn(), onAtomDragStart: jest.fn(), onAtomDragEnd: jest.fn() };
  const sceneStore = createSceneStore(buildScene([['C', 0, 0, 0]]));
  await renderScreen(
    <MoleculeView sceneStore={sceneStore} accessibilityLabel="3D view" {...handlers} {...input} />
  );
  fireEvent(screen.getByLabelText('3D view'), 'layout', { nativeEvent: { layout: VIEW_SIZE } });
  fireEvent(screen.getByTestId('molecule-surface'), 'contextCreate', {});
  await advanceTime(1000);
  return handlers;
}

async function getDrawnProjection(): Promise<Projection> {
  await advanceTime(2000);
  const [state] = mockDrawFrame.mock.calls[mockDrawFrame.mock.calls.length - 1];
  return state.projection;
}

it.each([
  { target: 'an atom', point: VIEW_CENTER, atomIndex: 0 },
  { target: 'empty space', point: EMPTY_SPACE, atomIndex: null },
])('reports a tap on $target', async ({ point, atomIndex }) => {
  const { onTap } = await renderView();

  fireViewTap(point);

  expect(onTap.mock.calls).toMatchObject([[{ atomIndex, nearestAtomIndex: 0 }]]);
});

it('drags an atom to the finger in the screen-parallel plane', async () => {
  const { onAtomDragEnd } = await renderView({ atomDragMode: 'move' });
  const projection = await getDrawnProjection();

  fireViewPan(VIEW_CENTER, [DRAG_END]);

  const [drag] = onAtomDragEnd.mock.lastCall;
  expect(projectPoint(projection, drag.position)).toEqual({
    x: expect.closeTo(DRAG_END.x),
    y: expect.closeTo(DRAG_END.y),
    depth: expect.closeTo(projection.distance),
  });
});

it('reports one start and one end for a drag', async () => {
  const { onAtomDragStart, onAtomDragEnd } = await renderView({ atomDragMode: 'push' });

  fireViewPan(VIEW_CENTER, [EMPTY_SPACE, DRAG_END]);

  expect(onAtomDragStart.mock.calls).toMatchObject([[{ translation: { x: 0, y: 0 } }]]);
  expect(onAtomDragEnd.mock.calls).toMatchObject([[{ translation: { x: 80, y: -40 } }, false]]);
});

it('keeps the camera still during an atom drag', async () => {
  await renderView({ atomDragMode: 'move' });
  const initialProjection = await getDrawnProjection();

  fireViewPan(VIEW_CENTER, [DRAG_END]);

  expect(await getDrawnProjection()).toEqual(initialProjection);
});

it('cancels an atom drag when a second finger joins', async () => {
  const { onAtomDragEnd } = await renderView({ atomDragMode: 'push' });

  fireViewPan(VIEW_CENTER, [DRAG_END, { ...EMPTY_SPACE, numberOfPointers: 2 }]);

  expect(onAtomDragEnd.mock.calls).toMatchObject([[{ atomIndex: 0 }, true]]);
});

it.each([
  { name: 'from empty space', atomDragMode: 'move', start: EMPTY_SPACE, numberOfPointers: 1 },
  { name: 'with two fingers', atomDragMode: 'move', start: VIEW_CENTER, numberOfPointers: 2 },
  { name: 'with no drag mode', atomDragMode: undefined, start: VIEW_CENTER, numberOfPointers: 1 },
] as const)('rotates on a drag $name', async ({ atomDragMode, start, numberOfPointers }) => {
  const { onAtomDragStart } = await renderView({ atomDragMode });
  const { orientation } = await getDrawnProjection();

  fireViewPan(start, [{ ...DRAG_END, numberOfPointers }]);

  expect((await getDrawnProjection()).orientation.back[0]).not.toBeCloseTo(orientation.back[0]);
  expect(onAtomDragStart).not.toHaveBeenCalled();
});

it('magnifies by the scale of a pinch', async () => {
  await renderView();
  const { focalLength } = await getDrawnProjection();

  fireGestureHandler(getByGestureTestId('view-pinch'), [
    { scale: 1 },
    { scale: 1.5 },
    { scale: 2 },
  ]);

  expect((await getDrawnProjection()).focalLength).toBeCloseTo(2 * focalLength);
});

it('zooms in through a screen reader action', async () => {
  await renderView();
  const { focalLength } = await getDrawnProjection();

  fireEvent(screen.getByLabelText('3D view'), 'accessibilityAction', {
    nativeEvent: { actionName: 'Zoom in' },
  });

  expect((await getDrawnProjection()).focalLength).toBeGreaterThan(focalLength);
});

describe('while the app is inactive', () => {
  beforeEach(async () => {
    await renderView();
    emitAppState('inactive');
    mockDrawFrame.mockClear();
  });

  it('draws nothing', async () => {
    fireViewPan(EMPTY_SPACE, [DRAG_END]);
    await advanceTime(100);

    expect(mockDrawFrame).not.toHaveBeenCalled();
  });

  it('draws again once the app is active', async () => {
    emitAppState('active');
    await advanceTime(100);

    expect(mockDrawFrame).toHaveBeenCalled();
  });
});

describe('a renderer error', () => {
  const LIVE_CONTEXT = { getError: () => 0 };
  const DESTROYED_CONTEXT = { getError: () => undefined };

  function failNextFrame() {
    mockDrawFrame.mockImplementationOnce(() => {
      throw new TypeError('programLog is undefined');
    });
  }

  function createContext(gl: object) {
    fireEvent(screen.getByTestId('molecule-surface'), 'contextCreate', gl);
  }

  beforeEach(async () => {
    await renderView();
    jest.spyOn(console, 'error').mockImplementation();
  });

  afterEach(() => jest.mocked(console.error).mockRestore());

  it('is ignored when the context has been destroyed', () => {
    failNextFrame();

    createContext(DESTROYED_CONTEXT);

    expect(screen.queryByText('The 3D view stopped')).toBeNull();
  });

  it('shows a notice when it occurs in the first frame', () => {
    failNextFrame();

    createContext(LIVE_CONTEXT);

    expect(screen.getByText('The 3D view stopped')).toBeOnTheScreen();
  });

  it('shows a notice when it occurs in a later frame', async () => {
    createContext(LIVE_CONTEXT);
    failNextFrame();

    await advanceTime(100);

    expect(screen.getByText('The 3D view stopped')).toBeOnTheScreen();
  });

  it('is followed by frames on a new surface after Try again', () => {
    failNextFrame();
    createContext(LIVE_CONTEXT);
    mockDrawFrame.mockClear();

    pressButton('Try again');
    createContext(LIVE_CONTEXT);

    expect(mockDrawFrame).toHaveBeenCalled();
  });
});

it('runs every gesture on the JavaScript thread', async () => {
  await renderView();

  for (const gestureHook of [useTapGesture, usePanGesture, usePinchGesture, useRotationGesture]) {
    expect(gestureHook).toHaveBeenCalledWith(expect.objectContaining({ disableReanimated: true }));
  }
});
