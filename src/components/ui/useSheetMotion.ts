import { useCallback, useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SLIDE_IN = { duration: 280, easing: Easing.out(Easing.cubic) };
const SLIDE_OUT = { duration: 180 };

/** A drag dismisses the sheet beyond this fraction of its height, or above this speed. */
const DISMISS_FRACTION = 0.3;
const DISMISS_SPEED_PT_PER_S = 800;

export type SheetMotion = ReturnType<typeof useSheetMotion>;

/** Slides a sheet in on mount. `dismiss` and the drag gesture slide it out, then call `onClose`. */
export function useSheetMotion(onClose: () => void) {
  const height = useSharedValue(useWindowDimensions().height);
  const hiddenFraction = useSharedValue(1);

  useEffect(() => {
    hiddenFraction.set(withTiming(0, SLIDE_IN));
  }, [hiddenFraction]);

  const dismiss = useCallback(() => {
    hiddenFraction.set(
      withTiming(1, SLIDE_OUT, isFinished => {
        if (isFinished) {
          scheduleOnRN(onClose);
        }
      })
    );
  }, [hiddenFraction, onClose]);

  const dragGesture = usePanGesture({
    testID: 'sheet-drag',
    activeOffsetY: 8,
    onUpdate: event => {
      hiddenFraction.set(clamp(event.translationY / height.get(), 0, 1));
    },
    onDeactivate: event => {
      if (hiddenFraction.get() > DISMISS_FRACTION || event.velocityY > DISMISS_SPEED_PT_PER_S) {
        scheduleOnRN(dismiss);
      } else {
        hiddenFraction.set(withTiming(0, SLIDE_IN));
      }
    },
  });

  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: hiddenFraction.get() * height.get() }],
  }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - hiddenFraction.get() }));

  return { height, dismiss, dragGesture, panelStyle, scrimStyle };
}
