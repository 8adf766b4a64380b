import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { TEMPERATURE_GRADIENT } from '@/constants/Colors';
import { SPACING } from '@/constants/Layout';
import { TEMPERATURE_RANGE_K, TEMPERATURE_STEP_K } from '@/src/chemistry/limits';
import { Icon } from '@/src/components/ui/Icon';
import { Slider } from '@/src/components/ui/Slider';
import { ControlText } from '@/src/components/ui/Text';
import { setTargetTemperature } from '@/src/store/settings';
import { useWorkspaceStore } from '@/src/store/workspace';

export function TemperatureControl({ style }: { style?: StyleProp<ViewStyle> }) {
  const temperatureK = useWorkspaceStore(state => state.system.targetTemperature);
  const isInsulated = useWorkspaceStore(state => state.system.isInsulated);

  return (
    <View style={[styles.control, style]}>
      <Icon name="thermometer" color="orangeText" />
      <Slider
        accessibilityLabel="Temperature"
        value={temperatureK}
        valueText={`${temperatureK} kelvin`}
        min={TEMPERATURE_RANGE_K.min}
        max={TEMPERATURE_RANGE_K.max}
        step={TEMPERATURE_STEP_K}
        gradient={TEMPERATURE_GRADIENT}
        onChange={setTargetTemperature}
        style={styles.slider}
      />
      <View style={styles.value}>
        <ControlText testID="target-temperature" variant="mono">
          {`${temperatureK} K`}
        </ControlText>
        {isInsulated && (
          <ControlText variant="caption" color="orangeText">
            Insulated
          </ControlText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  slider: { flex: 1 },
  value: { minWidth: 56, alignItems: 'flex-end' },
});
