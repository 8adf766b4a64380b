import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/Layout';

import { ModalLayer } from './ModalLayer';
import { SheetPanel, type SheetProps } from './SheetPanel';
import { FixedTextArea } from './Text';
import { useAndroidBack } from './useAndroidBack';
import { useSheetMotion } from './useSheetMotion';

/** A full-height sheet for a transparent modal route. Its content has gutters and fills it. */
export function RouteSheet({ onClose, children, ...props }: SheetProps) {
  const motion = useSheetMotion(onClose);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.lg);
  useAndroidBack(motion.dismiss);

  return (
    <ModalLayer
      contentPosition="flex-end"
      onDismiss={motion.dismiss}
      scrimStyle={motion.scrimStyle}
    >
      <SheetPanel motion={motion} style={styles.panel} {...props}>
        <View style={[styles.content, { paddingBottom }]}>
          <FixedTextArea>{children}</FixedTextArea>
        </View>
      </SheetPanel>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  content: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
