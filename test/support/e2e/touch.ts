import { setTimeout as waitForTimeout } from 'node:timers/promises';

import type { CDPSession, Locator, Page } from '@playwright/test';

import { DOUBLE_TAP_SLOP, DOUBLE_TAP_TIMEOUT_MS } from '@/src/components/ui/doubleTapGuard';

/** A position in the viewport, in CSS pixels. */
export interface Point {
  x: number;
  y: number;
}

export interface Stroke {
  from: Point;
  to: Point;
}

const MOVE_EVENT_COUNT = 10;
/** A finger that lifts sooner starts a fling, during which Chromium gives a tap no click event. */
const FLING_TIMEOUT_MS = 150;

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (box === null) {
    throw new Error(`locator must be visible, got ${locator}`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** A sheet mounts outside the screen, where it rests until its animation starts. */
async function waitForSheets(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[data-testid=sheet]')].every(
      sheet => new DOMMatrix(getComputedStyle(sheet).transform).isIdentity
    )
  );
}

/** Returns the centre of `control` once it is at rest, in the viewport and not covered. */
export async function getSettledCenter(control: Locator): Promise<Point> {
  await control.waitFor();
  await waitForSheets(control.page());
  // A trial runs the actionability checks without the action.
  await control.hover({ trial: true });
  return getCenter(control);
}

/** Waits until the app no longer takes the next tap for the second half of a double tap. */
async function waitForDoubleTapTimeout(page: Page): Promise<void> {
  await page.evaluate(
    timeoutMs => new Promise(resolve => setTimeout(resolve, timeoutMs)),
    DOUBLE_TAP_TIMEOUT_MS
  );
}

const previousTapPoints = new WeakMap<Page, Point>();

/** Taps `control`, after a pause if it lies where the previous control was tapped. */
export async function tapControl(control: Locator): Promise<void> {
  const page = control.page();
  const point = await getSettledCenter(control);
  const previousPoint = previousTapPoints.get(page);
  if (
    previousPoint &&
    Math.hypot(point.x - previousPoint.x, point.y - previousPoint.y) <= DOUBLE_TAP_SLOP
  ) {
    await waitForDoubleTapTimeout(page);
  }
  previousTapPoints.set(page, point);
  await control.tap();
}

export function offsetPoint({ x, y }: Point, deltaX: number, deltaY: number): Point {
  return { x: x + deltaX, y: y + deltaY };
}

export function interpolateStroke({ from, to }: Stroke, fraction: number): Point {
  return offsetPoint(from, fraction * (to.x - from.x), fraction * (to.y - from.y));
}

/** Multi-touch input through the DevTools protocol. Playwright's own touchscreen can only tap. */
export class TouchInput {
  private readonly session: CDPSession;

  constructor(session: CDPSession) {
    this.session = session;
  }

  async tap(point: Point): Promise<void> {
    // Both events are queued at once, so that a slow frame cannot turn the tap into a long press.
    await Promise.all([this.dispatchEvent('touchStart', [point]), this.release()]);
  }

  async drag(from: Point, to: Point): Promise<void> {
    await this.dragAndHold(from, to);
    await waitForTimeout(FLING_TIMEOUT_MS);
    await this.release();
  }

  /** Leaves the finger down at `to` until `release` is called. */
  async dragAndHold(from: Point, to: Point): Promise<void> {
    await this.moveFingers([{ from, to }]);
  }

  /** Moves two fingers in parallel. */
  async dragTwoFingers(from: Point, to: Point): Promise<void> {
    await this.moveFingers(
      [-30, 30].map(deltaX => ({
        from: offsetPoint(from, deltaX, 0),
        to: offsetPoint(to, deltaX, 0),
      }))
    );
    await this.release();
  }

  /** Changes the distance between two fingers from `startSpan` to `endSpan`. */
  async pinch(center: Point, startSpan: number, endSpan: number): Promise<void> {
    await this.moveFingers(
      [-0.5, 0.5].map(side => ({
        from: offsetPoint(center, side * startSpan, 0),
        to: offsetPoint(center, side * endSpan, 0),
      }))
    );
    await this.release();
  }

  async release(): Promise<void> {
    await this.dispatchEvent('touchEnd', []);
  }

  private async moveFingers(strokes: Stroke[]): Promise<void> {
    for (let index = 0; index <= MOVE_EVENT_COUNT; index++) {
      const points = strokes.map(stroke => interpolateStroke(stroke, index / MOVE_EVENT_COUNT));
      await this.dispatchEvent(index === 0 ? 'touchStart' : 'touchMove', points);
    }
  }

  async dispatchEvent(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    points: Point[]
  ): Promise<void> {
    const touchPoints = points.map(({ x, y }, id) => ({ x, y, id }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
