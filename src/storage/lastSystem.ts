import AsyncStorage from '@react-native-async-storage/async-storage';

import { DEFAULT_SETUP_OPTIONS, EMPTY_SYSTEM, type SystemState } from '@/src/chemistry/system';

import { parseJson } from './json';
import { PREFERENCES_KEY } from './preferences';
import { createStoredRecord } from './storedRecord';
import type { StoredValue } from './storedValue';
import { systemSchema } from './systemSchema';
import type { RecordFields } from './versioning';

export const LAST_SYSTEM_KEY = 'lastSystem';

/** The autosaved Workspace system. */
export function createLastSystemRecord(): StoredValue<SystemState> {
  return createStoredRecord<SystemState>({
    key: LAST_SYSTEM_KEY,
    migrations: [migrateFromVersion1],
    schema: systemSchema,
    fallback: EMPTY_SYSTEM,
  });
}

/** Version 1 stores `speed` and `isInsulated` in the preferences record. */
async function migrateFromVersion1(system: RecordFields): Promise<RecordFields> {
  const preferences = parseJson((await AsyncStorage.getItem(PREFERENCES_KEY)) ?? '');
  const options = systemSchema.pick({ speed: true, isInsulated: true }).safeParse(preferences).data;
  return { ...system, ...DEFAULT_SETUP_OPTIONS, ...options };
}
