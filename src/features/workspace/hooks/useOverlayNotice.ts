import { useEffect } from 'react';

import { formatCharge } from '@/src/chemistry/labels';
import { useScreenLayout } from '@/src/components/ui/useScreenLayout';
import { dismissNote, useNote } from '@/src/store/note';
import { useWorkspaceStore } from '@/src/store/workspace';

import type { OverlayNoticeProps } from '../components/OverlayNotice';
import { useGatherNotice } from './useGatherNotice';

export function useErrorNotice(): OverlayNoticeProps | null {
  const errorMessage = useWorkspaceStore(state => state.run.errorMessage);
  const charge = useWorkspaceStore(state => state.system.charge);
  const message =
    Math.abs(charge) > 1
      ? `A charge of ${formatCharge(charge)} can blow atoms apart. Try a smaller one.`
      : undefined;
  return errorMessage === null ? null : { tone: 'error', title: errorMessage, message };
}

function useNoteNotice(): OverlayNoticeProps | null {
  const note = useNote();
  const { isShort } = useScreenLayout();
  const isRunning = useWorkspaceStore(state => state.run.status === 'running');
  // On a short phone, a notice replaces the chips that show a run's result.
  useEffect(() => {
    if (isShort && isRunning) {
      dismissNote();
    }
  }, [isShort, isRunning]);

  return note === null || note.isDismissed
    ? null
    : { tone: 'info', message: note.text, onDismiss: dismissNote };
}

/** Returns the one notice to show over the 3D view: the first that applies. */
export function useOverlayNotice(hasRoomForNote: boolean): OverlayNoticeProps | undefined {
  const noteNotice = useNoteNotice();
  const notices = [useErrorNotice(), useGatherNotice(), hasRoomForNote ? noteNotice : null];
  return notices.find(notice => notice !== null);
}
