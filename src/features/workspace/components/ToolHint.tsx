import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { RADII, SPACING } from '@/constants/Layout';
import { ControlText } from '@/src/components/ui/Text';
import { useOverlayStyle } from '@/src/components/ui/useOverlayStyle';

/** Absolutely positioned, so that the camera does not move for it. */
export function ToolHint({ text, style }: { text: string; style: StyleProp<ViewStyle> }) {
  const overlayStyle = useOverlayStyle();

  return (
    <Animated.View entering={FadeIn.duration(150)} style={[styles.hint, overlayStyle, style]}>
      <ControlText numberOfLines={2} variant="caption" color="textMuted" style={styles.text}>
        {text}
      </ControlText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.chip,
    pointerEvents: 'none',
  },
  text: { textAlign: 'center' },
});
