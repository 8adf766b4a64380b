import NativeSlider from '@react-native-community/slider';
import { LinearGradient } from 'expo-linear-gradient';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { SHADOWS, type Gradient } from '@/constants/Colors';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from '@/constants/Layout';
import { clampToRange } from '@/src/chemistry/limits';
import { useTheme } from '@/src/context/theme';

const TRACK_HEIGHT = 6;
const THUMB_SIZE = 22;

/**
 * The native slider always runs from 0 to this position. iOS clamps a new value to the previous
 * maximum, so its thumb would go astray whenever `max` grows.
 */
const MAX_POSITION = 300;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** A screen reader crosses the range in this many actions. */
const ACCESSIBILITY_ACTION_COUNT = 30;

interface SliderProps {
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  onSlidingStart?: () => void;
  onSlidingComplete?: () => void;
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
 * are drawn behind a transparent native slider, which handles touch.
 */
export function Slider({
  value,
  min,
  max,
  step,
  onChange,
  gradient,
  disabled,
  accessibilityLabel,
  valueText,
  style,
  ...props
}: SliderProps) {
  const { colors } = useTheme();
  const fraction = max > min ? (clampToRange(value, { min, max }) - min) / (max - min) : 0;
  const position = Math.round(fraction * MAX_POSITION);
  const percentage = `${100 * fraction}%` as const;
  // The width of the track, relative to its filled part.
  const gradientWidth = `${fraction > 0 ? 100 / fraction : 0}%` as const;

  function reportValue(rawValue: number) {
    const steppedValue = step ? min + step * Math.round((rawValue - min) / step) : rawValue;
    const nextValue = clampToRange(steppedValue, { min, max });
    if (nextValue !== value) {
      onChange(nextValue);
    }
  }

  // The library can echo a change of its `value` prop as an event.
  function handlePositionChange(nextPosition: number) {
    if (nextPosition !== position) {
      reportValue(min + ((max - min) * nextPosition) / MAX_POSITION);
    }
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const increment = Math.max(step ?? 0, (max - min) / ACCESSIBILITY_ACTION_COUNT);
    reportValue(nativeEvent.actionName === 'increment' ? value + increment : value - increment);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityLabel={accessibilityLabel}
      aria-valuetext={valueText}
      aria-disabled={disabled}
      accessibilityActions={disabled ? [] : ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={[styles.container, disabled && styles.disabled, style]}
    >
      <View style={[styles.track, { backgroundColor: colors.track }]}>
        <View style={[styles.fill, { width: percentage }]}>
          <LinearGradient
            colors={gradient ?? [colors.accent, colors.accent]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={{ width: gradientWidth, height: TRACK_HEIGHT }}
          />
        </View>
      </View>
      <View style={styles.thumbRange}>
        <View style={[styles.thumb, { left: percentage, backgroundColor: colors.thumb }]} />
      </View>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <NativeSlider
          tapToSeek
          value={position}
          maximumValue={MAX_POSITION}
          step={1}
          onValueChange={handlePositionChange}
          disabled={disabled}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor="transparent"
          thumbSize={THUMB_SIZE}
          style={styles.input}
          {...props}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
  track: { borderRadius: TRACK_HEIGHT / 2, overflow: 'hidden' },
  fill: { overflow: 'hidden' },
  thumbRange: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    right: THUMB_SIZE,
    justifyContent: 'center',
  },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    boxShadow: SHADOWS.thumb,
  },
  input: { height: MIN_TOUCH_SIZE },
});
