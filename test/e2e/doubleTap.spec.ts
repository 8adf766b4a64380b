import { buildSystem } from '@/test/support/chemistry';
import { expect, test } from '@/test/support/e2e/fixtures';
import { getCenter, getSettledCenter, offsetPoint } from '@/test/support/e2e/touch';
import {
  expectAtomCount,
  openWorkspace,
  saveCurrentStructure,
  tapButton,
} from '@/test/support/e2e/workspace';

const OXYGEN_ATOM = buildSystem([['O', 0, 0, 0]]);

test('a double tap on Replace adds no atom beneath the dialog', async ({ page, touch }) => {
  await page.clock.install();
  await openWorkspace(page, OXYGEN_ATOM);
  await saveCurrentStructure(page, 'Lesson 1');
  await tapButton(page, /^Load Lesson 1/);
  const replaceButton = page.getByRole('button', { name: 'Replace' });
  const buttonCenter = await getSettledCenter(replaceButton);
  const view = page.getByTestId('molecule-view');

  // On the page's clock, the taps are 120 ms apart however slow the machine is.
  await page.clock.pauseAt(Date.now() + 60_000);
  await touch.tap(buttonCenter);
  await expect(replaceButton).toBeHidden();
  await page.clock.runFor(120);
  await touch.tap(buttonCenter);
  await page.clock.resume();

  await expect(page).toHaveURL('/');
  await page.evaluate(() => new Promise(resolve => requestIdleCallback(resolve)));
  await expect(view).toHaveAccessibleName(/^3D view, 1 atom/);
});

test('a double tap on the 3D view adds two atoms', async ({ page, touch }) => {
  await openWorkspace(page, OXYGEN_ATOM);
  const point = offsetPoint(await getCenter(page.getByTestId('molecule-view')), -120, 0);

  await touch.tap(point);
  await touch.tap(point);

  await expectAtomCount(page, 3);
});
