import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { SHADOWS } from '@/constants/Colors';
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
}

export function Switch({ value, onChange, ...props }: SwitchProps) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));

  return (
    <SpringPressable
      accessibilityRole="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      {...props}
    >
      <View style={[styles.track, { backgroundColor: value ? colors.accent : colors.switchTrack }]}>
        <Animated.View style={[styles.thumb, { backgroundColor: colors.thumb }, thumbStyle]} />
      </View>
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
