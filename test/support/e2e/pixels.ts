import { expect, type Locator } from '@playwright/test';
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

/** Two colours differ visibly when one 8-bit channel differs by more than this. */
const COLOR_TOLERANCE = 12;

async function captureView(view: Locator, style?: string) {
  const clip = await view.boundingBox();
  if (clip === null) {
    throw new Error(`view must be visible, got ${view}`);
  }
  return { clip, screenshot: await view.page().screenshot({ clip, scale: 'css', style }) };
}

/** Waits until two successive captures of the canvas are equal: the camera follows each layout. */
export async function waitForStillCanvas(view: Locator): Promise<void> {
  const captureCanvas = async () => (await captureView(view, CANVAS_ONLY_STYLE)).screenshot;
  await expect.poll(async () => (await captureCanvas()).equals(await captureCanvas())).toBe(true);
}

async function readPixels(view: Locator, style?: string): Promise<Pixel[]> {
  const { clip, screenshot } = await captureView(view, style);
  const { width, height, data } = PNG.sync.read(screenshot);
  return Array.from({ length: width * height }, (_, index) => ({
    x: clip.x + (index % width),
    y: clip.y + Math.floor(index / width),
    red: data[4 * index],
    green: data[4 * index + 1],
    blue: data[4 * index + 2],
  }));
}

/** Returns what the canvas inside `view` shows, row by row, without the controls over it. */
export function readCanvasPixels(view: Locator): Promise<Pixel[]> {
  return readPixels(view, CANVAS_ONLY_STYLE);
}

function hasDifferentColor(a: Pixel, b: Pixel): boolean {
  const differences = [a.red - b.red, a.green - b.green, a.blue - b.blue];
  return differences.some(difference => Math.abs(difference) > COLOR_TOLERANCE);
}

/** Returns the outlines of what the canvas inside `view` draws, and the pixels that controls hide. */
export async function readViewCoverage(view: Locator) {
  await waitForStillCanvas(view);
  const screenPixels = await readPixels(view);
  const canvasPixels = await readCanvasPixels(view);
  return {
    outlinePixels: canvasPixels.filter((pixel, index) => {
      const leftPixel = canvasPixels[index - 1];
      return leftPixel?.y === pixel.y && hasDifferentColor(pixel, leftPixel);
    }),
    coveredPixels: canvasPixels.filter((pixel, index) =>
      hasDifferentColor(pixel, screenPixels[index])
    ),
  };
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
