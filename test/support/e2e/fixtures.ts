import path from 'node:path';

import { test as base, expect, type Page } from '@playwright/test';

import { tapControl, TouchInput } from './touch';

/**
 * Warnings that a phone never logs: React Native Web's about expo-router, and the one that Chromium
 * logs when its software compositor reads a WebGL canvas.
 */
const PREVIEW_ONLY_WARNING = /^props\.pointerEvents is deprecated|GPU stall due to ReadPixels/;

/** Returns a list that receives each uncaught error, console error and console warning. */
function collectErrorMessages(page: Page): string[] {
  const messages: string[] = [];
  page.on('pageerror', error => messages.push(error.stack ?? error.message));
  page.on('console', message => {
    if (
      ['error', 'warning'].includes(message.type()) &&
      !PREVIEW_ONLY_WARNING.test(message.text())
    ) {
      messages.push(message.text());
    }
  });
  return messages;
}

interface Fixtures {
  /** Matches the console errors and warnings that a test causes. Set it with `test.use`. */
  expectedConsoleMessage: RegExp | null;
  touch: TouchInput;
}

/** Fails on an uncaught error, a console error or warning, and a GL call that expo-gl lacks. */
export const test = base.extend<Fixtures>({
  expectedConsoleMessage: [null, { option: true }],

  page: async ({ page, expectedConsoleMessage }, provide) => {
    const messages = collectErrorMessages(page);
    await page.addInitScript({ path: path.join(__dirname, 'expoGlLimits.js') });
    // Left unconnected, a dev server's sockets cannot refresh the page during a test.
    await page.routeWebSocket(/\/(hot|message)\b/, () => {});

    await provide(page);

    const unexpectedMessages = messages.filter(message => !expectedConsoleMessage?.test(message));
    expect(unexpectedMessages, 'console errors and warnings').toEqual([]);
  },

  touch: async ({ page, context }, provide) => {
    await provide(new TouchInput(await context.newCDPSession(page)));
  },
});

export { expect };

export async function openTab(page: Page, name: string): Promise<void> {
  await tapControl(page.getByRole('tab', { name }));
}
