import type { ComponentProps } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { Chip } from '@/src/components/ui/Chip';

/** One row of chips that scrolls under a sheet's gutters. It may hold hundreds. */
export function ChipList({ chips }: { chips: readonly ComponentProps<typeof Chip>[] }) {
  return (
    <FlatList
      horizontal
      data={chips}
      renderItem={({ item }) => <Chip variant="overlay" {...item} />}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  content: { gap: 6, paddingHorizontal: SPACING.lg },
});
