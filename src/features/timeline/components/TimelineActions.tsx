import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/Layout';
import { Button, type ButtonProps } from '@/src/components/ui/Button';
import { IconButton } from '@/src/components/ui/IconButton';
import { useTheme } from '@/src/context/theme';
import { useEngineStatus } from '@/src/context/useEngineStatus';
import { pauseRun, startRun } from '@/src/store/run';
import { useWorkspaceStore, type RunStatus } from '@/src/store/workspace';

import { useTrajectorySharing } from '../hooks/useTrajectorySharing';
import { closeReplay, continueFromCursor, moveByFrames, usePlaybackStore } from '../playbackStore';
import type { Recording } from '../recording/Recording';
import type { Track } from '../recording/tracks';
import type { RecordingSnapshot } from '../recordingStore';

export function TimelineActions({ snapshot: { recording } }: { snapshot: RecordingSnapshot }) {
  const { colors } = useTheme();
  const runStatus = useWorkspaceStore(state => state.run.status);
  const isEngineUnavailable = useEngineStatus().state === 'unavailable';
  const track = usePlaybackStore(state => state.track);
  const isAtStart = usePlaybackStore(state => state.step === state.track?.firstStep);
  const isAtEnd = usePlaybackStore(state => !state.track || state.step === state.track.lastStep);
  const { isSharing, shareTrajectory } = useTrajectorySharing(recording);
  const squareStyle = [styles.square, { backgroundColor: colors.raised }];

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        accessibilityLabel="Previous frame"
        disabled={isAtStart}
        onPress={() => moveByFrames(recording, -1)}
        style={squareStyle}
      />
      <IconButton
        icon="chevron-right"
        accessibilityLabel="Next frame"
        disabled={isAtEnd}
        onPress={() => moveByFrames(recording, 1)}
        style={squareStyle}
      />
      <Button
        {...getMainAction(recording, track, runStatus)}
        disabled={isEngineUnavailable && !track?.event}
        size="small"
        style={styles.mainAction}
      />
      {isSharing ? (
        <ActivityIndicator
          accessibilityLabel="Preparing the trajectory"
          color={colors.accent}
          style={squareStyle}
        />
      ) : (
        <IconButton
          icon="share"
          iconSize={18}
          accessibilityLabel="Share trajectory"
          onPress={shareTrajectory}
          style={squareStyle}
        />
      )}
    </View>
  );
}

function getMainAction(recording: Recording, track: Track | null, status: RunStatus): ButtonProps {
  if (track?.event) {
    return { label: 'Show all atoms', icon: 'maximize', onPress: () => closeReplay(recording) };
  }
  if (track) {
    return { label: 'Continue from here', onPress: () => continueFromCursor(recording) };
  }
  if (status === 'running') {
    return { label: 'Pause run', onPress: () => pauseRun() };
  }
  return { label: 'Resume run', onPress: () => startRun() };
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  square: { width: MIN_TOUCH_SIZE, borderRadius: RADII.button },
  mainAction: { flex: 1, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
});
