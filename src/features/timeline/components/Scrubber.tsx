import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/Layout';
import { IconButton } from '@/src/components/ui/IconButton';
import { Slider } from '@/src/components/ui/Slider';
import { SpringPressable } from '@/src/components/ui/SpringPressable';
import { ControlText } from '@/src/components/ui/Text';

import { formatTime } from '../labels';
import {
  cycleSpeed,
  pausePlayback,
  seekToStep,
  startPlayback,
  usePlaybackStore,
  type PlaybackSpeed,
} from '../playbackStore';
import { findNearestFrameStep } from '../recording/tracks';
import type { RecordingSnapshot } from '../recordingStore';

const SPEED_LABELS: Record<PlaybackSpeed, string> = {
  0.25: '¼×',
  0.5: '½×',
  1: '1×',
  4: '4×',
  16: '16×',
};

/** Spans the recording, or an event's clip while that is on display. */
export function Scrubber({ snapshot: { recording, runTrack } }: { snapshot: RecordingSnapshot }) {
  const track = usePlaybackStore(state => state.track) ?? runTrack;
  const isPlaying = usePlaybackStore(state => state.isPlaying);
  const speed = usePlaybackStore(state => state.speed);
  const step = usePlaybackStore(state =>
    state.track ? findNearestFrameStep(state.track, state.step) : runTrack.lastStep
  );
  const { firstStep, lastStep, intervalSteps } = track;

  return (
    <View style={styles.row}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        accessibilityLabel={isPlaying ? 'Pause playback' : 'Play recording'}
        onPress={() => (isPlaying ? pausePlayback() : startPlayback(recording))}
      />
      <Slider
        accessibilityLabel="Time"
        valueText={formatTime(step, 3)}
        min={0}
        max={(lastStep - firstStep) / intervalSteps}
        step={1}
        value={(step - firstStep) / intervalSteps}
        onChange={frameIndex => seekToStep(recording, firstStep + frameIndex * intervalSteps)}
        style={styles.slider}
      />
      <SpringPressable
        accessibilityLabel={`Playback speed ${SPEED_LABELS[speed]}`}
        onPress={cycleSpeed}
        style={styles.speedButton}
      >
        <ControlText font="medium">{SPEED_LABELS[speed]}</ControlText>
      </SpringPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  slider: { flex: 1 },
  speedButton: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
