// The fixtures are what released versions left on users' devices. Never edit them: add a directory
// for a new version.

import AsyncStorage from '@react-native-async-storage/async-storage';

import { findLibraryEntry } from '@/src/chemistry/library';
import { restoreSavedStructures, useSavedStore } from '@/src/features/saved/savedStore';
import { parseSavedSetup } from '@/src/features/saved/savedSetup';
import { createLastSystemRecord } from '@/src/storage/lastSystem';
import { createPreferencesRecord } from '@/src/storage/preferences';
import { createSavedStructureList } from '@/src/storage/savedStructures';
import { usePreferencesStore } from '@/src/store/preferences';
import { getSystem } from '@/src/store/workspace';
import lastSystemV1 from '@/test/fixtures/storage/v1/lastSystem.json';
import preferencesV1 from '@/test/fixtures/storage/v1/preferences.json';
import savedStructuresV1 from '@/test/fixtures/storage/v1/savedStructures.json';
import lastSystemV2 from '@/test/fixtures/storage/v2/lastSystem.json';
import preferencesV2 from '@/test/fixtures/storage/v2/preferences.json';
import savedStructuresV2 from '@/test/fixtures/storage/v2/savedStructures.json';
import { HeadlessApp } from '@/test/support/HeadlessApp';
import { getToastMessage } from '@/test/support/workspaceStore';

const VERSION_1_RECORDS = {
  lastSystem: lastSystemV1,
  preferences: preferencesV1,
  savedStructures: savedStructuresV1,
};
const VERSION_2_RECORDS = {
  lastSystem: lastSystemV2,
  preferences: preferencesV2,
  savedStructures: savedStructuresV2,
};

function omitVersion({ version, ...record }: { version: number }): object {
  return record;
}

/** Launches the app on `records`, by storage key, before each test. Returns a getter of the app. */
function setUpLaunch(records: Record<string, object>): () => HeadlessApp {
  let app: HeadlessApp;
  beforeEach(async () => {
    jest.useFakeTimers();
    await AsyncStorage.multiSet(
      Object.entries(records).map(([key, record]) => [key, JSON.stringify(record)])
    );
    app = new HeadlessApp();
    await restoreSavedStructures();
    await jest.advanceTimersByTimeAsync(0);
  });
  afterEach(() => app.forceQuit());
  return () => app;
}

describe.each([
  [1, VERSION_1_RECORDS],
  [2, VERSION_2_RECORDS],
])('a launch with the records of version %i', (_version, records) => {
  const { lastSystem, savedStructures } = records;
  const getApp = setUpLaunch(records);

  it('restores every field of the system', () => {
    expect(getSystem()).toMatchObject(omitVersion(lastSystem));
  });

  it('lists every field of every saved structure', () => {
    expect(useSavedStore.getState().structures).toMatchObject(savedStructures.map(omitVersion));
  });

  it('loads the atoms and settings of a saved structure', () => {
    expect(parseSavedSetup(useSavedStore.getState().structures[0])).toMatchObject({
      structure: {
        elements: ['O', 'H'],
        positions: Float64Array.of(0.012346, -0.25, 0, 0.976543, -0.25, 0.1),
      },
      charge: -1,
      boxEnabled: true,
      boxLength: 12.5,
      targetTemperature: 1200,
    });
  });

  it('restores the same state once it has been saved in the current version', async () => {
    const state = [getSystem(), usePreferencesStore.getState()];
    await getApp().persistence.flushSaves();

    await getApp().relaunch();

    expect([getSystem(), usePreferencesStore.getState()]).toEqual(state);
  });

  it('reports no damage', () => {
    expect(getToastMessage()).toBeUndefined();
  });
});

describe('the preferences of version 1', () => {
  setUpLaunch(VERSION_1_RECORDS);

  it('keep every view option', () => {
    const { speed, isInsulated, ...viewOptions } = preferencesV1;

    expect(usePreferencesStore.getState()).toMatchObject(omitVersion(viewOptions));
  });

  it('give their speed and Insulated to the system', () => {
    expect(getSystem()).toMatchObject({ speed: 'fast', isInsulated: true });
  });
});

describe('the records of version 2', () => {
  const getApp = setUpLaunch(VERSION_2_RECORDS);

  it('keep every preference', () => {
    expect(usePreferencesStore.getState()).toMatchObject(omitVersion(preferencesV2));
  });

  it('name recent molecules that the library has', () => {
    expect(preferencesV2.recentMolecules.map(findLibraryEntry)).not.toContain(undefined);
  });

  it('load the options of a saved structure', () => {
    const { isInsulated, speed, note } = savedStructuresV2[0];

    const setup = parseSavedSetup(useSavedStore.getState().structures[0]);

    expect(setup).toMatchObject({ isInsulated, speed, note });
  });

  // A new format version fails this test until it has fixtures of its own, and the test moves there.
  it('are what the app writes', async () => {
    await AsyncStorage.clear();

    await getApp().persistence.flushSaves();
    const savedList = createSavedStructureList();
    await savedList.read();
    await savedList.write(useSavedStore.getState().structures);

    for (const [key, record] of Object.entries(VERSION_2_RECORDS)) {
      expect(JSON.parse((await AsyncStorage.getItem(key)) ?? 'null')).toMatchObject(record);
    }
  });
});

describe('the speed and Insulated of version 1, after the preferences have been rewritten', () => {
  beforeEach(async () => {
    await AsyncStorage.clear();
    await AsyncStorage.setItem('preferences', JSON.stringify(preferencesV1));
    const record = createPreferencesRecord();
    await record.write((await record.read()).value);
  });

  it('reach a last system that is read later', async () => {
    await AsyncStorage.setItem('lastSystem', JSON.stringify(lastSystemV1));

    const { value } = await createLastSystemRecord().read();

    expect(value).toMatchObject({ speed: 'fast', isInsulated: true });
  });

  it('reach the empty system when none is stored', async () => {
    const { value } = await createLastSystemRecord().read();

    expect(value).toMatchObject({ atoms: [], speed: 'fast', isInsulated: true });
  });
});
