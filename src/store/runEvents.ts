import type { SimulationFrame } from '@/src/engine/protocol';

interface EventChannel<Payload> {
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (payload: Payload) => void): () => void;
  emit(payload: Payload): void;
}

function createEventChannel<Payload = void>(): EventChannel<Payload> {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(payload) {
      listeners.forEach(listener => listener(payload));
    },
  };
}

export const runFrameChannel = createEventChannel<SimulationFrame>();
export const recordingResetChannel = createEventChannel();
