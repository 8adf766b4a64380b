import type { Page } from '@playwright/test';

import { SLIDER_THUMB_SIZE } from '@/constants/Layout';
import { computeDistance } from '@/src/chemistry/geometry';
import { TEMPERATURE_RANGE_K } from '@/src/chemistry/limits';
import type { AtomRow } from '@/src/chemistry/structure';
import { createSystem, extractStructure } from '@/src/chemistry/system';
import type { Readout } from '@/src/store/workspace';
import { buildSystem } from '@/test/support/chemistry';
import { expect, openTab, test } from '@/test/support/e2e/fixtures';
import { countCanvasPixels, waitForStillCanvas } from '@/test/support/e2e/pixels';
import { getCenter, getSettledCenter, offsetPoint, tapControl } from '@/test/support/e2e/touch';
import {
  expectAtomCount,
  openWorkspace,
  pauseRun,
  readReadout,
  readStoredSystem,
  recordReadouts,
  selectOption,
  selectSpeed,
  tapButton,
  toggleSwitch,
  waitForSimulatedTime,
} from '@/test/support/e2e/workspace';
import { WATER } from '@/test/support/simulation';

const CARBON_ATOM = buildSystem([['C', 0, 0, 0]]);

async function tapTemperature(page: Page, targetK: number): Promise<void> {
  const slider = page.getByRole('slider', { name: 'Temperature' });
  const [width, height] = await slider.evaluate(node => [node.clientWidth, node.clientHeight]);
  const thumbOffset = ((width - SLIDER_THUMB_SIZE) * targetK) / TEMPERATURE_RANGE_K.max;
  await slider.tap({ position: { x: SLIDER_THUMB_SIZE / 2 + thumbOffset, y: height / 2 } });
}

/** Each readout holds the mean temperature since the previous one, so its duration is its weight. */
function computeMeanTemperature(readouts: Readout[], startPs: number, endPs: number): number {
  let weightedSum = 0;
  let coveredPs = startPs;
  for (const { timePs, temperatureK } of readouts) {
    const durationPs = Math.max(0, Math.min(timePs, endPs) - coveredPs);
    weightedSum += temperatureK * durationPs;
    coveredPs += durationPs;
  }
  return weightedSum / (endPs - startPs);
}

function countOxygenPixels(page: Page): Promise<number> {
  return countCanvasPixels(
    page.getByTestId('molecule-view'),
    ({ red, green }) => red > green + 100
  );
}

test('a tap adds one carbon atom at 0 K, and Undo removes it', async ({ page, touch }) => {
  await openWorkspace(page);
  await selectOption(page, 'Carbon');

  // The hint passes the tap through to the view.
  await touch.tap(await getCenter(page.getByText('Pick an element and tap to add an atom')));

  await expectAtomCount(page, 1);
  await expect(page.getByTestId('readout')).toContainText('T 0 K');
  await tapButton(page, 'Undo');
  await expectAtomCount(page, 0);
});

test('Add H gives a carbon atom four hydrogens at 1.09 Å, in one undo step', async ({ page }) => {
  await openWorkspace(page, CARBON_ATOM);

  await tapButton(page, 'Add H');

  await expect.poll(async () => (await readStoredSystem(page)).atoms).toHaveLength(5);
  const { positions } = extractStructure((await readStoredSystem(page)).atoms);
  for (const hydrogenIndex of [1, 2, 3, 4]) {
    expect(computeDistance(positions, 0, hydrogenIndex)).toBeCloseTo(1.09, 2);
  }
  await tapControl(page.getByTestId('toast').getByRole('button', { name: 'Undo' }));
  await expectAtomCount(page, 1);
});

test('a push of 100 pt gives an atom 10 Å/ps', async ({ page, touch }) => {
  await openWorkspace(page, CARBON_ATOM);
  await selectOption(page, 'Push');
  const view = page.getByTestId('molecule-view');
  await waitForStillCanvas(view);
  const center = await getCenter(view);

  await touch.drag(center, offsetPoint(center, -100, 0));

  // T = m·v² / 3k for one carbon atom.
  await expect(page.getByTestId('readout')).toContainText('T 482 K');
});

test('the H₂ + O₂ example reaches 2500 K and forms O–H bonds', async ({ page }) => {
  await openWorkspace(page);
  await openTab(page, 'Examples');
  await tapButton(page, 'Load Water from H₂ + O₂');
  await tapTemperature(page, 2500);
  // One pixel of the slider is over 10 K.
  await expect(page.getByTestId('target-temperature')).toHaveText(/^2(49|50|51)0 K$/);
  const getReadouts = await recordReadouts(page);

  // The first run after a launch always has the same seed.
  await tapButton(page, 'Run MD');
  await waitForSimulatedTime(page, 2);

  const meanTemperatureK = computeMeanTemperature(await getReadouts(), 0.5, 2);
  expect(Math.abs(meanTemperatureK - 2500)).toBeLessThan(0.15 * 2500);
  await expect(page.getByRole('button', { name: /(H₂O|OH|HO₂), new$/ }).first()).toBeVisible();
});

test('Relax converges below 0.05 eV/Å', async ({ page }) => {
  await openWorkspace(
    page,
    buildSystem([
      ['O', 0, 0, 0],
      ['H', 1.1, 0, 0],
      ['H', 0, 0.85, 0],
    ])
  );

  await tapButton(page, 'Relax');

  await expect(page.getByTestId('status-line')).toHaveText(
    /^Converged · max force 0\.0[0-4]\d eV\/Å$/
  );
});

test('a 10 Å box holds every atom for 2 ps at 3000 K', async ({ page, touch }) => {
  const hydrogenGas = [-4, 0, 4].flatMap((x): AtomRow[] => [
    ['H', x, x, 0],
    ['H', x, x, 0.74],
  ]);
  await openWorkspace(page, buildSystem(hydrogenGas));
  await toggleSwitch(page, 'Box');
  await tapButton(page, /^Box length/);
  await page.getByLabel('Length in Å').fill('10');
  await tapButton(page, 'Set');
  const sliderCenter = await getSettledCenter(page.getByRole('slider', { name: 'Temperature' }));
  await touch.drag(sliderCenter, offsetPoint(sliderCenter, 170, 0));
  await selectSpeed(page, 'Fast');

  await tapButton(page, 'Run MD');
  await waitForSimulatedTime(page, 2);
  await pauseRun(page);

  const system = await readStoredSystem(page);
  expect(system).toMatchObject({ boxEnabled: true, boxLength: 10, targetTemperature: 3000 });
  expect(system.atoms[0].vx).not.toBe(0);
  expect(Math.max(...extractStructure(system.atoms).positions.map(Math.abs))).toBeLessThanOrEqual(
    5
  );
});

test('Undo restores the atoms of a paused run exactly after Clear', async ({ page }) => {
  await openWorkspace(page, createSystem(WATER));
  await tapButton(page, 'Run MD');
  await waitForSimulatedTime(page, 0);
  await pauseRun(page);
  const pausedSystem = await readStoredSystem(page);

  await tapButton(page, 'Clear');
  await expect.poll(() => countOxygenPixels(page)).toBe(0);
  await expect.poll(() => readStoredSystem(page)).toMatchObject({ atoms: [] });
  await tapButton(page, 'Undo');

  await expect.poll(() => countOxygenPixels(page)).toBeGreaterThan(100);
  await expect.poll(() => readStoredSystem(page)).toEqual(pausedSystem);
});

test('a relaunch after a force-quit restores the run’s structure, paused', async ({ page }) => {
  await openWorkspace(page, createSystem(WATER));
  await tapButton(page, 'Run MD');
  await expect.poll(async () => (await readStoredSystem(page)).atoms[0].vx).not.toBe(0);

  // Like a force-quit, this reload tells the app nothing, so it cannot pause or save.
  await page.evaluate(() =>
    window.addEventListener('visibilitychange', event => event.stopPropagation(), { capture: true })
  );
  await page.reload();

  await expect(page.getByTestId('status-line')).toHaveText('Paused · 3 atoms');
  expect((await readReadout(page)).temperatureK).toBeGreaterThan(0);
});
