import { router } from 'expo-router';

import { useReplaceConfirmation } from '@/src/features/examples/hooks/useReplaceConfirmation';
import type { SavedStructure } from '@/src/storage/savedStructures';
import { loadSetup } from '@/src/store/history';
import { showToast } from '@/src/store/toast';

import { parseSavedSetup } from '../savedSetup';

/** `requestLoad` opens a saved structure in the Workspace. The caller renders `replaceDialog`. */
export function useSavedLoader() {
  const { requestReplace, replaceDialog } = useReplaceConfirmation();

  function requestLoad(saved: SavedStructure, onLoaded?: () => void) {
    const setup = parseSavedSetup(saved);
    if (setup === null) {
      showToast(`“${saved.name}” is damaged and can’t be loaded`, { tone: 'error' });
      return;
    }
    requestReplace({
      title: saved.name,
      onReplace() {
        loadSetup(setup, `Load ${saved.name}`);
        onLoaded?.();
        router.navigate('/');
      },
    });
  }

  return { requestLoad, replaceDialog };
}
