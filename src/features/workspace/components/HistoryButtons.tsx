import { IconButton } from '@/src/components/ui/IconButton';
import { clearAtoms } from '@/src/store/edits';
import { redo, undo } from '@/src/store/history';
import { getNewestEntry, useWorkspaceStore } from '@/src/store/workspace';

/** Undo, Redo and Clear, laid out by the parent. */
export function HistoryButtons() {
  const undoLabel = useWorkspaceStore(state => getNewestEntry(state.undoStack)?.label);
  const redoLabel = useWorkspaceStore(state => getNewestEntry(state.redoStack)?.label);
  const hasAtoms = useWorkspaceStore(state => state.system.atoms.length > 0);

  return (
    <>
      <IconButton
        icon="corner-up-left"
        accessibilityLabel="Undo"
        accessibilityHint={undoLabel}
        disabled={undoLabel === undefined}
        onPress={undo}
      />
      <IconButton
        icon="corner-up-right"
        accessibilityLabel="Redo"
        accessibilityHint={redoLabel}
        disabled={redoLabel === undefined}
        onPress={redo}
      />
      <IconButton
        icon="trash-2"
        accessibilityLabel="Clear"
        disabled={!hasAtoms}
        onPress={clearAtoms}
      />
    </>
  );
}
