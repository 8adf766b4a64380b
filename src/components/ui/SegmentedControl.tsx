import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '@/constants/Layout';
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
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {isSelected && <View style={[styles.selection, { backgroundColor: colors.card }]} />}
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
  track: { flexDirection: 'row', paddingHorizontal: TRACK_PADDING, borderRadius: RADII.tile },
  segment: { flex: 1, alignItems: 'center', paddingHorizontal: SPACING.xs },
  selection: {
    position: 'absolute',
    top: TRACK_PADDING,
    bottom: TRACK_PADDING,
    left: 0,
    right: 0,
    borderRadius: RADII.tile - TRACK_PADDING,
  },
});
