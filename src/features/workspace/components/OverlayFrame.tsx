import type { ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/Layout';
import type { ViewInsets } from '@/src/features/viewer/types';

import { useIsCompact } from '../hooks/useIsCompact';

/** In pt, from the edges of the 3D view. */
const MARGINS = { regular: 10, compact: 6 };

interface OverlayFrameProps {
  top: ReactNode;
  right: ReactNode;
  bottom: ReactNode;
  left: ReactNode;
  /** Reports an edge's size after each layout. */
  onInsetsChange: (changes: Partial<ViewInsets>) => void;
}

/** Lays out controls along the edges of the 3D view, and measures what they cover. */
export function OverlayFrame({ top, right, bottom, left, onInsetsChange }: OverlayFrameProps) {
  const margin = MARGINS[useIsCompact() ? 'compact' : 'regular'];

  function createLayoutHandler(inset: keyof ViewInsets, dimension: 'width' | 'height') {
    return (event: LayoutChangeEvent) =>
      onInsetsChange({ [inset]: event.nativeEvent.layout[dimension] });
  }

  return (
    <>
      <View style={styles.row}>
        <View style={styles.column}>
          <View
            onLayout={createLayoutHandler('topInset', 'height')}
            style={[styles.edge, styles.top, { paddingTop: margin, paddingLeft: margin }]}
          >
            {top}
          </View>
          <View
            onLayout={createLayoutHandler('leftInset', 'width')}
            style={[styles.edge, styles.left, { paddingLeft: margin }]}
          >
            {left}
          </View>
        </View>
        <View
          onLayout={createLayoutHandler('rightInset', 'width')}
          style={[styles.edge, { paddingTop: margin, paddingRight: margin }]}
        >
          {right}
        </View>
      </View>
      <View
        onLayout={createLayoutHandler('bottomInset', 'height')}
        style={[styles.edge, { paddingBottom: margin, paddingHorizontal: margin }]}
      >
        {bottom}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', gap: 6, pointerEvents: 'box-none' },
  column: { flex: 1, pointerEvents: 'box-none' },
  edge: { gap: 6, pointerEvents: 'box-none' },
  top: { flexShrink: 1, maxWidth: MAX_CONTENT_WIDTH },
  left: { alignSelf: 'flex-start', paddingTop: SPACING.sm, paddingRight: SPACING.xs },
});
