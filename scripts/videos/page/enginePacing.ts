import { decodeMessage, encodeMessage } from '@/src/engine/codec';
import type { EngineReply, EngineRequest } from '@/src/engine/protocol';

const DISPLAY_RATE_HZ = 60;
const REQUEST_TYPES_WITH_REPLY: EngineRequest['type'][] = ['advance', 'startTask', 'advanceTask'];

let pendingReplyCount = 0;
let handleIdle: (() => void) | null = null;

/**
 * Makes the engine's worker keep the pace of a 60 Hz phone, however slow the recording is: each
 * video frame gets the steps of all the display frames that it spans, with no time budget. The
 * trajectory does not depend on how its steps are divided into frames.
 */
export function paceEngine(frameRate: number): void {
  window.Worker = class extends Worker {
    constructor(scriptUrl: string | URL) {
      super(scriptUrl);
      this.addEventListener('message', ({ data }) => countReply(decodeMessage(data)));
    }

    override postMessage(message: string): void {
      const request = decodeMessage<EngineRequest>(message);
      if (request.type === 'advance') {
        request.maxStepCount = Math.round((request.maxStepCount * DISPLAY_RATE_HZ) / frameRate);
        request.timeBudgetMs = Number.MAX_SAFE_INTEGER;
      }
      if (REQUEST_TYPES_WITH_REPLY.includes(request.type)) {
        pendingReplyCount++;
      }
      super.postMessage(encodeMessage(request));
    }
  };
}

function countReply(reply: EngineReply): void {
  if (reply.type !== 'ready') {
    pendingReplyCount--;
  }
  if (pendingReplyCount === 0) {
    handleIdle?.();
  }
}

/** Resolves when the engine has answered every request. At Fast speed that never happens. */
export async function waitForEngine(): Promise<void> {
  if (pendingReplyCount > 0) {
    await new Promise<void>(resolve => (handleIdle = resolve));
  }
}
