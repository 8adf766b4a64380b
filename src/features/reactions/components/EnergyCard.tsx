import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/Layout';
import { formatChartValue } from '@/src/components/ui/chartScale';
import { LineChart } from '@/src/components/ui/LineChart';
import { ControlText } from '@/src/components/ui/Text';
import { useTheme } from '@/src/context/theme';
import { convertEnergy, type EnergyUnit } from '@/src/simulation/energyUnits';
import { usePreferencesStore } from '@/src/store/preferences';

import { computeEnergyCurve } from '../energyCurve';

const DECIMAL_COUNTS: Record<EnergyUnit, number> = { eV: 2, 'kJ/mol': 0 };

/** A smaller span would magnify thermal noise. */
const MIN_ENERGY_SPAN_EV = 0.6;

interface EnergyCardProps {
  energiesEv: readonly number[];
  /** Of the whole reaction. */
  durationPs: number;
}

/** The model's potential energy so far, without the restraints, relative to the reactants. */
export function EnergyCard({ energiesEv, durationPs }: EnergyCardProps) {
  const { colors } = useTheme();
  const unit = usePreferencesStore(state => state.energyUnit);
  const points = computeEnergyCurve(energiesEv).map(({ timePs, energyEv }) => ({
    x: timePs,
    y: convertEnergy(energyEv, unit),
  }));
  const marker = points[points.length - 1] ?? { x: 0, y: 0 };
  const energyText = `${formatChartValue(marker.y, DECIMAL_COUNTS[unit], true)} ${unit}`;

  return (
    <View style={[styles.card, { backgroundColor: colors.raised }]}>
      <View style={styles.header}>
        <ControlText variant="caption" color="textMuted" style={styles.title}>
          Potential energy, reactants = 0
        </ControlText>
        <ControlText testID="reaction-energy" variant="monoSmall" font="monoBold">
          {energyText}
        </ControlText>
      </View>
      <LineChart
        accessibilityLabel={`Potential energy curve, now at ${energyText}`}
        series={[{ id: 'potential', color: colors.accent, points }]}
        xRange={{ min: 0, max: durationPs }}
        minYSpan={convertEnergy(MIN_ENERGY_SPAN_EV, unit)}
        marker={marker}
        baselineY={0}
        signed
        style={styles.chart}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    maxHeight: 280,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    borderRadius: RADII.tile,
  },
  header: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.md },
  title: { flex: 1 },
  chart: { minHeight: 54, marginRight: SPACING.xs },
});
