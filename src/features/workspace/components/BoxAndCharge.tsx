import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/Layout';
import { formatCharge } from '@/src/chemistry/labels';
import { CHARGE_RANGE } from '@/src/chemistry/limits';
import { SpringPressable } from '@/src/components/ui/SpringPressable';
import { Stepper } from '@/src/components/ui/Stepper';
import { Switch } from '@/src/components/ui/Switch';
import { ControlText } from '@/src/components/ui/Text';
import { useTheme } from '@/src/context/theme';
import { setBoxEnabled, setCharge } from '@/src/store/settings';
import { useWorkspaceStore } from '@/src/store/workspace';

import { useIsCompact } from '../hooks/useIsCompact';
import { BoxLengthDialog } from './BoxLengthDialog';

export function BoxAndCharge() {
  const { colors } = useTheme();
  const boxEnabled = useWorkspaceStore(state => state.system.boxEnabled);
  const boxLength = useWorkspaceStore(state => Number(state.system.boxLength.toPrecision(3)));
  const charge = useWorkspaceStore(state => state.system.charge);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const isCompact = useIsCompact();
  const tileStyle = [
    styles.tile,
    isCompact && styles.compactTile,
    { backgroundColor: colors.raised },
  ];

  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      <View style={tileStyle}>
        <TileLabel>Box</TileLabel>
        <Switch accessibilityLabel="Box" value={boxEnabled} onChange={setBoxEnabled} />
        <SpringPressable
          accessibilityLabel={`Box length, ${boxLength} Å`}
          onPress={() => setIsDialogOpen(true)}
          style={styles.lengthButton}
        >
          <View style={[styles.underline, { borderColor: colors.switchTrack }]}>
            <ControlText variant="mono">{`${boxLength} Å`}</ControlText>
          </View>
        </SpringPressable>
      </View>
      <View style={[tileStyle, styles.chargeTile]}>
        <TileLabel>Charge</TileLabel>
        <Stepper
          label="Charge"
          value={charge}
          min={CHARGE_RANGE.min}
          max={CHARGE_RANGE.max}
          formatValue={formatCharge}
          onChange={setCharge}
        />
      </View>
      {isDialogOpen && (
        <BoxLengthDialog boxLength={boxLength} onClose={() => setIsDialogOpen(false)} />
      )}
    </View>
  );
}

function TileLabel({ children }: { children: string }) {
  const isCompact = useIsCompact();

  return (
    <ControlText
      aria-hidden
      adjustsFontSizeToFit
      variant={isCompact ? 'caption' : 'label'}
      font="medium"
      style={styles.label}
    >
      {children}
    </ControlText>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, marginBottom: 6 },
  compactRow: { gap: SPACING.xs, marginBottom: 0 },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.md,
    borderRadius: RADII.button,
  },
  compactTile: { paddingLeft: SPACING.sm },
  // With large text, the longer label gives way.
  chargeTile: { flexShrink: 1 },
  label: { flexShrink: 1, marginRight: SPACING.xs },
  lengthButton: {
    minWidth: 52,
    alignItems: 'flex-end',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
  },
  underline: { borderBottomWidth: 1 },
});
