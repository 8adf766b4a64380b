import { useState } from 'react';

import { ConfirmDialog } from '@/src/components/ui/ConfirmDialog';
import { getSystem } from '@/src/store/workspace';

interface ReplaceRequest {
  /** Names what replaces the Workspace's atoms. */
  title: string;
  onReplace: () => void;
}

/**
 * `requestReplace` calls `onReplace` at once if the Workspace is empty, and otherwise after the
 * user confirms in `replaceDialog`, which the caller renders.
 */
export function useReplaceConfirmation() {
  const [pendingRequest, setPendingRequest] = useState<ReplaceRequest | null>(null);

  function requestReplace(request: ReplaceRequest) {
    if (getSystem().atoms.length === 0) {
      request.onReplace();
    } else {
      setPendingRequest(request);
    }
  }

  const replaceDialog = pendingRequest && (
    <ConfirmDialog
      isOpen
      title="Replace your atoms?"
      message={`“${pendingRequest.title}” takes the place of what is in the Workspace. Undo brings it back.`}
      confirmLabel="Replace"
      onConfirm={() => {
        setPendingRequest(null);
        pendingRequest.onReplace();
      }}
      onCancel={() => setPendingRequest(null)}
    />
  );

  return { requestReplace, replaceDialog };
}
