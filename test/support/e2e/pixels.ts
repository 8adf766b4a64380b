import type { Locator } from '@playwright/test';
import { PNG } from 'pngjs';

import type { Point } from './touch';

/** A viewport position with its 8-bit colour. */
export interface Pixel extends Point {
  red: number;
  green: number;
  blue: number;
}

const CANVAS_ONLY_STYLE =
  '* { visibility: hidden !important } canvas { visibility: visible !important }';

/** Returns what the canvas inside `view` shows, row by row, without the controls over it. */
export async function readCanvasPixels(view: Locator): Promise<Pixel[]> {
  const clip = await view.boundingBox();
  if (clip === null) {
    throw new Error(`view must be visible, got ${view}`);
  }
  const screenshot = await view.page().screenshot({ clip, scale: 'css', style: CANVAS_ONLY_STYLE });
  const { width, height, data } = PNG.sync.read(screenshot);
  return Array.from({ length: width * height }, (_, index) => ({
    x: clip.x + (index % width),
    y: clip.y + Math.floor(index / width),
    red: data[4 * index],
    green: data[4 * index + 1],
    blue: data[4 * index + 2],
  }));
}

export async function countCanvasPixels(
  view: Locator,
  predicate: (pixel: Pixel) => boolean
): Promise<number> {
  return (await readCanvasPixels(view)).filter(predicate).length;
}

export function computeCentroid(points: readonly Point[]): Point {
  return {
    x: points.reduce((sum, point) => sum + point.x, 0) / points.length,
    y: points.reduce((sum, point) => sum + point.y, 0) / points.length,
  };
}
