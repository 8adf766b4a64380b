// Records the Learn videos from the web export of the app. See docs/videos.md.

import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Argument, program } from 'commander';

import {
  TUTORIAL_DEFINITIONS,
  WALKTHROUGH_DEFINITIONS,
} from '@/src/features/learn/videoDefinitions';
import type { VideoMetadata } from '@/src/features/learn/videoFormat';
import { StaticServer } from '@/test/support/e2e/StaticServer';

import { createNumberParser } from './cli/numberOptions';
import { recordVideo } from './videos/recordVideo';
import { TUTORIAL_SCENARIOS } from './videos/tutorials';
import { WALKTHROUGH_SCENARIOS } from './videos/walkthroughs';

const FINAL_FRAME_RATE = 30;

const ROOT_DIRECTORY = path.join(__dirname, '..');
const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');
const DRAFT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist/videos');
const MANIFEST_PATH = path.join(ROOT_DIRECTORY, 'assets/videos/manifest.json');

const JOBS = [
  ...TUTORIAL_DEFINITIONS.map(video => ({
    video,
    scenario: TUTORIAL_SCENARIOS[video.id],
    outputDirectory: path.join(ROOT_DIRECTORY, 'assets/videos'),
  })),
  ...WALKTHROUGH_DEFINITIONS.map(video => ({
    video,
    scenario: WALKTHROUGH_SCENARIOS[video.id],
    outputDirectory: path.join(ROOT_DIRECTORY, 'static/videos'),
  })),
];

function updateManifest(videoId: string, metadata: VideoMetadata): void {
  const manifest = { ...JSON.parse(readFileSync(MANIFEST_PATH, 'utf8')), [videoId]: metadata };
  writeFileSync(MANIFEST_PATH, `${JSON.stringify(manifest, null, 2)}\n`);
}

interface CommandOptions {
  frameRate: number;
  useMesa: boolean;
}

async function recordVideos(ids: string[], { frameRate, useMesa }: CommandOptions): Promise<void> {
  const jobs = JOBS.filter(({ video }) => ids.length === 0 || ids.includes(video.id));
  const server = new StaticServer(EXPORT_DIRECTORY);
  await server.start();
  mkdirSync(DRAFT_DIRECTORY, { recursive: true });

  try {
    for (const { video, scenario, outputDirectory } of jobs) {
      const fileName = `${video.id}.mp4`;
      const draftPath = path.join(DRAFT_DIRECTORY, fileName);
      const metadata = await recordVideo({
        appUrl: server.getUrl(),
        system: video.createStartingSystem(),
        scenario,
        frameRate,
        useMesa,
        outputPath: draftPath,
      });
      if (frameRate === FINAL_FRAME_RATE) {
        renameSync(draftPath, path.join(outputDirectory, fileName));
        updateManifest(video.id, metadata);
      }
      console.log(`${fileName}: ${metadata.durationSec} s`);
    }
  } finally {
    await server.stop();
  }
}

void program
  .addArgument(
    new Argument('[ids...]', 'the videos to record (default: all)').choices(
      JOBS.map(({ video }) => video.id)
    )
  )
  .option(
    '--frame-rate <fps>',
    'a lower rate writes only a draft to dist/videos',
    createNumberParser({ min: 1, max: FINAL_FRAME_RATE }, { isInteger: true }),
    FINAL_FRAME_RATE
  )
  .option('--use-mesa', "draw with Mesa's llvmpipe, on Linux without a GPU", false)
  .action(recordVideos)
  .parseAsync();
