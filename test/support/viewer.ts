import { createStructure, getPosition, type AtomRow } from '@/src/chemistry/structure';
import { perceiveTopology } from '@/src/chemistry/topology';
import type { Vector3 } from '@/src/chemistry/vector';
import { projectPoint } from '@/src/features/viewer/camera/projection';
import type { ScreenPoint } from '@/src/features/viewer/types';
import { ViewController } from '@/src/features/viewer/ViewController';
import { createSceneStore, EMPTY_SCENE, type Scene, type SceneTransition } from '@/src/store/scene';

export const VIEW_SIZE = { width: 400, height: 500 };
export const VIEW_CENTER = { x: 200, y: 250 };

export const WATER_ROWS: AtomRow[] = [
  ['O', 0, 0, 0],
  ['H', 0.76, 0.59, 0],
  ['H', -0.76, 0.59, 0],
];

export function buildScene(rows: AtomRow[], overrides: Partial<Scene> = {}): Scene {
  const structure = createStructure(rows);
  return { ...EMPTY_SCENE, structure, topology: perceiveTopology(structure, 0), ...overrides };
}

export function isInView({ x, y }: ScreenPoint): boolean {
  return x >= 0 && x <= VIEW_SIZE.width && y >= 0 && y <= VIEW_SIZE.height;
}

/** Returns a controller without a renderer, connected to a new store that holds `scene`. */
export function createTestView(scene: Scene) {
  const store = createSceneStore(scene);
  const controller = new ViewController();
  const { camera } = controller;
  controller.setSize(VIEW_SIZE);
  const disconnectStore = controller.connectStore(store);
  const projectPosition = (position: Vector3) => projectPoint(camera.getProjection(), position);
  return {
    store,
    controller,
    camera,
    disconnectStore,
    projectPosition,
    projectAtom: (atomIndex: number) =>
      projectPosition(getPosition(store.getState().structure.positions, atomIndex)),
    getPointsPerAngstrom: () =>
      camera.getProjection().focalLength / camera.getProjection().distance,
    finishAnimations: () => controller.drawFrame(Infinity),
    publishAtoms(rows: AtomRow[], transition: SceneTransition) {
      const { structure, topology } = buildScene(rows);
      store.setState({ structure, topology, transition });
    },
  };
}
