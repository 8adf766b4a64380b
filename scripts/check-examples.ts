import { runCheckCommand } from './examples/checkCommand';
import { CLAIMS } from './examples/claims';

runCheckCommand({
  name: 'check:examples',
  description: 'Runs the examples with the real model, and checks what their cards claim.',
  ids: Object.keys(CLAIMS),
  defaultSeedCount: 10,
  runCheck: (pool, request) => pool.runExampleCheck(request),
});
