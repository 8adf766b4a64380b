import { expect, test } from '@/test/support/e2e/fixtures';
import {
  expectAtomCount,
  openWorkspace,
  tapButton,
  toggleSwitch,
  waitForSimulatedTime,
} from '@/test/support/e2e/workspace';

test('HCl in a drop of water runs at once', async ({ page }) => {
  await openWorkspace(page);
  await tapButton(page, 'Molecule library');
  await expect(page.getByRole('textbox', { name: 'Name, formula or SMILES' })).toBeFocused();
  await page.keyboard.type('hcl\n');
  await toggleSwitch(page, 'In a drop of water');

  await tapButton(page, 'Add · 98 atoms');
  await expectAtomCount(page, 98);
  await tapButton(page, 'Run MD');

  await waitForSimulatedTime(page, 0.05);
  await expect(page.getByText(/^3\d H₂O/)).toBeVisible();
});
