import { createSystem, type SetupSettings, type SystemState } from '@/src/chemistry/system';
import { connectEngine } from '@/src/store/connectEngine';
import { loadSystem } from '@/src/store/history';
import { usePreferencesStore } from '@/src/store/preferences';
import { workspaceSceneStore } from '@/src/store/scene';
import { dismissToast, useToastStore } from '@/src/store/toast';
import { getSystem, useWorkspaceStore } from '@/src/store/workspace';

import { connectClient } from './engineClient';
import { WATER } from './simulation';

export const AT_ORIGIN = { nearestAtomIndex: null, position: [0, 0, 0] } as const;

export type TestEngine = ReturnType<typeof connectClient> & { disconnect(): void };

/** Resets the store to its state at launch, and connects it to an engine that is still starting. */
export function launchStore(): TestEngine {
  useWorkspaceStore.setState(useWorkspaceStore.getInitialState(), true);
  usePreferencesStore.setState(usePreferencesStore.getInitialState(), true);
  workspaceSceneStore.setState(workspaceSceneStore.getInitialState(), true);
  dismissToast();
  const engine = connectClient();
  const disconnectStore = connectEngine(engine.client);
  return {
    ...engine,
    disconnect() {
      disconnectStore();
      engine.client.disconnect();
    },
  };
}

/** Gives each test fake timers, a fresh store and a ready engine. Returns a getter of the engine. */
export function setUpStore(): () => TestEngine {
  let engine: TestEngine;
  beforeEach(async () => {
    jest.useFakeTimers();
    engine = launchStore();
    await jest.advanceTimersByTimeAsync(20);
  });
  afterEach(() => engine.disconnect());
  return () => engine;
}

export function loadWater(settings?: Partial<SetupSettings>): SystemState {
  const system = createSystem(WATER, settings);
  loadSystem(system, 'Load water');
  return system;
}

export function getElements(): string[] {
  return getSystem().atoms.map(atom => atom.element);
}

export function getUndoLabels(): string[] {
  return useWorkspaceStore.getState().undoStack.map(entry => entry.label);
}

export function getToastMessage(): string | undefined {
  return useToastStore.getState().toast?.message;
}
