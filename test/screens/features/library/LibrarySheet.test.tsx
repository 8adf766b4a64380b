import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakePotential } from '@/dev/potential.fake';
import { findSpecies } from '@/src/chemistry/species';
import { extractStructure } from '@/src/chemistry/system';
import { getSystem } from '@/src/store/workspace';
import { InProcessTransport } from '@/test/support/InProcessTransport';
import { listViewport } from '@/test/support/listViewport';
import { advanceTime, pressButton } from '@/test/support/render';
import { renderWorkspace } from '@/test/support/workspaceScreen';

beforeAll(() => {
  // Each row draws a thumbnail, and the default viewport would render 50 of them.
  listViewport.height = 300;
});

/** Longer than the double-tap guard and than the in-process engine needs for a task. */
const SETTLE_TIME_MS = 1000;

async function pressAndSettle(label: string | RegExp) {
  pressButton(label);
  await advanceTime(SETTLE_TIME_MS);
}

async function enterQuery(query: string) {
  fireEvent.changeText(screen.getByLabelText('Name, formula or SMILES'), query);
  await advanceTime(SETTLE_TIME_MS);
}

async function openAndSearch(query: string) {
  const engineTransport = new InProcessTransport(createFakePotential());
  const app = await renderWorkspace({ engineTransport });
  await pressAndSettle('Molecule library');
  await enterQuery(query);
  return { ...app, engineTransport };
}

const countSpecies = () => findSpecies(extractStructure(getSystem().atoms));

async function addBoxOfEthanol() {
  await openAndSearch('ethanol');
  for (const label of [/^Ethanol,/, '20 molecules', 'In a box', 'Add · 180 atoms']) {
    await pressAndSettle(label);
  }
}

it('adds 20 ethanol in a box', async () => {
  await addBoxOfEthanol();

  expect(countSpecies()).toEqual({ C2H6O: 20 });
  expect(getSystem().boxEnabled).toBe(true);
});

it('removes the molecules and their box with one Undo', async () => {
  await addBoxOfEthanol();

  await pressAndSettle(/^Undo/);

  expect(getSystem()).toMatchObject({ atoms: [], boxEnabled: false });
});

it('offers an added molecule in the element bar', async () => {
  const app = await openAndSearch('asprin');
  await pressAndSettle(/^Aspirin,/);

  await pressAndSettle('Add · 21 atoms');

  expect(app.getPathname()).toBe('/');
  expect(screen.getByRole('radio', { name: 'Aspirin' })).toBeOnTheScreen();
});

it("adds each ion's charge once", async () => {
  await openAndSearch('Na+');
  await pressAndSettle(/^Sodium ion,/);
  await pressAndSettle('Add · 1 atom');

  for (const label of ['Molecule library', 'Recent', /^Sodium ion,/, 'Add · 1 atom']) {
    await pressAndSettle(label);
  }

  expect(getSystem().charge).toBe(2);
});

it('states the charge limit beforehand', async () => {
  await openAndSearch('Na+');
  await pressAndSettle(/^Sodium ion,/);

  await pressAndSettle('10 molecules');

  expect(screen.getByText('That makes a charge of +10. The limit is ±5.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Add · 10 atoms')).toBeDisabled();
});

it('builds a SMILES that is not in the library', async () => {
  await openAndSearch('FCCBr');
  await pressAndSettle(/^FCCBr,/);

  await pressAndSettle('Add · 8 atoms');

  expect(countSpecies()).toEqual({ C2H4BrF: 1 });
});

it('builds a SMILES on Retry after the engine has failed', async () => {
  const { engineTransport } = await openAndSearch('uranium');
  act(() => engineTransport.exhaustRestarts());
  await enterQuery('FCCBr');
  expect(screen.getByText('This SMILES could not be built')).toBeOnTheScreen();

  await pressAndSettle('Retry');

  expect(screen.getByLabelText(/^FCCBr,/)).toBeOnTheScreen();
});

it('offers the whole library when nothing matches', async () => {
  await openAndSearch('uranium');

  await pressAndSettle('Show all');

  expect(screen.getByLabelText(/^Water,/)).toBeOnTheScreen();
});
