import { useMemo } from 'react';

import { findLibraryEntry, type LibraryEntry } from '@/src/chemistry/library';
import { setPreferences, usePreferencesStore } from '@/src/store/preferences';

const MAX_RECENT_COUNT = 10;

/** Returns the entries that the user last added from the library sheet, newest first. */
export function useRecentEntries(): LibraryEntry[] {
  const names = usePreferencesStore(preferences => preferences.recentMolecules);
  return useMemo(() => names.flatMap(name => findLibraryEntry(name) ?? []), [names]);
}

/** Ignores a `name` that is no entry's display name, such as a SMILES. */
export function recordRecentMolecule(name: string): void {
  if (findLibraryEntry(name)?.name === name) {
    const names = new Set([name, ...usePreferencesStore.getState().recentMolecules]);
    setPreferences({ recentMolecules: [...names].slice(0, MAX_RECENT_COUNT) });
  }
}
