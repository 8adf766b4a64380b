import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { THEME_COLORS } from '@/constants/Colors';
import { createAtoms, EMPTY_SYSTEM } from '@/src/chemistry/system';
import { parseXyz } from '@/src/chemistry/xyz';
import { getExample } from '@/src/features/examples/catalog';
import { createExampleSystem } from '@/src/features/examples/example';
import { expect, test } from '@/test/support/e2e/fixtures';
import { getSettledCenter, offsetPoint, tapControl } from '@/test/support/e2e/touch';
import {
  openWorkspace,
  pauseRun,
  readReadout,
  selectSpeed,
  tapButton,
  waitForSimulatedTime,
} from '@/test/support/e2e/workspace';
import { HYDROGEN } from '@/test/support/simulation';

async function downloadFile(page: Page, buttonName: string): Promise<Buffer> {
  await tapButton(page, 'Share this run');
  const download = page.waitForEvent('download');
  await tapButton(page, buttonName);
  return readFile(await (await download).path());
}

test('an event replays to the end of its clip', async ({ page }) => {
  // Its atoms fly apart at once, so the run has one event whenever it is paused.
  const hydrogen = createAtoms(HYDROGEN, Float64Array.of(-280, 0, 0, 280, 0, 0));
  await openWorkspace(page, { ...EMPTY_SYSTEM, atoms: hydrogen, isInsulated: true });
  await tapButton(page, 'Run MD');
  await waitForSimulatedTime(page, 0.2);
  await pauseRun(page);
  await tapButton(page, 'Timeline');
  const row = page.getByRole('button', { name: /→/ });
  const eventTimePs = parseFloat(await row.getByText(/ps$/).innerText());

  await tapControl(row);

  await expect(page.getByRole('button', { name: 'Show all atoms' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Next frame' })).toBeDisabled();
  // The clip ends 100 fs after the event, whose time the row rounds to 10 fs.
  const offsetPs = (await readReadout(page)).timePs - eventTimePs;
  expect(offsetPs).toBeGreaterThan(0.09);
  expect(offsetPs).toBeLessThan(0.11);
});

test.describe('a run of H₂ + O₂', () => {
  test.beforeEach('record it until it has reacted', async ({ page }) => {
    await openWorkspace(page, createExampleSystem(getExample('water-formation')));
    await selectSpeed(page, 'Fast');
    await tapButton(page, 'Run MD');
    await expect(page.getByLabel(/, new$/).first()).toBeVisible();
    await pauseRun(page);
    await tapButton(page, 'Timeline');
  });

  test('Undo reverses "Continue from here"', async ({ page, touch }) => {
    const pausedTimePs = (await readReadout(page)).timePs;
    const sliderCenter = await getSettledCenter(
      page.getByRole('slider', { name: 'Time', exact: true })
    );
    await touch.drag(offsetPoint(sliderCenter, 70, 0), sliderCenter);
    await expect
      .poll(async () => (await readReadout(page)).timePs / pausedTimePs)
      .toBeLessThan(0.7);
    await tapButton(page, 'Continue from here');
    await expect(page.getByRole('button', { name: 'Pause run' })).toBeVisible();

    await tapButton(page, 'Undo');

    await expect.poll(async () => (await readReadout(page)).timePs).toBe(pausedTimePs);
  });

  test('the shared trajectory has a frame for every 5 fs', async ({ page }) => {
    const { timePs } = await readReadout(page);

    const result = parseXyz(String(await downloadFile(page, 'Share trajectory')));

    const durationPs = result.ok ? 0.005 * (result.frameCount - 1) : NaN;
    expect(Math.abs(durationPs - timePs)).toBeLessThan(0.006);
  });

  test('the shared picture shows the first curve', async ({ page }) => {
    const { data } = PNG.sync.read(await downloadFile(page, 'Share picture'));

    const curvePixel = Buffer.from(`${THEME_COLORS.light.orange.slice(1)}FF`, 'hex').readUInt32LE();
    const pixels = new Uint32Array(Uint8Array.from(data).buffer);
    // The legend's dot alone covers 0.03% of the picture.
    expect(pixels.filter(pixel => pixel === curvePixel).length / pixels.length).toBeGreaterThan(
      0.002
    );
  });

  test('XYZ shows the rewound frame, and returns to it', async ({ page }) => {
    async function readXyz(): Promise<string> {
      await tapButton(page, 'XYZ');
      const output = page.getByTestId('xyz-output');
      await expect(output).toContainText(/H +-?\d/);
      const text = await output.innerText();
      await page.goBack();
      await expect(output).toBeHidden();
      return text;
    }
    const liveXyz = await readXyz();
    await tapButton(page, 'Previous frame');
    await expect(page.getByRole('button', { name: 'Continue from here' })).toBeVisible();
    const { timePs } = await readReadout(page);

    expect(await readXyz()).not.toBe(liveXyz);
    expect((await readReadout(page)).timePs).toBe(timePs);
  });
});
