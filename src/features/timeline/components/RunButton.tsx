import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/src/components/ui/Button';
import { useEngineStatus } from '@/src/context/useEngineStatus';
import { pauseRun, startRun } from '@/src/store/run';
import { useWorkspaceStore, type RunStatus } from '@/src/store/workspace';

import { closeReplay, continueFromCursor, usePlaybackStore } from '../playbackStore';
import type { Track } from '../tracks';

/** The Timeline's main action. */
export function RunButton({ isNarrow }: { isNarrow: boolean }) {
  const runStatus = useWorkspaceStore(state => state.run.status);
  const isEngineUnavailable = useEngineStatus().state === 'unavailable';
  const track = usePlaybackStore(state => state.track);

  return (
    <Button
      {...getAction(track, runStatus, isNarrow)}
      shape="pill"
      size="small"
      disabled={isEngineUnavailable && !track?.event}
      style={styles.button}
    />
  );
}

function getAction(track: Track | null, status: RunStatus, isNarrow: boolean): ButtonProps {
  if (track?.event) {
    return { label: 'Show all atoms', onPress: closeReplay };
  }
  if (track) {
    const fullLabel = 'Continue from here';
    return {
      label: isNarrow ? 'Continue' : fullLabel,
      accessibilityLabel: fullLabel,
      onPress: continueFromCursor,
    };
  }
  if (status === 'running') {
    return { label: 'Pause run', onPress: pauseRun };
  }
  return { label: 'Resume run', onPress: startRun };
}

const styles = StyleSheet.create({
  // With large text the label shrinks, and the sheet's title keeps its room.
  button: { maxWidth: '47%' },
});
