import fc from 'fast-check';

import {
  restoreSavedStructures,
  saveStructure,
  useSavedStore,
} from '@/src/features/saved/savedStore';
import { pauseRun } from '@/src/store/run';
import { getRunState, getSystem, isSimulating } from '@/src/store/workspace';
import { storageFaults } from '@/test/support/faultyStorage';
import type { HeadlessApp } from '@/test/support/HeadlessApp';

import { defineCommand, getDisplayedSystem, type Command, type Model } from './model';

/** Only a simulation that is in progress may move the atoms. */
async function advanceTime(model: Model, durationMs: number): Promise<void> {
  const wasSimulating = isSimulating(getRunState().status);
  await jest.advanceTimersByTimeAsync(durationMs);
  if (wasSimulating) {
    model.system = { ...model.system, atoms: getDisplayedSystem().atoms };
  }
}

async function moveToBackground(app: HeadlessApp): Promise<void> {
  pauseRun();
  await app.persistence.flushSaves();
}

async function saveCurrentStructure(model: Model): Promise<void> {
  const name = `Structure ${model.savedNames.length}`;
  const result = await saveStructure(name, getSystem());
  if (result.ok && !useSavedStore.getState().hasUnwrittenChanges) {
    model.savedNames.push(name);
  }
}

/** A force-quit may lose the last moments of work, so the model adopts what was restored. */
async function forceQuitAndRelaunch(model: Model, app: HeadlessApp): Promise<void> {
  await app.relaunch();
  Object.assign(model, { system: getSystem(), undoStack: [], redoStack: [] });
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
  await app.relaunch();
  await restoreSavedStructures();
  Object.assign(model, { undoStack: [], redoStack: [] });

  const names = useSavedStore.getState().structures.map(structure => structure.name);
  expect(names).toEqual(expect.arrayContaining(model.savedNames));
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
  fc.constant(
    defineCommand('saveStructure', saveCurrentStructure, model => model.system.atoms.length > 0)
  ),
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
