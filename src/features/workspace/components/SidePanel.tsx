import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/Layout';
import { useScreenLayout } from '@/src/components/ui/useScreenLayout';
import { useTheme } from '@/src/context/theme';

import { BoxAndCharge } from './BoxAndCharge';
import { ElementBar, ElementGrid, type PaletteProps } from './ElementBar';
import { RunActions } from './RunActions';
import { SectionLabel } from './SectionLabel';
import { TemperatureControl } from './TemperatureControl';
import { ViewOptions } from './ViewOptions';

/** The toolbar and the dock's controls beside the 3D view, in landscape and on tablets. */
export function SidePanel({ toolbar, ...paletteProps }: PaletteProps & { toolbar: ReactNode }) {
  const { colors } = useTheme();
  const { isPhoneLandscape, isShort, isTall, sidePanelWidth } = useScreenLayout();
  const insets = useSafeAreaInsets();
  const paddingBottom = Math.max(isPhoneLandscape ? insets.bottom : 0, SPACING.sm);

  return (
    <View
      testID="side-panel"
      style={[
        styles.panel,
        { width: sidePanelWidth, paddingRight: insets.right, borderColor: colors.border },
      ]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        // Otherwise this view captures the first tap inside the box length dialog.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isPhoneLandscape && styles.spreadContent]}
      >
        <View style={styles.toolbar}>{toolbar}</View>
        {isShort ? (
          <ElementBar {...paletteProps} />
        ) : (
          <>
            <ElementGrid {...paletteProps} />
            <SectionLabel>Conditions</SectionLabel>
          </>
        )}
        <TemperatureControl />
        <BoxAndCharge />
        {isTall && (
          <>
            <SectionLabel>View</SectionLabel>
            <ViewOptions />
          </>
        )}
      </ScrollView>
      <View
        style={[
          styles.content,
          isTall && styles.footer,
          { paddingBottom, borderColor: colors.border },
        ]}
      >
        <RunActions />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, borderLeftWidth: StyleSheet.hairlineWidth },
  content: { paddingHorizontal: SPACING.md },
  spreadContent: { flexGrow: 1, justifyContent: 'space-between' },
  footer: { paddingTop: SPACING.sm, borderTopWidth: StyleSheet.hairlineWidth },
  toolbar: { paddingTop: SPACING.sm, paddingBottom: SPACING.xxs },
});
