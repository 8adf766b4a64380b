import type { Page } from '@playwright/test';

import { COUNT_MISMATCH_XYZ, XENON_XYZ } from '@/test/fixtures/xyz';
import { buildSystem } from '@/test/support/chemistry';
import { expect, test } from '@/test/support/e2e/fixtures';
import { computeCentroid, readCanvasPixels } from '@/test/support/e2e/pixels';
import {
  expectAtomCount,
  openWorkspace,
  readStoredSystem,
  selectOption,
  tapButton,
} from '@/test/support/e2e/workspace';

/** One hydrogen lies on each side of the oxygen on screen. */
const WATER_INPUT = '3\nwater\nO 0 0.117 0\nH 0.757 -0.469 0\nH -0.757 -0.469 0';
const WATER_OUTPUT = `3
H2O charge=0 box_enabled=F box_length=20 target_temperature=300 insulated=F run_speed=normal
O   0.000000  0.117000  0.000000
H   0.757000 -0.469000  0.000000
H  -0.757000 -0.469000  0.000000
`;

test.use({ colorScheme: 'dark', deviceScaleFactor: 1 });

async function typeXyz(page: Page, text: string): Promise<void> {
  await tapButton(page, 'XYZ');
  await selectOption(page, 'Paste');
  await page.getByLabel('XYZ text').fill(text);
}

/**
 * Counts the hydrogens of a water molecule that a stick joins to its oxygen. Without a stick, a
 * quarter of the line between the two centres shows the dark backdrop.
 */
async function countDrawnWaterBonds(page: Page): Promise<number> {
  const pixels = await readCanvasPixels(page.getByTestId('molecule-view'));
  const oxygen = computeCentroid(pixels.filter(({ red, green }) => red > 100 && red > 2 * green));
  const whitePixels = pixels.filter(({ red, green }) => green > 120 && red < green + 10);

  const bondedSides = [-1, 1].filter(side => {
    const hydrogen = computeCentroid(whitePixels.filter(({ x }) => side * (x - oxygen.x) > 0));
    const slope = (hydrogen.y - oxygen.y) / (hydrogen.x - oxygen.x);
    const linePixels = pixels.filter(
      ({ x, y }) =>
        (x - oxygen.x) * (x - hydrogen.x) < 0 && Math.abs(oxygen.y + slope * (x - oxygen.x) - y) < 1
    );
    return linePixels.filter(({ red }) => red > 60).length > 0.9 * linePixels.length;
  });
  return bondedSides.length;
}

test('pasted water is drawn with two bonds and shown with the same coordinates', async ({
  page,
}) => {
  await openWorkspace(page);

  await typeXyz(page, WATER_INPUT);
  await tapButton(page, 'Replace');

  await expectAtomCount(page, 3);
  await expect.poll(() => countDrawnWaterBonds(page)).toBe(2);
  await tapButton(page, 'XYZ');
  await expect(page.getByTestId('xyz-output')).toHaveText(WATER_OUTPUT, { useInnerText: true });
});

for (const [text, message] of [
  [COUNT_MISMATCH_XYZ, 'Line 1: count mismatch, says 4 atoms but lists 3'],
  [XENON_XYZ, 'Line 4: unknown element “Xe”'],
]) {
  test(`a paste that fails with "${message}" leaves the system unchanged`, async ({ page }) => {
    const system = buildSystem([['C', 0, 0, 0]]);
    await openWorkspace(page, system);

    await typeXyz(page, text);

    await expect(page.getByText(message)).toBeVisible();
    await expect(page.getByRole('button', { name: 'Replace' })).toBeDisabled();
    await tapButton(page, 'Close');
    await expectAtomCount(page, 1);
    expect(await readStoredSystem(page)).toMatchObject({ ...system });
  });
}

test('a pasted SMILES is built by the engine, with its charge', async ({ page }) => {
  await openWorkspace(page);

  await typeXyz(page, 'CC(=O)[O-]');
  await expect(page.getByText('7 atoms · charge −1')).toBeVisible();
  await tapButton(page, 'Replace');

  await expectAtomCount(page, 7);
});

test('XYZ passes through the clipboard in both directions', async ({ page }) => {
  await openWorkspace(page);
  await page.evaluate(text => navigator.clipboard.writeText(text), WATER_INPUT);

  await tapButton(page, 'XYZ');
  await tapButton(page, 'Paste from clipboard');
  await tapButton(page, 'Replace');
  await tapButton(page, 'XYZ');
  await tapButton(page, 'Copy');

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(WATER_OUTPUT);
});
