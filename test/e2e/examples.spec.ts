import { expect, openTab, test } from '@/test/support/e2e/fixtures';
import { countCanvasPixels, type Pixel } from '@/test/support/e2e/pixels';
import { expectAtomCount, openWorkspace, tapButton } from '@/test/support/e2e/workspace';

const isAmber = ({ red, green, blue }: Pixel) => red > 200 && green > 140 && blue < 80;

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

test.describe('a guided step', () => {
  test.use({ deviceScaleFactor: 1 });

  test('marks its forming bond in the 3D view', async ({ page }) => {
    await tapButton(page, 'Step by step: SN2 substitution');

    const view = page.getByLabel('3D view of SN2 substitution');
    await expect.poll(() => countCanvasPixels(view, isAmber)).toBeGreaterThan(20);
  });
});

test('the guided SN2 reaction ends in products that open in the Workspace', async ({ page }) => {
  await page.getByLabel('Search examples').fill('sn2');
  await tapButton(page, 'Step by step: SN2 substitution');

  for (const stepNumber of [2, 3, 4]) {
    await tapButton(page, 'Next step');
    await expect(page.getByText(`Step ${stepNumber} of 4`)).toBeVisible();
  }
  await expect(page.getByText('Guided reaction complete')).toBeVisible();
  await tapButton(page, 'Open in Workspace');

  await expect(page.getByRole('button', { name: 'CH₃Cl' })).toBeVisible();
});
