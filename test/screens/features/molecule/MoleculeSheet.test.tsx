import { screen } from '@testing-library/react-native';

import { sheetSceneStore } from '@/src/features/molecule/sheetScene';
import { pressButtons, renderModelWorkspace } from '@/test/support/experimentScreen';
import { createLibrarySystem } from '@/test/support/librarySystem';

async function openCard(chipLabel: string) {
  await renderModelWorkspace(createLibrarySystem('Water', 'Nitrogen'));
  await pressButtons(chipLabel, 'Details');
}

it('shows the highlighted species alone', async () => {
  await openCard('H₂O');

  expect(screen.getByRole('heading', { name: 'Water' })).toBeOnTheScreen();
  expect(screen.getByLabelText('3D view, 3 atoms')).toBeOnTheScreen();
});

it('gives the formula, shape and mass of the species', async () => {
  await openCard('H₂O');

  expect(screen.getByLabelText('Skeletal formula')).toBeOnTheScreen();
  expect(screen.getByText('Bent')).toBeOnTheScreen();
  expect(screen.getByText(/^10[45]\.\d°$/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Molar mass, 18\.0\d g\/mol$/)).toBeOnTheScreen();
});

it('gives water its enthalpy of formation of about −242 kJ/mol', async () => {
  await openCard('H₂O');

  expect(
    screen.getByLabelText(/^Enthalpy of formation of the gas, −2[2-5]\d kJ\/mol$/)
  ).toBeOnTheScreen();
});

it('animates a mode that absorbs no infrared', async () => {
  await openCard('N₂');
  const { positions } = sheetSceneStore.getState().structure;

  await pressButtons('Vibrations');

  expect(screen.getByText('Absorbs no infrared')).toBeOnTheScreen();
  expect(sheetSceneStore.getState().structure.positions).not.toEqual(positions);
});

it('returns to the relaxed geometry after a vibration', async () => {
  await openCard('H₂O');
  const { positions } = sheetSceneStore.getState().structure;

  await pressButtons('Vibrations', 'Facts');

  expect(sheetSceneStore.getState().structure.positions).toEqual(positions);
});
