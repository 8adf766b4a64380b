import { GUIDED_REACTIONS } from '@/src/features/reactions/catalog';

import { runCheckCommand } from './examples/checkCommand';

runCheckCommand({
  name: 'check:reactions',
  description:
    'Runs the guided reactions with the real model, and checks their products and curves.',
  ids: GUIDED_REACTIONS.map(reaction => reaction.example.id),
  defaultSeedCount: 20,
  runCheck: (pool, request) => pool.runReactionCheck(request),
});
