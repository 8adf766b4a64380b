import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/Layout';

import { Chip } from './Chip';

interface FilterChipsProps<Value> {
  /** They follow an "All" chip, whose value is `null`. */
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** A row of chips above a list. It scrolls under its parent's gutters. */
export function FilterChips<Value>({ options, value, onChange }: FilterChipsProps<Value>) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {[{ value: null, label: 'All' }, ...options].map(option => (
        <Chip
          key={option.label}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  chips: { gap: 6, paddingHorizontal: SPACING.lg, paddingTop: 7, paddingBottom: 1 },
});
