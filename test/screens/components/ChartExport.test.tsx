// Sharing a chart on the phone's own services, with mocks of the two native modules.

import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { ChartExport } from '@/src/components/ui/ChartExport';
import { createDeviceServices } from '@/src/context/deviceServices';
import { ENERGY_CHART } from '@/test/fixtures/chart';
import { pressAndFlush, renderScreen } from '@/test/support/render';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'iVBORw==') }));

beforeEach(async () => {
  const { files } = createDeviceServices('https://videos.test');
  await renderScreen(<ChartExport chart={ENERGY_CHART} baseName="chart" />, {
    services: { files },
  });
});

it('shares the captured bytes as a PNG file', async () => {
  await pressAndFlush('Share picture');

  const [[uri, options]] = jest.mocked(shareAsync).mock.calls;
  expect([...(await new File(uri).bytes())]).toEqual([0x89, 0x50, 0x4e, 0x47]);
  expect(options?.mimeType).toBe('image/png');
});

it('shares the values as a CSV file', async () => {
  await pressAndFlush('Share table');

  const [[uri, options]] = jest.mocked(shareAsync).mock.calls;
  expect(await new File(uri).text()).toContain('1,-1.25');
  expect(options?.mimeType).toBe('text/csv');
});

it('reports a failed capture', async () => {
  jest.mocked(captureRef).mockRejectedValueOnce(new Error('No view found'));

  await pressAndFlush('Share picture');

  expect(screen.getByText('Couldn’t share the picture')).toBeOnTheScreen();
});
