import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/Layout';
import { useTheme } from '@/src/context/theme';

import { formatAxisTitle, type LegendEntry } from './chartData';
import { ChartLegend } from './ChartLegend';
import { LineChart } from './LineChart';
import { ControlText } from './Text';

interface ChartCardProps extends ComponentProps<typeof LineChart> {
  /** Defaults to the title of the y axis. */
  title?: string;
  /** A value or a control, after the title. */
  accessory?: ReactNode;
  legend?: readonly LegendEntry[];
}

/** A chart between its title and its legend. It fills the height that its parent leaves. */
export function ChartCard({ title, accessory, legend, style, ...chartProps }: ChartCardProps) {
  const { colors } = useTheme();
  const hasXAxis = chartProps.chart.xAxis.ticks?.length !== 0;

  return (
    <View style={[styles.card, { backgroundColor: colors.raised }, style]}>
      <View style={styles.header}>
        <ControlText variant="caption" color="textMuted" style={styles.title}>
          {title ?? formatAxisTitle(chartProps.chart.yAxis)}
        </ControlText>
        {accessory}
      </View>
      <LineChart {...chartProps} style={hasXAxis ? styles.chartWithXAxis : styles.chart} />
      {legend && <ChartLegend entries={legend} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
    borderRadius: RADII.tile,
  },
  // The negative margins take back the part of a control's touch target that is not drawn.
  header: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: -SPACING.xs,
    marginBottom: -10,
    zIndex: 1,
  },
  title: { flex: 1 },
  chart: { minHeight: 54 },
  chartWithXAxis: { minHeight: 72 },
});
