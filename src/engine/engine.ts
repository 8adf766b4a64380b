import type { Potential } from '@/src/potential/potential';

import { decodeMessage, encodeMessage } from './codec';
import { createFrameCompressor } from './frameDelta';
import type { EngineReply, EngineRequest } from './protocol';
import { SimulationDriver } from './SimulationDriver';
import { TaskRunner } from './TaskRunner';

export type MessageHandler = (message: string) => void;

/**
 * Creates the engine, which holds one run and any number of tasks. It posts `ready` and returns the
 * handler for encoded requests. It uses no timers, because a hidden WebView may throttle them.
 */
export function createEngine(potential: Potential, postMessage: MessageHandler): MessageHandler {
  const taskRunner = new TaskRunner(potential);
  let run: { revision: number; driver: SimulationDriver } | null = null;
  let compressFrame = createFrameCompressor();

  function postReply(reply: EngineReply): void {
    postMessage(encodeMessage(reply));
  }

  function handleRequest(request: EngineRequest): void {
    if (request.type === 'startTask' || request.type === 'advanceTask') {
      postReply(taskRunner.advanceTask(request));
    } else if (request.type === 'cancelTask') {
      taskRunner.deleteTask(request.taskId);
    } else if (request.type === 'start') {
      run = { revision: request.revision, driver: new SimulationDriver(potential, request.config) };
      compressFrame = createFrameCompressor();
    } else if (!run) {
      throw new Error(`request.type "${request.type}" requires an earlier "start" request`);
    } else if (request.type === 'advance') {
      const frame = run.driver.advance(request.maxStepCount, request.timeBudgetMs);
      postReply({ type: 'frame', revision: run.revision, frame: compressFrame(frame) });
    } else {
      run.driver.applyCommand(request);
    }
  }

  postReply({ type: 'ready' });
  return message => {
    try {
      handleRequest(decodeMessage<EngineRequest>(message));
    } catch (error) {
      postReply({ type: 'crashed', message: String(error) });
    }
  };
}
