import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { ViewerPalette } from '@/constants/ViewerColors';
import type { SceneStore } from '@/src/store/scene';

import { DEFAULT_DISPLAY_OPTIONS as DEFAULTS } from '../displayOptions';
import type { DisplayOptions } from '../types';
import { ViewController } from '../ViewController';
import { useIsVisible } from './useIsVisible';

/** Returns a controller for `sceneStore`, kept in step with the props and the device's settings. */
export function useViewController(
  sceneStore: SceneStore,
  palette: ViewerPalette,
  {
    atomScale = DEFAULTS.atomScale,
    showLabels = DEFAULTS.showLabels,
    showBox = DEFAULTS.showBox,
    colorMode = DEFAULTS.colorMode,
    ringedAtoms = DEFAULTS.ringedAtoms,
    markedBonds = DEFAULTS.markedBonds,
    topInset = DEFAULTS.topInset,
    bottomInset = DEFAULTS.bottomInset,
  }: Partial<DisplayOptions>
): ViewController {
  const [controller] = useState(() => new ViewController());
  const pixelRatio = useWindowDimensions().scale;
  const isVisible = useIsVisible();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    controller.setEnvironment({ palette, pixelRatio, isVisible, isMotionReduced });
  }, [controller, palette, pixelRatio, isVisible, isMotionReduced]);

  useEffect(() => {
    controller.setOptions({
      atomScale,
      showLabels,
      showBox,
      colorMode,
      ringedAtoms,
      markedBonds,
      topInset,
      bottomInset,
    });
  }, [
    controller,
    atomScale,
    showLabels,
    showBox,
    colorMode,
    ringedAtoms,
    markedBonds,
    topInset,
    bottomInset,
  ]);

  // After the options, so that the camera starts at the initial insets without easing.
  useEffect(() => controller.connectStore(sceneStore), [controller, sceneStore]);

  return controller;
}
