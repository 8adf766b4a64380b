import { format } from 'date-fns/format';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { formatAtomCount } from '@/src/chemistry/labels';
import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { ConfirmDialog } from '@/src/components/ui/ConfirmDialog';
import { ListRow } from '@/src/components/ui/ListRow';
import { ModalWindow } from '@/src/components/ui/ModalWindow';
import { Text } from '@/src/components/ui/Text';
import { readAtomCount, type SavedStructure } from '@/src/storage/savedStructures';
import { showToast } from '@/src/store/toast';

import { formatSettings } from '../labels';
import { loadSavedStructure } from '../loadSavedStructure';
import { deleteStructure, renameStructure } from '../savedStore';
import { NameDialog } from './NameDialog';
import { SavedTile } from './SavedTile';

const PREVIEW_SIZE = 72;

interface SavedMenuProps {
  saved: SavedStructure;
  onClose: () => void;
}

/** The sheet of actions for one saved structure, and the dialogs that they lead to. */
export function SavedMenu(props: SavedMenuProps) {
  return (
    <ModalWindow onDismiss={props.onClose}>
      <MenuContent {...props} />
    </ModalWindow>
  );
}

function MenuContent({ saved, onClose }: SavedMenuProps) {
  const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);

  function handleLoad() {
    onClose();
    loadSavedStructure(saved);
  }

  async function handleDelete() {
    onClose();
    const result = await deleteStructure(saved.id);
    if (!result.ok) {
      showToast(result.message, { tone: 'error' });
    }
  }

  if (dialog === 'rename') {
    return (
      <NameDialog
        title="Rename structure"
        confirmLabel="Rename"
        initialName={saved.name}
        onSubmit={name => renameStructure(saved.id, name)}
        onClose={onClose}
      />
    );
  }
  if (dialog === 'delete') {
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
  return (
    <BottomSheet isOpen title={saved.name} onClose={onClose}>
      <View style={styles.details}>
        <SavedTile saved={saved} size={PREVIEW_SIZE} />
        <View style={styles.texts}>
          <Text font="bold">{formatAtomCount(readAtomCount(saved.xyz))}</Text>
          <Text variant="label" color="textMuted">
            {formatSettings(saved)}
          </Text>
          <Text variant="label" color="textMuted">
            Saved {format(saved.createdAt, 'd MMM yyyy, HH:mm')}
          </Text>
        </View>
      </View>
      <ListRow title="Load" icon="hexagon" onPress={handleLoad} />
      <ListRow title="Rename" icon="edit-2" onPress={() => setDialog('rename')} />
      <ListRow title="Delete" icon="trash-2" isDestructive onPress={() => setDialog('delete')} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', alignItems: 'center', gap: 14, marginBottom: SPACING.sm },
  texts: { flex: 1, gap: SPACING.xxs },
});
