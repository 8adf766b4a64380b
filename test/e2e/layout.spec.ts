import type { Locator, Page } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '@/constants/Layout';
import { MAX_NOTE_LENGTH } from '@/src/chemistry/limits';
import { buildSystem } from '@/test/support/chemistry';
import { expect, test } from '@/test/support/e2e/fixtures';
import { computeCentroid, readViewCoverage } from '@/test/support/e2e/pixels';
import { setSafeAreaInsets } from '@/test/support/e2e/safeArea';
import { offsetPoint } from '@/test/support/e2e/touch';
import { openWorkspace, selectOption, tapButton } from '@/test/support/e2e/workspace';

/** In pt. */
const MIN_UNCOVERED_SIZE = 160;

/** Its charge shows both charge notices, and Add H leaves it unchanged. */
const CHAIN_ANION = buildSystem(
  [
    ['Cl', -3, 0, 0],
    ['S', -1, 0, 0],
    ['S', 1, 0, 0],
    ['Cl', 3, 0, 0],
  ],
  { charge: -3 }
);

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

/** Returns the molecule's ends, and the side of the largest uncovered square centred on it. */
async function measureMolecule(page: Page) {
  const { outlinePixels, coveredPixels } = await readViewCoverage(
    page.getByTestId('molecule-view')
  );
  const sortedPixels = outlinePixels.sort((a, b) => a.x - b.x);
  const leftEnd = sortedPixels[0];
  const rightEnd = sortedPixels[sortedPixels.length - 1];
  const center = { x: (leftEnd.x + rightEnd.x) / 2, y: computeCentroid(outlinePixels).y };
  const clearance = coveredPixels
    .map(({ x, y }) => Math.max(Math.abs(x - center.x), Math.abs(y - center.y)))
    .reduce((min, distance) => Math.min(min, distance));
  return { leftEnd, rightEnd, width: rightEnd.x - leftEnd.x, uncoveredSize: 2 * clearance };
}

async function getBox(locator: Locator) {
  return (await locator.boundingBox())!;
}

async function showChargeLegend(page: Page) {
  await tapButton(page, 'View options');
  await selectOption(page, 'Charge');
  await tapButton(page, 'Close');
}

test.describe('the Workspace on a small phone with system bars', () => {
  test.use({
    viewport: { width: 360, height: 640 },
    deviceScaleFactor: 1,
    contextOptions: { reducedMotion: 'reduce' },
    expectedConsoleMessage: /Reduced motion setting is enabled/,
  });
  test.beforeEach(({ page }) => setSafeAreaInsets(page, { top: 24, bottom: 48 }));

  test('the header and the tabs clear the system bars', async ({ page }) => {
    await openWorkspace(page, CHAIN_ANION);

    const headerButton = await getBox(page.getByRole('button', { name: 'XYZ' }));
    const tab = await getBox(page.getByRole('tab', { name: 'Workspace' }));

    expect(headerButton.y).toBeGreaterThanOrEqual(24);
    expect(tab.y + tab.height).toBeLessThanOrEqual(640 - 48);
  });

  test('the molecule keeps 160 pt uncovered with every overlay on', async ({ page, touch }) => {
    await openWorkspace(page, CHAIN_ANION);
    await tapButton(page, 'Box and charge');
    await showChargeLegend(page);
    await selectOption(page, 'Rotate view');
    const { leftEnd, rightEnd } = await measureMolecule(page);
    await touch.tap(offsetPoint(leftEnd, 8, 0));
    await touch.tap(offsetPoint(rightEnd, -8, 0));
    await expect(page.getByTestId('measurement')).toHaveText('Cl–Cl 6.00 Å');
    await selectOption(page, 'Move');
    await tapButton(page, 'Add H');
    await expect(page.getByTestId('toast')).toBeVisible();

    const { width, uncoveredSize } = await measureMolecule(page);

    expect(uncoveredSize).toBeGreaterThanOrEqual(Math.max(width, MIN_UNCOVERED_SIZE));
    expect(width).toBeGreaterThanOrEqual(MIN_UNCOVERED_SIZE);
  });

  test('the molecule keeps 160 pt uncovered under the longest note', async ({ page }) => {
    await openWorkspace(page, { ...CHAIN_ANION, note: ''.padEnd(MAX_NOTE_LENGTH, 'Heat it. ') });
    await tapButton(page, 'Box and charge');
    await showChargeLegend(page);
    await selectOption(page, 'Rotate view');
    await expect(page.getByText('Heat it.')).toBeVisible();

    const { width, uncoveredSize } = await measureMolecule(page);

    expect(uncoveredSize).toBeGreaterThanOrEqual(Math.max(width, MIN_UNCOVERED_SIZE));
  });

  test('the empty hint lies below the autosave warning', async ({ page }) => {
    await page.addInitScript(() => {
      Storage.prototype.getItem = () => {
        throw new Error('getItem failed');
      };
    });
    await openWorkspace(page);

    const chip = await getBox(page.getByRole('button', { name: 'Not autosaved' }));
    const hint = await getBox(page.getByText('Pick an element'));

    expect(hint.y).toBeGreaterThanOrEqual(chip.y + chip.height);
  });

  test('a nonzero charge shows while Box and Charge are collapsed', async ({ page }) => {
    await openWorkspace(page, CHAIN_ANION);

    await tapButton(page, 'Clear');

    await expect(page.getByLabel('Charge −3')).toBeInViewport();
  });
});

test.describe('without WebAssembly on a small phone in landscape', () => {
  test.use({ viewport: { width: 640, height: 360 } });

  test('Retry is in view without scrolling', async ({ page }) => {
    await setSafeAreaInsets(page, { top: 24, right: 48 });
    await page.addInitScript(() => {
      // The preview's engine is a Worker whose script is one blob.
      window.Blob = class extends Blob {
        constructor(parts: BlobPart[] = [], options?: BlobPropertyBag) {
          super(['delete globalThis.WebAssembly;', ...parts], options);
        }
      };
    });

    await openWorkspace(page, CHAIN_ANION);

    await expect(page.getByRole('button', { name: 'Retry' })).toBeInViewport({ ratio: 1 });
  });
});

test.describe('the Workspace on a small phone in landscape', () => {
  test.use({ viewport: { width: 640, height: 360 } });
  test.beforeEach(async ({ page }) => {
    await setSafeAreaInsets(page, { top: 24, right: 48 });
    await openWorkspace(page, { ...CHAIN_ANION, note: 'Heat it.' });
  });

  test('a short note fits on one line', async ({ page }) => {
    const note = await getBox(page.getByText('Heat it.'));

    expect(note.height).toBeLessThan(20);
  });

  test('every control has the minimum touch size', async ({ page }) => {
    await tapButton(page, 'View options');
    await expect(page.getByRole('button', { name: 'Fit view' })).toBeVisible();

    expect(await listSmallControls(page)).toEqual([]);
  });

  test('a toast is wider than the 3D view', async ({ page }) => {
    await tapButton(page, 'Add H');

    const toast = await getBox(page.getByTestId('toast'));
    const view = await getBox(page.getByTestId('molecule-view'));

    expect(toast.width).toBeGreaterThan(view.width);
  });

  test('a toast leaves Undo uncovered', async ({ page }) => {
    await tapButton(page, 'Add H');

    const toast = await getBox(page.getByTestId('toast'));
    const undoButton = await getBox(page.getByRole('button', { name: 'Undo' }));

    expect(toast.x + toast.width).toBeLessThanOrEqual(undoButton.x);
  });

  test('a sheet leaves the size of the 3D view unchanged', async ({ page }) => {
    const view = page.getByTestId('molecule-view');
    const initialBox = await view.boundingBox();

    await tapButton(page, 'Timeline');
    await expect(page.getByText('No run yet')).toBeInViewport();

    expect(await view.boundingBox()).toEqual(initialBox);
  });
});
