import { expect, test } from '@/test/support/e2e/fixtures';
import { getSettledCenter, offsetPoint, tapControl } from '@/test/support/e2e/touch';
import { openWorkspace, selectOption, tapButton } from '@/test/support/e2e/workspace';
import { createLibrarySystem } from '@/test/support/librarySystem';

test('guides the addition of HCl to ethene, and keeps the product', async ({ page }) => {
  await openWorkspace(page, createLibrarySystem('Hydrogen chloride', 'Ethene'));
  await tapButton(page, 'Experiments');
  await tapButton(page, /^Guide a reaction/);
  const pairs = [
    ['Chlorine 1', 'Hydrogen 2'],
    ['Chlorine 1', 'Carbon 3'],
    ['Hydrogen 2', 'Carbon 4'],
  ];
  for (const atomLabel of pairs.flat()) {
    await tapButton(page, atomLabel);
  }

  await tapButton(page, 'Find the path');
  // The path plays once, and stops at the products.
  await expect(page.getByRole('button', { name: 'Play the curve' })).toBeVisible();
  await tapButton(page, 'Keep these atoms');

  await expect(page.getByRole('button', { name: 'C₂H₅Cl' })).toBeVisible();
});

test("balances the Workspace's species with a product from the library", async ({ page }) => {
  await openWorkspace(page, createLibrarySystem('Nitrogen', 'Hydrogen'));
  await tapButton(page, 'Experiments');
  await tapButton(page, /^Reaction energy/);
  await tapButton(page, 'Add a product');
  await page.getByLabel('Name, formula or SMILES').fill('ammonia');
  await tapControl(page.getByRole('radio', { name: /^Ammonia,/ }));

  await tapButton(page, 'Calculate ΔH');

  await expect(page.getByRole('heading', { name: 'N₂ + 3 H₂ → 2 NH₃' })).toBeVisible();
  await expect(page.getByText('Exothermic')).toBeVisible();
});

test("plays the mode of a peak that is tapped on a molecule's card", async ({ page, touch }) => {
  await openWorkspace(page, createLibrarySystem('Water'));
  await tapButton(page, 'H₂O');
  await tapButton(page, 'Details');
  await selectOption(page, 'Vibrations');
  const center = await getSettledCenter(page.getByLabel(/^Infrared spectrum/));
  await touch.tap(offsetPoint(center, 60, 0));
  await expect(page.getByText(/bend · 3\/3/)).toBeVisible();

  await touch.tap(offsetPoint(center, -110, 0));

  await expect(page.getByText(/stretch · [12]\/3/)).toBeVisible();
});
