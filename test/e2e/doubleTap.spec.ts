import { buildSystem } from '@/test/support/chemistry';
import { expect, test } from '@/test/support/e2e/fixtures';
import { getCenter, offsetPoint } from '@/test/support/e2e/touch';
import {
  expectAtomCount,
  openWorkspace,
  saveCurrentStructure,
  tapButton,
} from '@/test/support/e2e/workspace';

test.beforeEach(async ({ page }) => {
  await openWorkspace(page, buildSystem([['O', 0, 0, 0]]));
});

test('a double tap on Replace adds no atom beneath the dialog', async ({ page, touch }) => {
  await saveCurrentStructure(page, 'Lesson 1');
  await tapButton(page, /^Load Lesson 1/);
  const buttonCenter = await getCenter(page.getByRole('button', { name: 'Replace' }));
  const view = page.getByTestId('molecule-view');

  await touch.tap(buttonCenter);
  await page.waitForTimeout(120);
  await touch.tap(buttonCenter);

  await expect(page).toHaveURL('/');
  await page.evaluate(() => new Promise(resolve => requestIdleCallback(resolve)));
  await expect(view).toHaveAccessibleName(/^3D view, 1 atom/, { timeout: 1000 });
});

test('a double tap on the 3D view adds two atoms', async ({ page, touch }) => {
  const point = offsetPoint(await getCenter(page.getByTestId('molecule-view')), -120, 0);

  await touch.tap(point);
  await touch.tap(point);

  await expectAtomCount(page, 3);
});
