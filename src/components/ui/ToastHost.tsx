import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { SPACING } from '@/constants/Layout';
import { useToastStore } from '@/src/store/toast';

import { ToastBanner } from './ToastBanner';

/** The open modals, topmost last. */
const useModalStore = create<{ modalIds: string[] }>(() => ({ modalIds: [] }));

/** Shows the current toast, unless another modal covers this host. The root's has no `modalId`. */
export function ToastHost({ modalId }: { modalId?: string }) {
  const toast = useToastStore(state => state.toast);
  const isTopmost = useModalStore(({ modalIds }) => modalIds.at(-1) === modalId);
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.host, { top: insets.top + SPACING.xxs }]}>
      {isTopmost && toast && <ToastBanner toast={toast} />}
    </View>
  );
}

/** A native modal covers the root's host, so each modal mounts one of these. */
export function ModalToastHost() {
  const modalId = useId();

  useEffect(() => {
    useModalStore.setState(({ modalIds }) => ({ modalIds: [...modalIds, modalId] }));
    return () => {
      useModalStore.setState(({ modalIds }) => ({
        modalIds: modalIds.filter(id => id !== modalId),
      }));
    };
  }, [modalId]);

  return <ToastHost modalId={modalId} />;
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
