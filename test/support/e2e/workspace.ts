import { expect, type Page } from '@playwright/test';

import type { SystemState } from '@/src/chemistry/system';

import { openTab } from './fixtures';
import { tapControl } from './touch';

/** In a browser, AsyncStorage keeps its values in localStorage under the same keys. */
const LAST_SYSTEM_KEY = 'lastSystem';

/** Makes `system` the autosaved one at the app's first launch. */
export async function seedLastSystem(page: Page, system: SystemState): Promise<void> {
  await page.addInitScript(
    ([key, value]) => localStorage.setItem(key, localStorage.getItem(key) ?? value),
    [LAST_SYSTEM_KEY, JSON.stringify({ version: 2, ...system })]
  );
}

/** Launches the app, with `system` as the autosaved one, and waits until the engine is ready. */
export async function openWorkspace(page: Page, system?: SystemState): Promise<void> {
  if (system) {
    await seedLastSystem(page, system);
  }
  await page.goto('/');
  await expectAtomCount(page, system?.atoms.length ?? 0);
  await expect(page.getByText('Starting the simulation…')).toBeHidden();
}

export async function tapButton(page: Page, name: string | RegExp): Promise<void> {
  await tapControl(page.getByRole('button', { name, exact: true }));
}

/** Selects a tool, an element, a molecule or a segment. */
export async function selectOption(page: Page, name: string): Promise<void> {
  await tapControl(page.getByRole('radio', { name, exact: true }));
}

export async function toggleSwitch(page: Page, name: string): Promise<void> {
  await tapControl(page.getByRole('switch', { name }));
}

/** Returns once the readout and the autosaved system are those of the paused run. */
export async function pauseRun(page: Page): Promise<void> {
  await tapButton(page, 'Pause');
  await expect(page.getByTestId('status-line')).toContainText('Paused');
}

export async function selectSpeed(page: Page, speed: 'Slow' | 'Normal' | 'Fast'): Promise<void> {
  await tapButton(page, 'View options');
  await selectOption(page, speed);
  await tapButton(page, 'Close');
}

export async function saveCurrentStructure(page: Page, name: string): Promise<void> {
  await openTab(page, 'Saved');
  await tapButton(page, 'Save current');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await tapButton(page, 'Save');
}

export async function expectAtomCount(page: Page, atomCount: number): Promise<void> {
  await expect(page.getByLabel(`3D view, ${atomCount} atom`)).toBeVisible();
}

function parseReadout(text: string) {
  const [energyEv, timePs, temperatureK] = text
    .replace('−', '-')
    .split(' · ')
    .map(field => Number(field.split(' ')[1]));
  return { energyEv, timePs, temperatureK };
}

export async function readReadout(page: Page) {
  return parseReadout(await page.getByTestId('readout').innerText());
}

/** Waits until the readout's time exceeds `timePs`. */
export async function waitForSimulatedTime(page: Page, timePs: number): Promise<void> {
  await expect
    .poll(async () => (await readReadout(page)).timePs, { intervals: [200] })
    .toBeGreaterThan(timePs);
}

/** Collects every refresh of the readout from now on. Returns a function that lists them. */
export async function recordReadouts(page: Page) {
  const textsHandle = await page.getByTestId('readout').evaluateHandle(element => {
    const texts: string[] = [];
    const observer = new MutationObserver(() => texts.push(element.textContent));
    observer.observe(element, { subtree: true, characterData: true });
    return texts;
  });
  return async () => (await textsHandle.jsonValue()).map(parseReadout);
}

/** Returns the autosaved system, which follows an edit within a moment. */
export async function readStoredSystem(page: Page): Promise<SystemState> {
  const text = await page.waitForFunction(key => localStorage.getItem(key), LAST_SYSTEM_KEY);
  return JSON.parse(String(await text.jsonValue()));
}
