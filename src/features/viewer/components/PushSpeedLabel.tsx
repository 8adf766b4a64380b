import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { RADII, SPACING } from '@/constants/Layout';
import { ControlText } from '@/src/components/ui/Text';
import { useTheme } from '@/src/context/theme';

import type { AtomDrag } from '../types';
import type { ViewController } from '../ViewController';

interface PushSpeedLabelProps {
  controller: ViewController;
  getPushSpeed: (drag: AtomDrag) => number;
}

const LABEL_WIDTH = 88;
const LABEL_HEIGHT = 30;

/** From the finger up to the label's top edge, so that the hand does not cover it. */
const FINGER_OFFSET = 72;

/** Follows the finger without rendering; React renders only when the rounded speed changes. */
export function PushSpeedLabel({ controller, getPushSpeed }: PushSpeedLabelProps) {
  const { colors } = useTheme();
  const offset = useSharedValue({ x: 0, y: 0 });
  const speed = useStore(controller.dragMarkerStore, marker =>
    marker?.mode === 'push' ? Math.round(getPushSpeed(marker)) : null
  );

  useEffect(
    () =>
      controller.dragMarkerStore.subscribe(marker => {
        if (marker) {
          const { size, target } = controller.camera;
          const maxX = size.width - LABEL_WIDTH - SPACING.sm;
          const maxY = size.height - target.bottomInset - LABEL_HEIGHT;
          offset.set({
            x: clamp(marker.point.x - LABEL_WIDTH / 2, SPACING.sm, maxX),
            y: clamp(marker.point.y - FINGER_OFFSET, target.topInset, maxY),
          });
        }
      }),
    [controller, offset]
  );

  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }],
  }));

  return (
    <Animated.View
      style={[styles.label, speed !== null && { backgroundColor: colors.primary }, offsetStyle]}
    >
      {speed !== null && (
        <ControlText variant="mono" font="monoBold" color="textOnFill">
          {`${speed} Å/ps`}
        </ControlText>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: LABEL_WIDTH,
    height: LABEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.chip,
    pointerEvents: 'none',
  },
});
