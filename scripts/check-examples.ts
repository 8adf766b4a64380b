import { EXAMPLES } from '@/src/features/examples/catalog';

import { runCheckCommand } from './examples/checkCommand';

runCheckCommand({
  name: 'check:examples',
  description: 'Runs the examples with the real model, and checks what their cards claim.',
  ids: EXAMPLES.map(example => example.id),
  defaultSeedCount: 10,
  runCheck: (pool, request) => pool.runExampleCheck(request),
});
