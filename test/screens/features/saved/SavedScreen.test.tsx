import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { createSetup } from '@/src/chemistry/system';
import { formatSetupXyz, parseTrustedXyz } from '@/src/chemistry/xyz';
import { SavedScreen } from '@/src/features/saved/components/SavedScreen';
import { createSavedStructureList, SAVED_STRUCTURES_KEY } from '@/src/storage/savedStructures';
import { MAX_VALUE_BYTES } from '@/src/storage/storedValue';
import { loadSystem, undo } from '@/src/store/history';
import { getSystem } from '@/src/store/workspace';
import { buildSavedStructure, serializeSavedStructures } from '@/test/fixtures/savedStructures';
import { buildSystem } from '@/test/support/chemistry';
import { advanceTime, pressAndFlush, renderScreen } from '@/test/support/render';

const SETTINGS = { charge: -1, boxEnabled: true, boxLength: 12, targetTemperature: 800 };
const chloride = buildSystem([['Cl', 1, 2, 3]], SETTINGS);
const lesson = buildSavedStructure('Lesson 1', SETTINGS);
const storageError = new Error('database or disk is full');

async function storeStructures(structures = [lesson]) {
  await AsyncStorage.setItem(SAVED_STRUCTURES_KEY, serializeSavedStructures(structures));
}

async function readStoredStructures() {
  return (await createSavedStructureList().read()).value;
}

async function readStoredNames() {
  return (await readStoredStructures()).map(saved => saved.name);
}

function openSaved(system = chloride) {
  loadSystem(system, 'Set up');
  return renderScreen(<SavedScreen />);
}

function typeNote(note: string) {
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), note);
}

async function selectMenuAction(action: string) {
  await pressAndFlush('Options for Lesson 1');
  await pressAndFlush(action);
}

async function saveCurrent(name: string, note = '') {
  await pressAndFlush('Save current');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  typeNote(note);
  await pressAndFlush('Save');
}

describe('the list', () => {
  it('shows a skeleton until the storage read resolves', async () => {
    jest
      .mocked(AsyncStorage.getItem)
      .mockImplementationOnce(() => new Promise(resolve => setTimeout(() => resolve(null), 1000)));

    await openSaved();
    expect(screen.getByLabelText('Loading saved structures')).toBeOnTheScreen();

    await advanceTime(1000);
    expect(screen.getByText('No saved structures yet.')).toBeOnTheScreen();
  });

  it('shows name, atom count and date, newest first', async () => {
    const newer = buildSavedStructure('Lesson 2', { createdAt: new Date().toISOString() });
    await storeStructures([lesson, newer]);

    await openSaved();

    expect(screen.getAllByLabelText(/^Load /).map(card => card.props.accessibilityLabel)).toEqual([
      'Load Lesson 2, 3 atoms, Today',
      expect.stringMatching(/^Load Lesson 1, 3 atoms, \d Mar 2025$/),
    ]);
  });

  it('filters a long list by name', async () => {
    await storeStructures([...'ABCDEFGH'].map(letter => buildSavedStructure(`Class ${letter}`)));
    await openSaved();

    fireEvent.changeText(screen.getByLabelText('Search saved'), 'class g');

    expect(screen.getByText(/^Class /)).toHaveTextContent('Class G');
  });
});

describe('Save current', () => {
  it('stores the atoms and settings under the trimmed name', async () => {
    await openSaved();

    await saveCurrent('  Chloride ');

    expect(screen.getByText('1 atom · Today')).toBeOnTheScreen();
    expect(await readStoredStructures()).toMatchObject([
      { name: 'Chloride', xyz: '1\nCl charge=-1\nCl 1.000000 2.000000 3.000000\n', ...SETTINGS },
    ]);
  });

  it.each([
    ['Enter a name.', ' '],
    ['Use at most 40 characters.', 'a'.repeat(41)],
  ])('refuses an invalid name with "%s"', async (message, name) => {
    await openSaved();

    await saveCurrent(name);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await readStoredNames()).toEqual([]);
  });

  it('stores the speed, Insulated and the note', async () => {
    await openSaved({ ...chloride, speed: 'slow', isInsulated: true });

    await saveCurrent('Chloride', 'Add water.');

    expect(await readStoredStructures()).toMatchObject([
      { speed: 'slow', isInsulated: true, note: 'Add water.' },
    ]);
  });

  it('refuses a note that is too long', async () => {
    await openSaved();

    await saveCurrent('Chloride', 'a'.repeat(501));

    expect(screen.getByText('Use at most 500 characters.')).toBeOnTheScreen();
  });

  it('asks before it discards a typed note', async () => {
    await openSaved();
    await pressAndFlush('Save current');
    typeNote('Add water.');

    await pressAndFlush('Cancel');

    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  });

  it('updates the structure that has the name, after a confirmation', async () => {
    await storeStructures();
    await openSaved();
    await saveCurrent('lesson 1');

    await pressAndFlush('Update');

    expect(await readStoredStructures()).toMatchObject([
      { id: lesson.id, xyz: expect.stringContaining('Cl') },
    ]);
  });

  it('keeps the typed text when the update is declined', async () => {
    await storeStructures();
    await openSaved();
    await saveCurrent('Lesson 1', 'Add water.');

    await pressAndFlush('Cancel');

    expect(screen.getByDisplayValue('Add water.')).toBeOnTheScreen();
    expect(await readStoredStructures()).toEqual([lesson]);
  });

  it('saves once on a double tap', async () => {
    await openSaved();
    await pressAndFlush('Save current');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Chloride');

    fireEvent.press(screen.getByLabelText('Save'));
    await pressAndFlush('Save');

    expect(await readStoredNames()).toEqual(['Chloride']);
  });

  it('explains that an empty Workspace cannot be saved', async () => {
    await openSaved(buildSystem([]));

    await pressAndFlush('Save current');

    expect(screen.getByText(/Nothing to save yet/)).toBeOnTheScreen();
  });
});

describe('a saved structure', () => {
  beforeEach(() => storeStructures());

  it('loads into the Workspace with its settings', async () => {
    const { getPathname } = await openSaved(buildSystem([]));

    await pressAndFlush(/^Load Lesson 1/);

    expect(getSystem()).toMatchObject({
      atoms: [{ element: 'O' }, { y: 0.757 }, { y: -0.757 }],
      ...SETTINGS,
    });
    expect(getPathname()).toBe('/');
  });

  it.each([
    ['Replace', 3],
    ['Cancel', 1],
  ])('follows the answer "%s" when the Workspace has atoms', async (answer, expectedAtomCount) => {
    await openSaved();
    await pressAndFlush(/^Load Lesson 1/);

    await pressAndFlush(answer);

    expect(getSystem().atoms).toHaveLength(expectedAtomCount);
  });

  it('loads as one undo step', async () => {
    await openSaved();
    await selectMenuAction('Load');
    await pressAndFlush('Replace');

    act(undo);

    expect(getSystem()).toEqual(chloride);
  });

  it('leaves the Workspace unchanged when its atoms are malformed', async () => {
    await storeStructures([{ ...lesson, xyz: '1\n\nH 0 0' }]);
    await openSaved();

    await pressAndFlush(/^Load Lesson 1/);

    expect(screen.getByText('“Lesson 1” is damaged and can’t be loaded')).toBeOnTheScreen();
    expect(getSystem()).toEqual(chloride);
  });

  it('can be updated from the Workspace', async () => {
    await openSaved();
    await selectMenuAction('Update from Workspace');

    await pressAndFlush('Update');

    expect(screen.getByLabelText(/^Load Lesson 1, 1 atom/)).toBeOnTheScreen();
  });

  it('can be given a note', async () => {
    await openSaved();
    await selectMenuAction('Add a note');

    typeNote('Heat it.');
    await pressAndFlush('Save');

    expect(await readStoredStructures()).toMatchObject([{ xyz: lesson.xyz, note: 'Heat it.' }]);
  });

  it('asks before the back button discards a typed note', async () => {
    await openSaved();
    await selectMenuAction('Add a note');
    typeNote('Heat it.');

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  });

  it('cannot take the name of another', async () => {
    await storeStructures([lesson, buildSavedStructure('Lesson 2')]);
    await openSaved();
    await selectMenuAction('Rename');

    fireEvent.changeText(screen.getByLabelText('Name'), 'Lesson 2');
    await pressAndFlush('Rename');

    expect(screen.getByText('Another structure already has this name.')).toBeOnTheScreen();
  });

  it('can be renamed', async () => {
    await openSaved();
    await selectMenuAction('Rename');

    fireEvent.changeText(screen.getByDisplayValue('Lesson 1'), 'Water');
    await pressAndFlush('Rename');

    expect(screen.getByText('Water')).toBeOnTheScreen();
    expect(await readStoredNames()).toEqual(['Water']);
  });

  it.each([
    ['Delete', []],
    ['Cancel', ['Lesson 1']],
  ])('follows the answer "%s" to the delete confirmation', async (answer, expectedNames) => {
    await openSaved();
    await selectMenuAction('Delete');

    await pressAndFlush(answer);

    expect(await readStoredNames()).toEqual(expectedNames);
  });
});

describe('Share', () => {
  async function shareWithNote(note: string) {
    await selectMenuAction('Share');
    typeNote(note);
    await pressAndFlush('Share');
  }

  beforeEach(() => storeStructures());

  it('offers the saved set-up with the typed note as a file', async () => {
    const { services } = await openSaved();

    await shareWithNote('Heat it.');

    const expectedSetup = createSetup(parseTrustedXyz(lesson.xyz), {
      ...SETTINGS,
      note: 'Heat it.',
    });
    expect(services.files.shareTextFile).toHaveBeenCalledWith(
      'bondfire-setup.xyz',
      formatSetupXyz(expectedSetup)
    );
  });

  it('keeps the note in the saved structure', async () => {
    await openSaved();

    await shareWithNote('Heat it.');

    expect(await readStoredStructures()).toMatchObject([{ note: 'Heat it.' }]);
  });

  it('keeps the dialog open with the cause when it fails', async () => {
    const { services } = await openSaved();
    jest.mocked(services.files.shareTextFile).mockRejectedValueOnce(storageError);

    await shareWithNote('Heat it.');

    expect(screen.getByText(/Couldn’t share the file/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Heat it.')).toBeOnTheScreen();
  });
});

describe('a rejected read', () => {
  beforeEach(async () => {
    await storeStructures();
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(storageError);
  });

  it('shows a toast, and does not claim that nothing is saved', async () => {
    await openSaved();

    expect(screen.getByText('Couldn’t read your saved structures')).toBeOnTheScreen();
    expect(screen.queryByText('No saved structures yet.')).toBeNull();
  });

  it('can be retried', async () => {
    await openSaved();

    await pressAndFlush('Retry');

    expect(screen.getByText('Lesson 1')).toBeOnTheScreen();
  });

  it('is repeated before a save, which keeps the earlier structures', async () => {
    await openSaved();

    await saveCurrent('Chloride');

    expect(await readStoredNames()).toEqual(['Chloride', 'Lesson 1']);
  });

  it('refuses a save while the read keeps failing', async () => {
    await openSaved();
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(storageError);

    await saveCurrent('Chloride');

    expect(screen.getByText(/so nothing was changed/)).toBeOnTheScreen();
    expect(await readStoredNames()).toEqual(['Lesson 1']);
  });
});

describe('a rejected write', () => {
  async function saveWithRejectedWrite() {
    await openSaved();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(storageError);
    await saveCurrent('Chloride');
  }

  it('shows a toast and keeps the structure in the list', async () => {
    await saveWithRejectedWrite();

    expect(screen.getByText('Couldn’t write to this device’s storage')).toBeOnTheScreen();
    expect(screen.getByText('Chloride')).toBeOnTheScreen();
  });

  it('can be retried', async () => {
    await saveWithRejectedWrite();

    await pressAndFlush('Retry');

    expect(await readStoredNames()).toEqual(['Chloride']);
    expect(screen.queryByText('Retry')).toBeNull();
  });
});

it('lists the valid records of a corrupt list, with a toast', async () => {
  await storeStructures([lesson, buildSavedStructure('Invalid', { charge: 99 })]);

  await openSaved();

  expect(screen.getByText(/Some saved structures were damaged/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Load /)).toHaveTextContent(/Lesson 1/);
});

it('keeps its notice after a Retry while a corrupt list cannot be backed up', async () => {
  await AsyncStorage.setItem(SAVED_STRUCTURES_KEY, `${serializeSavedStructures([lesson])}]`);
  jest
    .mocked(AsyncStorage.setItem)
    .mockRejectedValueOnce(storageError)
    .mockRejectedValueOnce(storageError);
  await openSaved();

  await pressAndFlush('Retry');

  expect(screen.getByText('Nothing can be saved right now')).toBeOnTheScreen();
});

it('refuses a save that would exceed the size limit', async () => {
  const freeBytes = MAX_VALUE_BYTES - serializeSavedStructures([lesson]).length;
  await storeStructures([{ ...lesson, xyz: lesson.xyz + ' '.repeat(freeBytes) }]);
  await openSaved();

  await saveCurrent('Chloride');

  expect(screen.getByText(/no room for more saved structures/)).toBeOnTheScreen();
  expect(await readStoredNames()).toEqual(['Lesson 1']);
});
