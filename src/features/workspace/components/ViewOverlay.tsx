import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/Layout';
import { Chip } from '@/src/components/ui/Chip';
import { Notice } from '@/src/components/ui/Notice';
import { FixedTextArea } from '@/src/components/ui/Text';
import { LocalToastHost } from '@/src/components/ui/ToastHost';
import { useEngineStatus } from '@/src/context/useEngineStatus';
import { SpeciesChips } from '@/src/features/timeline/components/SpeciesChips';
import { useWorkspaceStore } from '@/src/store/workspace';

import type { SheetName } from '../hooks/useSheets';
import type { Tool } from '../tools';
import { ChargeNotices } from './ChargeNotices';
import { EmptyHint } from './EmptyHint';
import { HistoryRail } from './HistoryRail';
import { MeasurementChip } from './MeasurementChip';
import { OverlayLegend } from './OverlayLegend';
import { StatusLine } from './StatusLine';
import { ToolHint } from './ToolHint';
import { UnavailableNotice } from './UnavailableNotice';

interface ViewOverlayProps {
  tool: Tool;
  measuredAtoms: readonly number[];
  activeSheet: SheetName | null;
  /** The height in pt that the toolbar, the legend or a sheet covers. */
  bottomInset: number;
  toolbar: ReactNode;
}

/** Everything that lies over the 3D view. Touches between its controls reach the view. */
export function ViewOverlay({
  tool,
  measuredAtoms,
  activeSheet,
  bottomInset,
  toolbar,
}: ViewOverlayProps) {
  const insets = useSafeAreaInsets();
  const engineStatus = useEngineStatus();
  const errorMessage = useWorkspaceStore(state => state.run.errorMessage);
  const [isNoticeHidden, setIsNoticeHidden] = useState(false);
  const isUnavailable = engineStatus.state === 'unavailable';
  const hasUnavailableNotice = isUnavailable && !isNoticeHidden;
  const isSheetOpen = activeSheet !== null;

  function renderSummary(): ReactNode {
    if (hasUnavailableNotice) {
      return (
        <UnavailableNotice cause={engineStatus.cause} onHide={() => setIsNoticeHidden(true)} />
      );
    }
    if (errorMessage !== null) {
      return <Notice tone="error" title={errorMessage} />;
    }
    return (
      <>
        <StatusLine />
        <SpeciesChips>
          {activeSheet !== 'timeline' && <MeasurementChip atomIndices={measuredAtoms} />}
          {isUnavailable && (
            <Chip
              label="Simulation unavailable"
              icon="alert-triangle"
              variant="overlay"
              color="warningText"
              onPress={() => setIsNoticeHidden(false)}
            />
          )}
        </SpeciesChips>
        <ChargeNotices />
      </>
    );
  }

  return (
    <View style={[styles.overlay, { left: insets.left }]}>
      <FixedTextArea>
        {!isSheetOpen && !hasUnavailableNotice && <EmptyHint bottomInset={bottomInset} />}
        <View style={styles.top}>
          <View style={styles.summary}>{renderSummary()}</View>
          <HistoryRail />
        </View>
        <View aria-hidden={isSheetOpen} style={styles.bottom}>
          <ToolHint tool={tool} />
          <OverlayLegend />
          {toolbar}
        </View>
        <LocalToastHost style={{ bottom: bottomInset + SPACING.sm }} />
      </FixedTextArea>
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
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  summary: {
    flex: 1,
    maxWidth: MAX_CONTENT_WIDTH,
    gap: 6,
    paddingLeft: SPACING.xxs,
    pointerEvents: 'box-none',
  },
  bottom: { alignItems: 'center', gap: SPACING.sm, pointerEvents: 'box-none' },
});
