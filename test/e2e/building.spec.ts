import { computeAngleDegrees } from '@/src/chemistry/geometry';
import { createSystem, extractStructure } from '@/src/chemistry/system';
import { buildSystem } from '@/test/support/chemistry';
import { expect, test } from '@/test/support/e2e/fixtures';
import { computeCentroid, readCanvasPixels } from '@/test/support/e2e/pixels';
import { getCenter, offsetPoint } from '@/test/support/e2e/touch';
import {
  expectAtomCount,
  openWorkspace,
  readStoredSystem,
  selectOption,
  tapButton,
  waitForSimulatedTime,
} from '@/test/support/e2e/workspace';
import { WATER } from '@/test/support/simulation';

const CROSS_OFFSETS = [
  [70, 0],
  [-70, 0],
  [0, 70],
  [0, -70],
];

test('four H tapped in a cross around C relax to a tetrahedron', async ({ page, touch }) => {
  await openWorkspace(page, buildSystem([['C', 0, 0, 0]]));
  await selectOption(page, 'Hydrogen');
  const center = await getCenter(page.getByTestId('molecule-view'));
  for (const [index, [deltaX, deltaY]] of CROSS_OFFSETS.entries()) {
    await touch.tap(offsetPoint(center, deltaX, deltaY));
    await expectAtomCount(page, index + 2);
  }

  await tapButton(page, 'Relax');

  await expect
    .poll(async () => {
      const { positions } = extractStructure((await readStoredSystem(page)).atoms);
      return Math.abs(computeAngleDegrees(positions, 1, 0, 2) - 109.5);
    })
    .toBeLessThan(1);
});

test('a quick drag during a run breaks a bond of water', async ({ page, touch }) => {
  await openWorkspace(page, createSystem(WATER, { targetTemperature: 0 }));
  await selectOption(page, 'Move');
  await tapButton(page, 'Run MD');
  await waitForSimulatedTime(page, 0);
  const pixels = await readCanvasPixels(page.getByTestId('molecule-view'));
  const oxygen = computeCentroid(pixels.filter(({ red, green }) => red > green + 80));

  await touch.dispatchEvent('touchStart', [oxygen]);
  for (const deltaX of [-20, -40, -160]) {
    await touch.dispatchEvent('touchMove', [offsetPoint(oxygen, deltaX, 0)]);
  }
  await touch.release();

  await expect(page.getByRole('button', { name: /^OH•/ })).toBeVisible();
});
