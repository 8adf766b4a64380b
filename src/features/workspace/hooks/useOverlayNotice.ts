import { dismissNote, useNote } from '@/src/store/note';
import { useWorkspaceStore } from '@/src/store/workspace';

import type { OverlayNoticeProps } from '../components/OverlayNotice';

function useErrorNotice(): OverlayNoticeProps | null {
  const errorMessage = useWorkspaceStore(state => state.run.errorMessage);
  return errorMessage === null ? null : { tone: 'error', title: errorMessage };
}

function useNoteNotice(): OverlayNoticeProps | null {
  const note = useNote();
  return note === null || note.isDismissed
    ? null
    : { tone: 'info', title: 'Note', message: note.text, onDismiss: dismissNote };
}

/** Returns the one notice to show over the 3D view: the first that applies. */
export function useOverlayNotice(): OverlayNoticeProps | undefined {
  const notices = [useErrorNotice(), useNoteNotice()];
  return notices.find(notice => notice !== null);
}
