import { useWorkspaceStore } from '@/src/store/workspace';

import type { OverlayNoticeProps } from '../components/OverlayNotice';

function useErrorNotice(): OverlayNoticeProps | null {
  const errorMessage = useWorkspaceStore(state => state.run.errorMessage);
  return errorMessage === null ? null : { tone: 'error', title: errorMessage };
}

/** Returns the one notice to show over the 3D view: the first that applies. */
export function useOverlayNotice(): OverlayNoticeProps | undefined {
  const notices = [useErrorNotice()];
  return notices.find(notice => notice !== null);
}
