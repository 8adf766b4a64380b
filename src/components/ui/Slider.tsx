import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { SHADOWS, type Gradient } from '@/constants/Colors';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, SLIDER_THUMB_SIZE } from '@/constants/Layout';
import { clampToRange } from '@/src/chemistry/limits';
import { useTheme } from '@/src/context/theme';

import { useSliderGesture } from './useSliderGesture';

const TRACK_HEIGHT = 6;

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

/** A controlled slider. A tap or a drag anywhere in its touch area moves the thumb to the finger. */
export function Slider({
  value,
  min,
  max,
  step,
  onChange,
  onSlidingStart,
  onSlidingComplete,
  gradient,
  disabled,
  accessibilityLabel,
  valueText,
  style,
}: SliderProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const fraction = max > min ? (clampToRange(value, { min, max }) - min) / (max - min) : 0;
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

  const gesture = useSliderGesture(!disabled, {
    onStart: onSlidingStart,
    onMove: x =>
      reportValue(min + ((max - min) * (x - SLIDER_THUMB_SIZE / 2)) / (width - SLIDER_THUMB_SIZE)),
    onEnd: onSlidingComplete,
  });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const increment = Math.max(step ?? 0, (max - min) / ACCESSIBILITY_ACTION_COUNT);
    reportValue(nativeEvent.actionName === 'increment' ? value + increment : value - increment);
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityLabel={accessibilityLabel}
        aria-valuetext={valueText}
        aria-disabled={disabled}
        accessibilityActions={disabled ? [] : ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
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
      </View>
    </GestureDetector>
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
    right: SLIDER_THUMB_SIZE,
    justifyContent: 'center',
  },
  thumb: {
    position: 'absolute',
    width: SLIDER_THUMB_SIZE,
    height: SLIDER_THUMB_SIZE,
    borderRadius: SLIDER_THUMB_SIZE / 2,
    boxShadow: SHADOWS.thumb,
  },
});
