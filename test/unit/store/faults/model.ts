import type fc from 'fast-check';

import { EMPTY_SYSTEM, updateAtoms, type SystemState } from '@/src/chemistry/system';
import { systemSchema } from '@/src/storage/systemSchema';
import { workspaceSceneStore } from '@/src/store/scene';
import {
  getRunState,
  getSystem,
  isSimulating,
  MAX_HISTORY_LENGTH,
  useWorkspaceStore,
} from '@/src/store/workspace';
import type { HeadlessApp } from '@/test/support/HeadlessApp';

interface ModelEntry {
  system: SystemState;
  isTemperatureChange: boolean;
}

export interface SavedSystem {
  name: string;
  system: SystemState;
}

/** The expected state of the app, kept independently of the store. */
export interface Model {
  system: SystemState;
  undoStack: ModelEntry[];
  redoStack: ModelEntry[];
  /** Newest first. */
  savedSystems: SavedSystem[];
  /** `savedSystems` as of its last successful write, which is what a relaunch must restore. */
  writtenSystems: SavedSystem[];
  executedCommandCount: number;
}

export type Command = fc.AsyncCommand<Model, HeadlessApp>;

export function createModel(): Model {
  return {
    system: EMPTY_SYSTEM,
    undoStack: [],
    redoStack: [],
    savedSystems: [],
    writtenSystems: [],
    executedCommandCount: 0,
  };
}

export function hasAtoms(model: Readonly<Model>): boolean {
  return model.system.atoms.length > 0;
}

export function recordChange(model: Model, { isTemperatureChange = false } = {}): void {
  const entry = { system: model.system, isTemperatureChange };
  model.undoStack = [...model.undoStack, entry].slice(-MAX_HISTORY_LENGTH);
  model.redoStack = [];
}

/** Returns the live system as the 3D view shows it, which during a run is ahead of the store. */
export function getDisplayedSystem(): SystemState {
  const { system, recordedFrame } = useWorkspaceStore.getState();
  if (recordedFrame) {
    return system;
  }
  const { structure, velocities, boxLength } = workspaceSceneStore.getState();
  return {
    ...system,
    atoms: updateAtoms(system.atoms, structure.positions, velocities ?? []),
    boxLength: boxLength ?? system.boxLength,
  };
}

/** The model adopts frames from the 3D view, which has no `anchorId` or `isPushedFromRest`. */
export function omitAtomMarks(system: SystemState): SystemState {
  return { ...system, atoms: system.atoms.map(({ anchorId, isPushedFromRest, ...atom }) => atom) };
}

/** A stale frame or an inexact undo makes the app's system differ from the model's. */
function assertInvariants(model: Model): void {
  const expectedSystem = omitAtomMarks(model.system);
  expect(omitAtomMarks(getDisplayedSystem())).toEqual(expectedSystem);
  if (!isSimulating(getRunState().status)) {
    expect(omitAtomMarks(getSystem())).toEqual(expectedSystem);
  }
  expect(systemSchema.safeParse(model.system).error).toBeUndefined();
  expect(useWorkspaceStore.getState().redoStack).toHaveLength(model.redoStack.length);
}

/** `execute` acts on the app and updates the model. The two must agree afterwards. */
export function defineCommand(
  description: string,
  execute: (model: Model, app: HeadlessApp) => void | Promise<void>,
  check: (model: Readonly<Model>) => boolean = () => true
): Command {
  return {
    check,
    async run(model, app) {
      await execute(model, app);
      assertInvariants(model);
      model.executedCommandCount++;
    },
    toString: () => description,
  };
}
