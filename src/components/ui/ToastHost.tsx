import { useFocusEffect } from 'expo-router';
import { useCallback, useId } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { SPACING } from '@/constants/Layout';
import { useToastStore } from '@/src/store/toast';

import { FixedTextArea } from './Text';
import { ToastBanner } from './ToastBanner';
import { useScreenLayout } from './useScreenLayout';

/** In pt above the safe area: clears the tab bar or a row of footer buttons. */
const BOTTOM_OFFSET = 72;

/** The local hosts on the focused screen, topmost last. */
const useHostStore = create<{ hostIds: string[] }>(() => ({ hostIds: [] }));

interface ToastHostProps {
  /** The root's host has none. */
  hostId?: string;
  style?: StyleProp<ViewStyle>;
}

/** Shows the current toast near the bottom of its parent, unless a later host has taken over. */
export function ToastHost({ hostId, style }: ToastHostProps) {
  const toast = useToastStore(state => state.toast);
  const isTopmost = useHostStore(({ hostIds }) => hostIds.at(-1) === hostId);
  const isBottomEdgeFree = useScreenLayout().isPhoneLandscape && hostId === undefined;
  const bottom = useSafeAreaInsets().bottom + (isBottomEdgeFree ? SPACING.sm : BOTTOM_OFFSET);

  return (
    <View style={[styles.host, { bottom }, style]}>
      <FixedTextArea>{isTopmost && toast && <ToastBanner toast={toast} />}</FixedTextArea>
    </View>
  );
}

/**
 * Replaces the root's host while its screen has the focus: in a native modal, which covers the
 * root, or on a screen whose controls lie under the root's host.
 */
export function LocalToastHost({ style }: Pick<ToastHostProps, 'style'>) {
  const hostId = useId();

  useFocusEffect(
    useCallback(() => {
      useHostStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
      return () => {
        useHostStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter(id => id !== hostId) }));
      };
    }, [hostId])
  );

  return <ToastHost hostId={hostId} style={style} />;
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
});
