import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/Layout';
import { Chip } from '@/src/components/ui/Chip';
import { FixedTextArea } from '@/src/components/ui/Text';
import { LocalToastHost } from '@/src/components/ui/ToastHost';
import { useScreenLayout } from '@/src/components/ui/useScreenLayout';
import { MoleculeView } from '@/src/features/viewer/components/MoleculeView';
import type { CameraHandle } from '@/src/features/viewer/types';
import { usePreferencesStore } from '@/src/store/preferences';

import { isBondMarked } from '../bondLabels';
import type { ReactionPlayer } from '../ReactionPlayer';
import { StepStatus } from './StepStatus';

/** The heights in pt that the camera keeps free for the status and for the buttons. */
const TOP_INSET = 56;
const BOTTOM_INSET = 28;

interface ReactionSceneProps {
  player: ReactionPlayer;
  onOpenInWorkspace: () => void;
}

/** The 3D view with the step's bonds marked, and what lies over it. */
export function ReactionScene({ player, onOpenInWorkspace }: ReactionSceneProps) {
  const { stepIndex, status, speed, reactionState } = useStore(player.store);
  const { showLabels, showHydrogenBonds, showLonePairs } = usePreferencesStore();
  const { hasSidePanel, isPhoneLandscape } = useScreenLayout();
  const insets = useSafeAreaInsets();
  const { example, steps } = player.reaction;
  const markedBonds = steps[stepIndex].changes
    .filter(
      change => status !== 'reactionComplete' && isBondMarked(change, reactionState.structure)
    )
    .map(change => change.atomIndices);

  // The reaction's XYZ file is oriented to show its changing bonds.
  const cameraRef = useRef<CameraHandle>(null);
  useEffect(() => cameraRef.current?.alignWithAxes(), []);

  return (
    <View style={styles.scene}>
      <MoleculeView
        ref={cameraRef}
        sceneStore={player.sceneStore}
        accessibilityLabel={`3D view of ${example.title}`}
        markedBonds={markedBonds}
        showLabels={showLabels}
        showHydrogenBonds={showHydrogenBonds}
        showLonePairs={showLonePairs}
        topInset={TOP_INSET}
        bottomInset={BOTTOM_INSET + (hasSidePanel ? insets.bottom : 0)}
      />
      <View
        style={[
          styles.overlay,
          hasSidePanel && { marginLeft: insets.left, marginBottom: insets.bottom },
        ]}
      >
        <FixedTextArea>
          <StepStatus player={player} />
        </FixedTextArea>
        <View style={styles.actions}>
          <View style={styles.speedChip}>
            <Chip
              variant="overlay"
              icon="clock"
              label={isPhoneLandscape ? 'Slow' : 'Slow motion'}
              accessibilityLabel="Slow motion"
              selected={speed === 'slow'}
              onPress={() => player.setSpeed(speed === 'slow' ? 'normal' : 'slow')}
            />
          </View>
          <Chip
            variant="overlay"
            icon="hexagon"
            label="Open in Workspace"
            onPress={onOpenInWorkspace}
          />
        </View>
        <LocalToastHost style={styles.toastHost} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  overlay: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xxs,
    pointerEvents: 'box-none',
  },
  toastHost: { bottom: MIN_TOUCH_SIZE + SPACING.sm },
  speedChip: { flexShrink: 0 },
  actions: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
});
