import fc from 'fast-check';

import { pauseRun } from '@/src/store/run';
import { getRunState, getSystem, isSimulating } from '@/src/store/workspace';
import { storageFaults } from '@/test/support/faultyStorage';
import type { HeadlessApp } from '@/test/support/HeadlessApp';

import { defineCommand, getDisplayedSystem, type Command, type Model } from './model';
import { assertSavedSystems } from './savedCommands';

/** Only a simulation that is in progress may move the atoms and the walls. */
async function advanceTime(model: Model, durationMs: number): Promise<void> {
  const wasSimulating = isSimulating(getRunState().status);
  await jest.advanceTimersByTimeAsync(durationMs);
  if (wasSimulating) {
    const { atoms, boxLength } = getDisplayedSystem();
    model.system = { ...model.system, atoms, boxLength };
  }
}

async function moveToBackground(app: HeadlessApp): Promise<void> {
  pauseRun();
  await app.persistence.flushSaves();
}

async function relaunchApp(model: Model, app: HeadlessApp): Promise<void> {
  await app.relaunch();
  Object.assign(model, { undoStack: [], redoStack: [], savedSystems: model.writtenSystems });
}

/** A force-quit may lose the last moments of work, so the model adopts what was restored. */
async function forceQuitAndRelaunch(model: Model, app: HeadlessApp): Promise<void> {
  await relaunchApp(model, app);
  model.system = getSystem();
}

/** Until the user edits, a read that succeeds late restores the stored system. */
async function repairStorage(model: Model, app: HeadlessApp): Promise<void> {
  Object.assign(storageFaults, { rejectsReads: false, rejectsWrites: false });
  if (model.undoStack.length + model.redoStack.length === 0) {
    await app.persistence.flushSaves();
    model.system = getSystem();
  }
}

/** With working storage, a relaunch loses neither the system nor a saved structure. */
export const ORDERLY_RELAUNCH = defineCommand('orderlyRelaunch', async (model, app) => {
  await repairStorage(model, app);
  await moveToBackground(app);
  await relaunchApp(model, app);
  await assertSavedSystems(model);
});

function generateTimeAdvances(maxDurationMs: number): fc.Arbitrary<Command> {
  return fc
    .integer({ min: 1, max: maxDurationMs })
    .map(durationMs =>
      defineCommand(`advanceTime(${durationMs})`, model => advanceTime(model, durationMs))
    );
}

export const ENVIRONMENT_COMMANDS: fc.Arbitrary<Command>[] = [
  // These span a frame in flight, a readout interval and an autosave interval.
  ...[40, 400, 2500].map(generateTimeAdvances),
  fc.constant(defineCommand('moveToBackground', (_model, app) => moveToBackground(app))),
  fc.constantFrom('rejectsReads', 'rejectsWrites').map(fault =>
    defineCommand(fault, () => {
      storageFaults[fault] = true;
    })
  ),
  fc.constantFrom(
    defineCommand('repairStorage', repairStorage),
    defineCommand('forceQuitAndRelaunch', forceQuitAndRelaunch),
    ORDERLY_RELAUNCH
  ),
  fc.integer({ min: 1, max: 4 }).map(terminationCount =>
    defineCommand(`terminateEngine(${terminationCount})`, (_model, app) => {
      for (let count = 0; count < terminationCount; count++) {
        app.engine.transport.terminate();
      }
    })
  ),
  fc.constant(defineCommand('retryEngine', (_model, app) => app.engine.client.retry())),
  fc.constant(
    defineCommand('returnNaN', async (model, app) => {
      app.engine.potential.returnsNaN = true;
      await advanceTime(model, 20);
      app.engine.potential.returnsNaN = false;
    })
  ),
];
