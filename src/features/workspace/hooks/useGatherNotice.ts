import { useState } from 'react';

import { isDispersed } from '@/src/chemistry/editing';
import { gatherInBox } from '@/src/store/settings';
import { useWorkspaceStore } from '@/src/store/workspace';

import type { OverlayNoticeProps } from '../components/OverlayNotice';

/** Offers a box once a run has scattered the molecules. Dismissal lasts until the time returns to 0. */
export function useGatherNotice(): OverlayNoticeProps | null {
  const hasRun = useWorkspaceStore(state => state.run.step > 0);
  const hasDispersed = useWorkspaceStore(
    state => state.run.step > 0 && isDispersed(state.system, state.molecules)
  );
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed && !hasRun) {
    setIsDismissed(false);
  }

  if (!hasDispersed || isDismissed) {
    return null;
  }
  return {
    tone: 'info',
    title: 'Drifting apart',
    message: 'Put them in a box?',
    action: { label: 'Gather', accessibilityLabel: 'Gather in a box', onPress: gatherInBox },
    onDismiss: () => setIsDismissed(true),
  };
}
