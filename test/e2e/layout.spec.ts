import type { Page } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '@/constants/Layout';
import { createStructure } from '@/src/chemistry/structure';
import { createSystem } from '@/src/chemistry/system';
import { expect, test } from '@/test/support/e2e/fixtures';
import { openWorkspace, tapButton } from '@/test/support/e2e/workspace';

const CARBON_ATOM = createSystem(createStructure([['C', 0, 0, 0]]));

/** Returns the labels of the controls that are narrower or lower than MIN_TOUCH_SIZE. */
function listSmallControls(page: Page): Promise<(string | null)[]> {
  return page
    .locator('[role=button], [role=radio], [role=slider], [role=switch], [role=tab]')
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map(control => control.ariaLabel),
      MIN_TOUCH_SIZE
    );
}

test.describe('the Workspace on a small phone in landscape', () => {
  test.use({ viewport: { width: 640, height: 360 } });
  test.beforeEach(({ page }) => openWorkspace(page, CARBON_ATOM));

  test('every control has the minimum touch size', async ({ page }) => {
    await tapButton(page, 'View options');
    await expect(page.getByRole('button', { name: 'Fit view' })).toBeVisible();

    expect(await listSmallControls(page)).toEqual([]);
  });

  test('a sheet leaves the size of the 3D view unchanged', async ({ page }) => {
    const view = page.getByTestId('molecule-view');
    const initialBox = await view.boundingBox();

    await tapButton(page, 'Timeline');
    await expect(page.getByText('No run yet')).toBeInViewport();

    expect(await view.boundingBox()).toEqual(initialBox);
  });
});
