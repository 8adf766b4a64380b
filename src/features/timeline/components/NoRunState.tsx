import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/Layout';
import type { ButtonProps } from '@/src/components/ui/Button';
import { ScrollingEmptyState } from '@/src/components/ui/EmptyState';
import { useEngineStatus } from '@/src/context/useEngineStatus';
import { startRun } from '@/src/store/run';
import { isSimulating, useWorkspaceStore } from '@/src/store/workspace';

interface NoRunStateProps {
  isCompact: boolean;
  onClose: () => void;
}

export function NoRunState({ isCompact, onClose }: NoRunStateProps) {
  const hasAtoms = useWorkspaceStore(state => state.system.atoms.length > 0);
  const isBusy = useWorkspaceStore(state => isSimulating(state.run.status));
  const canRun = useEngineStatus().state !== 'unavailable' && !isBusy;
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.xl;
  const action: ButtonProps = hasAtoms
    ? { label: 'Start a run', icon: 'play', disabled: !canRun, onPress: () => startRun() }
    : { label: 'Add atoms', icon: 'plus', onPress: onClose };

  return (
    <ScrollingEmptyState
      icon={isCompact ? undefined : 'activity'}
      title="No run yet"
      message="Runs are recorded here. Rewind one, replay its reactions and chart its amounts, energy and pressure."
      action={action}
      style={{ paddingTop: 0, paddingBottom }}
    />
  );
}
