import { readFile } from 'node:fs/promises';

import { parseXyz } from '@/src/chemistry/xyz';
import { getExample } from '@/src/features/examples/catalog';
import { createExampleSystem } from '@/src/features/examples/example';
import { expect, test } from '@/test/support/e2e/fixtures';
import { getCenter, offsetPoint } from '@/test/support/e2e/touch';
import { openWorkspace, readReadout, selectSpeed, tapButton } from '@/test/support/e2e/workspace';

test.beforeEach('record H₂ + O₂ until it has reacted', async ({ page }) => {
  await openWorkspace(page, createExampleSystem(getExample('water-formation')));
  await selectSpeed(page, 'Fast');
  await tapButton(page, 'Run MD');
  await page
    .getByLabel(/, new$/)
    .first()
    .waitFor({ timeout: 60_000 });
  await tapButton(page, 'Pause');
  await tapButton(page, 'Timeline');
});

test('an event replays to the end of its clip', async ({ page }) => {
  const row = page.getByRole('button', { name: /→/ }).first();
  const eventTimePs = parseFloat(await row.getByText(/ps$/).innerText());

  await row.tap();

  await expect(page.getByRole('button', { name: 'Show all atoms' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Next frame' })).toBeDisabled();
  // The row rounds its time, and the pause may have cut the clip short by up to 70 fs.
  const offsetPs = (await readReadout(page)).timePs - eventTimePs;
  expect(offsetPs).toBeGreaterThan(0.02);
  expect(offsetPs).toBeLessThan(0.11);
});

test('Undo reverses "Continue from here"', async ({ page, touch }) => {
  const pausedTimePs = (await readReadout(page)).timePs;
  const sliderCenter = await getCenter(page.getByRole('slider', { name: 'Time', exact: true }));
  await touch.drag(offsetPoint(sliderCenter, 100, 0), sliderCenter);
  expect((await readReadout(page)).timePs / pausedTimePs).toBeLessThan(0.7);
  await tapButton(page, 'Continue from here');

  await tapButton(page, 'Undo');

  await expect.poll(async () => (await readReadout(page)).timePs).toBe(pausedTimePs);
});

test('the shared trajectory has a frame for every 5 fs', async ({ page }) => {
  const { timePs } = await readReadout(page);
  const download = page.waitForEvent('download');

  await tapButton(page, 'Share trajectory');

  const result = parseXyz(await readFile(await (await download).path(), 'utf8'));
  const durationPs = result.ok ? 0.005 * (result.frameCount - 1) : NaN;
  expect(Math.abs(durationPs - timePs)).toBeLessThan(0.006);
});
