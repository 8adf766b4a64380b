import { create } from 'zustand';

import { DEFAULT_PREFERENCES, type Preferences } from '@/src/storage/preferencesSchema';

export const usePreferencesStore = create<Preferences>()(() => DEFAULT_PREFERENCES);

export function setPreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}
