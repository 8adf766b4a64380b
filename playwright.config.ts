import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './test/support/e2e/chromium';

const EXPORT_PORT = 8093;
const WORKER_COUNT = 2;

/** Long enough for a step that waits for dynamics, drawn by software WebGL on a busy machine. */
const STEP_TIMEOUT_MS = 90_000;

/** Set PREVIEW_URL to test a running `npm run dev` instead of a fresh web export. */
const previewUrl = process.env.PREVIEW_URL;
const baseURL = previewUrl ?? `http://127.0.0.1:${EXPORT_PORT}`;

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: WORKER_COUNT,
  timeout: 3 * STEP_TIMEOUT_MS,
  expect: { timeout: STEP_TIMEOUT_MS },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    // Software WebGL takes time per pixel. Tests that measure thin shapes set this to 1.
    deviceScaleFactor: 0.5,
    isMobile: true,
    hasTouch: true,
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: STEP_TIMEOUT_MS,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: previewUrl
    ? undefined
    : {
        command: [
          `npm run export:preview -- --max-workers ${WORKER_COUNT}`,
          `npx sirv dev/dist --single --quiet --host 127.0.0.1 --port ${EXPORT_PORT}`,
        ].join(' && '),
        url: baseURL,
        timeout: 600_000,
      },
});
