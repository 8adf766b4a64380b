import { getGuidedReaction, GUIDED_REACTIONS } from '@/src/features/reactions/catalog';

import { runCheckCommand } from './examples/checkCommand';
import { checkReaction } from './examples/checkReaction';

runCheckCommand({
  name: 'check:reactions',
  description:
    'Runs the guided reactions with the real model, and checks their products and energies.',
  ids: GUIDED_REACTIONS.map(reaction => reaction.example.id),
  defaultSeedCount: 20,
  runCheck: (id, context) => checkReaction(getGuidedReaction(id), context),
});
