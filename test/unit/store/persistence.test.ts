import AsyncStorage from '@react-native-async-storage/async-storage';

import { EMPTY_SYSTEM, type SystemState } from '@/src/chemistry/system';
import { LAST_SYSTEM_KEY } from '@/src/storage/lastSystem';
import { addAtom, deleteAtom } from '@/src/store/edits';
import { undo } from '@/src/store/history';
import {
  EDIT_SAVE_DELAY_MS,
  RUN_SAVE_DELAY_MS,
  startPersistence,
  useAutosaveStore,
} from '@/src/store/persistence';
import { setPreferences, usePreferencesStore } from '@/src/store/preferences';
import { pauseRun, startRun } from '@/src/store/run';
import { dismissToast } from '@/src/store/toast';
import { getRunState, getSystem } from '@/src/store/workspace';
import { resetFaultyStorage, storageFaults } from '@/test/support/faultyStorage';
import { HeadlessApp } from '@/test/support/HeadlessApp';
import {
  AT_ORIGIN,
  getElements,
  getToastMessage,
  getUndoLabels,
  loadWater,
} from '@/test/support/workspaceStore';

let app: HeadlessApp;

function waitForAutosave(): Promise<void> {
  return jest.advanceTimersByTimeAsync(EDIT_SAVE_DELAY_MS);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await resetFaultyStorage();
  app = new HeadlessApp();
  await waitForAutosave();
});

afterEach(() => app.forceQuit());

it('restores an edited system in the paused state', async () => {
  const water = loadWater({ charge: 1, boxEnabled: true, speed: 'fast', note: 'Heat it.' });
  await waitForAutosave();

  await app.relaunch();

  expect(getSystem()).toEqual(water);
  expect(getRunState().status).toBe('paused');
});

it('restores the preferences', async () => {
  setPreferences({ colorMode: 'speed', atomScale: 2 });
  await waitForAutosave();

  await app.relaunch();

  expect(usePreferencesStore.getState()).toMatchObject({ colorMode: 'speed', atomScale: 2 });
});

it('saves at once when a run starts', async () => {
  const water = loadWater();
  startRun();

  await app.relaunch();

  expect(getSystem()).toEqual(water);
});

it('saves every few seconds of a run', async () => {
  loadWater();
  startRun();
  await jest.advanceTimersByTimeAsync(RUN_SAVE_DELAY_MS + 300);

  await app.relaunch();

  expect(getRunState().temperatureK).toBeGreaterThan(0);
});

it('saves at once on a pause', async () => {
  loadWater();
  startRun();
  await jest.advanceTimersByTimeAsync(500);
  pauseRun();
  const pausedSystem = getSystem();

  await app.relaunch();

  expect(getSystem()).toEqual(pausedSystem);
});

it('saves a pending edit on a flush', async () => {
  const water = loadWater();
  await app.persistence.flushSaves();

  await app.relaunch();

  expect(getSystem()).toEqual(water);
});

it('keeps an edit that precedes the restore', async () => {
  loadWater();
  await waitForAutosave();
  app.forceQuit();
  app = new HeadlessApp();

  addAtom('C', AT_ORIGIN);
  await waitForAutosave();

  expect(getElements()).toEqual(['C']);
});

it('leaves the history unchanged when it starts again after a render error', async () => {
  loadWater();
  await waitForAutosave();
  app.persistence.stop();

  app.persistence = startPersistence();
  await waitForAutosave();

  expect(getUndoLabels()).toEqual(['Load water']);
});

it('starts empty with a toast after a corrupt read', async () => {
  await AsyncStorage.setItem(LAST_SYSTEM_KEY, '{"version":1,"atoms":[');

  await app.relaunch();

  expect(getSystem()).toEqual(EMPTY_SYSTEM);
  expect(getToastMessage()).toBe('Your last structure could not be restored.');
});

describe('after a rejected read', () => {
  let storedSystem: SystemState;

  beforeEach(async () => {
    storedSystem = loadWater();
    await waitForAutosave();
    storageFaults.rejectsReads = true;
    await app.relaunch();
  });

  it('starts empty with a toast', () => {
    expect(getSystem()).toEqual(EMPTY_SYSTEM);
    expect(getToastMessage()).toBe('Your last structure could not be restored.');
  });

  it('reports an outage of autosave', () => {
    expect(useAutosaveStore.getState().outage?.failure).toBe('read');
  });

  it('restores the stored system on a retry', async () => {
    storageFaults.rejectsReads = false;

    await useAutosaveStore.getState().outage?.retrySave();

    expect(getSystem()).toEqual(storedSystem);
  });

  it('does not overwrite the unread system', async () => {
    addAtom('C', AT_ORIGIN);
    await waitForAutosave();

    storageFaults.rejectsReads = false;
    await app.relaunch();

    expect(getSystem()).toEqual(storedSystem);
  });

  it('makes the stored system reachable by undo once a read succeeds', async () => {
    storageFaults.rejectsReads = false;
    addAtom('C', AT_ORIGIN);
    await waitForAutosave();

    undo();
    undo();

    expect(getSystem()).toEqual(storedSystem);
  });
});

describe('a rejected write', () => {
  beforeEach(async () => {
    storageFaults.rejectsWrites = true;
    loadWater();
    await waitForAutosave();
  });

  it('shows a toast and keeps the system', () => {
    expect(getToastMessage()).toMatch(/could not be autosaved/);
    expect(getElements()).toEqual(['O', 'H', 'H']);
  });

  it('is reported once per outage', async () => {
    dismissToast();

    deleteAtom(0);
    await waitForAutosave();

    expect(getToastMessage()).toBeUndefined();
  });

  it('stays an outage when a retry fails', async () => {
    await useAutosaveStore.getState().outage?.retrySave();

    expect(useAutosaveStore.getState().outage?.failure).toBe('write');
  });

  it('stops being an outage once a later edit is written', async () => {
    storageFaults.rejectsWrites = false;

    deleteAtom(0);
    await waitForAutosave();

    expect(useAutosaveStore.getState().outage).toBeNull();
  });

  it('is retried on a flush', async () => {
    storageFaults.rejectsWrites = false;
    await app.persistence.flushSaves();

    await app.relaunch();

    expect(getElements()).toEqual(['O', 'H', 'H']);
  });
});
