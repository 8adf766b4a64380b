import type { ComponentProps, ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/Layout';
import { useTheme } from '@/src/context/theme';

import { LocalToastHost } from './ToastHost';
import { useGuardedPress } from './useGuardedPress';

interface ModalLayerProps {
  onDismiss: () => void;
  contentPosition: 'center' | 'flex-end';
  scrimStyle?: ComponentProps<typeof Animated.View>['style'];
  children: ReactNode;
}

/** Dims the screen and keeps `children` clear of the keyboard, the status bar and a notch. */
export function ModalLayer({ onDismiss, contentPosition, scrimStyle, children }: ModalLayerProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const contentLayout = {
    justifyContent: contentPosition,
    paddingTop: insets.top + SPACING.sm,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  // Lower down, a toast would cover a dialog's buttons on a short screen or above the keyboard.
  const toastLayout = contentPosition === 'center' && { top: contentLayout.paddingTop };

  // A tap that is meant to close the keyboard must not discard the typed text.
  const scrimPress = useGuardedPress(() => {
    if (Keyboard.isVisible()) {
      Keyboard.dismiss();
    } else {
      onDismiss();
    }
  });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
      >
        <Pressable aria-hidden testID="scrim" {...scrimPress} style={styles.scrimButton} />
      </Animated.View>
      <View style={[styles.content, contentLayout]}>
        {children}
        <LocalToastHost style={toastLayout} />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrimButton: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  content: { flex: 1, pointerEvents: 'box-none' },
});
