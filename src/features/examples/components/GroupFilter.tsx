import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { Chip } from '@/src/components/ui/Chip';

import { EXAMPLE_GROUPS, type ExampleGroup } from '../example';

interface GroupFilterProps {
  /** `null` selects every group. */
  value: ExampleGroup | null;
  onChange: (group: ExampleGroup | null) => void;
}

export function GroupFilter({ value, onChange }: GroupFilterProps) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {[null, ...EXAMPLE_GROUPS].map(group => (
        <Chip
          key={group ?? 'All'}
          label={group ?? 'All'}
          selected={group === value}
          onPress={() => onChange(group)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.lg },
  chips: { gap: 6, paddingHorizontal: SPACING.lg, paddingTop: 7, paddingBottom: 1 },
});
