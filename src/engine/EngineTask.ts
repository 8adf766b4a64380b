export interface TaskOptions {
  /** Receives the progress, from 0 to 1, whenever it has increased. */
  onProgress?(progress: number): void;
}

/** The handle of one task. It starts again by itself after the engine restarts. */
export interface EngineTask<Result> {
  /** Rejects when the task throws or is cancelled, or when the engine is unavailable. */
  result: Promise<Result>;
  /** Rejects `result` with a `TaskCancelledError`. Does nothing once the task has ended. */
  cancel(): void;
}

export class TaskCancelledError extends Error {
  constructor(taskName: string) {
    super(`task "${taskName}" was cancelled`);
  }
}
