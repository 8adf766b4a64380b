import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { Icon } from '@/src/components/ui/Icon';
import { SpringPressable } from '@/src/components/ui/SpringPressable';
import { Switch } from '@/src/components/ui/Switch';
import { ControlText } from '@/src/components/ui/Text';
import { setPreferences, usePreferencesStore } from '@/src/store/preferences';
import { setSetupOptions } from '@/src/store/settings';
import { useWorkspaceStore } from '@/src/store/workspace';

export function EnergyUnitButton() {
  const otherUnit = usePreferencesStore(state => (state.energyUnit === 'eV' ? 'kJ/mol' : 'eV'));

  return (
    <SpringPressable
      accessibilityLabel={`Show energy in ${otherUnit}`}
      onPress={() => setPreferences({ energyUnit: otherUnit })}
      style={styles.unitButton}
    >
      <Icon name="repeat" size={12} color="accentText" />
      <ControlText variant="caption" font="bold" color="accentText">
        {otherUnit}
      </ControlText>
    </SpringPressable>
  );
}

/** A recorded frame shows its own setting, which cannot be changed. */
export function InsulatedSwitch() {
  const liveValue = useWorkspaceStore(state => state.system.isInsulated);
  const recordedValue = useWorkspaceStore(state => state.recordedFrame?.settings.isInsulated);

  return (
    <>
      <ControlText variant="caption" font="bold">
        Insulated
      </ControlText>
      <Switch
        accessibilityLabel="Insulated"
        value={recordedValue ?? liveValue}
        disabled={recordedValue !== undefined}
        onChange={isInsulated => setSetupOptions({ isInsulated })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  unitButton: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
