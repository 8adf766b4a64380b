import { createStore, type StoreApi } from 'zustand/vanilla';

import { EMPTY_STRUCTURE, type Structure } from '@/src/chemistry/structure';
import { EMPTY_TOPOLOGY, type Topology } from '@/src/chemistry/topology';

/**
 * How a structure follows the previous one, which selects the 3D view's animation:
 * - `load`: an unrelated system. The camera eases to fit it.
 * - `edit`: the user changed atoms. The camera stays, and new atoms scale in.
 * - `motion`: a simulated or recorded frame. The camera keeps the system in view, and bonds that
 *   form or break glow.
 */
export type SceneTransition = 'load' | 'edit' | 'motion';

export type ColorMode = 'element' | 'speed' | 'charge';

/** What the 3D view draws. It changes on every frame of a run, so it lives outside React state. */
export interface Scene {
  structure: Structure;
  topology: Topology;
  /** Å/ps, 3N. `null` colours every atom as at rest. */
  velocities: ArrayLike<number> | null;
  /** Elementary charges, N. `null` colours every atom as neutral. */
  partialCharges: ArrayLike<number> | null;
  /** Edge in Å of the box centred on the origin, or `null` when the box is off. */
  boxLength: number | null;
  /** Takes effect only when `structure` is a new object. */
  transition: SceneTransition;
  /** Atom indices at full strength. Unless the list is empty, all other atoms are dimmed. */
  highlightedAtoms: readonly number[];
  /** Atom indices that the camera tracks, or `null` for the whole system. */
  followedAtoms: readonly number[] | null;
  /** Atom indices whose plane the camera turns to face during motion, until the user rotates it. */
  alignmentAtoms: readonly number[] | null;
}

export type SceneStore = StoreApi<Scene>;

export const EMPTY_SCENE: Scene = {
  structure: EMPTY_STRUCTURE,
  topology: EMPTY_TOPOLOGY,
  velocities: null,
  partialCharges: null,
  boxLength: null,
  transition: 'load',
  highlightedAtoms: [],
  followedAtoms: null,
  alignmentAtoms: null,
};

export function createSceneStore(initialScene: Scene = EMPTY_SCENE): SceneStore {
  return createStore<Scene>()(() => initialScene);
}

export const workspaceSceneStore = createSceneStore();
