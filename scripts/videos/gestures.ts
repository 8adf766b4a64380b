import { SLIDER_THUMB_SIZE } from '@/constants/Layout';
import { TEMPERATURE_RANGE_K } from '@/src/chemistry/limits';
import { computeCentroid, readCanvasPixels, type Pixel } from '@/test/support/e2e/pixels';
import { getCenter, offsetPoint, type Point } from '@/test/support/e2e/touch';

import type { AppDriver } from './AppDriver';

/** In px from the view's centre along each axis. It keeps both fingers off the view's controls. */
const PINCH_OFFSET = 90;

/** Matches the lit part of an element's balls in the dark theme. */
const PIXEL_FILTERS = {
  C: ({ red, green, blue }: Pixel) => red > 70 && red < 115 && blue > green && blue - red < 30,
  Cl: ({ red, green, blue }: Pixel) => green > red + 70 && green > blue + 40,
};

function findView(app: AppDriver) {
  return app.page.getByTestId('molecule-view').last();
}

/** Returns the position on screen of the only atom of `element`. */
export async function locateAtom(
  app: AppDriver,
  element: keyof typeof PIXEL_FILTERS
): Promise<Point> {
  const pixels = await readCanvasPixels(findView(app));
  return computeCentroid(pixels.filter(PIXEL_FILTERS[element]));
}

/** Drags sideways by `distance` px, from the empty space near one edge of the 3D view. */
export async function rotateView(app: AppDriver, distance: number): Promise<void> {
  const from = offsetPoint(await getCenter(findView(app)), -Math.sign(distance) * 160, 90);
  await app.dragFingers([{ from, to: offsetPoint(from, distance, -10) }], 2);
}

/** Pinches the 3D view. A `factor` under 1 zooms out. */
export async function zoomView(app: AppDriver, factor: number): Promise<void> {
  const center = await getCenter(findView(app));
  const strokes = [-PINCH_OFFSET, PINCH_OFFSET].map(offset => ({
    from: offsetPoint(center, offset, -offset),
    to: offsetPoint(center, factor * offset, -factor * offset),
  }));
  await app.dragFingers(strokes, 1);
}

/** Drags a slider's thumb between two fractions of its track. */
export async function dragSlider(
  app: AppDriver,
  name: string,
  fractions: [number, number],
  durationSec: number
): Promise<void> {
  const slider = app.findControl('slider', name);
  await app.waitUntilVisible(slider);
  const center = await getCenter(slider);
  const trackWidth = (await slider.evaluate(node => node.clientWidth)) - SLIDER_THUMB_SIZE;
  const [from, to] = fractions.map(fraction =>
    offsetPoint(center, (fraction - 0.5) * trackWidth, 0)
  );
  await app.dragFingers([{ from, to }], durationSec);
}

export async function dragTemperature(app: AppDriver, targetK: number): Promise<void> {
  const currentK = parseInt(await app.page.getByTestId('target-temperature').innerText());
  const maxK = TEMPERATURE_RANGE_K.max;
  await dragSlider(app, 'Temperature', [currentK / maxK, targetK / maxK], 1.2);
}
