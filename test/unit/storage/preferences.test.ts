import AsyncStorage from '@react-native-async-storage/async-storage';

import { createPreferencesRecord, PREFERENCES_KEY } from '@/src/storage/preferences';
import { DEFAULT_PREFERENCES } from '@/src/storage/preferencesSchema';

it('gives each preference that the record lacks its default', async () => {
  await AsyncStorage.setItem(PREFERENCES_KEY, JSON.stringify({ version: 2, atomScale: 2 }));

  expect(await createPreferencesRecord().read()).toEqual({
    status: 'ok',
    value: { ...DEFAULT_PREFERENCES, atomScale: 2 },
  });
});
