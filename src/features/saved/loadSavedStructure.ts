import { router } from 'expo-router';

import type { SavedStructure } from '@/src/storage/savedStructures';
import { loadSystem } from '@/src/store/history';
import { showToast } from '@/src/store/toast';

import { parseSavedSystem } from './savedSystem';

/** Opens `saved` in the Workspace, as one undoable edit. */
export function loadSavedStructure(saved: SavedStructure): void {
  const system = parseSavedSystem(saved);
  if (system === null) {
    showToast(`“${saved.name}” is damaged and can’t be loaded`, { tone: 'error' });
    return;
  }
  loadSystem(system, `Load ${saved.name}`);
  router.navigate('/');
}
