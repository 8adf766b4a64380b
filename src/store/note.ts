import { create } from 'zustand';

import { getSystem, useWorkspaceStore } from './workspace';

const useNoteStore = create<{ dismissedNote: string | null }>()(() => ({
  dismissedNote: null,
}));

/** Returns the note of the Workspace's set-up, or `null` when it has none. */
export function useNote(): { text: string; isDismissed: boolean } | null {
  const text = useWorkspaceStore(state => state.system.note);
  const isDismissed = useNoteStore(state => state.dismissedNote === text);
  return text === '' ? null : { text, isDismissed };
}

/** Hides the note. It stays in the set-up. */
export function dismissNote(): void {
  useNoteStore.setState({ dismissedNote: getSystem().note });
}

export function showNote(): void {
  useNoteStore.setState({ dismissedNote: null });
}
