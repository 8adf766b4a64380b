import * as editing from '@/src/chemistry/editing';
import { acceptEdit } from '@/src/chemistry/editing/result';
import type { ElementSymbol } from '@/src/chemistry/elements';
import { getLibraryStructure, type LibraryEntry } from '@/src/chemistry/library';

import { syncSystem } from './activeRun';
import { applyEdit } from './applyEdit';
import { loadSystem, undo } from './history';
import { dismissToast, showToast, useToastStore } from './toast';
import { getSystem, useWorkspaceStore } from './workspace';

export function addAtom(element: ElementSymbol, target: editing.PlacementTarget): void {
  const label = `Add ${element}`;
  reportRefusal(applyEdit(system => editing.addAtom(system, element, target), { label }));
}

export function addMolecule(entry: LibraryEntry, { position }: editing.PlacementTarget): void {
  const molecule = { structure: getLibraryStructure(entry), charge: entry.charge };
  const label = `Add ${entry.formula}`;
  reportRefusal(applyEdit(system => editing.addMolecule(system, molecule, position), { label }));
}

export function deleteAtom(atomIndex: number): void {
  const label = `Delete ${getSystem().atoms[atomIndex].element}`;
  applyEdit(system => acceptEdit(editing.deleteAtom(system, atomIndex)), { label });
}

export function addHydrogens(): void {
  syncSystem();
  const previousMolecules = useWorkspaceStore.getState().molecules;
  const result = applyEdit(editing.addHydrogens, { label: 'Add H' });
  reportRefusal(result);
  if (result.ok) {
    const { molecules } = useWorkspaceStore.getState();
    showUndoToast(editing.describeAddedHydrogens(previousMolecules, molecules));
  }
}

/** Removes every atom and the note about them, and keeps the settings. */
export function clearAtoms(): void {
  const system = getSystem();
  if (system.atoms.length > 0) {
    loadSystem({ ...system, atoms: [], note: '' }, 'Clear');
  }
}

/** Shows the cause in a toast when `result` is a refusal. */
export function reportRefusal(result: editing.EditResult): void {
  if (!result.ok) {
    const tone = result.refusal === 'valencesFilled' ? 'info' : 'error';
    showToast(editing.describeRefusal(result.refusal), { tone });
  }
}

/** Offers Undo for the newest entry, until the history changes and Undo would mean another one. */
export function showUndoToast(message: string): void {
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
