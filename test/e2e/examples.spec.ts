import type { Page } from '@playwright/test';

import { expect, openTab, test } from '@/test/support/e2e/fixtures';
import { readCanvasPixels } from '@/test/support/e2e/pixels';
import { expectAtomCount, openWorkspace, tapButton } from '@/test/support/e2e/workspace';

const STEP_TIMEOUT_MS = 90_000;

async function countAmberPixels(page: Page): Promise<number> {
  const pixels = await readCanvasPixels(page.getByLabel('3D view of SN2 substitution'));
  return pixels.filter(({ red, green, blue }) => red > 200 && green > 140 && blue < 80).length;
}

test.beforeEach(async ({ page }) => {
  await openWorkspace(page);
  await openTab(page, 'Examples');
});

test('a searched example opens in the Workspace, and Undo removes it', async ({ page }) => {
  await page.getByLabel('Search examples').fill('coffee');

  await tapButton(page, 'Load Caffeine');
  await expectAtomCount(page, 24);

  await tapButton(page, 'Undo');
  await expectAtomCount(page, 0);
});

test('a guided step marks its forming bond in the 3D view', async ({ page }) => {
  await tapButton(page, 'Step by step: SN2 substitution');

  await expect.poll(() => countAmberPixels(page)).toBeGreaterThan(20);
});

test.describe('a whole reaction', () => {
  // It lasts 900 display frames, which software WebGL draws faster at a low resolution.
  test.use({ deviceScaleFactor: 0.5, actionTimeout: STEP_TIMEOUT_MS });
  test.slow();

  test('the guided SN2 reaction ends in products that open in the Workspace', async ({ page }) => {
    await page.getByLabel('Search examples').fill('sn2');
    await tapButton(page, 'Step by step: SN2 substitution');

    for (const stepNumber of [2, 3, 4]) {
      await tapButton(page, 'Next step');
      await expect(page.getByText(`Step ${stepNumber} of 4`)).toBeVisible();
    }
    await expect(page.getByText('Guided reaction complete')).toBeVisible({
      timeout: STEP_TIMEOUT_MS,
    });
    await tapButton(page, 'Open in Workspace');

    await expect(page.getByRole('button', { name: 'CH₃Cl' })).toBeVisible();
  });
});
