import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { formatChartValue } from '@/src/components/ui/chartScale';
import { IconButton } from '@/src/components/ui/IconButton';
import { Slider } from '@/src/components/ui/Slider';
import { SpeedButton } from '@/src/components/ui/SpeedButton';
import { ControlText } from '@/src/components/ui/Text';
import type { Recording } from '@/src/engine/recording/recording';

import {
  cycleSpeed,
  moveByFrames,
  pausePlayback,
  seekToStep,
  selectSpeed,
  startPlayback,
  usePlaybackStore,
} from '../playbackStore';
import { convertStepsToFs, formatTime } from '../time';
import { createRunTrack, findNearestFrameStep } from '../tracks';

/** Spans the recording, or an event's clip while that is on display. */
export function Scrubber({ recording }: { recording: Recording }) {
  const track = usePlaybackStore(state => state.track) ?? createRunTrack(recording);
  const isPlaying = usePlaybackStore(state => state.isPlaying);
  const speed = usePlaybackStore(selectSpeed);
  const step = usePlaybackStore(state =>
    state.track ? findNearestFrameStep(state.track, state.step) : recording.lastStep
  );
  const { event, firstStep, lastStep, intervalSteps } = track;

  return (
    <View style={styles.row}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        accessibilityLabel={isPlaying ? 'Pause playback' : 'Play recording'}
        onPress={isPlaying ? pausePlayback : startPlayback}
      />
      <View style={styles.slider}>
        {event && (
          <View style={styles.timeOffsets}>
            <TimeOffset stepCount={firstStep - event.step} />
            <TimeOffset stepCount={lastStep - event.step} />
          </View>
        )}
        <Slider
          accessibilityLabel="Time"
          valueText={formatTime(step, 3)}
          min={0}
          max={(lastStep - firstStep) / intervalSteps}
          step={1}
          value={(step - firstStep) / intervalSteps}
          onChange={frameIndex => seekToStep(firstStep + frameIndex * intervalSteps)}
        />
      </View>
      <IconButton
        icon="chevron-left"
        accessibilityLabel="Previous frame"
        disabled={step === firstStep}
        onPress={() => moveByFrames(-1)}
      />
      <IconButton
        icon="chevron-right"
        accessibilityLabel="Next frame"
        disabled={step === lastStep}
        onPress={() => moveByFrames(1)}
      />
      <SpeedButton label="Playback speed" speed={speed} onPress={cycleSpeed} />
    </View>
  );
}

/** The time from an event to one end of its clip. */
function TimeOffset({ stepCount }: { stepCount: number }) {
  return (
    <ControlText variant="caption" font="regular" color="textMuted">
      {formatChartValue(convertStepsToFs(stepCount), 0, true)} fs
    </ControlText>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -SPACING.md,
    marginRight: -SPACING.sm,
    marginVertical: SPACING.xs,
  },
  slider: { flex: 1 },
  timeOffsets: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -SPACING.xs,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});
