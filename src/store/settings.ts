import * as editing from '@/src/chemistry/editing';
import { clampToRange, TEMPERATURE_RANGE_K } from '@/src/chemistry/limits';
import type { SystemState } from '@/src/chemistry/system';

import { reportRefusal } from './edits';
import { applyRunSettings, launchDynamics, stopRun, syncSystem } from './run';
import { getSceneBoxLength, publishSystem } from './systemPublisher';
import {
  getNewestEntry,
  getRunState,
  isSimulating,
  recordUndoEntry,
  useWorkspaceStore,
} from './workspace';

const TEMPERATURE_LABEL = 'Set temperature';

export function setCharge(charge: number): void {
  reportRefusal(changeSettings('Set charge', system => editing.setCharge(system, charge)));
}

export function setBoxEnabled(boxEnabled: boolean): void {
  const result = changeSettings(boxEnabled ? 'Box on' : 'Box off', system =>
    editing.setBox(system, boxEnabled, system.boxLength)
  );
  reportRefusal(result);
}

/** `boxLength` is in Å. The caller shows a refusal, beside the length field. */
export function setBoxLength(boxLength: number): editing.EditResult {
  return changeSettings('Resize box', system =>
    editing.setBox(system, system.boxEnabled, boxLength)
  );
}

/**
 * Consecutive changes share one undo entry. A change during a run has none, so that one Undo still
 * returns to the state before the run.
 */
export function setTargetTemperature(temperatureK: number): void {
  const { system, run, undoStack, redoStack } = useWorkspaceStore.getState();
  const targetTemperature = clampToRange(temperatureK, TEMPERATURE_RANGE_K);
  if (targetTemperature === system.targetTemperature) {
    return;
  }
  const continuesEntry =
    getNewestEntry(undoStack)?.label === TEMPERATURE_LABEL && redoStack.length === 0;
  if (!isSimulating(run.status) && !continuesEntry) {
    recordUndoEntry(TEMPERATURE_LABEL, 'edit');
  }
  useWorkspaceStore.setState({ system: { ...system, targetTemperature } });
  applyRunSettings();
}

/** Applies an undoable change that keeps the clock and the recording. Dynamics continues. */
function changeSettings(
  label: string,
  edit: (system: SystemState) => editing.EditResult
): editing.EditResult {
  syncSystem();
  const { system, molecules } = useWorkspaceStore.getState();
  const result = edit(system);
  if (!result.ok) {
    return result;
  }
  const { status, step } = getRunState();
  const transition =
    getSceneBoxLength(result.system) === getSceneBoxLength(system) ? 'edit' : 'load';
  stopRun();
  recordUndoEntry(label, transition);
  publishSystem(result.system, step, transition, molecules);
  if (status === 'running') {
    launchDynamics();
  }
  return result;
}
