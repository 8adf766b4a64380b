import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { useTheme } from '@/src/context/theme';

import { Text } from './Text';

const STROKE_WIDTH = 3.5;

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  /** A few characters drawn inside the ring, such as "3/4". */
  label?: string;
  size?: number;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressRing({
  progress,
  label,
  size = 34,
  accessibilityLabel,
  style,
}: ProgressRingProps) {
  const { colors } = useTheme();
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;

  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * progress)}
      style={[styles.ring, { width: size, height: size }, style]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <G
          transform={`translate(${size / 2} ${size / 2}) rotate(-90)`}
          fill="none"
          strokeWidth={STROKE_WIDTH}
        >
          <Circle r={radius} stroke={colors.track} />
          <Circle
            r={radius}
            stroke={colors.accent}
            strokeDasharray={`${progress * circumference} ${circumference}`}
            strokeLinecap={progress > 0 ? 'round' : 'butt'}
          />
        </G>
      </Svg>
      <Text allowFontScaling={false} variant="caption" font="bold" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  label: { fontSize: 11 },
});
