import { replaceAtoms } from '@/src/chemistry/editing/replacement';
import { sheetSceneStore } from '@/src/features/molecule/sheetScene';
import { applyEdit } from '@/src/store/applyEdit';
import { reportRefusal } from '@/src/store/edits';

/** Replaces the Workspace's atoms at `atomIndices` with those on display, as one undoable step. */
export function keepDisplayedAtoms(atomIndices: readonly number[]): void {
  const { structure } = sheetSceneStore.getState();
  reportRefusal(
    applyEdit(system => replaceAtoms(system, atomIndices, structure), {
      label: 'Keep these atoms',
      transition: 'load',
    })
  );
}
