import { useMemo, useState } from 'react';

import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { ListRow } from '@/src/components/ui/ListRow';
import { ModalWindow } from '@/src/components/ui/ModalWindow';
import { ShareSetupDialog } from '@/src/features/setup/components/ShareSetupDialog';
import type { SavedStructure } from '@/src/storage/savedStructures';
import { useWorkspaceStore } from '@/src/store/workspace';

import { useSavedLoader } from '../hooks/useSavedLoader';
import { parseSavedSetup } from '../savedSetup';
import { setStructureNote } from '../savedStore';
import { SavedDetails } from './SavedDetails';
import { SavedDialog, type SavedAction } from './SavedDialog';

interface SavedMenuProps {
  saved: SavedStructure;
  onClose: () => void;
}

/** The sheet of actions for one saved structure, and the dialogs that they lead to. */
export function SavedMenu(props: SavedMenuProps) {
  return (
    <ModalWindow>
      <MenuContent {...props} />
    </ModalWindow>
  );
}

function MenuContent({ saved, onClose }: SavedMenuProps) {
  const [action, setAction] = useState<SavedAction | 'share' | null>(null);
  const { requestLoad, replaceDialog } = useSavedLoader();
  const hasWorkspaceAtoms = useWorkspaceStore(state => state.system.atoms.length > 0);
  const setup = useMemo(() => parseSavedSetup(saved), [saved]);

  if (replaceDialog) {
    return replaceDialog;
  }
  if (action === 'share') {
    return (
      setup && (
        <ShareSetupDialog
          setup={setup}
          onNoteChange={note => setStructureNote(saved.id, note)}
          onClose={onClose}
        />
      )
    );
  }
  if (action !== null) {
    return <SavedDialog action={action} saved={saved} onClose={onClose} />;
  }
  return (
    <BottomSheet isOpen title={saved.name} onClose={onClose}>
      <SavedDetails saved={saved} />
      <ListRow title="Load" icon="hexagon" onPress={() => requestLoad(saved, onClose)} />
      {setup && <ListRow title="Share" icon="share" onPress={() => setAction('share')} />}
      {hasWorkspaceAtoms && (
        <ListRow
          title="Update from Workspace"
          icon="refresh-cw"
          onPress={() => setAction('update')}
        />
      )}
      <ListRow
        title={saved.note === '' ? 'Add a note' : 'Edit note'}
        icon="message-square"
        onPress={() => setAction('editNote')}
      />
      <ListRow title="Rename" icon="edit-2" onPress={() => setAction('rename')} />
      <ListRow title="Delete" icon="trash-2" isDestructive onPress={() => setAction('delete')} />
    </BottomSheet>
  );
}
