import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { SPACING } from '@/constants/Layout';
import { IconButton } from '@/src/components/ui/IconButton';
import { FixedTextArea } from '@/src/components/ui/Text';
import { LocalToastHost } from '@/src/components/ui/ToastHost';
import { useAndroidBack } from '@/src/components/ui/useAndroidBack';
import { useOverlayStyle } from '@/src/components/ui/useOverlayStyle';
import { WakeLock } from '@/src/components/ui/WakeLock';
import type { ViewInsets } from '@/src/features/viewer/types';

import { usePresentationLayout } from '../hooks/usePresentationLayout';

/** In pt. It is kept without a headline, so that the camera does not move when one appears. */
const HEADLINE_HEIGHT = 83;
const GAP = 6;

interface PresentationFrameProps {
  /** The readout and the chips. */
  summary: ReactNode;
  /** A `PresentationHeadline`, or a notice. */
  headline: ReactNode;
  controls: ReactNode;
  legend?: ReactNode;
  onExit: () => void;
  /** Reports what the texts and controls cover after each layout. */
  onInsetsChange: (changes: Partial<ViewInsets>) => void;
}

/** Lies over a 3D view that fills the screen. It hides the status bar and keeps the screen on. */
export function PresentationFrame(props: PresentationFrameProps) {
  const { summary, headline, controls, legend, onExit, onInsetsChange } = props;
  const { scale, isLandscape, contentWidth, margins } = usePresentationLayout();
  const overlayStyle = useOverlayStyle();
  const column = { left: margins.left, width: contentWidth };
  useAndroidBack(onExit);

  function handleTopLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    onInsetsChange({
      topInset: margins.top + (isLandscape ? 0 : layout.height),
      leftInset: isLandscape ? margins.left + layout.width : 0,
      rightInset: isLandscape ? margins.right : 0,
    });
  }

  function handleBottomLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    onInsetsChange({ bottomInset: margins.bottom + (isLandscape ? 0 : layout.height) });
  }

  return (
    <View onAccessibilityEscape={onExit} style={[StyleSheet.absoluteFill, styles.frame]}>
      <StatusBar hidden style="auto" />
      <WakeLock />
      <View onLayout={handleTopLayout} style={[styles.edge, column, { top: margins.top }]}>
        {summary}
      </View>
      <View onLayout={handleBottomLayout} style={[styles.edge, column, { bottom: margins.bottom }]}>
        <View style={[styles.headline, { minHeight: scale * HEADLINE_HEIGHT }]}>
          <FixedTextArea>{headline}</FixedTextArea>
          <LocalToastHost style={styles.toast} />
        </View>
        <View style={[styles.controls, overlayStyle]}>{controls}</View>
      </View>
      <View
        style={[
          styles.edge,
          styles.corner,
          { top: margins.top, right: margins.right },
          isLandscape && { bottom: margins.bottom },
        ]}
      >
        <IconButton
          icon="minimize"
          variant="overlay"
          accessibilityLabel="Stop presenting"
          onPress={onExit}
        />
        {legend}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Above the 3D view's failure notice, so that the exit stays in reach.
  frame: { zIndex: 2, pointerEvents: 'box-none' },
  edge: { position: 'absolute', gap: GAP, pointerEvents: 'box-none' },
  corner: { alignItems: 'flex-end', justifyContent: 'space-between' },
  headline: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  toast: { bottom: 0, paddingHorizontal: 0 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.xs,
    borderRadius: 28,
  },
});
