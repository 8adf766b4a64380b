import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useEngineClient } from '@/src/context/engine';

import type { GuidedReaction } from '../guidedReaction';
import { ReactionPlayer } from '../ReactionPlayer';

/** Plays the first step on mount, and pauses in the background and on unmount. */
export function useReactionPlayer(reaction: GuidedReaction): ReactionPlayer {
  const client = useEngineClient();
  const [player] = useState(() => new ReactionPlayer(client, reaction));

  useEffect(() => {
    player.playCurrentStep();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') {
        player.pauseStep();
      }
    });
    return () => {
      subscription.remove();
      player.pauseStep();
    };
  }, [player]);

  return player;
}
