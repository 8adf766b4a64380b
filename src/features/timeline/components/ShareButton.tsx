import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { BottomSheet } from '@/src/components/ui/BottomSheet';
import { IconButton } from '@/src/components/ui/IconButton';
import { ListRow } from '@/src/components/ui/ListRow';
import { useTheme } from '@/src/context/theme';
import type { Recording } from '@/src/engine/recording/recording';
import { pauseRun } from '@/src/store/run';

import type { ChartName } from '../charts/createChart';
import { useTrajectorySharing } from '../hooks/useTrajectorySharing';
import { pausePlayback } from '../playbackStore';
import { RunChartExport } from './RunChartExport';

interface ShareButtonProps {
  recording: Recording;
  chartName: ChartName;
}

/** Pauses, and opens a sheet that shares the chart or the trajectory. */
export function ShareButton(props: ShareButtonProps) {
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    pauseRun();
    pausePlayback();
    setIsOpen(true);
  }

  return (
    <>
      <IconButton icon="share" accessibilityLabel="Share this run" onPress={openSheet} />
      <BottomSheet isOpen={isOpen} title="Share this run" onClose={() => setIsOpen(false)}>
        <RunChartExport {...props} />
        <TrajectoryOption recording={props.recording} />
      </BottomSheet>
    </>
  );
}

function TrajectoryOption({ recording }: { recording: Recording }) {
  const { colors } = useTheme();
  const { isSharing, shareTrajectory } = useTrajectorySharing(recording);

  return (
    <ListRow
      icon="film"
      title="Trajectory"
      subtitle={isSharing ? 'Preparing the file…' : 'The frames, for other programs'}
      detail={isSharing ? undefined : 'XYZ'}
      trailing={isSharing && <ActivityIndicator color={colors.accent} />}
      accessibilityLabel="Share trajectory"
      onPress={isSharing ? undefined : shareTrajectory}
    />
  );
}
