import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SPACING } from '@/constants/Layout';
import { IconButton } from '@/src/components/ui/IconButton';
import { Slider } from '@/src/components/ui/Slider';
import { SpeedButton } from '@/src/components/ui/SpeedButton';
import { ControlText } from '@/src/components/ui/Text';

import type { PlaybackController } from '../PlaybackController';
import { formatClockTime, formatSpokenTime } from '../time';

interface PlayerControlsProps {
  playback: PlaybackController;
  durationSec: number;
  onEnterFullScreen: () => void;
}

export function PlayerControls({ playback, durationSec, onEnterFullScreen }: PlayerControlsProps) {
  const { status, isPlaying, playbackRate, ...state } = useStore(playback.store);
  const positionSec = Math.min(state.positionSec, durationSec);
  const isDisabled = status === 'loading' || status === 'failed';
  const showsPause = isPlaying && !isDisabled;

  return (
    <View style={styles.row}>
      <IconButton
        variant="filled"
        icon={showsPause ? 'pause' : 'play'}
        accessibilityLabel={showsPause ? 'Pause video' : 'Play video'}
        disabled={isDisabled}
        onPress={() => playback.togglePlayback()}
      />
      <View style={styles.scrubber}>
        <ControlText testID="video-position" variant="monoSmall">
          {formatClockTime(positionSec)}
        </ControlText>
        <Slider
          accessibilityLabel="Video position"
          valueText={`${formatSpokenTime(positionSec)} of ${formatSpokenTime(durationSec)}`}
          min={0}
          max={durationSec}
          value={positionSec}
          disabled={isDisabled}
          onSlidingStart={() => playback.beginScrub()}
          onChange={value => playback.seekTo(value)}
          onSlidingComplete={() => playback.endScrub()}
          style={styles.slider}
        />
        <ControlText variant="monoSmall" color="textMuted">
          {formatClockTime(durationSec)}
        </ControlText>
      </View>
      <SpeedButton
        label="Video speed"
        speed={playbackRate}
        disabled={isDisabled}
        onPress={() => playback.cyclePlaybackRate()}
      />
      <IconButton
        icon="maximize"
        accessibilityLabel="Full screen"
        disabled={isDisabled || status === 'ended'}
        onPress={onEnterFullScreen}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  scrubber: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginLeft: 10,
  },
  slider: { flex: 1 },
});
