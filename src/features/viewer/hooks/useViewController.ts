import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { ViewerPalette } from '@/constants/ViewerColors';
import type { SceneStore } from '@/src/store/scene';

import { resolveDisplayOptions } from '../displayOptions';
import type { DisplayOptions } from '../types';
import { ViewController } from '../ViewController';
import { useIsVisible } from './useIsVisible';

/** Returns a controller for `sceneStore`, kept in step with the props and the device's settings. */
export function useViewController(
  sceneStore: SceneStore,
  palette: ViewerPalette,
  options: Partial<DisplayOptions>
): ViewController {
  const [controller] = useState(() => new ViewController());
  const pixelRatio = useWindowDimensions().scale;
  const isVisible = useIsVisible();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    controller.setEnvironment({ palette, pixelRatio, isVisible, isMotionReduced });
  }, [controller, palette, pixelRatio, isVisible, isMotionReduced]);

  useEffect(() => controller.setOptions(resolveDisplayOptions(options)), [controller, options]);

  // After the options, so that the camera starts at the initial insets without easing.
  useEffect(() => controller.connectStore(sceneStore), [controller, sceneStore]);

  return controller;
}
