import { preferencesSchema, type Preferences } from './preferencesSchema';
import { createStoredRecord } from './storedRecord';
import type { StoredValue } from './storedValue';

export const PREFERENCES_KEY = 'preferences';

export function createPreferencesRecord(fallback: Preferences): StoredValue<Preferences> {
  return createStoredRecord({
    key: PREFERENCES_KEY,
    version: 1,
    schema: preferencesSchema,
    fallback,
  });
}
