import path from 'node:path';

import { chromium, type Browser } from '@playwright/test';
import { buildSync } from 'esbuild';

import type { SystemState } from '@/src/chemistry/system';
import {
  VIDEO_VIEWPORT,
  type VideoMetadata,
  type VideoStep,
} from '@/src/features/learn/videoFormat';
import { getChromiumLaunchOptions } from '@/test/support/e2e/chromium';
import { TouchInput } from '@/test/support/e2e/touch';
import { seedLastSystem } from '@/test/support/e2e/workspace';

import { AppDriver } from './AppDriver';
import { FrameRecorder } from './FrameRecorder';
import { VideoEncoder } from './VideoEncoder';

/** Gives 624 × 1248 pixels, a whole number of H.264 macroblocks. */
const DEVICE_SCALE_FACTOR = 1.6;

const CHROMIUM_ARGUMENTS = [
  `--force-device-scale-factor=${DEVICE_SCALE_FACTOR}`,
  // By default Chromium withholds a drag's first 15 px, which would show as a jump.
  '--touch-slop-distance=1',
];

/** Mesa draws the 3D view, and Chromium composites in software, which is faster without a GPU. */
const MESA_ARGUMENTS = [
  '--use-angle=gl-egl',
  '--ignore-gpu-blocklist',
  '--disable-gpu-compositing',
];

/** A caption stays on screen for at least as long as reading it at this rate takes. */
const CHARACTERS_PER_SECOND = 14;

export interface ScenarioStep {
  /** The caption, which the player also lists. */
  text: string;
  runActions(app: AppDriver): Promise<void>;
}

export type Scenario = readonly ScenarioStep[];

interface RecordingOptions {
  appUrl: string;
  /** The Workspace's system on the first frame. */
  system: SystemState;
  scenario: Scenario;
  frameRate: number;
  useMesa: boolean;
  outputPath: string;
}

export async function recordVideo(options: RecordingOptions): Promise<VideoMetadata> {
  const { executablePath, args = [] } = getChromiumLaunchOptions();
  const browser = await chromium.launch({
    executablePath,
    args: [...args, ...CHROMIUM_ARGUMENTS, ...(options.useMesa ? MESA_ARGUMENTS : [])],
  });
  const encoder = new VideoEncoder(options.outputPath, options.frameRate);

  try {
    const page = await openApp(browser, options);
    const session = await page.context().newCDPSession(page);
    const recorder = new FrameRecorder(page, session, encoder, options.frameRate);
    const app = new AppDriver(page, new TouchInput(session), recorder);
    const metadata = await runScenario(options.scenario, app, recorder);
    await encoder.finishFile();
    return metadata;
  } finally {
    // After a failure, the frames so far show what went wrong.
    encoder.closeInput();
    await browser.close();
  }
}

/** Opens the Workspace, and then stops the page's clock. */
async function openApp(browser: Browser, { appUrl, system, frameRate }: RecordingOptions) {
  const page = await browser.newPage({
    viewport: VIDEO_VIEWPORT,
    deviceScaleFactor: DEVICE_SCALE_FACTOR,
    isMobile: true,
    hasTouch: true,
    colorScheme: 'dark',
  });
  await page.clock.install();
  await page.addInitScript(buildPageScript(frameRate));
  await seedLastSystem(page, system);
  await page.goto(appUrl);
  await page.getByLabel(`3D view, ${system.atoms.length} atom`).waitFor();
  await page.getByText('Starting the simulation…').waitFor({ state: 'hidden' });
  await page.clock.pauseAt(Date.now() + 60_000);
  return page;
}

function buildPageScript(frameRate: number): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(__dirname, 'page/index.ts')],
    define: { FRAME_RATE: String(frameRate) },
    bundle: true,
    write: false,
  });
  return outputFiles[0].text;
}

async function runScenario(
  scenario: Scenario,
  app: AppDriver,
  recorder: FrameRecorder
): Promise<VideoMetadata> {
  const steps: VideoStep[] = [];
  for (const [index, { text, runActions }] of scenario.entries()) {
    const startSec = recorder.getTimeSec();
    steps.push({ text, startSec });
    await app.page.evaluate(caption => window.recordingHooks.showCaption(caption), {
      stepNumber: index + 1,
      text,
    });
    await runActions(app);
    const [pageError] = await app.page.pageErrors();
    if (pageError) {
      throw pageError;
    }
    // Steps end on whole seconds, so that the times that the player shows are exact.
    const minEndSec = startSec + text.length / CHARACTERS_PER_SECOND;
    await recorder.recordUntil(Math.ceil(Math.max(recorder.getTimeSec(), minEndSec)));
  }
  return { durationSec: recorder.getTimeSec(), steps };
}
