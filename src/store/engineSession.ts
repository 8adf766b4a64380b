import type { EngineClient } from '@/src/engine/EngineClient';

/** The store's connection to the engine. Without one, editing works and nothing is evaluated. */
export interface EngineSession {
  client: EngineClient;
  /** Counts up from 0, so the first run after a launch is reproducible and each later one differs. */
  nextSeed: number;
  isEvaluating: boolean;
}

let currentSession: EngineSession | null = null;

export function getEngineSession(): EngineSession | null {
  return currentSession;
}

export function openEngineSession(client: EngineClient): void {
  currentSession = { client, nextSeed: 0, isEvaluating: false };
}

export function closeEngineSession(): void {
  currentSession = null;
}

export function getEngineState(): 'starting' | 'ready' | 'unavailable' {
  return currentSession?.client.statusStore.getState().state ?? 'unavailable';
}
