import { useStore } from 'zustand';

import type { NoticeTone } from '@/src/components/ui/Notice';
import { useEngineStatus } from '@/src/context/useEngineStatus';
import { describeUnavailableCause } from '@/src/engine/engineStatus';

import type { ReactionPlayer } from '../ReactionPlayer';
import type { StepFailure } from '../stepOutcome';

const FAILURE_MESSAGES: Record<StepFailure, string> = {
  incomplete: 'The marked bonds didn’t get there.',
  sideReaction: 'The atoms reacted in another way.',
  unstable: 'The simulation became unstable.',
};

interface FailureNotice {
  tone: NoticeTone;
  title: string;
  message: string;
}

/** Returns why `player` cannot continue, or null when it can. */
export function useFailureNotice(player: ReactionPlayer): FailureNotice | null {
  const failure = useStore(player.store, state => state.failure);
  const engineStatus = useEngineStatus();

  if (engineStatus.state === 'unavailable') {
    const message = describeUnavailableCause(engineStatus.cause);
    return { tone: 'warning', title: 'Simulation unavailable', message };
  }
  if (failure !== null) {
    const message = `${FAILURE_MESSAGES[failure]} Atoms move at random, so a retry can go differently.`;
    return { tone: 'error', title: 'This step didn’t finish', message };
  }
  return null;
}
