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

/** What the user has seen and been promised, kept independently of the store. */
export interface Model {
  system: SystemState;
  undoStack: SystemState[];
  redoStack: SystemState[];
  /** The names of the saved structures whose write succeeded. */
  savedNames: string[];
}

export type Command = fc.AsyncCommand<Model, HeadlessApp>;

export function createModel(): Model {
  return { system: EMPTY_SYSTEM, undoStack: [], redoStack: [], savedNames: [] };
}

export function recordChange(model: Model): void {
  model.undoStack = [...model.undoStack, model.system].slice(-MAX_HISTORY_LENGTH);
  model.redoStack = [];
}

/** Returns the system as the 3D view shows it, which during a run is ahead of the store. */
export function getDisplayedSystem(): SystemState {
  const system = getSystem();
  const { structure, velocities } = workspaceSceneStore.getState();
  return { ...system, atoms: updateAtoms(system.atoms, structure.positions, velocities ?? []) };
}

function assertInvariants(model: Model): void {
  expect(getDisplayedSystem()).toEqual(model.system);
  if (!isSimulating(getRunState().status)) {
    expect(getSystem()).toEqual(model.system);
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
    },
    toString: () => description,
  };
}
