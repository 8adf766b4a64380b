import { setPreferences, usePreferencesStore } from '@/src/store/preferences';
import { loadWater } from '@/test/support/workspaceStore';

it('returns from speed colours to element colours on a load', () => {
  setPreferences({ colorMode: 'speed' });

  loadWater();

  expect(usePreferencesStore.getState().colorMode).toBe('element');
});

it('keeps charge colours on a load', () => {
  setPreferences({ colorMode: 'charge' });

  loadWater();

  expect(usePreferencesStore.getState().colorMode).toBe('charge');
});
