import { expect, openTab, test } from '@/test/support/e2e/fixtures';
import { getSettledCenter, offsetPoint } from '@/test/support/e2e/touch';
import { tapButton } from '@/test/support/e2e/workspace';

test('every tab opens its screen', async ({ page }) => {
  await page.goto('/');

  for (const name of ['Examples', 'Saved', 'Learn', 'About']) {
    await openTab(page, name);
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  }
});

test('dragging a sheet down dismisses it', async ({ page, touch }) => {
  await page.goto('/about');
  await tapButton(page, 'Licences');
  const title = page.getByRole('heading', { name: 'Licences' });

  const start = await getSettledCenter(title);
  await touch.drag(start, offsetPoint(start, 0, 500));

  await expect(title).toBeHidden();
});
