import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SPACING } from '@/constants/Layout';
import { IconButton } from '@/src/components/ui/IconButton';
import { ProgressRing } from '@/src/components/ui/ProgressRing';
import { ReadoutPill } from '@/src/components/ui/ReadoutPill';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { useScreenLayout } from '@/src/components/ui/useScreenLayout';
import { WakeLock } from '@/src/components/ui/WakeLock';
import { useTheme } from '@/src/context/theme';
import { useReplaceConfirmation } from '@/src/features/examples/hooks/useReplaceConfirmation';
import { convertStepsToPs } from '@/src/simulation/units';

import { computeDurationPs, type GuidedReaction } from '../guidedReaction';
import { useReactionPlayer } from '../hooks/useReactionPlayer';
import { openInWorkspace } from '../openInWorkspace';
import { ReactionScene } from './ReactionScene';
import { StepControls } from './StepControls';
import { StepPanel } from './StepPanel';

interface GuidedReactionViewProps {
  reaction: GuidedReaction;
  onClose: () => void;
}

export function GuidedReactionView({ reaction, onClose }: GuidedReactionViewProps) {
  const { colors } = useTheme();
  const { hasSidePanel } = useScreenLayout();
  const player = useReactionPlayer(reaction);
  const { stepIndex, status, reactionState, totalEnergyEv, temperatureK } = useStore(player.store);
  const { requestReplace, replaceDialog } = useReplaceConfirmation();
  const [isPresenting, setIsPresenting] = useState(false);
  const timePs = convertStepsToPs(reactionState.timestepCount);

  function requestWorkspace() {
    player.pauseStep();
    requestReplace({ title: reaction.example.title, onReplace: () => openInWorkspace(player) });
  }

  return (
    <View style={[styles.fill, { backgroundColor: colors.chrome }]}>
      {status === 'running' && <WakeLock />}
      {!isPresenting && (
        <ScreenHeader
          left={<IconButton icon="x" iconSize={24} accessibilityLabel="Close" onPress={onClose} />}
          center={
            <ReadoutPill energyEv={totalEnergyEv} timePs={timePs} temperatureK={temperatureK} />
          }
          right={
            <ProgressRing
              progress={timePs / computeDurationPs(reaction.steps)}
              label={`${stepIndex + 1}/${reaction.steps.length}`}
              accessibilityLabel="Reaction progress"
              style={styles.ring}
            />
          }
        />
      )}
      <View style={[styles.fill, hasSidePanel && styles.row]}>
        <ReactionScene
          player={player}
          isPresenting={isPresenting}
          onPresentingChange={setIsPresenting}
          onOpenInWorkspace={requestWorkspace}
        />
        {!isPresenting && (
          <StepPanel
            reaction={reaction}
            stepIndex={stepIndex}
            energiesEv={reactionState.energiesEv}
          >
            <StepControls player={player} onDone={onClose} />
          </StepPanel>
        )}
      </View>
      {replaceDialog}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  ring: { marginHorizontal: SPACING.sm },
  row: { flexDirection: 'row' },
});
