import type { ComponentProps, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/Layout';
import { useTheme } from '@/src/context/theme';

import { ModalToastHost } from './ToastHost';

interface ModalWindowProps {
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * A transparent native window above the app. Android's back button calls `onDismiss`.
 * It has no native transition, because iOS cannot present one modal while another animates out.
 */
export function ModalWindow({ onDismiss, children }: ModalWindowProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onDismiss}
    >
      <GestureHandlerRootView>{children}</GestureHandlerRootView>
    </Modal>
  );
}

interface ModalLayerProps extends ModalWindowProps {
  contentPosition: 'center' | 'flex-end';
  scrimStyle?: ComponentProps<typeof Animated.View>['style'];
}

/** Dims the screen and keeps `children` clear of the keyboard, the status bar and a notch. */
export function ModalLayer({ onDismiss, contentPosition, scrimStyle, children }: ModalLayerProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const contentLayout = {
    justifyContent: contentPosition,
    paddingTop: insets.top + SPACING.md,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
      >
        <Pressable aria-hidden testID="scrim" onPress={onDismiss} style={styles.scrimButton} />
      </Animated.View>
      <View style={[styles.content, contentLayout]}>{children}</View>
      <ModalToastHost />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrimButton: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  content: { flex: 1, pointerEvents: 'box-none' },
});
