import type { Setup } from '@/src/chemistry/system';
import type { SavedStructure } from '@/src/storage/savedStructures';
import { getDisplayedSetup } from '@/src/store/recording';
import { setSetupOptions } from '@/src/store/settings';
import { showToast } from '@/src/store/toast';

import { saveStructure, updateStructure, type UpdateResult } from './savedStore';

/** Saves the Workspace's set-up with `note`, which the Workspace then keeps too. */
export function saveWorkspace(name: string, note: string): Promise<UpdateResult> {
  return storeWorkspace(note, setup => saveStructure(name, setup));
}

/** Confirms a success in a toast, because the card may look the same or be out of view. */
export async function updateFromWorkspace(
  saved: SavedStructure,
  note: string
): Promise<UpdateResult> {
  const result = await storeWorkspace(note, setup => updateStructure(saved.id, setup));
  if (result.ok && result.isWritten) {
    showToast(`Updated “${saved.name}”`, { tone: 'success' });
  }
  return result;
}

async function storeWorkspace(
  note: string,
  storeSetup: (setup: Setup) => Promise<UpdateResult>
): Promise<UpdateResult> {
  const result = await storeSetup({ ...getDisplayedSetup(), note });
  if (result.ok) {
    setSetupOptions({ note });
  }
  return result;
}
