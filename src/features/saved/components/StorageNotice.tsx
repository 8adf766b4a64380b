import { Notice } from '@/src/components/ui/Notice';
import { useListPadding } from '@/src/components/ui/useListPadding';

import { restoreSavedStructures, retryWrite, useSavedStore } from '../savedStore';

/** Stays above the list for as long as the list and the device's storage disagree. */
export function StorageNotice() {
  const { status, hasUnwrittenChanges } = useSavedStore();
  const { paddingHorizontal, paddingVertical } = useListPadding();
  const margins = { marginHorizontal: paddingHorizontal, marginTop: paddingVertical };

  if (status === 'unreadable') {
    return (
      <Notice
        tone="error"
        title="Storage is unavailable"
        message="Anything that you saved earlier is still on this device."
        action={{ label: 'Retry', icon: 'refresh-cw', onPress: restoreSavedStructures }}
        style={margins}
      />
    );
  }
  if (hasUnwrittenChanges) {
    return (
      <Notice
        tone="warning"
        title="Your latest changes aren’t stored yet"
        message="They last until you close Bondfire. Free some space on this device, then retry."
        action={{ label: 'Retry', icon: 'refresh-cw', onPress: retryWrite }}
        style={margins}
      />
    );
  }
  return null;
}
