import { create } from 'zustand';

import type { Preferences } from '@/src/storage/preferencesSchema';

export const DEFAULT_PREFERENCES: Preferences = {
  showBox: true,
  showLabels: false,
  atomScale: 1,
  colorMode: 'element',
  speed: 'normal',
  energyUnit: 'eV',
  isInsulated: false,
};

export const usePreferencesStore = create<Preferences>()(() => DEFAULT_PREFERENCES);

/** A run in progress follows `speed` and `isInsulated` at once. */
export function setPreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}
