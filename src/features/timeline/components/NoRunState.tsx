import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ButtonProps } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { startRun } from '@/src/store/run';
import { isSimulating, useWorkspaceStore } from '@/src/store/workspace';

interface NoRunStateProps {
  isCompact: boolean;
  onClose: () => void;
}

export function NoRunState({ isCompact, onClose }: NoRunStateProps) {
  const hasAtoms = useWorkspaceStore(state => state.system.atoms.length > 0);
  const isBusy = useWorkspaceStore(state => isSimulating(state.run.status));
  const paddingBottom = useSafeAreaInsets().bottom;
  const action: ButtonProps = hasAtoms
    ? { label: 'Start a run', icon: 'play', disabled: isBusy, onPress: () => startRun() }
    : { label: 'Add atoms', icon: 'plus', onPress: onClose };

  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
      <EmptyState
        icon={isCompact ? undefined : 'activity'}
        title="No run yet"
        message="Runs are recorded here. Rewind one, replay its reactions and follow its energy."
        action={action}
        style={styles.emptyState}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  emptyState: { paddingTop: 0 },
});
