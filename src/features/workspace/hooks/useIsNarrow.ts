import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScreenLayout } from '@/src/components/ui/useScreenLayout';

/** In pt. A narrower 3D view cannot hold a notice beside the action rail. */
const MIN_REGULAR_WIDTH = 280;

/** Returns whether the side panel leaves a narrow 3D view, as on a small phone in landscape. */
export function useIsNarrow(): boolean {
  const { isPhoneLandscape, sidePanelWidth } = useScreenLayout();
  const viewWidth = useWindowDimensions().width - useSafeAreaInsets().left - sidePanelWidth;
  return isPhoneLandscape && viewWidth < MIN_REGULAR_WIDTH;
}
