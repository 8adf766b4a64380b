import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, RADII, SPACING } from '@/constants/Layout';
import { FixedTextArea } from '@/src/components/ui/Text';
import { LocalToastHost } from '@/src/components/ui/ToastHost';
import { useOverlayStyle } from '@/src/components/ui/useOverlayStyle';
import { useScreenLayout } from '@/src/components/ui/useScreenLayout';
import { useEngineStatus } from '@/src/context/useEngineStatus';

import type { Tool } from '../tools';
import { EmptyHint } from './EmptyHint';
import { HistoryButtons } from './HistoryButtons';
import { OverlayLegend } from './OverlayLegend';
import { SystemSummary } from './SystemSummary';
import { ToolHint } from './ToolHint';
import { UnavailableNotice } from './UnavailableNotice';

interface ViewOverlayProps {
  tool: Tool;
  measuredAtoms: readonly number[];
  isSheetOpen: boolean;
  /** The height in pt that the toolbar, the legend or a sheet covers. */
  bottomInset: number;
  toolbar: ReactNode;
}

/** Everything that lies over the 3D view. Touches between its controls reach the view. */
export function ViewOverlay({
  tool,
  measuredAtoms,
  isSheetOpen,
  bottomInset,
  toolbar,
}: ViewOverlayProps) {
  const overlayStyle = useOverlayStyle();
  const { isPhoneLandscape } = useScreenLayout();
  const insets = useSafeAreaInsets();
  const engineStatus = useEngineStatus();
  const [isNoticeHidden, setIsNoticeHidden] = useState(false);
  const hasUnavailableNotice = engineStatus.state === 'unavailable' && !isNoticeHidden;

  return (
    <View style={[styles.overlay, isPhoneLandscape && { bottom: insets.bottom }]}>
      <FixedTextArea>
        {!isSheetOpen && !hasUnavailableNotice && <EmptyHint bottomInset={bottomInset} />}
        <View style={styles.top}>
          <View style={styles.summary}>
            {hasUnavailableNotice ? (
              <UnavailableNotice
                cause={engineStatus.cause}
                onHide={() => setIsNoticeHidden(true)}
              />
            ) : (
              <SystemSummary
                measuredAtoms={measuredAtoms}
                onShowUnavailableNotice={() => setIsNoticeHidden(false)}
              />
            )}
          </View>
          {!isPhoneLandscape && (
            <View style={[styles.historyRail, overlayStyle]}>
              <HistoryButtons />
            </View>
          )}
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
    left: 0,
    right: 0,
    bottom: 0,
    padding: 10,
    pointerEvents: 'box-none',
  },
  top: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  summary: {
    flex: 1,
    alignSelf: 'stretch',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingLeft: SPACING.xxs,
    pointerEvents: 'box-none',
  },
  historyRail: { borderRadius: RADII.sheet },
  bottom: { alignItems: 'center', gap: SPACING.sm, pointerEvents: 'box-none' },
});
