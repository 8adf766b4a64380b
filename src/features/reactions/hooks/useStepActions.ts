import { useStore } from 'zustand';

import type { ButtonProps } from '@/src/components/ui/Button';
import { useEngineClient } from '@/src/context/engine';
import { useEngineStatus } from '@/src/context/useEngineStatus';

import type { PlayerStatus, ReactionPlayer } from '../ReactionPlayer';

type StepActions = Record<'backAction' | 'repeatAction' | 'mainAction', ButtonProps>;

/** Returns the three buttons that control `player` in its current state. */
export function useStepActions(player: ReactionPlayer, onDone: () => void): StepActions {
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
  const backAction: ButtonProps = {
    label: 'Back',
    icon: 'arrow-left',
    disabled: stepIndex === 0,
    onPress: () => player.playPreviousStep(),
  };

  return { backAction, repeatAction: { ...repeatAction, disabled: needsEngine }, mainAction };
}
