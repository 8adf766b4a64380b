import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/Layout';

import { ModalLayer } from './ModalLayer';
import { ModalWindow } from './ModalWindow';
import { SheetPanel, type SheetProps } from './SheetPanel';
import { useSheetMotion } from './useSheetMotion';

/** A modal sheet as tall as its content, which has gutters and scrolls when it does not fit. */
export function BottomSheet({ isOpen, ...props }: SheetProps & { isOpen: boolean }) {
  return isOpen ? <OpenBottomSheet {...props} /> : null;
}

function OpenBottomSheet({ onClose, children, ...props }: SheetProps) {
  const motion = useSheetMotion(onClose);
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;

  return (
    <ModalWindow onDismiss={motion.dismiss}>
      <ModalLayer
        contentPosition="flex-end"
        onDismiss={motion.dismiss}
        scrimStyle={motion.scrimStyle}
      >
        <SheetPanel motion={motion} {...props}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom }]}
          >
            {children}
          </ScrollView>
        </SheetPanel>
      </ModalLayer>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
