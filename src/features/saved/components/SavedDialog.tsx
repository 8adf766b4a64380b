import { ConfirmDialog } from '@/src/components/ui/ConfirmDialog';
import { SetupDialog } from '@/src/features/setup/components/SetupDialog';
import { describeSetup } from '@/src/features/setup/labels';
import type { SavedStructure } from '@/src/storage/savedStructures';
import { showToast } from '@/src/store/toast';
import { useDisplayedSetup } from '@/src/store/recording';

import { deleteStructure, renameStructure, setStructureNote } from '../savedStore';
import { updateFromWorkspace } from '../saveWorkspace';

export type SavedAction = 'update' | 'editNote' | 'rename' | 'delete';

interface SavedDialogProps {
  action: SavedAction;
  saved: SavedStructure;
  onClose: () => void;
}

/** The dialog of an action that changes a saved structure. */
export function SavedDialog({ action, saved, onClose }: SavedDialogProps) {
  const setup = useDisplayedSetup();

  async function handleDelete() {
    onClose();
    const result = await deleteStructure(saved.id);
    if (!result.ok) {
      showToast(result.message, { tone: 'error' });
    }
  }

  switch (action) {
    case 'update':
      return (
        <SetupDialog
          title={`Update “${saved.name}”?`}
          message={`The Workspace replaces it:\n${describeSetup(setup)}`}
          confirmLabel="Update"
          initialValues={{ note: saved.note || setup.note }}
          onSubmit={({ note }) => updateFromWorkspace(saved, note)}
          onClose={onClose}
        />
      );
    case 'editNote':
      return (
        <SetupDialog
          title={saved.name}
          confirmLabel="Save"
          initialValues={{ note: saved.note }}
          onSubmit={({ note }) => setStructureNote(saved.id, note)}
          onClose={onClose}
        />
      );
    case 'rename':
      return (
        <SetupDialog
          title="Rename structure"
          confirmLabel="Rename"
          initialValues={{ name: saved.name }}
          onSubmit={({ name }) => renameStructure(saved.id, name)}
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <ConfirmDialog
          isOpen
          isDestructive
          title={`Delete “${saved.name}”?`}
          message="This can’t be undone. The Workspace keeps its atoms."
          confirmLabel="Delete"
          onConfirm={handleDelete}
          onCancel={onClose}
        />
      );
  }
}
