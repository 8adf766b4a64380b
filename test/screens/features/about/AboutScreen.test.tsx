import { fireEvent, screen } from '@testing-library/react-native';

import { AboutScreen } from '@/src/features/about/components/AboutScreen';
import { renderScreen } from '@/test/support/render';

jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4', scheme: 'bondfire' } }));

const ACCURACY = {
  reactionErrorKcalPerMol: 5,
  forceErrorEvPerAngstrom: 0.1234,
  bondLengthErrorAngstrom: 0.0071,
  dftLabelCount: 1234,
};

beforeEach(() => renderScreen(<AboutScreen accuracy={ACCURACY} />));

it('shows the version of the app config', () => {
  expect(screen.getByText('Version 2.3.4')).toBeOnTheScreen();
});

it.each(['21 kJ/mol', '0.007 Å', '0.12 eV/Å', /1,234 DFT calculations/])(
  'shows the measured figure %s',
  expectedText => {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
);

it('states that the app collects no data', () => {
  expect(screen.getByText(/collects no data about you or your device/)).toBeOnTheScreen();
});

it.each([
  ['Data credits', 'Transition1x'],
  ['Licences', 'Open Sauce One'],
])('opens the %s sheet', (title, expectedEntry) => {
  fireEvent.press(screen.getByRole('button', { name: title }));

  expect(screen.getByText(expectedEntry)).toBeOnTheScreen();
});
