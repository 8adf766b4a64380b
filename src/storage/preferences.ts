import AsyncStorage from '@react-native-async-storage/async-storage';

import { parseJson } from './json';
import { DEFAULT_PREFERENCES, preferencesSchema, type Preferences } from './preferencesSchema';
import { createStoredRecord } from './storedRecord';
import type { StoredValue } from './storedValue';
import { decodeRecord, type RecordFields } from './versioning';

export const PREFERENCES_KEY = 'preferences';

const PREFERENCES_FORMAT = {
  key: PREFERENCES_KEY,
  migrations: [migrateFromVersion1],
  schema: preferencesSchema,
  fallback: DEFAULT_PREFERENCES,
};

export function createPreferencesRecord(): StoredValue<Preferences> {
  return createStoredRecord(PREFERENCES_FORMAT);
}

/** Rejects when the storage rejects the read. */
export async function readInitialOptions(): Promise<Preferences['initialOptions']> {
  const json = parseJson((await AsyncStorage.getItem(PREFERENCES_KEY)) ?? '');
  return (await decodeRecord(json, PREFERENCES_FORMAT))?.initialOptions;
}

/** The options stay in this record, which may be rewritten before the last system can be read. */
function migrateFromVersion1({ speed, isInsulated, ...preferences }: RecordFields): RecordFields {
  return { ...preferences, initialOptions: { speed, isInsulated } };
}
