import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/Layout';
import { SegmentedControl } from '@/src/components/ui/SegmentedControl';
import { Slider } from '@/src/components/ui/Slider';
import { Switch } from '@/src/components/ui/Switch';
import { ControlText } from '@/src/components/ui/Text';
import { useTheme } from '@/src/context/theme';
import { ColorLegend } from '@/src/features/viewer/components/ColorLegend';
import { ATOM_SCALE_RANGE } from '@/src/storage/preferencesSchema';
import { setPreferences, usePreferencesStore } from '@/src/store/preferences';
import { setSetupOptions } from '@/src/store/settings';
import { useWorkspaceStore } from '@/src/store/workspace';

const SPEED_OPTIONS = [
  { value: 'slow', label: 'Slow' },
  { value: 'normal', label: 'Normal' },
  { value: 'fast', label: 'Fast' },
] as const;

const COLOR_OPTIONS = [
  { value: 'element', label: 'Element' },
  { value: 'speed', label: 'Speed' },
  { value: 'charge', label: 'Charge' },
] as const;

const REPRESENTATION_OPTIONS = [
  { value: 'ballAndStick', label: 'Ball and stick' },
  { value: 'spaceFilling', label: 'Space filling' },
] as const;

const PREFERENCE_SWITCHES = [
  { preference: 'showHydrogenBonds', label: 'Hydrogen bonds' },
  { preference: 'showLonePairs', label: 'Lone pairs', description: 'With every formal charge' },
  {
    preference: 'showDipoles',
    label: 'Dipole arrows',
    description: 'Point to a molecule’s negative end',
  },
  { preference: 'showLabels', label: 'Element labels' },
  { preference: 'showBox', label: 'Box outline' },
] as const;

export function ViewOptions() {
  const { colors } = useTheme();
  const preferences = usePreferencesStore();
  const { representation, colorMode, atomScale } = preferences;
  const speed = useWorkspaceStore(state => state.system.speed);
  const isInsulated = useWorkspaceStore(state => state.system.isInsulated);
  const elements = useWorkspaceStore(
    useShallow(({ system }) => system.atoms.map(atom => atom.element))
  );

  return (
    <View style={styles.options}>
      <OptionRow label="Run speed">
        <SegmentedControl
          accessibilityLabel="Run speed"
          options={SPEED_OPTIONS}
          value={speed}
          onChange={value => setSetupOptions({ speed: value })}
        />
      </OptionRow>
      <OptionRow label="Style">
        <SegmentedControl
          accessibilityLabel="Style"
          options={REPRESENTATION_OPTIONS}
          value={representation}
          onChange={value => setPreferences({ representation: value })}
        />
      </OptionRow>
      <OptionRow label="Colour by">
        <SegmentedControl
          accessibilityLabel="Colour by"
          options={COLOR_OPTIONS}
          value={colorMode}
          onChange={value => setPreferences({ colorMode: value })}
        />
      </OptionRow>
      <ColorLegend colorMode={colorMode} elements={elements} />
      {representation === 'ballAndStick' && (
        <OptionRow label="Atom size">
          <Slider
            accessibilityLabel="Atom size"
            value={atomScale}
            valueText={`${Math.round(100 * atomScale)} percent`}
            min={ATOM_SCALE_RANGE.min}
            max={ATOM_SCALE_RANGE.max}
            step={0.1}
            onChange={value => setPreferences({ atomScale: value })}
          />
        </OptionRow>
      )}
      <View style={[styles.switches, { backgroundColor: colors.raised }]}>
        {PREFERENCE_SWITCHES.map(({ preference, ...texts }) => (
          <SwitchRow
            key={preference}
            {...texts}
            isOn={preferences[preference]}
            onChange={value => setPreferences({ [preference]: value })}
          />
        ))}
        <SwitchRow
          label="Insulated"
          description="No thermostat: a reaction’s heat stays in"
          isOn={isInsulated}
          onChange={value => setSetupOptions({ isInsulated: value })}
        />
      </View>
    </View>
  );
}

function OptionRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.row}>
      <ControlText aria-hidden variant="label" font="medium" style={styles.rowLabel}>
        {label}
      </ControlText>
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

interface SwitchRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

function SwitchRow({ label, description, isOn, onChange }: SwitchRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <ControlText aria-hidden variant="label" font="medium">
          {label}
        </ControlText>
        {description !== undefined && (
          <ControlText numberOfLines={2} variant="caption" font="regular" color="textMuted">
            {description}
          </ControlText>
        )}
      </View>
      <Switch accessibilityLabel={label} value={isOn} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  rowLabel: { minWidth: 80 },
  fill: { flex: 1 },
  switches: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.tile,
  },
});
