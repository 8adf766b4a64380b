import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/Layout';

import { SheetPanel, type SheetProps } from './SheetPanel';
import { useAndroidBack } from './useAndroidBack';
import { useSheetMotion } from './useSheetMotion';

interface InlineSheetProps extends SheetProps {
  /** Reports the height in pt after each layout, and 0 when the sheet closes. */
  onHeightChange?: (height: number) => void;
  /** Set a height here for content that scrolls. */
  style?: StyleProp<ViewStyle>;
}

/** A non-modal sheet over the bottom of its parent. The rest of the screen stays interactive. */
export function InlineSheet({ isOpen, ...props }: InlineSheetProps & { isOpen: boolean }) {
  return isOpen ? <OpenInlineSheet {...props} /> : null;
}

function OpenInlineSheet({ onClose, style, children, ...props }: InlineSheetProps) {
  const motion = useSheetMotion(onClose);
  useAndroidBack(motion.dismiss);

  const reportClosed = useEffectEvent(() => props.onHeightChange?.(0));
  useEffect(() => () => reportClosed(), []);

  return (
    <SheetPanel motion={motion} style={[styles.panel, style]} {...props}>
      <View style={styles.content}>{children}</View>
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute', bottom: 0, maxHeight: '100%' },
  content: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.lg },
});
