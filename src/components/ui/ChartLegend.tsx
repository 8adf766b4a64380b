import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { useTheme } from '@/src/context/theme';

import type { LegendEntry, SeriesStyle } from './chartData';
import { ControlText } from './Text';

const SWATCH_SIZE = 8;

export function ChartLegend({ entries }: { entries: readonly LegendEntry[] }) {
  return (
    <View style={styles.legend}>
      {entries.map(entry => (
        <View accessible key={entry.label} style={styles.entry}>
          {entry.color && <Swatch color={entry.color} isDashed={entry.isDashed} />}
          <ControlText variant="caption" color="textMuted" style={styles.label}>
            {entry.label}
          </ControlText>
          {entry.valueText !== undefined && (
            <ControlText variant="caption" font="bold" style={styles.value}>
              {entry.valueText}
            </ControlText>
          )}
        </View>
      ))}
    </View>
  );
}

function Swatch({ color, isDashed }: Omit<SeriesStyle, 'label'>) {
  const fill = { backgroundColor: useTheme().colors[color] };

  if (!isDashed) {
    return <View style={[styles.dot, fill]} />;
  }
  return (
    <View style={styles.dashes}>
      <View style={[styles.dash, fill]} />
      <View style={[styles.dash, fill]} />
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flexShrink: 1 },
  value: { fontVariant: ['tabular-nums'] },
  dot: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: SWATCH_SIZE / 2 },
  dashes: { flexDirection: 'row', gap: SPACING.xxs },
  dash: { width: 5, height: 2, borderRadius: 1 },
});
