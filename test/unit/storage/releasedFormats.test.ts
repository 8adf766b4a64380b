// The fixtures are what released versions left on users' devices. Never edit them: add a directory
// for a new version.

import AsyncStorage from '@react-native-async-storage/async-storage';

import { restoreSavedStructures, useSavedStore } from '@/src/features/saved/savedStore';
import { parseSavedSetup } from '@/src/features/saved/savedSetup';
import { createLastSystemRecord } from '@/src/storage/lastSystem';
import { createPreferencesRecord } from '@/src/storage/preferences';
import { usePreferencesStore } from '@/src/store/preferences';
import { getSystem } from '@/src/store/workspace';
import lastSystem from '@/test/fixtures/storage/v1/lastSystem.json';
import preferences from '@/test/fixtures/storage/v1/preferences.json';
import savedStructures from '@/test/fixtures/storage/v1/savedStructures.json';
import { HeadlessApp } from '@/test/support/HeadlessApp';
import { getToastMessage } from '@/test/support/workspaceStore';

function omitVersion({ version, ...record }: { version: number }): object {
  return record;
}

describe('a launch with the records of version 1', () => {
  let app: HeadlessApp;

  beforeEach(async () => {
    jest.useFakeTimers();
    await AsyncStorage.multiSet([
      ['lastSystem', JSON.stringify(lastSystem)],
      ['preferences', JSON.stringify(preferences)],
      ['savedStructures', JSON.stringify(savedStructures)],
    ]);
    app = new HeadlessApp();
    await restoreSavedStructures();
    await jest.advanceTimersByTimeAsync(0);
  });

  afterEach(() => app.forceQuit());

  it('restores every field of the system', () => {
    expect(getSystem()).toMatchObject(omitVersion(lastSystem));
  });

  it('restores every view option', () => {
    const { speed, isInsulated, ...viewOptions } = preferences;

    expect(usePreferencesStore.getState()).toMatchObject(omitVersion(viewOptions));
  });

  it('moves the speed and Insulated from the preferences to the system', () => {
    expect(getSystem()).toMatchObject({ speed: 'fast', isInsulated: true });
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
    await app.persistence.flushSaves();

    await app.relaunch();

    expect([getSystem(), usePreferencesStore.getState()]).toEqual(state);
  });

  it('reports no damage', () => {
    expect(getToastMessage()).toBeUndefined();
  });
});

describe('the speed and Insulated of version 1, after the preferences have been rewritten', () => {
  beforeEach(async () => {
    await AsyncStorage.clear();
    await AsyncStorage.setItem('preferences', JSON.stringify(preferences));
    const record = createPreferencesRecord();
    await record.write((await record.read()).value);
  });

  it('reach a last system that is read later', async () => {
    await AsyncStorage.setItem('lastSystem', JSON.stringify(lastSystem));

    const { value } = await createLastSystemRecord().read();

    expect(value).toMatchObject({ speed: 'fast', isInsulated: true });
  });

  it('reach the empty system when none is stored', async () => {
    const { value } = await createLastSystemRecord().read();

    expect(value).toMatchObject({ atoms: [], speed: 'fast', isInsulated: true });
  });
});
