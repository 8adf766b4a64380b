import { shallow } from 'zustand/vanilla/shallow';

import { acceptEdit, type EditResult } from '@/src/chemistry/editing/result';
import {
  createSystem,
  type Setup,
  type SetupOptions,
  type SystemState,
} from '@/src/chemistry/system';

import { pauseRun } from './activeRun';
import { applyEdit, type EditRule } from './applyEdit';
import { showNote } from './note';
import { setPreferences, usePreferencesStore } from './preferences';
import { captureSnapshot, getNewestEntry, useWorkspaceStore, type HistoryEntry } from './workspace';

/** Replaces the atoms and every setting as one undoable step, and fits the camera. */
export function loadSetup(setup: Setup, label: string): void {
  loadSystem(createSystem(setup.structure, setup), label);
}

/** Like `loadSetup`, for atoms that already have ids and velocities. */
export function loadSystem(system: SystemState, label: string): void {
  applyLoad(() => acceptEdit(system), label);
}

/** Like `loadSystem`, for a system that `rule` derives from the current one, or refuses. */
export function applyLoad(rule: EditRule, label: string): EditResult {
  const result = applyEdit(rule, { label, transition: 'load', restoresOptions: true });
  if (result.ok) {
    showNote();
    // Speed colours would make all atoms of a system at rest look alike.
    if (usePreferencesStore.getState().colorMode === 'speed') {
      setPreferences({ colorMode: 'element' });
    }
  }
  return result;
}

export function undo(): void {
  const { undoStack, redoStack } = useWorkspaceStore.getState();
  const entry = getNewestEntry(undoStack);
  if (entry) {
    const inverseEntry = restoreEntry(entry);
    useWorkspaceStore.setState({
      undoStack: undoStack.slice(0, -1),
      redoStack: [...redoStack, inverseEntry],
    });
  }
}

export function redo(): void {
  const { undoStack, redoStack } = useWorkspaceStore.getState();
  const entry = getNewestEntry(redoStack);
  if (entry) {
    const inverseEntry = restoreEntry(entry);
    useWorkspaceStore.setState({
      undoStack: [...undoStack, inverseEntry],
      redoStack: redoStack.slice(0, -1),
    });
  }
}

/** Makes the system of `entry` current, and returns the entry that reverses this. */
function restoreEntry(entry: HistoryEntry): HistoryEntry {
  pauseRun();
  const current = captureSnapshot();
  const system = entry.restoresOptions ? entry.system : copyOptions(current.system, entry.system);
  applyEdit(() => acceptEdit(system), {
    label: null,
    // When only settings differ, the trajectory continues.
    scope: system.atoms === current.system.atoms ? 'run' : 'trajectory',
    transition: entry.transition,
    point: entry.point,
  });
  return { ...entry, ...current };
}

/** Returns `target` with the options of `source`, as the same object when it already has them. */
function copyOptions(source: SetupOptions, target: SystemState): SystemState {
  const { isInsulated, speed, note } = source;
  const system = { ...target, isInsulated, speed, note };
  return shallow(system, target) ? target : system;
}
