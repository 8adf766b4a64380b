import fc from 'fast-check';

import { SEEDED } from '@/test/support/chemistry';
import { resetFaultyStorage } from '@/test/support/faultyStorage';
import { HeadlessApp } from '@/test/support/HeadlessApp';

import { ENVIRONMENT_COMMANDS, ORDERLY_RELAUNCH } from './environmentCommands';
import { createModel } from './model';
import { USER_COMMANDS } from './userCommands';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

const SEQUENCE_COUNT = 30;
const MAX_COMMAND_COUNT = 200;

it('agrees with its model under random edits, runs, storage faults and terminations', async () => {
  jest.useFakeTimers();
  const commandSequences = fc.commands([...USER_COMMANDS, ...ENVIRONMENT_COMMANDS], {
    maxCommands: MAX_COMMAND_COUNT,
    size: 'max',
  });

  const property = fc.asyncProperty(commandSequences, async commands => {
    await resetFaultyStorage();
    const app = new HeadlessApp();
    try {
      await fc.asyncModelRun(
        () => ({ model: createModel(), real: app }),
        [...commands, ORDERLY_RELAUNCH]
      );
    } finally {
      app.forceQuit();
    }
  });

  await fc.assert(property, { ...SEEDED, numRuns: SEQUENCE_COUNT });
});
