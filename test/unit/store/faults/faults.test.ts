import fc from 'fast-check';

import { SEEDED } from '@/test/support/chemistry';
import { resetFaultyStorage } from '@/test/support/faultyStorage';
import { HeadlessApp } from '@/test/support/HeadlessApp';

import { EDIT_COMMANDS } from './editCommands';
import { ENVIRONMENT_COMMANDS, ORDERLY_RELAUNCH } from './environmentCommands';
import { createModel } from './model';
import { RUN_COMMANDS } from './runCommands';
import { SAVED_COMMANDS } from './savedCommands';

const COMMANDS = [...EDIT_COMMANDS, ...RUN_COMMANDS, ...SAVED_COMMANDS, ...ENVIRONMENT_COMMANDS];
const SEQUENCE_COUNT = 60;
const MAX_SEQUENCE_LENGTH = 200;

/** Guards against preconditions that skip most of the generated commands. */
const MIN_EXECUTED_COMMAND_COUNT = 4000;

it('agrees with its model under random edits, runs, storage faults and terminations', async () => {
  jest.useFakeTimers();
  const commandSequences = fc.commands(COMMANDS, {
    maxCommands: MAX_SEQUENCE_LENGTH,
    size: 'max',
  });
  let executedCommandCount = 0;

  const property = fc.asyncProperty(commandSequences, async commands => {
    await resetFaultyStorage();
    const app = new HeadlessApp();
    const model = createModel();
    try {
      await fc.asyncModelRun(() => ({ model, real: app }), [...commands, ORDERLY_RELAUNCH]);
    } finally {
      app.forceQuit();
    }
    executedCommandCount += model.executedCommandCount;
  });

  await fc.assert(property, { ...SEEDED, numRuns: SEQUENCE_COUNT });
  expect(executedCommandCount).toBeGreaterThan(MIN_EXECUTED_COMMAND_COUNT);
});
