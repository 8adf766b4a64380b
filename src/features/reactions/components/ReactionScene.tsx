import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { MoleculeView } from '@/src/features/viewer/components/MoleculeView';
import { useViewInsets } from '@/src/features/viewer/hooks/useViewInsets';
import type { CameraHandle } from '@/src/features/viewer/types';
import { usePreferencesStore } from '@/src/store/preferences';

import { isBondMarked } from '../bondLabels';
import type { ReactionPlayer } from '../ReactionPlayer';
import { ReactionOverlay } from './ReactionOverlay';
import { ReactionPresentation } from './ReactionPresentation';

interface ReactionSceneProps {
  player: ReactionPlayer;
  isPresenting: boolean;
  onPresentingChange: (isPresenting: boolean) => void;
  onOpenInWorkspace: () => void;
}

/** The 3D view with the step's bonds marked, and what lies over it. */
export function ReactionScene(props: ReactionSceneProps) {
  const { player, isPresenting, onPresentingChange, onOpenInWorkspace } = props;
  const { stepIndex, status, reactionState } = useStore(player.store);
  const { showLabels, showHydrogenBonds, showLonePairs } = usePreferencesStore();
  const [insets, updateInsets] = useViewInsets();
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
        {...insets}
      />
      {isPresenting ? (
        <ReactionPresentation
          player={player}
          onExit={() => onPresentingChange(false)}
          onInsetsChange={updateInsets}
        />
      ) : (
        <ReactionOverlay
          player={player}
          onPresent={() => onPresentingChange(true)}
          onOpenInWorkspace={onOpenInWorkspace}
          onInsetsChange={updateInsets}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
});
