import { createStore } from 'zustand/vanilla';

import type { Structure } from '@/src/chemistry/structure';

import { decodeMessage, encodeMessage } from './codec';
import type { EngineRun, RunOptions } from './EngineRun';
import type { EngineStatus } from './engineStatus';
import type { EngineTask, TaskOptions } from './EngineTask';
import type { EngineTransport } from './EngineTransport';
import type {
  EngineReply,
  EngineRequest,
  Evaluation,
  RunConfig,
  UnavailableCause,
} from './protocol';
import { RunController } from './RunController';
import { TaskController } from './TaskController';
import type { TaskInput, TaskName, TaskResult } from './taskRegistry';

export const STARTUP_TIMEOUT_MS = 20_000;
const STARTUP_TICK_MS = 1000;

/** Restarts without a frame in between, after which the engine counts as unavailable. */
export const MAX_CONSECUTIVE_RESTARTS = 3;

/** The system also ends an idle engine to free memory. Restarts this far apart are unrelated. */
export const RESTART_WINDOW_MS = 60_000;

/** The app's side of the engine: its life cycle, tasks and runs. */
export class EngineClient {
  readonly statusStore = createStore<EngineStatus>(() => ({ state: 'starting' }));

  private readonly transport: EngineTransport;
  private readonly taskController = new TaskController(() => this.activeRun?.isPaused() === false);
  private activeRun: RunController | null = null;
  /** Increases with every `start` request. A frame of an earlier revision is outdated. */
  private revision = 0;
  private restartCount = 0;
  private lastRestartTimeMs = 0;
  private startupTimer: ReturnType<typeof setInterval> | undefined;

  constructor(transport: EngineTransport) {
    this.transport = transport;
  }

  connect(): void {
    this.setStatus({ state: 'starting' });
    this.scheduleStartupTimeout();
    this.transport.connect({
      onMessage: message => this.handleReply(decodeMessage<EngineReply>(message)),
      onTerminate: () => this.restartEngine(),
      onLoadError: () => this.markUnavailable('loadFailed'),
    });
  }

  disconnect(): void {
    this.activeRun?.pause();
    this.transport.disconnect();
    this.setStatus({ state: 'starting' });
  }

  /** Starts the engine again after it became unavailable. */
  retry(): void {
    this.restartCount = 0;
    this.connect();
  }

  /** Starts a task of taskRegistry.ts as soon as the engine is ready. A run is unaffected. */
  startTask<Name extends TaskName>(
    name: Name,
    input: TaskInput<Name>,
    options: TaskOptions = {}
  ): EngineTask<TaskResult<Name>> {
    const task = this.taskController.startTask(name, input, options);
    const status = this.statusStore.getState();
    if (status.state === 'unavailable') {
      this.taskController.rejectTasks(createUnavailableError(status.cause));
    }
    return task;
  }

  /** Evaluates the potential once. Rejects when the result is not finite. */
  evaluate(structure: Structure, charge: number): Promise<Evaluation> {
    return this.startTask('evaluate', { structure, charge }).result;
  }

  /** Starts dynamics or a relaxation as soon as the engine is ready, and pauses any other run. */
  startRun(config: RunConfig, options: RunOptions): EngineRun {
    const run = new RunController(config, options, controller => this.activateRun(controller));
    run.resume();
    return run;
  }

  /**
   * Counts ticks, so that time in the background does not count. No WebView starts there, and a
   * plain timeout would expire as soon as the app returns.
   */
  private scheduleStartupTimeout(): void {
    let elapsedMs = 0;
    this.startupTimer = setInterval(() => {
      elapsedMs += STARTUP_TICK_MS;
      if (elapsedMs >= STARTUP_TIMEOUT_MS) {
        this.markUnavailable('timeout');
      }
    }, STARTUP_TICK_MS);
  }

  private activateRun(run: RunController): void {
    if (this.activeRun !== run) {
      this.activeRun?.pause();
      this.activeRun?.unload();
      this.activeRun = run;
    }
    if (this.statusStore.getState().state === 'ready') {
      this.loadActiveRun();
    }
  }

  /** A paused run is loaded only when it resumes, because its owner may have discarded it. */
  private loadActiveRun(): void {
    if (this.activeRun && !this.activeRun.isPaused()) {
      this.revision++;
      this.activeRun.load(this.revision, request => this.sendRequest(request));
    }
  }

  private sendRequest(request: EngineRequest): void {
    this.transport.send(encodeMessage(request));
  }

  private handleReply(reply: EngineReply): void {
    switch (reply.type) {
      case 'ready':
        this.taskController.load(request => this.sendRequest(request));
        this.loadActiveRun();
        this.setStatus({ state: 'ready' });
        break;
      case 'unavailable':
        this.markUnavailable(reply.cause);
        break;
      case 'taskProgress':
      case 'taskResult':
      case 'taskFailed':
        this.taskController.receiveReply(reply);
        break;
      case 'frame':
        this.restartCount = 0;
        if (reply.revision === this.revision) {
          this.activeRun?.receiveFrame(reply.frame);
        }
        break;
      case 'crashed':
        // eslint-disable-next-line no-console -- A developer cannot see the WebView's own console.
        console.error(`The engine threw an exception: ${reply.message}`);
        this.restartEngine();
        break;
    }
  }

  private restartEngine(): void {
    if (Date.now() - this.lastRestartTimeMs >= RESTART_WINDOW_MS) {
      this.restartCount = 0;
    }
    this.lastRestartTimeMs = Date.now();
    if (this.restartCount < MAX_CONSECUTIVE_RESTARTS) {
      this.restartCount++;
      this.connect();
    } else {
      this.markUnavailable('terminated');
    }
  }

  private markUnavailable(cause: UnavailableCause): void {
    this.transport.disconnect();
    this.taskController.rejectTasks(createUnavailableError(cause));
    this.setStatus({ state: 'unavailable', cause });
  }

  private setStatus(status: EngineStatus): void {
    clearInterval(this.startupTimer);
    if (status.state !== 'ready') {
      this.activeRun?.unload();
      this.taskController.unload();
    }
    this.statusStore.setState(status, true);
  }
}

function createUnavailableError(cause: UnavailableCause): Error {
  return new Error(`engine status must not be "unavailable", got cause "${cause}"`);
}
