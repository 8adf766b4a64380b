import NativeSlider from '@react-native-community/slider';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { SHADOWS, type Gradient } from '@/constants/Colors';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from '@/constants/Layout';
import { useTheme } from '@/src/context/theme';

const TRACK_HEIGHT = 6;
const THUMB_SIZE = 22;

interface SliderProps {
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  onSlidingStart?: () => void;
  onSlidingComplete?: (value: number) => void;
  /** Spans the whole track and shows up to the thumb. Defaults to the accent colour. */
  gradient?: Gradient;
  disabled?: boolean;
  accessibilityLabel: string;
  /** The value as a screen reader speaks it, such as "300 kelvin". */
  valueText?: string;
  style?: StyleProp<ViewStyle>;
}

/**
 * A controlled slider. Android ignores the native slider's track images, so the track and thumb
 * are drawn behind a transparent native slider, which handles touch and accessibility.
 */
export function Slider({
  value,
  min,
  max,
  onChange,
  gradient,
  disabled,
  valueText,
  style,
  ...props
}: SliderProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(THUMB_SIZE);
  const fraction = max > min ? clamp((value - min) / (max - min), 0, 1) : 0;
  const thumbOffset = fraction * (width - THUMB_SIZE);

  // The library can echo a change of the `value` prop as an event.
  function handleValueChange(nextValue: number) {
    if (nextValue !== value) {
      onChange(nextValue);
    }
  }

  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[styles.container, disabled && styles.disabled, style]}
    >
      <View style={[styles.track, { backgroundColor: colors.track }]}>
        <View style={[styles.fill, { width: thumbOffset + THUMB_SIZE / 2 }]}>
          <LinearGradient
            colors={gradient ?? [colors.accent, colors.accent]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={{ width, height: TRACK_HEIGHT }}
          />
        </View>
      </View>
      <View style={[styles.thumb, { left: thumbOffset, backgroundColor: colors.thumb }]} />
      <NativeSlider
        tapToSeek
        value={value}
        minimumValue={min}
        maximumValue={max}
        onValueChange={handleValueChange}
        disabled={disabled}
        accessibilityValue={{ text: valueText }}
        minimumTrackTintColor="transparent"
        maximumTrackTintColor="transparent"
        thumbTintColor="transparent"
        thumbSize={THUMB_SIZE}
        style={styles.input}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
  track: { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2, overflow: 'hidden' },
  fill: { position: 'absolute', overflow: 'hidden' },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    boxShadow: SHADOWS.thumb,
  },
  input: { position: 'absolute', left: 0, right: 0, height: MIN_TOUCH_SIZE },
});
