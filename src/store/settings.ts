import * as editing from '@/src/chemistry/editing';
import { acceptEdit } from '@/src/chemistry/editing/result';
import { clampToRange, TEMPERATURE_RANGE_K } from '@/src/chemistry/limits';
import type { SetupOptions } from '@/src/chemistry/system';

import { applyEdit } from './applyEdit';
import { reportRefusal } from './edits';
import { getRunState, getSystem, isSimulating } from './workspace';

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
  return applyEdit(system => editing.setBox(system, system.boxEnabled, boxLength), {
    label: 'Resize box',
    scope: 'run',
  });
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
