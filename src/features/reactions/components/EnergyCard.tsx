import { StyleSheet } from 'react-native';

import { ChartCard } from '@/src/components/ui/ChartCard';
import type { ChartData } from '@/src/components/ui/chartData';
import { formatChartValue } from '@/src/components/ui/chartScale';
import { ControlText } from '@/src/components/ui/Text';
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
  const unit = usePreferencesStore(state => state.energyUnit);
  const points = computeEnergyCurve(energiesEv).map(({ timePs, energyEv }) => ({
    x: timePs,
    y: convertEnergy(energyEv, unit),
  }));
  const marker = points[points.length - 1] ?? { x: 0, y: 0 };
  const energyText = `${formatChartValue(marker.y, DECIMAL_COUNTS[unit], true)} ${unit}`;
  const chart: ChartData = {
    title: 'Potential energy curve',
    xAxis: { label: 'Time', unit: 'ps', range: { min: 0, max: durationPs }, ticks: [] },
    yAxis: {
      label: 'Potential energy',
      unit,
      minSpan: convertEnergy(MIN_ENERGY_SPAN_EV, unit),
      isSigned: true,
    },
    series: [{ label: 'Potential energy', color: 'accent', points }],
    baselineY: 0,
  };

  return (
    <ChartCard
      chart={chart}
      title="Potential energy, reactants = 0"
      accessory={
        <ControlText testID="reaction-energy" variant="monoSmall" font="monoBold">
          {energyText}
        </ControlText>
      }
      marker={marker}
      accessibilityLabel={`${chart.title}, now at ${energyText}`}
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({
  card: { maxHeight: 280, paddingBottom: 0 },
});
