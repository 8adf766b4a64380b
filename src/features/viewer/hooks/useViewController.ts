import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { ViewerPalette } from '@/constants/ViewerColors';
import type { SceneStore } from '@/src/store/scene';

import { DEFAULT_DISPLAY_OPTIONS as DEFAULTS } from '../displayOptions';
import type { DisplayOptions } from '../types';
import { ViewController } from '../ViewController';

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
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    controller.setEnvironment({ palette, pixelRatio, isFocused, isMotionReduced });
  }, [controller, palette, pixelRatio, isFocused, isMotionReduced]);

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

  // Android can discard the surface's last frame while the app is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        controller.redrawSurface();
      }
    });
    return () => subscription.remove();
  }, [controller]);

  return controller;
}
