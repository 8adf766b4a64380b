/** Fails when a bundle that `expo export --source-maps` wrote to dist/ holds unshipped code. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

const EXPORT_DIRECTORY = path.join(__dirname, '../dist');

/** Source paths start at the project root. The potential ships only inside the engine script. */
const FORBIDDEN_SOURCE = /^\/(dev|scripts|test|src\/potential)\//;
const ENTRY_SOURCE = '/index.tsx';

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(['ios', 'android']), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(relativePath: string): unknown {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

const { fileMetadata } = metadataSchema.parse(readJson('metadata.json'));
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const { sources } = sourceMapSchema.parse(readJson(`${bundle}.map`));
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`the ${platform} bundle must contain ${ENTRY_SOURCE}`);
  }
  const forbiddenSources = sources.filter(source => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`the ${platform} bundle must not contain ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none matches ${FORBIDDEN_SOURCE}`);
}
