import { router } from 'expo-router';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScrollingEmptyState } from '@/src/components/ui/EmptyState';
import { useWorkspaceStore } from '@/src/store/workspace';

export function SavedEmptyState({ onSave }: { onSave: () => void }) {
  const hasAtoms = useWorkspaceStore(state => state.system.atoms.length > 0);
  const insets = useSafeAreaInsets();

  return (
    <ScrollingEmptyState
      icon="bookmark"
      title="No saved structures yet."
      message="Keep a set-up here with its settings and a note, ready for your next lesson."
      action={
        hasAtoms
          ? { label: 'Save your structure', icon: 'plus', onPress: onSave }
          : {
              label: 'Build a structure',
              trailingIcon: 'arrow-right',
              onPress: () => router.navigate('/'),
            }
      }
      style={{ marginLeft: insets.left, marginRight: insets.right }}
    />
  );
}
