/** Exports the iOS and Android bundles of the production entry, and checks what they contain. */
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const EXPORT_DIRECTORY = path.join(__dirname, '../dist');

/** Source paths start at the project root. The last two ship only inside the engine script. */
const FORBIDDEN_SOURCE = /^\/(dev|scripts|test|src\/potential|node_modules\/openchemlib)\//;
const ENTRY_SOURCE = '/index.tsx';

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(['ios', 'android']), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function exportBundles(): void {
  // The Hermes compiler has no build for Linux on Arm.
  const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';
  execSync(`npx expo export --source-maps ${hasHermesCompiler ? '' : '--no-bytecode'}`, {
    stdio: 'inherit',
    env: {
      VIDEO_BASE_URL: 'https://videos.invalid',
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
}

function readExportedJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

function checkBundle(bundlePath: string): void {
  const { sources } = sourceMapSchema.parse(readExportedJson(`${bundlePath}.map`));
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`${bundlePath} must contain ${ENTRY_SOURCE}`);
  }
  const forbiddenSources = sources.filter(source => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`${bundlePath} must not contain ${forbiddenSources.join(', ')}`);
  }
  console.log(`${bundlePath}: none of ${sources.length} modules matches ${FORBIDDEN_SOURCE}`);
}

exportBundles();
const { fileMetadata } = metadataSchema.parse(readExportedJson('metadata.json'));
checkBundle(fileMetadata.ios.bundle);
checkBundle(fileMetadata.android.bundle);
