import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/Layout';
import { useTheme } from '@/src/context/theme';

import { SpringPressable } from './SpringPressable';
import { ControlText } from './Text';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  accessibilityLabel,
  style,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();

  return (
    <View
      role="radiogroup"
      accessibilityLabel={accessibilityLabel}
      style={[styles.track, { backgroundColor: colors.track }, style]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <SpringPressable
            key={option.value}
            accessibilityRole="radio"
            accessibilityLabel={option.label}
            aria-checked={isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.card }]}
          >
            <ControlText
              adjustsFontSizeToFit
              variant="label"
              font={isSelected ? 'bold' : 'regular'}
            >
              {option.label}
            </ControlText>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: TRACK_PADDING, borderRadius: RADII.tile },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE - 2 * TRACK_PADDING,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.tile - TRACK_PADDING,
  },
});
