import { act, screen } from '@testing-library/react-native';

import { createSetup } from '@/src/chemistry/system';
import { loadSetup } from '@/src/store/history';
import { EDIT_SAVE_DELAY_MS } from '@/src/store/persistence';
import { resetFaultyStorage, storageFaults } from '@/test/support/faultyStorage';
import { advanceTime, pressAndFlush, setWindowSize } from '@/test/support/render';
import { WATER } from '@/test/support/simulation';
import { renderWorkspace } from '@/test/support/workspaceScreen';

const NOTE = 'Heat it until a bond breaks.';

function openLesson() {
  act(() => loadSetup(createSetup(WATER, { note: NOTE }), 'Load lesson'));
  return advanceTime(EDIT_SAVE_DELAY_MS);
}

beforeEach(async () => {
  await resetFaultyStorage();
  await renderWorkspace();
});

describe('a dismissed note', () => {
  beforeEach(async () => {
    await openLesson();
    await pressAndFlush('Dismiss');
  });

  it('is hidden until its chip is pressed', async () => {
    expect(screen.queryByText(NOTE)).toBeNull();

    await pressAndFlush('Show note');

    expect(screen.getByText(NOTE)).toBeVisible();
  });

  it('is shown when the set-up is opened again', async () => {
    await openLesson();

    expect(screen.getByText(NOTE)).toBeVisible();
  });
});

it.each([
  ['dismisses the note on a short phone', 640, false],
  ['keeps the note on a tall phone', 844, true],
])('Run MD %s', async (_name, windowHeight, isNoteVisible) => {
  act(() => setWindowSize(390, windowHeight));
  await openLesson();

  await pressAndFlush('Run MD');

  expect(screen.queryByText(NOTE) !== null).toBe(isNoteVisible);
});

it('hides the note only while a sheet covers part of the 3D view', async () => {
  act(() => setWindowSize(390, 844));
  await openLesson();

  await pressAndFlush('View options');
  expect(screen.queryByText(NOTE)).toBeNull();

  await pressAndFlush('Close');
  expect(screen.getByText(NOTE)).toBeVisible();
});

it('warns of a failing autosave until a retry succeeds', async () => {
  storageFaults.rejectsWrites = true;
  await openLesson();
  await pressAndFlush('Not autosaved');

  storageFaults.rejectsWrites = false;
  await pressAndFlush('Retry');

  expect(screen.queryByText('Not autosaved')).toBeNull();
});
