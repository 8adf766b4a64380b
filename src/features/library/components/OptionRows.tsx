import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/Layout';
import { MAX_ATOM_COUNT } from '@/src/chemistry/limits';
import { SpringPressable } from '@/src/components/ui/SpringPressable';
import { Stepper } from '@/src/components/ui/Stepper';
import { Switch } from '@/src/components/ui/Switch';
import { ControlText } from '@/src/components/ui/Text';
import { useTheme } from '@/src/context/theme';

const PRESET_COUNTS = [10, 20, 50];
const PRESET_SIZE = 34;

interface ValueProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

/** A second tap on a preset returns to one molecule. */
export function CountRow({ value, onChange }: ValueProps<number>) {
  const { colors } = useTheme();

  return (
    <OptionRow label="How many">
      {PRESET_COUNTS.map(count => (
        <SpringPressable
          key={count}
          accessibilityLabel={`${count} molecules`}
          aria-selected={count === value}
          onPress={() => onChange(count === value ? 1 : count)}
        >
          <View
            style={[
              styles.preset,
              { backgroundColor: count === value ? colors.text : colors.chrome },
            ]}
          >
            <ControlText
              variant="label"
              font="medium"
              color={count === value ? 'background' : 'text'}
            >
              {count}
            </ControlText>
          </View>
        </SpringPressable>
      ))}
      <Stepper label="Count" value={value} min={1} max={MAX_ATOM_COUNT} onChange={onChange} />
    </OptionRow>
  );
}

interface SwitchRowProps extends ValueProps<boolean> {
  label: string;
  /** Shown while the switch is on. */
  detail: string;
}

export function SwitchRow({ label, detail, value, onChange }: SwitchRowProps) {
  return (
    <OptionRow label={label}>
      {value && (
        <ControlText variant="label" color="textMuted">
          {detail}
        </ControlText>
      )}
      <View style={styles.switch}>
        <Switch accessibilityLabel={label} value={value} onChange={onChange} />
      </View>
    </OptionRow>
  );
}

function OptionRow({ label, children }: { label: string; children: ReactNode }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.row, { backgroundColor: colors.raised }]}>
      <ControlText variant="label" font="medium" numberOfLines={2} style={styles.label}>
        {label}
      </ControlText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADII.button,
  },
  label: { flex: 1 },
  preset: {
    width: PRESET_SIZE,
    height: PRESET_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  switch: { marginHorizontal: SPACING.md },
});
