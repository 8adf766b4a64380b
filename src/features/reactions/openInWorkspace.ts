import { router } from 'expo-router';

import { createAtoms, DEFAULT_SETUP_OPTIONS } from '@/src/chemistry/system';
import { loadSystem } from '@/src/store/history';

import type { ReactionPlayer } from './ReactionPlayer';
import { getReactionSettings } from './stepConfig';

/** Hands the player's atoms and velocities, without restraints, to the Workspace as one edit. */
export function openInWorkspace({ reaction, store }: ReactionPlayer): void {
  const { structure, velocities } = store.getState().reactionState;
  const system = {
    ...DEFAULT_SETUP_OPTIONS,
    ...getReactionSettings(reaction),
    atoms: createAtoms(structure, velocities),
  };
  loadSystem(system, `Load ${reaction.example.title}`);
  router.dismissTo('/');
}
