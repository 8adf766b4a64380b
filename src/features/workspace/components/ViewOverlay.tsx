import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/Layout';
import { FixedTextArea } from '@/src/components/ui/Text';
import { LocalToastHost } from '@/src/components/ui/ToastHost';
import { useScreenLayout } from '@/src/components/ui/useScreenLayout';
import { useEngineStatus } from '@/src/context/useEngineStatus';
import { useSheetViewStore } from '@/src/features/molecule/sheetScene';
import type { ViewInsets } from '@/src/features/viewer/types';

import { useIsCompact } from '../hooks/useIsCompact';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { useToolHint } from '../hooks/useToolHint';
import type { Tool } from '../tools';
import { HighChargeNotice } from './ChargeNotices';
import { EmptyHint } from './EmptyHint';
import { OverlayFrame } from './OverlayFrame';
import { OverlayLegend } from './OverlayLegend';
import { SystemSummary } from './SystemSummary';
import { ToolHint } from './ToolHint';
import { UnavailableNotice } from './UnavailableNotice';

/** In pt. */
const LEGEND_WIDTH = 180;
const SIDE_COLUMN_WIDTH = 120;

interface ViewOverlayProps {
  tool: Tool;
  measuredAtoms: readonly number[];
  isSheetOpen: boolean;
  /** The height in pt that the toolbar, the legend or a sheet covers. */
  bottomInset: number;
  toolbar: ReactNode;
  actionRail: ReactNode;
  onInsetsChange: (changes: Partial<ViewInsets>) => void;
  onOpenCard: (atomIndex: number) => void;
}

/**
 * Everything that lies over the 3D view. Touches between its controls reach the view. The compact
 * view is wider than it is high, so its legend and long notice go beside the molecule. The narrow
 * view has its action rail at the bottom, which leaves its whole width to a notice.
 */
export function ViewOverlay({
  tool,
  measuredAtoms,
  isSheetOpen,
  bottomInset,
  toolbar,
  actionRail,
  onInsetsChange,
  onOpenCard,
}: ViewOverlayProps) {
  const { hasSidePanel, isPhoneLandscape, isShort } = useScreenLayout();
  const isCompact = useIsCompact();
  const isNarrow = useIsNarrow();
  const safeArea = useSafeAreaInsets();
  const toolHint = useToolHint(tool);
  const engineStatus = useEngineStatus();
  const sheetView = useSheetViewStore();
  const [isNoticeHidden, setIsNoticeHidden] = useState(false);
  const hasUnavailableNotice = engineStatus.state === 'unavailable' && !isNoticeHidden;
  const aboveBottomEdge = { bottom: bottomInset + SPACING.sm };

  const top = hasUnavailableNotice ? (
    <UnavailableNotice cause={engineStatus.cause} onHide={() => setIsNoticeHidden(true)} />
  ) : (
    <SystemSummary
      measuredAtoms={measuredAtoms}
      toolHint={isCompact ? toolHint : null}
      isSheetOpen={isSheetOpen}
      onShowUnavailableNotice={() => setIsNoticeHidden(false)}
      onOpenCard={onOpenCard}
    />
  );
  const left = isCompact && !hasUnavailableNotice && (
    <View style={styles.sideColumn}>
      <OverlayLegend width={SIDE_COLUMN_WIDTH} />
      <HighChargeNotice />
    </View>
  );
  const bottom = (
    <View
      aria-hidden={isSheetOpen && !hasSidePanel}
      style={[styles.bottom, isPhoneLandscape && { paddingBottom: safeArea.bottom }]}
    >
      {!isCompact && <OverlayLegend width={LEGEND_WIDTH} />}
      {isNarrow ? actionRail : toolbar}
    </View>
  );
  const edges = sheetView.viewProps
    ? { top: sheetView.overlay, right: null, bottom: null, left: null }
    : { top, right: !isNarrow && actionRail, bottom, left };

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <FixedTextArea>
        {!isSheetOpen && !hasUnavailableNotice && <EmptyHint bottomInset={bottomInset} />}
        <OverlayFrame {...edges} onInsetsChange={onInsetsChange} />
        {!isCompact && toolHint !== null && (
          <ToolHint text={toolHint} style={[styles.toolHint, aboveBottomEdge]} />
        )}
        {!isShort && <LocalToastHost style={aboveBottomEdge} />}
      </FixedTextArea>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-none' },
  sideColumn: { maxWidth: SIDE_COLUMN_WIDTH, gap: 6, pointerEvents: 'none' },
  bottom: { alignItems: 'center', gap: SPACING.sm, pointerEvents: 'box-none' },
  toolHint: { alignSelf: 'center', maxWidth: '90%' },
});
