import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from '@/constants/Layout';

import { playSelectionHaptic } from './haptics';
import { useGuardedPress } from './useGuardedPress';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESS_SPRING = { mass: 0.5, damping: 18, stiffness: 420 };

export interface SpringPressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  accessibilityLabel: string;
  onPress: () => void;
  /** When false, a double tap is one press. Default true. */
  isRepeatable?: boolean;
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/**
 * The base of every control. It is at least MIN_TOUCH_SIZE on each side, springs to `pressedScale`
 * and gives a selection haptic. A control that looks smaller draws itself in a child.
 */
export function SpringPressable({
  onPress,
  isRepeatable,
  pressedScale = 0.95,
  disabled,
  style,
  ...props
}: SpringPressableProps) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const guardedPress = useGuardedPress(() => {
    playSelectionHaptic();
    onPress();
  }, isRepeatable);

  function handlePressIn(event: GestureResponderEvent) {
    guardedPress.onPressIn(event);
    scale.set(withSpring(pressedScale, PRESS_SPRING));
  }

  return (
    <AnimatedPressable
      accessibilityRole="button"
      disabled={disabled}
      onPress={guardedPress.onPress}
      onPressIn={handlePressIn}
      onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
      style={[styles.touchTarget, disabled && styles.disabled, style, scaleStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  touchTarget: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
});
