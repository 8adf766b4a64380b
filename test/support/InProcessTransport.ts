import { createEngine, type MessageHandler } from '@/src/engine/engine';
import { MAX_CONSECUTIVE_RESTARTS } from '@/src/engine/EngineClient';
import type { EngineTransport, TransportListener } from '@/src/engine/EngineTransport';
import type { Potential } from '@/src/potential/potential';

/** One display frame. */
const DEFAULT_LATENCY_MS = 16;

interface Connection {
  listener: TransportListener;
  handleRequest: MessageHandler;
}

/** Runs the engine on the caller's thread. Each reply arrives after `latencyMs`. */
export class InProcessTransport implements EngineTransport {
  private readonly potential: Potential;
  private readonly latencyMs: number;
  private connection: Connection | null = null;

  constructor(potential: Potential, latencyMs = DEFAULT_LATENCY_MS) {
    this.potential = potential;
    this.latencyMs = latencyMs;
  }

  connect(listener: TransportListener): void {
    const postReply = (message: string) => {
      setTimeout(() => {
        if (this.connection === connection) {
          listener.onMessage(message);
        }
      }, this.latencyMs);
    };
    const connection = { listener, handleRequest: createEngine(this.potential, postReply) };
    this.connection = connection;
  }

  send(message: string): void {
    this.connection?.handleRequest(message);
  }

  disconnect(): void {
    this.connection = null;
  }

  /** Acts as if the operating system had ended the engine's process. */
  terminate(): void {
    const listener = this.connection?.listener;
    this.disconnect();
    listener?.onTerminate();
  }

  /** Terminates the engine until the client stops restarting it and reports it as unavailable. */
  exhaustRestarts(): void {
    for (let restartCount = 0; restartCount <= MAX_CONSECUTIVE_RESTARTS; restartCount++) {
      this.terminate();
    }
  }
}
