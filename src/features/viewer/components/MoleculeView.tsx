import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import { useImperativeHandle } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { VIEWER_PALETTES } from '@/constants/ViewerColors';
import { useTheme } from '@/src/context/theme';

import { useViewController } from '../hooks/useViewController';
import { useViewGesture } from '../hooks/useViewGesture';
import { SceneRenderer } from '../rendering/SceneRenderer';
import type { MoleculeViewProps } from '../types';
import type { ViewController } from '../ViewController';
import { PushSpeedLabel } from './PushSpeedLabel';

const ZOOM_STEP = 1.4;
const ROTATION_STEP_POINTS = 60;

/** The screen reader's alternatives to the camera gestures, by label. */
const CAMERA_ACTIONS: Record<string, (controller: ViewController) => void> = {
  'Zoom in': ({ camera }) => camera.zoomByFactor(ZOOM_STEP),
  'Zoom out': ({ camera }) => camera.zoomByFactor(1 / ZOOM_STEP),
  'Turn right': ({ camera }) => camera.rotateByDrag({ x: ROTATION_STEP_POINTS, y: 0 }),
  'Turn down': ({ camera }) => camera.rotateByDrag({ x: 0, y: ROTATION_STEP_POINTS }),
  'Fit view': controller => controller.fitView(),
};

const ACCESSIBILITY_ACTIONS = Object.keys(CAMERA_ACTIONS).map(name => ({ name, label: name }));

function attachContext(controller: ViewController, gl: ExpoWebGLRenderingContext): void {
  try {
    controller.setRenderer(new SceneRenderer(gl));
  } catch (error) {
    controller.setRenderer(null);
    // A quick tab switch on Android destroys the context while its shaders compile. Every call then
    // returns undefined, and a new context follows when the view is back on screen.
    const isContextDestroyed = gl.getError() === undefined;
    if (!isContextDestroyed) {
      throw error;
    }
  }
}

/** Draws `sceneStore` in 3D, moves the camera, and reports taps and atom drags in world terms. */
export function MoleculeView({
  sceneStore,
  accessibilityLabel,
  ref,
  style,
  ...options
}: MoleculeViewProps) {
  const palette = VIEWER_PALETTES[useTheme().scheme];
  const controller = useViewController(sceneStore, palette, options);
  const gesture = useViewGesture(controller, options);
  useImperativeHandle(ref, () => controller, [controller]);

  const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent) => {
    CAMERA_ACTIONS[nativeEvent.actionName]?.(controller);
    controller.requestFrames();
  };

  // Flattening would reparent the GLView, which destroys its context on iOS.
  return (
    <View
      collapsable={false}
      style={[StyleSheet.absoluteFill, { backgroundColor: palette.backdropEdge }, style]}
    >
      <GestureDetector gesture={gesture}>
        <View
          accessible
          accessibilityRole="image"
          accessibilityLabel={accessibilityLabel}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          collapsable={false}
          onLayout={({ nativeEvent }) => controller.setSize(nativeEvent.layout)}
          style={styles.surface}
          testID="molecule-view"
        >
          <GLView
            collapsable={false}
            msaaSamples={0}
            onContextCreate={gl => attachContext(controller, gl)}
            style={styles.surface}
            testID="molecule-surface"
          />
        </View>
      </GestureDetector>
      {options.getPushSpeed && (
        <PushSpeedLabel controller={controller} getPushSpeed={options.getPushSpeed} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
});
