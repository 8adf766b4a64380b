import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { FixedTextArea } from '@/src/components/ui/Text';
import type { SavedStructure } from '@/src/storage/savedStructures';
import { showToast } from '@/src/store/toast';
import { getSystem } from '@/src/store/workspace';

import { restoreSavedStructures, useSavedStore } from '../savedStore';
import { SaveDialog } from './SaveDialog';
import { SavedEmptyState } from './SavedEmptyState';
import { SavedList } from './SavedList';
import { SavedListSkeleton } from './SavedListSkeleton';
import { SavedMenu } from './SavedMenu';
import { StorageNotice } from './StorageNotice';

export function SavedScreen() {
  const structures = useSavedStore(state => state.structures);
  const isLoading = useSavedStore(state => state.status === 'loading');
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
      {isLoading && <SavedListSkeleton />}
      {!isLoading && structures.length === 0 && <SavedEmptyState onSave={openSaveDialog} />}
      {structures.length > 0 && (
        // A new first item remounts the list, so a save is in view whatever was scrolled or searched.
        <SavedList key={structures[0].id} structures={structures} onOpenMenu={setMenuTarget} />
      )}
      {isSaveDialogOpen && <SaveDialog onClose={() => setIsSaveDialogOpen(false)} />}
      {menuTarget && <SavedMenu saved={menuTarget} onClose={() => setMenuTarget(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
