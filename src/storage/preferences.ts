import { DEFAULT_PREFERENCES, preferencesSchema, type Preferences } from './preferencesSchema';
import { createStoredRecord } from './storedRecord';
import type { StoredValue } from './storedValue';
import type { RecordFields } from './versioning';

export const PREFERENCES_KEY = 'preferences';

export function createPreferencesRecord(): StoredValue<Preferences> {
  return createStoredRecord({
    key: PREFERENCES_KEY,
    migrations: [migrateFromVersion1],
    schema: preferencesSchema,
    fallback: DEFAULT_PREFERENCES,
  });
}

/** The migration of the last system takes over `speed` and `isInsulated`. */
function migrateFromVersion1({ speed, isInsulated, ...preferences }: RecordFields): RecordFields {
  return preferences;
}
