import { Notice } from '@/src/components/ui/Notice';
import { CELL_PADDING, useListLayout } from '@/src/components/ui/useListLayout';

import { restoreSavedStructures, retryWrite, useSavedStore } from '../savedStore';

/** Stays above the list for as long as the list and the device's storage disagree. */
export function StorageNotice() {
  const { status, hasUnwrittenChanges } = useSavedStore();
  const { padding } = useListLayout();
  const margins = {
    marginTop: padding.paddingTop + CELL_PADDING,
    marginLeft: padding.paddingLeft + CELL_PADDING,
    marginRight: padding.paddingRight + CELL_PADDING,
  };

  if (status === 'readOnly') {
    return (
      <Notice
        tone="error"
        title="Nothing can be saved right now"
        message="Free some space on this device, then retry."
        actions={[{ label: 'Retry', icon: 'refresh-cw', onPress: restoreSavedStructures }]}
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
        actions={[{ label: 'Retry', icon: 'refresh-cw', onPress: retryWrite }]}
        style={margins}
      />
    );
  }
  return null;
}
