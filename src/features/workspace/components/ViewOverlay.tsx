import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/Layout';
import { SpeciesChips } from '@/src/features/timeline/components/SpeciesChips';

import type { SheetName } from '../hooks/useSheets';
import type { Tool } from '../tools';
import { ChargeNotices } from './ChargeNotices';
import { EmptyHint } from './EmptyHint';
import { FailureNotice } from './FailureNotice';
import { HistoryRail } from './HistoryRail';
import { MeasurementChip } from './MeasurementChip';
import { OverlayLegend } from './OverlayLegend';
import { StatusLine } from './StatusLine';
import { ToolHint } from './ToolHint';

interface ViewOverlayProps {
  tool: Tool;
  measuredAtoms: readonly number[];
  activeSheet: SheetName | null;
  toolbar: ReactNode;
}

/** Everything that lies over the 3D view. Touches between its controls reach the view. */
export function ViewOverlay({ tool, measuredAtoms, activeSheet, toolbar }: ViewOverlayProps) {
  const insets = useSafeAreaInsets();
  const isSheetOpen = activeSheet !== null;

  return (
    <View style={[styles.overlay, { left: insets.left }]}>
      {!isSheetOpen && <EmptyHint />}
      <View style={styles.top}>
        <View style={styles.summary}>
          <StatusLine />
          <SpeciesChips>
            {activeSheet !== 'timeline' && <MeasurementChip atomIndices={measuredAtoms} />}
          </SpeciesChips>
          <ChargeNotices />
          <FailureNotice />
        </View>
        <HistoryRail />
      </View>
      <View aria-hidden={isSheetOpen} style={styles.bottom}>
        <ToolHint tool={tool} />
        <OverlayLegend />
        {toolbar}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'space-between',
    padding: 10,
    pointerEvents: 'box-none',
  },
  top: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  summary: { flex: 1, gap: 6, paddingLeft: SPACING.xxs, pointerEvents: 'box-none' },
  bottom: { alignItems: 'center', gap: SPACING.sm, pointerEvents: 'box-none' },
});
