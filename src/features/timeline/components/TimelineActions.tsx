import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { BUTTON_HEIGHT, SPACING } from '@/constants/Layout';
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

  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        variant="secondary"
        accessibilityLabel="Previous frame"
        disabled={isAtStart}
        onPress={() => moveByFrames(recording, -1)}
      />
      <IconButton
        icon="chevron-right"
        variant="secondary"
        accessibilityLabel="Next frame"
        disabled={isAtEnd}
        onPress={() => moveByFrames(recording, 1)}
      />
      <Button
        {...getMainAction(recording, track, runStatus)}
        disabled={isEngineUnavailable && !track?.event}
        style={styles.mainAction}
      />
      {isSharing ? (
        <ActivityIndicator
          accessibilityLabel="Preparing the trajectory"
          color={colors.accent}
          style={styles.spinner}
        />
      ) : (
        <IconButton
          icon="share"
          iconSize={18}
          variant="secondary"
          accessibilityLabel="Share trajectory"
          onPress={shareTrajectory}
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
  spinner: { width: BUTTON_HEIGHT },
  mainAction: { flex: 1 },
});
