import { EMPTY_SYSTEM, type SystemState } from '@/src/chemistry/system';

import { createStoredRecord } from './storedRecord';
import type { StoredValue } from './storedValue';
import { systemSchema } from './systemSchema';

export const LAST_SYSTEM_KEY = 'lastSystem';

/** The autosaved Workspace system. */
export function createLastSystemRecord(): StoredValue<SystemState> {
  return createStoredRecord<SystemState>({
    key: LAST_SYSTEM_KEY,
    version: 1,
    schema: systemSchema,
    fallback: EMPTY_SYSTEM,
  });
}
