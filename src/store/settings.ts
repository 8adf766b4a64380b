import * as editing from '@/src/chemistry/editing';
import { acceptEdit } from '@/src/chemistry/editing/result';
import {
  BOX_LENGTH_RANGE,
  clampToRange,
  isInRange,
  TEMPERATURE_RANGE_K,
} from '@/src/chemistry/limits';
import type { SetupOptions } from '@/src/chemistry/system';

import { getEngineRun, isDynamicsRunning } from './activeRun';
import { applyEdit } from './applyEdit';
import { reportRefusal } from './edits';
import { showToast } from './toast';
import { getRunState, getSystem, isSimulating, useWorkspaceStore } from './workspace';

const TEMPERATURE_MERGE_KEY = Symbol('targetTemperature');

export function setCharge(charge: number): void {
  const result = applyEdit(system => editing.setCharge(system, charge), {
    label: 'Set charge',
    scope: 'run',
  });
  reportRefusal(result);
}

export function setBoxEnabled(boxEnabled: boolean): void {
  const result = applyEdit(system => editing.setBox(system, boxEnabled, system.boxLength), {
    label: boxEnabled ? 'Box on' : 'Box off',
    scope: 'run',
  });
  reportRefusal(result);
}

/** `boxLength` is in Å. The caller shows a refusal, beside the length field. */
export function setBoxLength(boxLength: number): editing.EditResult {
  if (isDynamicsRunning() && getSystem().boxEnabled && isInRange(boxLength, BOX_LENGTH_RANGE)) {
    return moveWalls(boxLength);
  }
  return applyEdit(system => editing.setBox(system, system.boxEnabled, boxLength), {
    label: 'Resize box',
    scope: 'run',
  });
}

/** The system's box length then follows the run's frames. */
function moveWalls(boxLength: number): editing.EditResult {
  const result = applyEdit(acceptEdit, {
    label: 'Resize box',
    scope: 'controls',
    transition: 'load',
  });
  const targetLength = editing.limitCompression(getSystem(), boxLength);
  getEngineRun()?.setTargetBoxLength(targetLength);
  if (targetLength !== boxLength) {
    showToast(`The walls stop at ${targetLength} Å, the density of a liquid`);
  }
  return result;
}

/** Brings scattered molecules into a small box, as one undoable step. Dynamics continues. */
export function gatherInBox(): void {
  const result = applyEdit(
    system => editing.gatherInBox(system, useWorkspaceStore.getState().molecules),
    { label: 'Gather in a box', scope: 'run' }
  );
  reportRefusal(result);
}

/**
 * Consecutive changes share one undo entry. A change during a run has none, so that one Undo still
 * returns to the state before the run.
 */
export function setTargetTemperature(temperatureK: number): void {
  const targetTemperature = clampToRange(temperatureK, TEMPERATURE_RANGE_K);
  if (targetTemperature !== getSystem().targetTemperature) {
    applyEdit(system => acceptEdit({ ...system, targetTemperature }), {
      label: isSimulating(getRunState().status) ? null : 'Set temperature',
      scope: 'controls',
      mergeKey: TEMPERATURE_MERGE_KEY,
    });
  }
}

/** Records no undo entry. A run in progress follows `speed` and `isInsulated` at once. */
export function setSetupOptions(changes: Partial<SetupOptions>): void {
  applyEdit(system => acceptEdit({ ...system, ...changes }), { label: null, scope: 'controls' });
}
