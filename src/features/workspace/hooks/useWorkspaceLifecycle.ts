import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useEngineClient } from '@/src/context/engine';
import { connectEngine } from '@/src/store/connectEngine';
import { startPersistence } from '@/src/store/persistence';
import { pauseRun } from '@/src/store/run';

/** Connects the store to the engine and to storage. Call it once, in the root layout. */
export function useWorkspaceLifecycle(): void {
  const client = useEngineClient();

  useEffect(() => connectEngine(client), [client]);

  useEffect(() => {
    const persistence = startPersistence();
    const subscription = AppState.addEventListener('change', appState => {
      // iOS reports only `inactive` before the user force-quits from the app switcher.
      if (appState !== 'active') {
        pauseRun();
        void persistence.flushSaves();
      }
    });
    return () => {
      subscription.remove();
      // The error boundary unmounts the root layout, possibly with an edit still unsaved.
      void persistence.flushSaves();
      persistence.stop();
    };
  }, []);
}
