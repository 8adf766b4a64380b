import type { EditResult } from '@/src/chemistry/editing';
import type { SystemState } from '@/src/chemistry/system';

import { applyRunSettings, launchDynamics, pauseRun, stopRun, syncSystem } from './activeRun';
import { dropOldestRecordings } from './historyMemory';
import type { SceneTransition } from './scene';
import { getSceneBoxLength, publishSystem } from './systemPublisher';
import { resetTrajectory } from './trajectoryReset';
import {
  captureSnapshot,
  getNewestEntry,
  getRunState,
  getSystem,
  MAX_HISTORY_LENGTH,
  TRAJECTORY_START,
  useWorkspaceStore,
  type HistoryEntry,
  type TrajectoryPoint,
} from './workspace';

/** A pure function of the current system, which a recorded frame on display does not change. */
export type EditRule = (system: SystemState) => EditResult;

/**
 * What an edit invalidates:
 * - `trajectory`: the run pauses, the time returns to 0 and only Undo keeps the recording.
 * - `run`: the time and the recording stay, and running dynamics continues in a new engine run.
 * - `controls`: nothing. The engine run receives the new settings, and the scene is unchanged.
 */
export type EditScope = 'trajectory' | 'run' | 'controls';

export interface EditOptions extends Pick<HistoryEntry, 'mergeKey' | 'restoresOptions'> {
  /** The label of the undo entry, or `null` to record none. */
  label: string | null;
  /** Default `trajectory`. */
  scope?: EditScope;
  /** Default `load` when the edit changes the box on display, and otherwise `edit`. */
  transition?: SceneTransition;
  /** Where the new system lies in its trajectory. The default follows from `scope`. */
  point?: TrajectoryPoint;
}

/**
 * The transaction for every change of the system other than a simulation's frames. It applies `rule`
 * to the run's newest frame, records the undo entry and publishes the result, unless `rule` refuses.
 */
export function applyEdit(rule: EditRule, options: EditOptions): EditResult {
  const { label, scope = 'trajectory', mergeKey, restoresOptions } = options;
  if (scope === 'trajectory') {
    pauseRun();
  } else if (scope === 'run' || label !== null) {
    // A slider's changes during a run skip this, so the readout keeps its refresh rate.
    syncSystem();
  }

  const previous = captureSnapshot();
  const result = rule(previous.system);
  if (!result.ok) {
    return result;
  }

  const { system } = result;
  const transition = options.transition ?? selectTransition(system);
  if (label !== null) {
    recordUndoEntry({ ...previous, label, transition, mergeKey, restoresOptions });
  }
  if (scope === 'controls') {
    useWorkspaceStore.setState({ system });
    applyRunSettings();
  } else if (scope === 'run') {
    replaceSystem(system, options.point ?? previous.point, transition);
  } else {
    replaceSystem(system, options.point ?? TRAJECTORY_START, transition);
    resetTrajectory();
  }
  return result;
}

/** Returns whether an edit with `mergeKey` would share the newest undo entry. */
export function canMergeEdit(mergeKey: symbol): boolean {
  const { undoStack, redoStack } = useWorkspaceStore.getState();
  return getNewestEntry(undoStack)?.mergeKey === mergeKey && redoStack.length === 0;
}

function recordUndoEntry(entry: HistoryEntry): void {
  if (entry.mergeKey === undefined || !canMergeEdit(entry.mergeKey)) {
    useWorkspaceStore.setState(({ undoStack }) => ({
      undoStack: dropOldestRecordings([...undoStack, entry].slice(-MAX_HISTORY_LENGTH)),
      redoStack: [],
    }));
  }
}

function selectTransition(nextSystem: SystemState): SceneTransition {
  return getSceneBoxLength(nextSystem) === getSceneBoxLength(getSystem()) ? 'edit' : 'load';
}

function replaceSystem(
  system: SystemState,
  point: TrajectoryPoint,
  transition: SceneTransition
): void {
  const wasRunning = getRunState().status === 'running';
  stopRun();
  publishSystem(system, point, transition);
  if (wasRunning) {
    launchDynamics();
  }
}
