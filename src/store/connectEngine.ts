import type { EngineClient } from '@/src/engine/EngineClient';

import { closeEngineSession, openEngineSession } from './engineSession';
import { evaluateSystem } from './evaluation';
import { usePreferencesStore } from './preferences';
import { applyRunSettings, pauseRun, stopRun } from './run';

/** Lets the store evaluate and run its system on `client`. Returns the function that undoes it. */
export function connectEngine(client: EngineClient): () => void {
  openEngineSession(client);
  void evaluateSystem();

  const unsubscribeFromPreferences = usePreferencesStore.subscribe(applyRunSettings);
  const unsubscribeFromStatus = client.statusStore.subscribe(({ state }) => {
    if (state === 'unavailable') {
      pauseRun();
    } else if (state === 'ready') {
      void evaluateSystem();
    }
  });

  return () => {
    unsubscribeFromPreferences();
    unsubscribeFromStatus();
    stopRun();
    closeEngineSession();
  };
}
