import * as editing from '@/src/chemistry/editing';
import type { ElementSymbol } from '@/src/chemistry/elements';

import { commitSystem, loadSystem, undo } from './history';
import { pauseRun } from './run';
import { dismissToast, showToast, useToastStore } from './toast';
import { getSystem, useWorkspaceStore } from './workspace';

// Each edit pauses first, because the system lags behind the frame on display during a run.

export function addAtom(element: ElementSymbol, target: editing.PlacementTarget): void {
  pauseRun();
  commitResult(editing.addAtom(getSystem(), element, target), `Add ${element}`);
}

export function addTemplate(
  template: editing.MoleculeTemplate,
  target: editing.PlacementTarget
): void {
  pauseRun();
  commitResult(editing.addTemplate(getSystem(), template, target), `Add ${template.label}`);
}

export function deleteAtom(atomIndex: number): void {
  pauseRun();
  const system = getSystem();
  commitSystem(editing.deleteAtom(system, atomIndex), `Delete ${system.atoms[atomIndex].element}`);
}

export function addHydrogens(): void {
  pauseRun();
  const system = getSystem();
  const result = editing.addHydrogens(system);
  commitResult(result, 'Add H');
  if (result.ok) {
    showUndoToast(editing.describeAddedHydrogens(system, result.system));
  }
}

/** Removes every atom and keeps the settings. */
export function clearAtoms(): void {
  const system = getSystem();
  if (system.atoms.length > 0) {
    loadSystem({ ...system, atoms: [] }, 'Clear');
  }
}

/** Shows the cause in a toast when `result` is a refusal. */
export function reportRefusal(result: editing.EditResult): void {
  if (!result.ok) {
    const tone = result.refusal === 'valencesFilled' ? 'info' : 'error';
    showToast(editing.describeRefusal(result.refusal), { tone });
  }
}

function commitResult(result: editing.EditResult, label: string): void {
  reportRefusal(result);
  if (result.ok) {
    commitSystem(result.system, label);
  }
}

/** Offers Undo for the newest entry, until the history changes and Undo would mean another one. */
function showUndoToast(message: string): void {
  showToast(message, { tone: 'success', action: { label: 'Undo', onPress: undo } });
  const { toast } = useToastStore.getState();
  const unsubscribe = useWorkspaceStore.subscribe((state, previous) => {
    if (state.undoStack === previous.undoStack) {
      return;
    }
    unsubscribe();
    if (useToastStore.getState().toast === toast) {
      dismissToast();
    }
  });
}
