import { useLayoutEffect, useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import { TouchHandler } from '../TouchHandler';
import type { InputOptions } from '../types';
import type { ViewController } from '../ViewController';

/** In points: a touch that moves further is a drag, not a tap. */
const TAP_SLOP = 8;

/** Every gesture runs on the JavaScript thread, where the camera and the stores live. */
function createGesture(handler: TouchHandler): ComposedGesture {
  const tap = Gesture.Tap()
    .withTestId('view-tap')
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .onBegin(({ x, y }) => handler.beginTap({ x, y }))
    .onStart(() => handler.endTap());

  const pan = Gesture.Pan()
    .withTestId('view-pan')
    .runOnJS(true)
    .minDistance(TAP_SLOP)
    .averageTouches(true)
    .onBegin(({ x, y }) => handler.beginPan({ x, y }))
    .onChange(({ x, y, changeX, changeY, numberOfPointers }) =>
      handler.updatePan({ x, y }, { x: changeX, y: changeY }, numberOfPointers)
    )
    .onEnd(({ velocityX, velocityY }, isSuccessful) =>
      handler.endPan({ x: velocityX, y: velocityY }, !isSuccessful)
    );

  const pinch = Gesture.Pinch()
    .withTestId('view-pinch')
    .runOnJS(true)
    .onTouchesMove(({ allTouches }) => handler.updateFocalPoint(allTouches))
    .onChange(({ scaleChange }) => handler.updatePinch(scaleChange));

  const twist = Gesture.Rotation()
    .withTestId('view-twist')
    .runOnJS(true)
    .onChange(({ rotationChange }) => handler.updateTwist(rotationChange));

  return Gesture.Race(Gesture.Simultaneous(pan, pinch, twist), tap);
}

export function useViewGesture(controller: ViewController, input: InputOptions): ComposedGesture {
  const handler = useMemo(() => new TouchHandler(controller), [controller]);
  useLayoutEffect(() => handler.setInputOptions(input), [handler, input]);
  return useMemo(() => createGesture(handler), [handler]);
}
