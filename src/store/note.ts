import { create } from 'zustand';

import { getSystem } from './workspace';

/** The Workspace shows its set-up's note unless that is `dismissedNote`. */
export const useNoteStore = create<{ dismissedNote: string | null }>()(() => ({
  dismissedNote: null,
}));

/** Hides the note. It stays in the set-up. */
export function dismissNote(): void {
  useNoteStore.setState({ dismissedNote: getSystem().note });
}

export function showNote(): void {
  useNoteStore.setState({ dismissedNote: null });
}
