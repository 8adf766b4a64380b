import { act, fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';

import { createStructure } from '@/src/chemistry/structure';
import { createSystem, EMPTY_SYSTEM, extractSetup, type SystemState } from '@/src/chemistry/system';
import { formatSetupXyz, formatXyz, parseTrustedXyz } from '@/src/chemistry/xyz';
import type { PickedFile } from '@/src/context/services';
import { XyzSheet } from '@/src/features/xyz/components/XyzSheet';
import { loadSystem, undo } from '@/src/store/history';
import { setPreferences, usePreferencesStore } from '@/src/store/preferences';
import { getSystem } from '@/src/store/workspace';
import {
  COUNT_MISMATCH_XYZ,
  HEADERLESS_XYZ,
  HYDROXIDE_XYZ,
  WATER_XYZ,
  XENON_XYZ,
} from '@/test/fixtures/xyz';
import { buildSystem, createLatticeRows } from '@/test/support/chemistry';
import { pressAndFlush, renderRoutes } from '@/test/support/render';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

const water = createSystem(parseTrustedXyz(WATER_XYZ));
const WATER_OUTPUT = formatSetupXyz(extractSetup(water));

async function openSheet(system: SystemState = EMPTY_SYSTEM) {
  loadSystem(system, 'Set up');
  const rendered = await renderRoutes({ index: () => null, xyz: XyzSheet });
  await act(async () => router.push('/xyz'));
  return rendered;
}

async function typeXyz(text: string, system?: SystemState) {
  const rendered = await openSheet(system);
  fireEvent.press(screen.getByRole('radio', { name: 'Paste' }));
  fireEvent.changeText(screen.getByLabelText('XYZ text'), text);
  return rendered;
}

describe('Show', () => {
  it('lists the current structure', async () => {
    await openSheet(water);

    expect(screen.getByText('H 0.000000 -0.757000 -0.469000')).toBeOnTheScreen();
  });

  it('copies the text', async () => {
    jest.mocked(setStringAsync).mockResolvedValueOnce(true);
    await openSheet(water);

    await pressAndFlush('Copy');

    expect(setStringAsync).toHaveBeenLastCalledWith(WATER_OUTPUT);
    expect(screen.getByText('XYZ copied')).toBeOnTheScreen();
  });

  it('reports a failed copy', async () => {
    jest.mocked(setStringAsync).mockRejectedValueOnce(new Error('clipboard is unavailable'));
    await openSheet(water);

    await pressAndFlush('Copy');

    expect(screen.getByText(/Couldn’t copy/)).toBeOnTheScreen();
  });

  it('shares a file whose name does not depend on a pasted comment', async () => {
    const { services } = await typeXyz(WATER_XYZ.replace('water', '../../notes'));
    await pressAndFlush('Replace');
    act(() => router.push('/xyz'));

    await pressAndFlush('Share');

    expect(services.files.shareTextFile).toHaveBeenCalledWith(
      'bondfire-structure.xyz',
      WATER_OUTPUT
    );
  });

  it('leads to Paste when there are no atoms', async () => {
    await openSheet();
    await pressAndFlush('Show');

    await pressAndFlush('Paste coordinates');

    expect(screen.getByLabelText('XYZ text')).toBeOnTheScreen();
  });
});

describe('validation', () => {
  it.each([
    ['Line 1: count mismatch, says 4 atoms but lists 3', COUNT_MISMATCH_XYZ],
    ['Line 4: unknown element “Xe”', XENON_XYZ],
  ])('shows "%s" and disables both actions', async (message, text) => {
    await typeXyz(text);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Replace')).toBeDisabled();
    expect(screen.getByLabelText('Append')).toBeDisabled();
  });

  it('lists further errors on request', async () => {
    await typeXyz(`5\n\n${'Xe 0 0 0\n'.repeat(5)}`);

    await pressAndFlush('Show 4 more');

    expect(screen.getAllByText(/unknown element/)).toHaveLength(5);
  });

  it('moves the cursor to the line of an error on request', async () => {
    await typeXyz('1\n\nXe 0 0 0\n');

    await pressAndFlush('Go to line 3');

    expect(screen.getByLabelText('XYZ text')).toHaveProp('selection', { start: 11, end: 11 });
  });

  it('adds a missing header on request', async () => {
    await typeXyz(HEADERLESS_XYZ);

    await pressAndFlush('Add header');

    expect(screen.getByText('H₂O')).toBeOnTheScreen();
  });

  it('says that only the first frame is loaded', async () => {
    await typeXyz(WATER_XYZ.repeat(2));

    expect(screen.getByText('Loads the first of 2 frames')).toBeOnTheScreen();
  });

  it('keeps the text when the sheet is closed and opened again', async () => {
    await typeXyz(XENON_XYZ);

    act(() => router.back());
    act(() => router.push('/xyz'));

    expect(screen.getByLabelText('XYZ text')).toHaveProp('value', XENON_XYZ);
  });
});

describe('Replace', () => {
  it('applies the atoms and the charge', async () => {
    await typeXyz(HYDROXIDE_XYZ, water);

    await pressAndFlush('Replace');

    expect(getSystem()).toMatchObject({ atoms: [{ element: 'O' }, { x: 0.97 }], charge: -1 });
  });

  it('returns to the Workspace', async () => {
    const { getPathname } = await typeXyz(HYDROXIDE_XYZ, water);

    await pressAndFlush('Replace');

    expect(getPathname()).toBe('/');
  });

  it('is one undo step', async () => {
    await typeXyz(HYDROXIDE_XYZ, water);
    await pressAndFlush('Replace');

    act(undo);

    expect(getSystem()).toEqual(water);
  });

  it('applies a shared set-up', async () => {
    const settings = {
      boxEnabled: true,
      boxLength: 12,
      isInsulated: true,
      note: 'Say "hot"\nthen run',
    };
    await typeXyz(formatSetupXyz({ ...extractSetup(water), ...settings }));

    await pressAndFlush('Replace');

    expect(getSystem()).toMatchObject(settings);
  });

  describe('with a box that is too small', () => {
    const boxed = { ...water, boxEnabled: true, boxLength: 5 };

    beforeEach(async () => {
      await typeXyz(formatXyz(createStructure(createLatticeRows(2, 6))), boxed);
      await pressAndFlush('Replace');
    });

    it('is refused', () => {
      expect(screen.getByText('Structure larger than box')).toBeOnTheScreen();
      expect(getSystem()).toEqual(boxed);
    });

    it('turns the box off on request', async () => {
      await pressAndFlush('Continue without the box');

      expect(getSystem()).toMatchObject({ atoms: [{ x: 0 }, { x: 6 }], boxEnabled: false });
    });
  });
});

it('builds the chosen meaning of an ambiguous text, and names its format', async () => {
  await typeXyz('CO');

  await pressAndFlush('Methanol (SMILES)');

  expect(await screen.findByText('SMILES')).toBeOnTheScreen();
  expect(screen.getByText('6 atoms · charge 0')).toBeOnTheScreen();
});

describe('Append', () => {
  it('keeps the existing atoms and adds the charge', async () => {
    await typeXyz(HYDROXIDE_XYZ, buildSystem([['Na', 4, 0, 0]]));

    await pressAndFlush('Append');

    expect(getSystem()).toMatchObject({
      atoms: [{ element: 'Na' }, { element: 'O' }, { element: 'H' }],
      charge: -1,
    });
  });

  it('refuses to append overlapping atoms', async () => {
    await typeXyz(WATER_XYZ, water);

    await pressAndFlush('Append');

    expect(screen.getByText('Atoms cannot be closer than 0.5 Å')).toBeOnTheScreen();
    expect(getSystem()).toEqual(water);
  });

  it('places overlapping atoms beside the structure on request', async () => {
    await typeXyz(WATER_XYZ, water);
    await pressAndFlush('Append');

    await pressAndFlush('Place beside');

    expect(getSystem().atoms).toHaveLength(6);
  });

  it('removes the refusal notice when the text changes', async () => {
    await typeXyz(WATER_XYZ, water);
    await pressAndFlush('Append');

    await pressAndFlush('Clear text');

    expect(screen.queryByText('Place beside')).toBeNull();
  });

  it('refuses to exceed 300 atoms', async () => {
    await typeXyz(formatXyz(createStructure(createLatticeRows(298))), water);

    await pressAndFlush('Append');

    expect(screen.getByText(/This would add 298 to your 3 atoms/)).toBeOnTheScreen();
  });
});

describe('text sources', () => {
  async function openFile(file: PickedFile | null) {
    const { services } = await typeXyz('draft');
    jest.mocked(services.files.pickFile).mockResolvedValueOnce(file);
    await pressAndFlush('Open file');
  }

  it.each([
    ['H₂O', WATER_XYZ],
    ['There is no text on the clipboard', ''],
  ])('shows "%s" after reading the clipboard', async (expectedText, clipboardText) => {
    jest.mocked(getStringAsync).mockResolvedValueOnce(clipboardText);
    await openSheet();

    await pressAndFlush('Paste from clipboard');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('parses a long trajectory file but puts only its start in the field', async () => {
    const text = WATER_XYZ.repeat(1000);

    await openFile({ sizeBytes: text.length, readText: async () => text });

    expect(screen.getByText('Loads the first of 1000 frames')).toBeOnTheScreen();
    expect(screen.getByLabelText('XYZ text')).toHaveDisplayValue(/Too long to edit here/);
  });

  it('refuses a file over 5 MB without reading it', async () => {
    const readText = jest.fn();

    await openFile({ sizeBytes: 5_000_001, readText });

    expect(screen.getByText('That file is larger than 5 MB')).toBeOnTheScreen();
    expect(readText).not.toHaveBeenCalled();
  });

  it('reports an unreadable file', async () => {
    await openFile({ sizeBytes: 1, readText: () => Promise.reject(new Error('not UTF-8')) });

    expect(screen.getByText(/Couldn’t open that file/)).toBeOnTheScreen();
  });

  it('keeps the draft when the picker is cancelled', async () => {
    await openFile(null);

    expect(screen.getByLabelText('XYZ text')).toHaveDisplayValue('draft');
  });
});

it('returns from speed colours to element colours on Replace', async () => {
  await typeXyz(WATER_XYZ);
  act(() => setPreferences({ colorMode: 'speed' }));

  await pressAndFlush('Replace');

  expect(usePreferencesStore.getState().colorMode).toBe('element');
});
