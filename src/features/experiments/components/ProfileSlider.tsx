import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { IconButton } from '@/src/components/ui/IconButton';
import { Slider } from '@/src/components/ui/Slider';

import type { ProfilePlayback } from '../hooks/useProfilePlayback';

interface ProfileSliderProps {
  playback: ProfilePlayback;
  /** The point as a screen reader speaks it. */
  valueText: string;
}

export function ProfileSlider({ playback, valueText }: ProfileSliderProps) {
  const { point, range, isPlaying, pauseAt, togglePlayback } = playback;

  return (
    <View style={styles.row}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        accessibilityLabel={isPlaying ? 'Pause playback' : 'Play the curve'}
        onPress={togglePlayback}
      />
      <Slider
        {...range}
        accessibilityLabel="Position on the curve"
        value={point.value}
        valueText={valueText}
        onChange={pauseAt}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginLeft: -SPACING.md, marginVertical: -SPACING.sm },
  slider: { flex: 1 },
});
