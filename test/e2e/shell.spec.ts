import { expect, openTab, test } from '@/test/support/e2e/fixtures';
import { getCenter, offsetPoint } from '@/test/support/e2e/touch';

test('every tab opens its screen', async ({ page }) => {
  await page.goto('/');

  for (const name of ['Examples', 'Saved', 'Learn', 'About']) {
    await openTab(page, name);
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  }
});

test('dragging a sheet down dismisses it', async ({ page, touch }) => {
  await page.goto('/about');
  await page.getByRole('button', { name: 'Licences' }).tap();
  const title = page.getByRole('heading', { name: 'Licences' });
  // A trial tap waits until the sheet has stopped moving.
  await title.tap({ trial: true });

  const start = await getCenter(title);
  await touch.drag(start, offsetPoint(start, 0, 500));

  await expect(title).toBeHidden();
});
