import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { Switch } from '@/src/components/ui/Switch';
import { ControlText } from '@/src/components/ui/Text';
import { setSetupOptions } from '@/src/store/settings';
import { useWorkspaceStore } from '@/src/store/workspace';

import type { RecordingSnapshot } from '../recordingStore';
import { RecordingChart, type CurveDefinition } from './RecordingChart';

const MIN_SPAN_K = 20;

const CURVES: readonly CurveDefinition[] = [
  {
    label: 'Temperature',
    lineColor: 'orange',
    labelColor: 'orangeText',
    getValue: point => point.temperatureK,
  },
];

export function TemperatureCurve({ snapshot }: { snapshot: RecordingSnapshot }) {
  const isInsulated = useWorkspaceStore(state => state.system.isInsulated);
  const targetTemperature = useWorkspaceStore(state => state.system.targetTemperature);

  return (
    <RecordingChart
      snapshot={snapshot}
      curves={CURVES}
      minYSpan={MIN_SPAN_K}
      baselineY={isInsulated ? undefined : targetTemperature}
      formatValue={value => `${Math.round(value)} K`}
      accessibilityLabel="Temperature over time, in kelvin"
    >
      <View style={styles.switchLabel}>
        <ControlText variant="caption" font="bold">
          Insulated
        </ControlText>
        <ControlText variant="caption" font="regular" color="textMuted">
          {isInsulated ? 'no heat in or out' : `off: held at ${targetTemperature} K`}
        </ControlText>
      </View>
      <Switch
        accessibilityLabel="Insulated"
        value={isInsulated}
        onChange={value => setSetupOptions({ isInsulated: value })}
      />
    </RecordingChart>
  );
}

const styles = StyleSheet.create({
  switchLabel: { alignItems: 'flex-end', marginRight: SPACING.sm },
});
