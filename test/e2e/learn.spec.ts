import { TUTORIAL_DEFINITIONS } from '@/src/features/learn/videoDefinitions';
import { expect } from '@/test/support/e2e/fixtures';
import { getSettledCenter, offsetPoint, tapControl } from '@/test/support/e2e/touch';
import {
  expectPlayback,
  launchApp,
  openVideo,
  readVideoTimeSec,
  test,
} from '@/test/support/e2e/videos';
import { expectAtomCount, tapButton, waitForSimulatedTime } from '@/test/support/e2e/workspace';

const CONNECTION_MESSAGE = 'Video needs a connection';

test.describe('a stream that fails', () => {
  test.use({
    expectedConsoleMessage: /ERR_CONNECTION_REFUSED|ERR_INTERNET_DISCONNECTED|status of 404/,
  });

  test('asks for a connection, and plays on Retry once the server is back', async ({
    page,
    videoServer,
  }) => {
    await launchApp(page, videoServer.getUrl());
    await videoServer.stop();

    await openVideo(page, 'Diels-Alder reaction');
    await expect(page.getByText(CONNECTION_MESSAGE)).toBeVisible();

    await videoServer.start();
    await tapButton(page, 'Retry');
    await expectPlayback(page);
    await expect(page.getByText(CONNECTION_MESSAGE)).toBeHidden();
  });

  test('leaves the Workspace working in airplane mode', async ({ page, context, videoServer }) => {
    await launchApp(page, videoServer.getUrl());
    await expectAtomCount(page, 0);
    await context.setOffline(true);
    await openVideo(page, 'Diels-Alder reaction');
    await expect(page.getByText(CONNECTION_MESSAGE)).toBeVisible();

    await tapButton(page, 'Try it');
    await tapButton(page, 'Run MD');

    await waitForSimulatedTime(page, 0.01);
  });

  test('asks for a connection when the file is missing', async ({ page, videoServer }) => {
    await launchApp(page, `${videoServer.getUrl()}/missing`);

    await openVideo(page, 'Diels-Alder reaction');

    await expect(page.getByText(CONNECTION_MESSAGE)).toBeVisible();
  });
});

test('every bundled tutorial plays without the video server', async ({ page, videoServer }) => {
  await launchApp(page, videoServer.getUrl());
  await videoServer.stop();

  for (const { title } of TUTORIAL_DEFINITIONS) {
    await openVideo(page, title);
    await expectPlayback(page);
    await tapButton(page, 'Back');
  }
});

test.describe('the controls', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/video/first-molecule');
    await expectPlayback(page);
  });

  test('dragging the scrubber seeks a paused video', async ({ page, touch }) => {
    await tapButton(page, 'Pause video');
    const center = await getSettledCenter(page.getByRole('slider', { name: 'Video position' }));

    await touch.drag(offsetPoint(center, -50, 0), offsetPoint(center, 30, 0));

    await expect.poll(() => readVideoTimeSec(page)).toBeGreaterThan(15);
  });

  test('the last step plays to the ended state', async ({ page }) => {
    await tapButton(page, 'Video speed 1×');
    await tapControl(page.getByRole('button', { name: /^Step \d/ }).last());

    await expect(page.getByRole('heading', { name: 'Your turn' })).toBeVisible();
  });

  test('Full screen gives the video the whole screen', async ({ page }) => {
    await tapButton(page, 'Full screen');

    await expect(page.locator('video:fullscreen')).toBeVisible();
  });
});
