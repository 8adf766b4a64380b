import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/Layout';

/** In pt, at the default text size. */
const MIN_TWO_COLUMN_WIDTH = 720;
const MAX_TWO_COLUMN_WIDTH = 1040;

/** The padding around each card. It is half of the gap between two cards. */
export const CELL_PADDING = SPACING.md / 2;

interface ListLayout {
  columnCount: 1 | 2;
  /** Centres the cells in the safe area. */
  padding: Record<'paddingTop' | 'paddingBottom' | 'paddingLeft' | 'paddingRight', number>;
}

/** Lays out a full-width list whose cells each have CELL_PADDING. */
export function useListLayout({ maxColumnCount = 2 }: { maxColumnCount?: 1 | 2 } = {}): ListLayout {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const safeWidth = width - insets.left - insets.right;
  const columnCount =
    safeWidth >= MIN_TWO_COLUMN_WIDTH * Math.max(1, fontScale) ? maxColumnCount : 1;
  const maxWidth = columnCount === 1 ? MAX_CONTENT_WIDTH : MAX_TWO_COLUMN_WIDTH;
  const gutter = SPACING.lg - CELL_PADDING;
  const margin = Math.max(0, (safeWidth - maxWidth) / 2) + gutter;

  return {
    columnCount,
    padding: {
      paddingTop: gutter,
      paddingBottom: insets.bottom + gutter,
      paddingLeft: insets.left + margin,
      paddingRight: insets.right + margin,
    },
  };
}
