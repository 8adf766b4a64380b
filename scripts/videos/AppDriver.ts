import { isDeepStrictEqual } from 'node:util';

import type { Locator, Page } from '@playwright/test';

import {
  getCenter,
  interpolateStroke,
  type Point,
  type Stroke,
  type TouchInput,
} from '@/test/support/e2e/touch';

import type { FrameRecorder } from './FrameRecorder';

const TOUCH_FADE_IN_SEC = 0.4;
const TOUCH_FADE_OUT_SEC = 0.2;
const TYPING_INTERVAL_SEC = 0.08;
const SCROLL_DURATION_SEC = 0.5;

function easeInOut(progress: number): number {
  return progress * progress * (3 - 2 * progress);
}

/** Runs in the page. */
function findScrollContainer(element: Element): Element {
  for (let node = element.parentElement; node; node = node.parentElement) {
    if (getComputedStyle(node).overflowY === 'auto') {
      return node;
    }
  }
  throw new Error('element must be inside a vertical scroll view');
}

/** Operates the app by touch while it records. Every duration is in video time. */
export class AppDriver {
  readonly page: Page;
  private readonly touch: TouchInput;
  private readonly recorder: FrameRecorder;

  constructor(page: Page, touch: TouchInput, recorder: FrameRecorder) {
    this.page = page;
    this.touch = touch;
    this.recorder = recorder;
  }

  /** Of several matches, returns the one in the topmost screen or dialog. */
  findControl(
    role: 'button' | 'radio' | 'slider' | 'switch' | 'tab',
    name: string | RegExp
  ): Locator {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  async waitSeconds(durationSec: number): Promise<void> {
    await this.recorder.recordUntil(this.recorder.getTimeSec() + durationSec);
  }

  /** Records until `locator` is visible and has stopped moving. */
  async waitUntilVisible(locator: Locator, timeoutSec = 20): Promise<void> {
    const deadlineSec = this.recorder.getTimeSec() + timeoutSec;
    let previousBox = null;
    while (this.recorder.getTimeSec() < deadlineSec) {
      const box = (await locator.isVisible()) ? await locator.boundingBox() : null;
      if (box && isDeepStrictEqual(box, previousBox)) {
        return;
      }
      previousBox = box;
      await this.recorder.recordFrame();
    }
    throw new Error(`${locator} must be visible within timeoutSec (${timeoutSec})`);
  }

  async tapControl(...query: Parameters<AppDriver['findControl']>): Promise<void> {
    await this.tapElement(this.findControl(...query));
  }

  async tapElement(locator: Locator): Promise<void> {
    await this.waitUntilVisible(locator);
    await this.tapPoint(await getCenter(locator));
  }

  async tapPoint(point: Point): Promise<void> {
    await this.fadeInTouches([point]);
    await this.touch.tap(point);
    await this.fadeOutTouches([point]);
  }

  /** Moves one finger along each of `strokes`. */
  async dragFingers(strokes: Stroke[], durationSec: number): Promise<void> {
    const startPoints = strokes.map(stroke => stroke.from);
    await this.fadeInTouches(startPoints);
    await this.touch.dispatchEvent('touchStart', startPoints);
    await this.recorder.recordAnimation(durationSec, async progress => {
      const points = strokes.map(stroke => interpolateStroke(stroke, easeInOut(progress)));
      await this.touch.dispatchEvent('touchMove', points);
      await this.showTouches(points, 1);
    });
    await this.touch.release();
    await this.fadeOutTouches(strokes.map(stroke => stroke.to));
  }

  /** Scrolls the list that holds `locator` as far as is needed to show all of it. */
  async scrollToElement(locator: Locator): Promise<void> {
    const list = await locator.evaluateHandle(findScrollContainer);
    const startOffset = await list.evaluate(node => node.scrollTop);
    await locator.evaluate(node => node.scrollIntoView({ block: 'nearest' }));
    const distance = (await list.evaluate(node => node.scrollTop)) - startOffset;
    await this.recorder.recordAnimation(SCROLL_DURATION_SEC, progress =>
      list.evaluate(
        (node, top) => void (node.scrollTop = top),
        startOffset + easeInOut(progress) * distance
      )
    );
  }

  /** Replaces the text of the focused field. */
  async typeText(text: string): Promise<void> {
    await this.recorder.recordAnimation(text.length * TYPING_INTERVAL_SEC, progress =>
      this.page.locator(':focus').fill(text.slice(0, Math.ceil(progress * text.length)))
    );
  }

  private async fadeInTouches(points: Point[]): Promise<void> {
    await this.recorder.recordAnimation(TOUCH_FADE_IN_SEC, progress =>
      this.showTouches(points, Math.min(1, 2 * progress))
    );
  }

  private async fadeOutTouches(points: Point[]): Promise<void> {
    await this.recorder.recordAnimation(TOUCH_FADE_OUT_SEC, progress =>
      this.showTouches(points, 1 - progress)
    );
  }

  private async showTouches(points: Point[], opacity: number): Promise<void> {
    await this.page.evaluate(touches => window.recordingHooks.showTouches(touches), {
      points,
      opacity,
    });
  }
}
