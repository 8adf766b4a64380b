import { View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/constants/Layout';
import { useOverlayStyle } from '@/src/components/ui/useOverlayStyle';

import { usePresentationLayout } from '../hooks/usePresentationLayout';

/** A translucent fill that keeps text legible over atoms. Touches pass through it. */
export function TextPanel({ style, ...props }: ViewProps) {
  const { scale } = usePresentationLayout();

  return (
    <View
      style={[
        useOverlayStyle(),
        {
          maxWidth: '100%',
          paddingHorizontal: scale * SPACING.md,
          paddingVertical: scale * SPACING.xxs,
          borderRadius: scale * RADII.card,
          pointerEvents: 'none',
        },
        style,
      ]}
      {...props}
    />
  );
}
