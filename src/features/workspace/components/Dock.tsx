import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { IconButton } from '@/src/components/ui/IconButton';
import { useScreenLayout } from '@/src/components/ui/useScreenLayout';
import { useTheme } from '@/src/context/theme';

import { BoxAndCharge } from './BoxAndCharge';
import { ElementBar, type PaletteProps } from './ElementBar';
import { RunActions } from './RunActions';
import { TemperatureControl } from './TemperatureControl';

/** The controls under the 3D view. On a short phone, the Box and Charge row collapses. */
export function Dock(paletteProps: PaletteProps) {
  const { colors } = useTheme();
  const { isShort } = useScreenLayout();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View style={[styles.dock, { borderColor: colors.border }]}>
      <ElementBar {...paletteProps} />
      <View style={styles.temperatureRow}>
        <TemperatureControl style={styles.temperature} />
        {isShort && (
          <IconButton
            icon={isExpanded ? 'chevron-down' : 'box'}
            color="accentText"
            accessibilityLabel="Box and charge"
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.expandButton}
          />
        )}
      </View>
      {(isExpanded || !isShort) && <BoxAndCharge />}
      <RunActions />
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  temperatureRow: { flexDirection: 'row' },
  temperature: { flex: 1 },
  expandButton: { marginLeft: SPACING.xs, marginRight: -SPACING.sm },
});
