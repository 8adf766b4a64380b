import { ScrollingEmptyState } from '@/src/components/ui/EmptyState';

import { restoreSavedStructures } from '../savedStore';

export function SavedErrorState() {
  return (
    <ScrollingEmptyState
      icon="alert-circle"
      title="Storage is unavailable"
      message="Anything that you saved earlier is still on this device."
      action={{ label: 'Retry', icon: 'refresh-cw', onPress: restoreSavedStructures }}
    />
  );
}
