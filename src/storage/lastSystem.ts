import { DEFAULT_SETUP_OPTIONS, EMPTY_SYSTEM, type SystemState } from '@/src/chemistry/system';

import { readInitialOptions } from './preferences';
import { createStoredRecord } from './storedRecord';
import type { ReadResult, StoredValue } from './storedValue';
import { systemSchema } from './systemSchema';
import type { RecordFields } from './versioning';

export const LAST_SYSTEM_KEY = 'lastSystem';

/** The autosaved Workspace system. */
export function createLastSystemRecord(): StoredValue<SystemState> {
  const record = createStoredRecord<SystemState>({
    key: LAST_SYSTEM_KEY,
    migrations: [migrateFromVersion1],
    schema: systemSchema,
    fallback: EMPTY_SYSTEM,
  });

  async function readSystem(): Promise<ReadResult<SystemState>> {
    const result = await record.read();
    const isFallback = result.status !== 'failed' && result.value === EMPTY_SYSTEM;
    // The preferences' own read reports a rejection.
    const options = isFallback ? await readInitialOptions().catch(() => undefined) : undefined;
    return options ? { ...result, value: { ...EMPTY_SYSTEM, ...options } } : result;
  }

  return { ...record, read: readSystem };
}

/** Version 1 stores `speed` and `isInsulated` in the preferences record. */
async function migrateFromVersion1(system: RecordFields): Promise<RecordFields> {
  return { ...system, ...DEFAULT_SETUP_OPTIONS, ...(await readInitialOptions()) };
}
