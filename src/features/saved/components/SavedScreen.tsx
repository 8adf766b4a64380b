import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { FixedTextArea } from '@/src/components/ui/Text';
import type { SavedStructure } from '@/src/storage/savedStructures';
import { showToast } from '@/src/store/toast';
import { getSystem } from '@/src/store/workspace';

import { useSavedLoader } from '../hooks/useSavedLoader';
import { restoreSavedStructures, useSavedStore } from '../savedStore';
import { SaveDialog } from './SaveDialog';
import { SavedEmptyState } from './SavedEmptyState';
import { SavedErrorState } from './SavedErrorState';
import { SavedList } from './SavedList';
import { SavedListSkeleton } from './SavedListSkeleton';
import { SavedMenu } from './SavedMenu';
import { StorageNotice } from './StorageNotice';

export function SavedScreen() {
  const structures = useSavedStore(state => state.structures);
  const status = useSavedStore(state => state.status);
  const { requestLoad, replaceDialog } = useSavedLoader();
  const [isSaveDialogOpen, setIsSaveDialogOpen] = useState(false);
  const [menuTarget, setMenuTarget] = useState<SavedStructure | null>(null);

  useEffect(() => {
    void restoreSavedStructures();
  }, []);

  function openSaveDialog() {
    if (getSystem().atoms.length === 0) {
      showToast('Nothing to save yet. Add atoms in the Workspace first.');
    } else {
      setIsSaveDialogOpen(true);
    }
  }

  return (
    <View style={styles.screen}>
      <ScreenHeader
        title="Saved"
        right={
          <Button
            label="Save current"
            icon="plus"
            shape="pill"
            size="small"
            onPress={openSaveDialog}
          />
        }
      />
      <FixedTextArea>
        <StorageNotice />
      </FixedTextArea>
      {status === 'loading' && <SavedListSkeleton />}
      {status === 'unreadable' && <SavedErrorState />}
      {status === 'ready' && structures.length === 0 && <SavedEmptyState onSave={openSaveDialog} />}
      {structures.length > 0 && (
        // A new first item remounts the list, so a save is in view whatever was scrolled or searched.
        <SavedList
          key={structures[0].id}
          structures={structures}
          onLoad={requestLoad}
          onOpenMenu={setMenuTarget}
        />
      )}
      {isSaveDialogOpen && <SaveDialog onClose={() => setIsSaveDialogOpen(false)} />}
      {menuTarget && <SavedMenu saved={menuTarget} onClose={() => setMenuTarget(null)} />}
      {replaceDialog}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
