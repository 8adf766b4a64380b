import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import { useImperativeHandle, useState } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { VIEWER_PALETTES } from '@/constants/ViewerColors';
import { ScrollingEmptyState } from '@/src/components/ui/EmptyState';
import { useTheme } from '@/src/context/theme';

import { useViewController } from '../hooks/useViewController';
import { useViewGesture } from '../hooks/useViewGesture';
import { createGuardedRenderer } from '../rendering/createGuardedRenderer';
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
  const [hasRendererFailed, setHasRendererFailed] = useState(false);
  useImperativeHandle(ref, () => controller, [controller]);

  const handleContextCreate = (gl: ExpoWebGLRenderingContext) => {
    controller.setRenderer(createGuardedRenderer(gl, () => setHasRendererFailed(true)));
  };

  const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent) => {
    CAMERA_ACTIONS[nativeEvent.actionName]?.(controller);
    controller.requestFrames();
  };

  const containerStyle = [
    StyleSheet.absoluteFill,
    { backgroundColor: palette.backdropEdge },
    style,
  ];

  if (hasRendererFailed) {
    return (
      <>
        <View style={containerStyle} />
        <View style={[containerStyle, styles.failure, { bottom: options.bottomInset ?? 0 }]}>
          <ScrollingEmptyState
            title="The 3D view stopped"
            message="Your atoms are safe. Closing other apps may help."
            action={{
              label: 'Try again',
              icon: 'rotate-cw',
              onPress: () => setHasRendererFailed(false),
            }}
          />
        </View>
      </>
    );
  }

  // Flattening would reparent the GLView, which destroys its context on iOS.
  return (
    <View collapsable={false} style={containerStyle}>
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
            onContextCreate={handleContextCreate}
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
  // Covers the screen's hints and labels, but not its controls at the bottom.
  failure: { zIndex: 1 },
});
