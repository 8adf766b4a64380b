import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { Text } from '@/src/components/ui/Text';
import { useTheme } from '@/src/context/theme';

import type { Entry } from '../content';

export function EntryList({ entries }: { entries: readonly Entry[] }) {
  const { colors } = useTheme();

  return (
    <View style={styles.list}>
      {entries.map(({ title, description, detail }, index) => (
        <View
          key={title}
          accessible
          style={index > 0 && [styles.dividedEntry, { borderColor: colors.border }]}
        >
          <View style={styles.titleRow}>
            <Text font="medium" style={styles.title}>
              {title}
            </Text>
            {detail !== undefined && (
              <Text variant="mono" font="monoBold" color="accentText">
                {detail}
              </Text>
            )}
          </View>
          <Text variant="label" color="textMuted">
            {description}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  dividedEntry: { paddingTop: SPACING.md, borderTopWidth: StyleSheet.hairlineWidth },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
});
