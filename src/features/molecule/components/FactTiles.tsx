import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/Layout';
import { ControlText } from '@/src/components/ui/Text';
import { useTheme } from '@/src/context/theme';

export interface Fact {
  label: string;
  value: string;
  /** Replaces a `label` that a screen reader cannot pronounce. */
  spokenLabel?: string;
}

/** Figures side by side. Tiles that do not fit move to a second row. */
export function FactTiles({ facts }: { facts: readonly Fact[] }) {
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      {facts.map(({ label, value, spokenLabel = label }) => (
        <View
          key={label}
          accessible
          accessibilityLabel={`${spokenLabel}, ${value}`}
          style={[styles.tile, { backgroundColor: colors.raised }]}
        >
          <ControlText variant="caption" color="textMuted">
            {label}
          </ControlText>
          <ControlText variant="mono" style={styles.value}>
            {value}
          </ControlText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.tile,
  },
  value: { letterSpacing: -0.5 },
});
