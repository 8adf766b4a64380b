import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/Layout';

import { SheetPanel, type SheetProps } from './SheetPanel';
import { FixedTextArea } from './Text';
import { useAndroidBack } from './useAndroidBack';
import { useSheetMotion } from './useSheetMotion';

/** The props that a screen passes to each of its inline sheets. */
export interface SheetHostProps {
  isOpen: boolean;
  /** Fills its parent, as the side panel in landscape and on tablets. */
  isPanel?: boolean;
  onClose: () => void;
  /** Reports the height in pt after each layout, and 0 when the sheet closes. */
  onHeightChange?: (height: number) => void;
}

interface InlineSheetProps extends SheetProps, SheetHostProps {
  /** Set a height here for content that scrolls. Ignored when `isPanel` is set. */
  style?: StyleProp<ViewStyle>;
}

/** A non-modal sheet over the bottom of its parent. The rest of the screen stays interactive. */
export function InlineSheet({ isOpen, ...props }: InlineSheetProps) {
  return isOpen ? <OpenInlineSheet {...props} /> : null;
}

function OpenInlineSheet({
  isPanel,
  onClose,
  style,
  children,
  ...props
}: Omit<InlineSheetProps, 'isOpen'>) {
  const insets = useSafeAreaInsets();
  const sizeStyle = isPanel ? [styles.sidePanel, { paddingRight: insets.right }] : style;
  const motion = useSheetMotion(onClose);
  useAndroidBack(props.onBack ?? motion.dismiss);

  const reportClosed = useEffectEvent(() => props.onHeightChange?.(0));
  useEffect(() => () => reportClosed(), []);

  return (
    <SheetPanel motion={motion} style={[styles.sheet, sizeStyle]} {...props}>
      <View style={styles.content}>
        <FixedTextArea>{children}</FixedTextArea>
      </View>
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', bottom: 0, maxHeight: '100%', maxWidth: '100%' },
  sidePanel: { height: '100%', borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  content: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.lg },
});
