import type { EngineTransport, TransportListener } from '@/src/engine/EngineTransport';
import { ENGINE_SCRIPT } from '@/src/engine/generated/engineScript';

const WORKER_SOURCE = `${ENGINE_SCRIPT}
BondfireEngine.startEngine(reply => postMessage(reply)).then(handleRequest => {
  onmessage = event => handleRequest(event.data);
});`;

/** Runs the production engine script in a Web Worker, because a browser has no WebView. */
export class WorkerTransport implements EngineTransport {
  private readonly scriptUrl = URL.createObjectURL(
    new Blob([WORKER_SOURCE], { type: 'text/javascript' })
  );
  private worker: Worker | null = null;

  connect(listener: TransportListener): void {
    this.disconnect();
    this.worker = new Worker(this.scriptUrl);
    this.worker.onmessage = (event: MessageEvent<string>) => listener.onMessage(event.data);
    this.worker.onerror = () => listener.onLoadError();
  }

  send(message: string): void {
    this.worker?.postMessage(message);
  }

  disconnect(): void {
    this.worker?.terminate();
    this.worker = null;
  }
}
