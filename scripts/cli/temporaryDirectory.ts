import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Calls the synchronous `action` with a new directory, and removes that directory afterwards. */
export function withTemporaryDirectory<T>(action: (directory: string) => T): T {
  const directory = mkdtempSync(path.join(tmpdir(), 'bondfire-'));
  try {
    return action(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}
