import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { useTheme } from '@/src/context/theme';

import { useIsCompact } from '../hooks/useIsCompact';
import { BoxAndCharge } from './BoxAndCharge';
import { BoxAndChargeToggle } from './BoxAndChargeToggle';
import { ElementBar, type PaletteProps } from './ElementBar';
import { RunActions } from './RunActions';
import { TemperatureControl } from './TemperatureControl';

/** The controls under the 3D view. */
export function Dock(paletteProps: PaletteProps) {
  const { colors } = useTheme();
  const isCompact = useIsCompact();

  return (
    <View style={[styles.dock, isCompact && styles.compactDock, { borderColor: colors.border }]}>
      <ElementBar {...paletteProps} />
      {isCompact ? (
        <CompactConditions />
      ) : (
        <>
          <TemperatureControl />
          <BoxAndCharge />
        </>
      )}
      <RunActions />
    </View>
  );
}

/** One row for either the temperature or Box and Charge, so that the 3D view keeps its height. */
function CompactConditions() {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View style={styles.compactRow}>
      <View style={styles.fill}>{isExpanded ? <BoxAndCharge /> : <TemperatureControl />}</View>
      <BoxAndChargeToggle isExpanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} />
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  compactDock: { gap: SPACING.xs, paddingTop: SPACING.xxs, paddingBottom: 6 },
  compactRow: { flexDirection: 'row', marginRight: -SPACING.sm },
  fill: { flex: 1 },
});
