import type { SystemState } from '@/src/chemistry/system';

import { stopRun } from './run';
import type { SceneTransition } from './scene';
import { publishSystem, resetTrajectory } from './systemPublisher';
import { getNewestEntry, recordUndoEntry, useWorkspaceStore, type HistoryEntry } from './workspace';

/** Stops the run and makes `system` current at time 0, as one undoable step named `label`. */
export function commitSystem(
  system: SystemState,
  label: string,
  transition: SceneTransition = 'edit'
): void {
  stopRun();
  recordUndoEntry(label, transition);
  publishSystem(system, 0, transition);
  resetTrajectory();
}

/** Commits a system that comes from another screen, and fits the camera to it. */
export function loadSystem(system: SystemState, label: string): void {
  commitSystem(system, label, 'load');
}

export function undo(): void {
  const { undoStack, redoStack } = useWorkspaceStore.getState();
  const entry = getNewestEntry(undoStack);
  if (entry) {
    const inverseEntry = applyEntry(entry);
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
    const inverseEntry = applyEntry(entry);
    useWorkspaceStore.setState({
      undoStack: [...undoStack, inverseEntry],
      redoStack: redoStack.slice(0, -1),
    });
  }
}

/** Makes the system of `entry` current, and returns the entry that reverses this. */
function applyEntry(entry: HistoryEntry): HistoryEntry {
  stopRun();
  const { system, molecules, run } = useWorkspaceStore.getState();
  publishSystem(entry.system, entry.step, entry.transition, entry.molecules);
  // When only settings differ, the trajectory continues.
  if (entry.system.atoms !== system.atoms) {
    resetTrajectory();
  }
  return { ...entry, system, molecules, step: run.step };
}
