import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { formatChartValue } from '@/src/components/ui/chartScale';
import { Icon } from '@/src/components/ui/Icon';
import { SpringPressable } from '@/src/components/ui/SpringPressable';
import { ControlText } from '@/src/components/ui/Text';
import { convertEnergy } from '@/src/simulation/energyUnits';
import { setPreferences, usePreferencesStore } from '@/src/store/preferences';

import type { RecordingSnapshot } from '../recordingStore';
import { RecordingChart, type CurveDefinition } from './RecordingChart';

const MIN_SPAN_EV = 0.1;

const ENERGY_CURVES = [
  { key: 'potentialEnergyEv', label: 'Potential', lineColor: 'accent', labelColor: 'accentText' },
  { key: 'kineticEnergyEv', label: 'Kinetic', lineColor: 'orange', labelColor: 'orangeText' },
  { key: 'totalEnergyEv', label: 'Total', lineColor: 'success', labelColor: 'successText' },
] as const;

export function EnergyCurves({ snapshot }: { snapshot: RecordingSnapshot }) {
  const unit = usePreferencesStore(state => state.energyUnit);
  const otherUnit = unit === 'eV' ? 'kJ/mol' : 'eV';
  const curves = useMemo(
    (): CurveDefinition[] =>
      ENERGY_CURVES.map(({ key, ...curve }) => ({
        ...curve,
        getValue: point => convertEnergy(point[key], unit),
      })),
    [unit]
  );

  return (
    <RecordingChart
      signed
      snapshot={snapshot}
      curves={curves}
      minYSpan={convertEnergy(MIN_SPAN_EV, unit)}
      formatValue={value => formatChartValue(value, unit === 'eV' ? 2 : 0, true)}
      accessibilityLabel={`Change in potential, kinetic and total energy over time, in ${unit}`}
    >
      <SpringPressable
        accessibilityLabel={`Show energy in ${otherUnit}`}
        onPress={() => setPreferences({ energyUnit: otherUnit })}
        style={styles.unitButton}
      >
        <ControlText variant="caption" font="regular" color="textMuted">
          change since start
        </ControlText>
        <View style={styles.unit}>
          <Icon name="repeat" size={12} color="accentText" />
          <ControlText variant="caption" font="bold" color="accentText">
            {unit}
          </ControlText>
        </View>
      </SpringPressable>
    </RecordingChart>
  );
}

const styles = StyleSheet.create({
  unitButton: { alignItems: 'flex-end' },
  unit: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
