import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SPACING } from '@/constants/Layout';
import { Button, type ButtonProps } from '@/src/components/ui/Button';
import { useEngineClient } from '@/src/context/engine';
import { useEngineStatus } from '@/src/context/useEngineStatus';

import type { PlayerStatus, ReactionPlayer } from '../ReactionPlayer';

interface StepControlsProps {
  player: ReactionPlayer;
  onDone: () => void;
}

export function StepControls({ player, onDone }: StepControlsProps) {
  const { stepIndex, status } = useStore(player.store);
  const client = useEngineClient();
  const needsEngine = useEngineStatus().state === 'unavailable' && status !== 'reactionComplete';

  const mainActions: Record<PlayerStatus, ButtonProps> = {
    running: { label: 'Pause', icon: 'pause', onPress: () => player.pauseStep() },
    paused: { label: 'Resume', icon: 'play', onPress: () => player.resumeStep() },
    stepFailed: { label: 'Retry', icon: 'refresh-cw', onPress: () => player.retryStep() },
    stepComplete: {
      label: 'Next step',
      trailingIcon: 'arrow-right',
      onPress: () => player.playNextStep(),
    },
    reactionComplete: { label: 'Done', icon: 'check', onPress: onDone },
  };
  const mainAction: ButtonProps = needsEngine
    ? { label: 'Retry', icon: 'refresh-cw', onPress: () => client.retry() }
    : mainActions[status];
  const repeatAction: ButtonProps =
    status === 'stepFailed'
      ? { label: 'Start over', onPress: () => player.restartReaction() }
      : { label: 'Replay', icon: 'rotate-ccw', onPress: () => player.playCurrentStep() };

  return (
    <View style={styles.row}>
      <Button
        label="Back"
        icon="arrow-left"
        variant="secondary"
        disabled={stepIndex === 0}
        onPress={() => player.playPreviousStep()}
        style={styles.action}
      />
      <Button variant="secondary" disabled={needsEngine} style={styles.action} {...repeatAction} />
      <Button style={styles.mainAction} {...mainAction} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: 10 },
  action: { flex: 1 },
  mainAction: { flex: 1.45 },
});
