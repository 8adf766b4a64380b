import { useLayoutEffect, useMemo } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useRotationGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
  type PanGestureConfig,
  type PinchGestureConfig,
  type RotationGestureConfig,
  type TapGestureConfig,
} from 'react-native-gesture-handler';

import { acceptTap } from '@/src/components/ui/doubleTapGuard';

import { TouchHandler } from '../TouchHandler';
import type { InputOptions } from '../types';
import type { ViewController } from '../ViewController';

/** In points: a touch that moves further is a drag, not a tap. */
const TAP_SLOP = 8;

interface GestureConfigs {
  tap: TapGestureConfig;
  pan: PanGestureConfig;
  pinch: PinchGestureConfig;
  twist: RotationGestureConfig;
}

/** `disableReanimated` runs a gesture on the JavaScript thread, with the camera and the stores. */
function createGestureConfigs(handler: TouchHandler): GestureConfigs {
  return {
    tap: {
      testID: 'view-tap',
      disableReanimated: true,
      maxDistance: TAP_SLOP,
      onBegin: ({ x, y }) => handler.beginTap({ x, y }),
      onActivate: event => {
        if (acceptTap('molecule-view', event)) {
          handler.endTap();
        }
      },
    },
    pan: {
      testID: 'view-pan',
      disableReanimated: true,
      minDistance: TAP_SLOP,
      averageTouches: true,
      onBegin: ({ x, y }) => handler.beginPan({ x, y }),
      onUpdate: ({ x, y, changeX, changeY, numberOfPointers }) =>
        handler.updatePan({ x, y }, { x: changeX, y: changeY }, numberOfPointers),
      onDeactivate: ({ velocityX, velocityY, canceled }) =>
        handler.endPan({ x: velocityX, y: velocityY }, canceled),
    },
    pinch: {
      testID: 'view-pinch',
      disableReanimated: true,
      onTouchesMove: ({ allTouches }) => handler.updateFocalPoint(allTouches),
      onUpdate: ({ scaleChange }) => handler.updatePinch(scaleChange),
    },
    twist: {
      testID: 'view-twist',
      disableReanimated: true,
      onUpdate: ({ rotationChange }) => handler.updateTwist(rotationChange),
    },
  };
}

export function useViewGesture(controller: ViewController, input: InputOptions): ComposedGesture {
  const handler = useMemo(() => new TouchHandler(controller), [controller]);
  useLayoutEffect(() => handler.setInputOptions(input), [handler, input]);

  const configs = useMemo(() => createGestureConfigs(handler), [handler]);
  const tap = useTapGesture(configs.tap);
  const pan = usePanGesture(configs.pan);
  const pinch = usePinchGesture(configs.pinch);
  const twist = useRotationGesture(configs.twist);
  return useCompetingGestures(useSimultaneousGestures(pan, pinch, twist), tap);
}
