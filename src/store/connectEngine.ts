import type { EngineClient } from '@/src/engine/EngineClient';

import { pauseRun, stopRun } from './activeRun';
import { closeEngineSession, openEngineSession } from './engineSession';
import { evaluateSystem } from './evaluation';

/** Lets the store evaluate and run its system on `client`. Returns the function that undoes it. */
export function connectEngine(client: EngineClient): () => void {
  openEngineSession(client);
  void evaluateSystem();

  const unsubscribeFromStatus = client.statusStore.subscribe(({ state }) => {
    if (state === 'unavailable') {
      pauseRun();
    } else if (state === 'ready') {
      void evaluateSystem();
    }
  });

  return () => {
    unsubscribeFromStatus();
    stopRun();
    closeEngineSession();
  };
}
