import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { IconButton } from './IconButton';
import { ControlText } from './Text';

interface StepperProps {
  /** Names the value for screen readers: "Charge" gives "Increase charge". It is not drawn. */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  formatValue?: (value: number) => string;
  style?: StyleProp<ViewStyle>;
}

export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
  formatValue = String,
  style,
}: StepperProps) {
  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        icon="minus"
        iconSize={18}
        accessibilityLabel={`Decrease ${label.toLowerCase()}`}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <ControlText
        variant="mono"
        accessibilityLabel={`${label} ${formatValue(value)}`}
        style={styles.value}
      >
        {formatValue(value)}
      </ControlText>
      <IconButton
        icon="plus"
        iconSize={18}
        accessibilityLabel={`Increase ${label.toLowerCase()}`}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 20, textAlign: 'center' },
});
