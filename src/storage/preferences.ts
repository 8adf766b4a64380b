import { preferencesSchema, type Preferences } from './preferencesSchema';
import { createStoredRecord } from './storedRecord';
import type { StoredValue } from './storedValue';

export function createPreferencesRecord(fallback: Preferences): StoredValue<Preferences> {
  return createStoredRecord({
    key: 'preferences',
    version: 1,
    schema: preferencesSchema,
    fallback,
  });
}
