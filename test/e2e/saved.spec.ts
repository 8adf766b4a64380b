import type { Page } from '@playwright/test';

import { createSystem } from '@/src/chemistry/system';
import { parseTrustedXyz } from '@/src/chemistry/xyz';
import { HYDROXIDE_XYZ } from '@/test/fixtures/xyz';
import { expect, openTab, test } from '@/test/support/e2e/fixtures';
import { tapControl } from '@/test/support/e2e/touch';
import {
  expectAtomCount,
  openWorkspace,
  readStoredSystem,
  saveCurrentStructure,
  selectOption,
  tapButton,
  toggleSwitch,
} from '@/test/support/e2e/workspace';

const SETTINGS = {
  charge: -1,
  boxEnabled: true,
  boxLength: 12,
  targetTemperature: 800,
  isInsulated: true,
  speed: 'fast',
} as const;

/** The Workspace stays mounted behind this tab, and has a Share button too. */
async function tapDialogButton(page: Page, name: string): Promise<void> {
  await tapControl(page.getByRole('dialog').getByRole('button', { name, exact: true }));
}

async function selectMenuAction(page: Page, action: string): Promise<void> {
  await tapButton(page, 'Options for Lesson 1');
  await tapDialogButton(page, action);
}

test.beforeEach(async ({ page }) => {
  await openWorkspace(page, createSystem(parseTrustedXyz(HYDROXIDE_XYZ), SETTINGS));
  await saveCurrentStructure(page, 'Lesson 1');
});

test('Load restores the atoms, charge and box after Clear', async ({ page }) => {
  await openTab(page, 'Workspace');
  await tapButton(page, 'Clear');
  await tapButton(page, 'Increase charge');
  await toggleSwitch(page, 'Box');
  await expect
    .poll(() => readStoredSystem(page))
    .toMatchObject({ atoms: [], charge: 0, boxEnabled: false });

  await openTab(page, 'Saved');
  await selectMenuAction(page, 'Load');

  await expectAtomCount(page, 2);
  await expect
    .poll(() => readStoredSystem(page))
    .toMatchObject({
      atoms: [
        { element: 'O', x: 0, y: 0, z: 0 },
        { element: 'H', x: 0.97, y: 0, z: 0 },
      ],
      ...SETTINGS,
    });
});

test('a shared set-up opens whole on another device, with its note', async ({ page }) => {
  const note = 'Heat it.\nIs "OH⁻" stable?';
  await selectMenuAction(page, 'Share');
  await page.getByLabel('Note (optional)').fill(note);
  const download = page.waitForEvent('download');
  await tapDialogButton(page, 'Share');
  const filePath = await (await download).path();
  await page.addInitScript(() => localStorage.clear());
  await openWorkspace(page);

  await tapButton(page, 'XYZ');
  await selectOption(page, 'Paste');
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Open file');
  await (await fileChooser).setFiles(filePath);
  await tapButton(page, 'Replace');

  await expect.poll(() => readStoredSystem(page)).toMatchObject({ ...SETTINGS, note });
  await expect(page.getByText(note)).toBeVisible();
});

test('a new name survives a relaunch', async ({ page }) => {
  await selectMenuAction(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('Hydroxide');
  await tapButton(page, 'Rename');
  await expect(page.getByText('Hydroxide')).toBeVisible();

  await page.reload();

  await expect(page.getByRole('button', { name: /^Load Hydroxide, 2 atoms/ })).toBeVisible();
});

test('Delete empties the list after a confirmation', async ({ page }) => {
  await selectMenuAction(page, 'Delete');
  await expect(page.getByText('Delete “Lesson 1”?')).toBeVisible();

  await tapButton(page, 'Delete');

  await expect(page.getByText('No saved structures yet.')).toBeVisible();
});
