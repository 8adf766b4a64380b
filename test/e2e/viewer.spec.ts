import type { Page } from '@playwright/test';

import type { AtomRow } from '@/src/chemistry/structure';
import { buildSystem, createLatticeRows } from '@/test/support/chemistry';
import { expect, test } from '@/test/support/e2e/fixtures';
import {
  computeCentroid,
  countCanvasPixels,
  readCanvasPixels,
  waitForStillCanvas,
  type Pixel,
} from '@/test/support/e2e/pixels';
import { offsetPoint, type Point } from '@/test/support/e2e/touch';
import { openWorkspace, selectOption, tapButton, toggleSwitch } from '@/test/support/e2e/workspace';

/** Two atoms in colours that nothing else in the view has. */
const HYPOCHLORITE = buildSystem(
  [
    ['O', -0.85, 0, 0],
    ['Cl', 0.85, 0, 0],
  ],
  { charge: -1 }
);

const FORMALDEHYDE = buildSystem([
  ['C', 0, 0, 0],
  ['O', 1.3, 0, 0],
  ['H', -0.8, 0.75, 0],
  ['H', -0.8, -0.75, 0],
]);

/** The recognizer activates after about 50 px, so this pinch magnifies about 1.9 times. */
const PINCH_START_SPAN = 80;
const PINCH_END_SPAN = 260;

const DARK_BACKDROP_MAX_RED = 50;

const isRed = ({ red, green, blue }: Pixel) => red - Math.max(green, blue) > 50;
const isGreen = ({ red, green, blue }: Pixel) => green - Math.max(red, blue) > 25;
const isAccentBlue = ({ red, blue }: Pixel) => blue > 240 && red < 30;

function measureDistance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

async function locateAtoms(page: Page) {
  const pixels = await readCanvasPixels(page.getByTestId('molecule-view'));
  const oxygen = computeCentroid(pixels.filter(isRed));
  const chlorine = computeCentroid(pixels.filter(isGreen));
  const midpoint = computeCentroid([oxygen, chlorine]);
  return { oxygen, midpoint, separation: measureDistance(oxygen, chlorine) };
}

function expectSeparation(page: Page) {
  return expect.poll(async () => (await locateAtoms(page)).separation);
}

async function openHypochlorite(page: Page) {
  await openWorkspace(page, HYPOCHLORITE);
  await expectSeparation(page).toBeGreaterThan(60);
  await waitForStillCanvas(page.getByTestId('molecule-view'));
  return locateAtoms(page);
}

/** Returns a handle to the number of draw calls in the latest frame. */
function observeDrawCalls(page: Page) {
  return page.evaluateHandle(() => {
    const counter = { drawCallCount: 0 };
    const { prototype } = WebGL2RenderingContext;
    const { clear, drawElementsInstanced } = prototype;
    prototype.clear = function (mask) {
      counter.drawCallCount = 0;
      clear.call(this, mask);
    };
    prototype.drawElementsInstanced = function (...parameters) {
      counter.drawCallCount++;
      drawElementsInstanced.apply(this, parameters);
    };
    return counter;
  });
}

/** Counts the pixel columns through the O atom and its bond that cross two separate shapes. */
async function countTwoStickColumns(page: Page): Promise<number> {
  const pixels = await readCanvasPixels(page.getByTestId('molecule-view'));
  const shapePixels = pixels.filter(pixel => pixel.red > DARK_BACKDROP_MAX_RED);
  return [...new Set(pixels.filter(isRed).map(pixel => pixel.x))].filter(x => {
    const column = shapePixels.filter(pixel => pixel.x === x);
    return column.filter((pixel, index) => pixel.y - 1 !== column[index - 1]?.y).length === 2;
  }).length;
}

test.use({
  deviceScaleFactor: 1,
  // Without easing and inertia, every frame after a gesture is final.
  contextOptions: { reducedMotion: 'reduce' },
  expectedConsoleMessage: /Reduced motion setting is enabled|CONTEXT_LOST_WEBGL/,
});

test('joins bonded atoms with a stick in both of their colours', async ({ page }) => {
  const { midpoint } = await openHypochlorite(page);

  const pixels = await readCanvasPixels(page.getByTestId('molecule-view'));

  const stickPixels = pixels.filter(pixel => measureDistance(pixel, midpoint) < 15);
  expect(stickPixels.filter(isRed).length).toBeGreaterThan(30);
  expect(stickPixels.filter(isGreen).length).toBeGreaterThan(30);
});

test('shows both sticks of a double bond as its plane turns edge-on', async ({ page, touch }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openWorkspace(page, FORMALDEHYDE);
  const emptySpace = { x: 30, y: 160 };

  for (let dragIndex = 0; dragIndex < 6; dragIndex++) {
    await touch.drag(emptySpace, offsetPoint(emptySpace, 0, 45));
    await expect.poll(() => countTwoStickColumns(page)).toBeGreaterThan(8);
  }
});

test('zooms with a pinch', async ({ page, touch }) => {
  const { midpoint, separation } = await openHypochlorite(page);

  await touch.pinch(midpoint, PINCH_START_SPAN, PINCH_END_SPAN);

  await expectSeparation(page).toBeGreaterThan(1.5 * separation);
  expect(measureDistance((await locateAtoms(page)).midpoint, midpoint)).toBeLessThan(20);
});

for (const gesture of ['drag', 'dragTwoFingers'] as const) {
  test(`rotates a bond toward the viewer with ${gesture}`, async ({ page, touch }) => {
    const { midpoint, separation } = await openHypochlorite(page);

    await touch[gesture](offsetPoint(midpoint, -60, 90), offsetPoint(midpoint, 60, 90));

    await expectSeparation(page).toBeLessThan(0.8 * separation);
  });
}

test('shows the Push arrow and its speed until the finger lifts', async ({ page, touch }) => {
  const { oxygen } = await openHypochlorite(page);
  await selectOption(page, 'Push');
  const isArrow = (pixel: Pixel) => isAccentBlue(pixel) && pixel.y > oxygen.y + 60;
  const view = page.getByTestId('molecule-view');

  await touch.dragAndHold(oxygen, offsetPoint(oxygen, 0, 100));
  await expect(page.getByText('10 Å/ps')).toBeVisible();
  await expect.poll(() => countCanvasPixels(view, isArrow)).toBeGreaterThan(100);

  await touch.release();
  await expect.poll(() => countCanvasPixels(view, isArrow)).toBe(0);
});

test('draws the same view after the GL context is recreated', async ({ page, touch }) => {
  const { midpoint, separation } = await openHypochlorite(page);
  await touch.pinch(midpoint, PINCH_START_SPAN, PINCH_END_SPAN);
  await expectSeparation(page).toBeGreaterThan(1.5 * separation);
  await waitForStillCanvas(page.getByTestId('molecule-view'));
  const expectedAtoms = await locateAtoms(page);

  await page.locator('canvas').evaluate(async (canvas: HTMLCanvasElement) => {
    const extension = canvas.getContext('webgl2')?.getExtension('WEBGL_lose_context');
    canvas.addEventListener('webglcontextlost', () =>
      setTimeout(() => extension?.restoreContext())
    );
    extension?.loseContext();
    await new Promise(resolve => canvas.addEventListener('webglcontextrestored', resolve));
  });

  await expect.poll(() => locateAtoms(page)).toEqual(expectedAtoms);
});

test('redraws after the phone is turned', async ({ page }) => {
  const { midpoint } = await openHypochlorite(page);

  await page.setViewportSize({ width: 844, height: 390 });

  await expect
    .poll(async () => (await locateAtoms(page)).midpoint.x)
    .toBeGreaterThan(midpoint.x + 20);
});

test('draws 300 atoms, their bonds and radical dots in six draw calls', async ({ page }) => {
  await openWorkspace(page, buildSystem(createLatticeRows(300, 0.8)));
  const frame = await observeDrawCalls(page);

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect.poll(() => frame.jsonValue()).toEqual({ drawCallCount: 6 });
});

test('draws 300 atoms with every option on in nine draw calls', async ({ page }) => {
  const hydroxylRows = createLatticeRows(150, 2.8).flatMap(([, x, y, z]): AtomRow[] => [
    ['O', x, y, z],
    ['H', x + 0.97, y, z],
  ]);
  await openWorkspace(page, buildSystem(hydroxylRows));
  const frame = await observeDrawCalls(page);

  await tapButton(page, 'View options');
  for (const name of ['Lone pairs', 'Dipole arrows', 'Element labels']) {
    await toggleSwitch(page, name);
  }

  await expect.poll(() => frame.jsonValue()).toEqual({ drawCallCount: 9 });
});
