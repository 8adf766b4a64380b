import { screen } from '@testing-library/react-native';

import { ColorLegend } from '@/src/features/viewer/components/ColorLegend';
import { renderScreen } from '@/test/support/render';

it('names each element of the system once', async () => {
  await renderScreen(<ColorLegend colorMode="element" elements={['O', 'H', 'H']} />);

  expect(screen.getByTestId('color-legend')).toHaveTextContent('HydrogenOxygen');
});

it.each([
  { colorMode: 'speed', expectedTick: '0 Å/ps' },
  { colorMode: 'charge', expectedTick: '+0.5 e' },
] as const)('gives the unit of the $colorMode scale', async ({ colorMode, expectedTick }) => {
  await renderScreen(<ColorLegend colorMode={colorMode} elements={['O']} />);

  expect(screen.getByText(expectedTick)).toBeOnTheScreen();
});
