import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { formatChartValue } from '@/src/components/ui/chartScale';
import { IconButton } from '@/src/components/ui/IconButton';
import { Slider } from '@/src/components/ui/Slider';
import { SpeedButton } from '@/src/components/ui/SpeedButton';
import { ControlText } from '@/src/components/ui/Text';

import {
  cycleSpeed,
  pausePlayback,
  seekToStep,
  startPlayback,
  usePlaybackStore,
} from '../playbackStore';
import { findNearestFrameStep } from '../recording/tracks';
import type { RecordingSnapshot } from '../recordingStore';
import { convertStepsToFs, formatTime } from '../time';

/** Spans the recording, or an event's clip while that is on display. */
export function Scrubber({ snapshot: { recording, runTrack } }: { snapshot: RecordingSnapshot }) {
  const track = usePlaybackStore(state => state.track) ?? runTrack;
  const isPlaying = usePlaybackStore(state => state.isPlaying);
  const speed = usePlaybackStore(state => state.speed);
  const step = usePlaybackStore(state =>
    state.track ? findNearestFrameStep(state.track, state.step) : runTrack.lastStep
  );
  const { event, firstStep, lastStep, intervalSteps } = track;

  return (
    <View style={styles.row}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        accessibilityLabel={isPlaying ? 'Pause playback' : 'Play recording'}
        onPress={() => (isPlaying ? pausePlayback() : startPlayback(recording))}
      />
      {event && <TimeOffset stepCount={firstStep - event.step} />}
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
      {event && <TimeOffset stepCount={lastStep - event.step} />}
      <SpeedButton label="Playback speed" speed={speed} onPress={cycleSpeed} />
    </View>
  );
}

/** The time from an event to one end of its clip. */
function TimeOffset({ stepCount }: { stepCount: number }) {
  return (
    <ControlText variant="caption" font="regular" color="textMuted" style={styles.timeOffset}>
      {formatChartValue(convertStepsToFs(stepCount), 0, true)} fs
    </ControlText>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  slider: { flex: 1 },
  timeOffset: { marginHorizontal: SPACING.xs },
});
