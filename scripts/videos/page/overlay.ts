import { THEME_COLORS } from '@/constants/Colors';
import { FONT_FAMILIES } from '@/constants/Typography';
import { VIDEO_VIEWPORT } from '@/src/features/learn/videoFormat';
import type { Point } from '@/test/support/e2e/touch';

/** In CSS pixels. It holds two lines. */
const CAPTION_HEIGHT = 76;
const APP_HEIGHT = VIDEO_VIEWPORT.height - CAPTION_HEIGHT;

const { dark, light } = THEME_COLORS;

const STYLE_SHEET = `
  * { caret-color: transparent !important; outline: none !important; }
  body { height: ${APP_HEIGHT}px; contain: paint; }
  #caption, #touches > * { position: fixed; z-index: 100000; pointer-events: none; }
  #caption {
    inset: auto 0 0; height: ${CAPTION_HEIGHT}px; padding: 0 12px 0 14px;
    display: flex; align-items: center; gap: 11px;
    background: ${light.background}; color: ${light.text};
    font: 19px/25px ${FONT_FAMILIES.medium}; text-wrap: balance;
  }
  #caption::before {
    content: attr(data-step-number); flex: none; width: 32px; border-radius: 50%;
    background: ${dark.primary}; color: ${dark.textOnFill}; text-align: center;
    font: 17px/32px ${FONT_FAMILIES.bold};
  }
  #touches > * {
    width: 42px; height: 42px; translate: -50% -50%; border-radius: 50%;
    border: 3px solid white; background: rgb(255 255 255 / 30%);
    box-shadow: 0 0 0 1px rgb(0 0 0 / 40%);
  }`;

const caption = Object.assign(document.createElement('div'), { id: 'caption' });
const touches = Object.assign(document.createElement('div'), { id: 'touches' });

/** Shortens the app's window by the caption's height, so that the caption covers nothing. */
export function installOverlay(): void {
  // React Native Web reads the window's size from here.
  Object.defineProperty(visualViewport, 'height', { value: APP_HEIGHT });
  addEventListener('DOMContentLoaded', () => {
    document.head.insertAdjacentHTML('beforeend', `<style>${STYLE_SHEET}</style>`);
    document.documentElement.append(caption, touches);
  });
}

export function showCaption({ stepNumber, text }: { stepNumber: number; text: string }): void {
  caption.dataset.stepNumber = String(stepNumber);
  caption.textContent = text;

  const range = document.createRange();
  range.selectNodeContents(caption);
  const lineCount = range.getClientRects().length;
  if (lineCount > 2) {
    throw new RangeError(`text must fit in 2 lines, got ${lineCount}: "${text}"`);
  }
}

/** Draws a ring at each point. It contracts as `opacity` rises, like a finger that lands. */
export function showTouches({ points, opacity }: { points: Point[]; opacity: number }): void {
  const html = points
    .map(
      ({ x, y }) => `left: ${x}px; top: ${y}px; opacity: ${opacity}; scale: ${1.5 - opacity / 2}`
    )
    .map(style => `<div style="${style}"></div>`)
    .join('');
  // An unchanged DOM lets the recorder repeat the last frame.
  if (touches.innerHTML !== html) {
    touches.innerHTML = html;
  }
}
