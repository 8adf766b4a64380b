import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/Layout';

/** The shorter side in pt of the window in which `scale` is 1. */
const REFERENCE_SIZE = 390;
const MAX_SCALE = 2;

const COLUMN_WIDTH_FRACTION = 0.44;

interface PresentationLayout {
  /** Multiplies text sizes, so that a phone and a tablet look alike on a projector. */
  scale: number;
  /** Texts and controls are in a column beside the molecule, not above and below it. */
  isLandscape: boolean;
  /** In pt, of the texts and controls. */
  contentWidth: number;
  /** In pt, including the safe area. */
  margins: EdgeInsets;
}

export function usePresentationLayout(): PresentationLayout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLandscape = width > height;
  const margins = {
    top: Math.max(insets.top, SPACING.md),
    right: Math.max(insets.right, SPACING.md),
    bottom: Math.max(insets.bottom + SPACING.xs, SPACING.md),
    left: Math.max(insets.left, SPACING.md),
  };
  const safeWidth = width - margins.left - margins.right;

  return {
    scale: Math.min(Math.min(width, height) / REFERENCE_SIZE, MAX_SCALE),
    isLandscape,
    contentWidth: isLandscape ? COLUMN_WIDTH_FRACTION * safeWidth : safeWidth,
    margins,
  };
}
