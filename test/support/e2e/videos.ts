import path from 'node:path';

import type { Page } from '@playwright/test';

import { expect, openTab, test as base } from './fixtures';
import { StaticServer } from './StaticServer';
import { tapButton } from './workspace';

/** Adds a host for the streamed videos, on another origin than the app's. */
export const test = base.extend<{ videoServer: StaticServer }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  videoServer: async ({}, provide) => {
    const server = new StaticServer(path.join(__dirname, '../../../static/videos'));
    await server.start();
    await provide(server);
    await server.stop();
  },
});

export async function launchApp(page: Page, videoBaseUrl: string): Promise<void> {
  await page.goto(`/?${new URLSearchParams({ videoBaseUrl })}`);
}

export async function openVideo(page: Page, title: string): Promise<void> {
  await openTab(page, 'Learn');
  await tapButton(page, new RegExp(`^Play ${title}`));
}

export function readVideoTimeSec(page: Page): Promise<number> {
  return page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
}

export async function expectPlayback(page: Page): Promise<void> {
  await expect.poll(() => readVideoTimeSec(page)).toBeGreaterThan(0.1);
}
