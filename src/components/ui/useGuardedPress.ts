import { useId, useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { acceptTap, type TapPosition } from './doubleTapGuard';

interface PressHandlers {
  onPressIn: (event: GestureResponderEvent) => void;
  onPress: () => void;
}

/**
 * Returns a Pressable's handlers, which call `onPress` for each tap that `acceptTap` accepts. A
 * double tap is one press unless `isRepeatable`.
 */
export function useGuardedPress(onPress: () => void, isRepeatable = true): PressHandlers {
  const targetId = useId();
  const touchPositionRef = useRef<TapPosition | null>(null);

  return {
    onPressIn({ nativeEvent }) {
      touchPositionRef.current = { absoluteX: nativeEvent.pageX, absoluteY: nativeEvent.pageY };
    },
    onPress() {
      const touchPosition = touchPositionRef.current;
      touchPositionRef.current = null;
      // A screen reader presses without a touch.
      if (touchPosition === null || acceptTap(isRepeatable ? targetId : null, touchPosition)) {
        onPress();
      }
    },
  };
}
