import type { ViewStyle } from 'react-native';

import { useTheme } from '@/src/context/theme';

/** Returns the translucent fill and the border of a control that lies over the 3D view. */
export function useOverlayStyle(): ViewStyle {
  const { colors } = useTheme();
  return { backgroundColor: colors.overlay, borderColor: colors.overlayBorder, borderWidth: 1 };
}
