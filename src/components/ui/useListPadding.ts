import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/Layout';

/** Returns the content padding of a full-width list: clear of a notch, centred on wide screens. */
export function useListPadding(): { paddingHorizontal: number; paddingVertical: number } {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const margin = Math.max(insets.left, insets.right, (width - MAX_CONTENT_WIDTH) / 2);
  return { paddingHorizontal: margin + SPACING.lg, paddingVertical: SPACING.lg };
}
