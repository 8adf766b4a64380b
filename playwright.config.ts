import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './test/support/e2e/chromium';

const EXPORT_PORT = 8093;

/** Set PREVIEW_URL to test a running `npm run dev` instead of a fresh web export. */
const previewUrl = process.env.PREVIEW_URL;
const baseURL = previewUrl ?? `http://127.0.0.1:${EXPORT_PORT}`;

export default defineConfig({
  testDir: 'test/e2e',
  // One page already occupies two cores: the engine's worker and software WebGL.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run export:preview && npx sirv dev/dist --single --quiet --host 127.0.0.1 --port ${EXPORT_PORT}`,
        url: baseURL,
        timeout: 600_000,
      },
});
