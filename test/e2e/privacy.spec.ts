import type { BrowserContext, Page, Request } from '@playwright/test';

import { expect, openTab } from '@/test/support/e2e/fixtures';
import { expectPlayback, launchApp, openVideo, test } from '@/test/support/e2e/videos';
import {
  saveCurrentStructure,
  tapButton,
  waitForSimulatedTime,
} from '@/test/support/e2e/workspace';

/** The page, its bundle (exported or from the dev server) and the files that a phone bundles. */
const ASSET_PATH = /^\/($|_expo\/|assets\/|favicon\.ico$|index\.tsx\.bundle$)/;

/** Returns a list that receives each request, from the page or its worker, for anything else. */
function collectNonAssetRequests(context: BrowserContext, appOrigin?: string): Request[] {
  const requests: Request[] = [];
  context.on('request', request => {
    const { origin, protocol, pathname } = new URL(request.url());
    const isAsset = origin === appOrigin && (protocol === 'blob:' || ASSET_PATH.test(pathname));
    if (!isAsset || request.method() !== 'GET') {
      requests.push(request);
    }
  });
  return requests;
}

async function runAndSaveExample(page: Page): Promise<void> {
  await openTab(page, 'Examples');
  await tapButton(page, 'Load Water from H₂ + O₂');
  await tapButton(page, 'Run MD');
  await waitForSimulatedTime(page, 0);
  await saveCurrentStructure(page, 'Private lesson');
}

async function openGuidedReaction(page: Page): Promise<void> {
  await openTab(page, 'Examples');
  await tapButton(page, 'Step by step: SN2 substitution');
  await expect(page.getByText('Step 1 of 4')).toBeVisible();
  await tapButton(page, 'Close');
}

async function pasteXyzWithLink(page: Page, url: string): Promise<void> {
  await tapButton(page, 'XYZ');
  await page.getByLabel('XYZ text').fill(`1\n<img src="${url}">\nC 0 0 0`);
  await tapButton(page, 'Replace');
  await tapButton(page, 'Undo');
}

test('using every screen requests only the app’s own assets', async ({
  page,
  context,
  baseURL,
  videoServer,
}) => {
  const requests = collectNonAssetRequests(context, baseURL);
  await launchApp(page, videoServer.getUrl());

  await pasteXyzWithLink(page, videoServer.getUrl());
  await openGuidedReaction(page);
  await runAndSaveExample(page);
  await openTab(page, 'About');
  await openVideo(page, 'Build your first molecule');
  await expectPlayback(page);

  expect(requests.map(request => request.url())).toEqual([]);
});

test('opening a streamed video requests only that file', async ({
  page,
  context,
  baseURL,
  videoServer,
}) => {
  const requests = collectNonAssetRequests(context, baseURL);
  await launchApp(page, videoServer.getUrl());

  await openVideo(page, 'Diels-Alder reaction');
  await expectPlayback(page);

  const requestLines = new Set(requests.map(request => `${request.method()} ${request.url()}`));
  expect([...requestLines]).toEqual([`GET ${videoServer.getUrl()}/diels-alder.mp4`]);
});
