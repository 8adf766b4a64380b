import { router } from 'expo-router';

import { createSystem } from '@/src/chemistry/system';
import type { SavedStructure } from '@/src/storage/savedStructures';
import { loadSystem } from '@/src/store/history';
import { showToast } from '@/src/store/toast';

import { parseSavedXyz } from './savedSystem';

/** Opens `saved` in the Workspace, as one undoable edit. */
export function loadSavedStructure(saved: SavedStructure): void {
  const structure = parseSavedXyz(saved.xyz);
  if (structure === null) {
    showToast(`“${saved.name}” is damaged and can’t be loaded`, { tone: 'error' });
    return;
  }
  loadSystem(createSystem(structure, saved), `Load ${saved.name}`);
  router.navigate('/');
}
