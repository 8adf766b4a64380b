import { useId, useLayoutEffect, useMemo, useRef } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
  type ComposedGesture,
  type PanGestureConfig,
  type TapGestureConfig,
} from 'react-native-gesture-handler';

import { acceptTap } from './doubleTapGuard';

/** In pt: a touch that moves further sideways is a drag. A vertical one scrolls the parent. */
const DRAG_SLOP = 4;
/** In pt: a touch that moves further in any direction is not a tap. */
const TAP_SLOP = 8;

interface SliderHandlers {
  onStart?: () => void;
  /** `x` is in pt from the slider's left edge. */
  onMove: (x: number) => void;
  onEnd?: () => void;
}

/** Returns a slider's gesture. A tap reports like a drag with a single move. */
export function useSliderGesture(isEnabled: boolean, handlers: SliderHandlers): ComposedGesture {
  const targetId = useId();
  // A slider renders on every move. The ref keeps that from reconfiguring the native recognisers.
  const handlersRef = useRef(handlers);
  useLayoutEffect(() => {
    handlersRef.current = handlers;
  });

  const dragConfig = useMemo<PanGestureConfig>(
    () => ({
      testID: 'slider-drag',
      enabled: isEnabled,
      disableReanimated: true,
      activeOffsetX: [-DRAG_SLOP, DRAG_SLOP],
      onActivate: ({ x }) => {
        handlersRef.current.onStart?.();
        handlersRef.current.onMove(x);
      },
      onUpdate: ({ x }) => handlersRef.current.onMove(x),
      onDeactivate: () => handlersRef.current.onEnd?.(),
    }),
    [isEnabled]
  );
  const tapConfig = useMemo<TapGestureConfig>(
    () => ({
      testID: 'slider-tap',
      enabled: isEnabled,
      disableReanimated: true,
      maxDistance: TAP_SLOP,
      onActivate: event => {
        if (acceptTap(targetId, event)) {
          handlersRef.current.onStart?.();
          handlersRef.current.onMove(event.x);
          handlersRef.current.onEnd?.();
        }
      },
    }),
    [isEnabled, targetId]
  );

  return useCompetingGestures(usePanGesture(dragConfig), useTapGesture(tapConfig));
}
