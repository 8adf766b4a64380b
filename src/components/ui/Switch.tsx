import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { SHADOWS } from '@/constants/Colors';
import { MIN_TOUCH_SIZE } from '@/constants/Layout';
import { useTheme } from '@/src/context/theme';

import { SpringPressable } from './SpringPressable';

const TRACK_WIDTH = 44;
const TRACK_HEIGHT = 26;
const TRACK_PADDING = 2;
const THUMB_SIZE = TRACK_HEIGHT - 2 * TRACK_PADDING;
const THUMB_TRAVEL = TRACK_WIDTH - TRACK_HEIGHT;

interface SwitchProps {
  value: boolean;
  onChange: (value: boolean) => void;
  accessibilityLabel: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Switch({ value, onChange, style, ...props }: SwitchProps) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));

  return (
    <SpringPressable
      accessibilityRole="switch"
      aria-checked={value}
      hitSlop={(MIN_TOUCH_SIZE - TRACK_HEIGHT) / 2}
      onPress={() => onChange(!value)}
      style={[styles.track, { backgroundColor: value ? colors.accent : colors.switchTrack }, style]}
      {...props}
    >
      <Animated.View style={[styles.thumb, { backgroundColor: colors.thumb }, thumbStyle]} />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    padding: TRACK_PADDING,
    borderRadius: TRACK_HEIGHT / 2,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    boxShadow: SHADOWS.thumb,
  },
});
