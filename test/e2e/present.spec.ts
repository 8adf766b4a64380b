import { readFile } from 'node:fs/promises';

import { PNG } from 'pngjs';

import { createSystem } from '@/src/chemistry/system';
import { parseTrustedXyz } from '@/src/chemistry/xyz';
import { WATER_XYZ } from '@/test/fixtures/xyz';
import { expect, test } from '@/test/support/e2e/fixtures';
import { openWorkspace, tapButton } from '@/test/support/e2e/workspace';

test.beforeEach(({ page }) => openWorkspace(page, createSystem(parseTrustedXyz(WATER_XYZ))));

test('Present fills the screen, also after a rotation', async ({ page }) => {
  const getViewBox = () => page.getByTestId('molecule-view').boundingBox();

  await tapButton(page, 'Present');
  await expect.poll(getViewBox).toEqual({ x: 0, y: 0, width: 390, height: 844 });

  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(getViewBox).toEqual({ x: 0, y: 0, width: 844, height: 390 });
});

test('the shared picture shows the oxygen atom', async ({ page }) => {
  await tapButton(page, 'Share');
  const download = page.waitForEvent('download');

  await tapButton(page, 'Share picture');

  const { data, width, height } = PNG.sync.read(await readFile(await (await download).path()));
  const redChannels = data.filter((red, offset) => offset % 4 === 0 && red > 2 * data[offset + 1]);
  // The mark and the legend together cover under 0.2% of the picture.
  expect(redChannels.length / (width * height)).toBeGreaterThan(0.004);
});
