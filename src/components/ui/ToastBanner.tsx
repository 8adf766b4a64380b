import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeInDown, FadeOutDown } from 'react-native-reanimated';

import { SHADOWS, type ColorName } from '@/constants/Colors';
import { RADII, SPACING } from '@/constants/Layout';
import { useTheme } from '@/src/context/theme';
import { dismissToast, type Toast, type ToastTone } from '@/src/store/toast';

import { Icon, type IconName } from './Icon';
import { SpringPressable } from './SpringPressable';
import { ControlText, Text } from './Text';
import { useGuardedPress } from './useGuardedPress';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 6000;

const TONE_ICONS: Record<ToastTone, { name: IconName; color: ColorName }> = {
  info: { name: 'info', color: 'toastActionText' },
  success: { name: 'check-circle', color: 'success' },
  error: { name: 'alert-circle', color: 'orange' },
};

export function ToastBanner({ toast }: { toast: Toast }) {
  const { colors } = useTheme();
  const { message, action, tone = 'info' } = toast;
  const bodyPress = useGuardedPress(dismissToast);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function handleActionPress() {
    dismissToast();
    action?.onPress();
  }

  return (
    <Animated.View
      testID="toast"
      entering={FadeInDown.duration(200)}
      exiting={FadeOutDown.duration(150)}
      style={[styles.banner, { backgroundColor: colors.toast, borderColor: colors.overlayBorder }]}
    >
      <Pressable role="alert" {...bodyPress} style={styles.body}>
        <Icon size={18} {...TONE_ICONS[tone]} />
        <Text variant="label" font="medium" color="textOnFill" style={styles.message}>
          {message}
        </Text>
      </Pressable>
      {action && (
        <SpringPressable
          accessibilityLabel={action.label}
          onPress={handleActionPress}
          style={styles.action}
        >
          <ControlText variant="label" font="bold" color="toastActionText">
            {action.label}
          </ControlText>
        </SpringPressable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    width: '100%',
    maxWidth: 480,
    minHeight: 48,
    flexDirection: 'row',
    borderRadius: RADII.card,
    borderWidth: 1,
    boxShadow: SHADOWS.floating,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  message: { flex: 1 },
  action: { paddingLeft: SPACING.xs, paddingRight: SPACING.lg },
});
