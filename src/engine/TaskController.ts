import { TaskCancelledError, type EngineTask, type TaskOptions } from './EngineTask';
import type { TaskReply, TaskRequest } from './taskProtocol';
import type { TaskInput, TaskName, TaskResult } from './taskRegistry';

/** Long enough that the round trip between two slices costs little. */
const SLICE_BUDGET_MS = 100;
/** Short enough that a run keeps its frame rate. */
const SLICE_BUDGET_DURING_RUN_MS = 8;

interface PendingTask extends TaskOptions {
  name: TaskName;
  input: unknown;
  progress: number;
  resolve(result: unknown): void;
  reject(error: Error): void;
}

type RequestSender = (request: TaskRequest) => void;

/** The app's side of tasks: requests each next slice, and keeps the inputs for a restart. */
export class TaskController {
  private readonly pendingTasks = new Map<number, PendingTask>();
  private readonly isRunActive: () => boolean;
  private nextTaskId = 0;
  /** Null while the engine is not ready. */
  private sendRequest: RequestSender | null = null;

  constructor(isRunActive: () => boolean) {
    this.isRunActive = isRunActive;
  }

  startTask<Name extends TaskName>(
    name: Name,
    input: TaskInput<Name>,
    options: TaskOptions
  ): EngineTask<TaskResult<Name>> {
    const taskId = this.nextTaskId++;
    const result = new Promise<TaskResult<Name>>((resolve, reject) => {
      const task: PendingTask = { ...options, name, input, progress: 0, resolve, reject };
      this.pendingTasks.set(taskId, task);
      this.requestStart(taskId, task);
    });
    return { result, cancel: () => this.cancelTask(taskId) };
  }

  /** Starts every pending task in an engine that has become ready. */
  load(sendRequest: RequestSender): void {
    this.sendRequest = sendRequest;
    this.pendingTasks.forEach((task, taskId) => this.requestStart(taskId, task));
  }

  /** Records that the engine no longer holds any task. */
  unload(): void {
    this.sendRequest = null;
  }

  rejectTasks(error: Error): void {
    this.pendingTasks.forEach(task => task.reject(error));
    this.pendingTasks.clear();
  }

  /** Ignores the reply to a cancelled task. */
  receiveReply(reply: TaskReply): void {
    const { taskId } = reply;
    const task = this.pendingTasks.get(taskId);
    if (!task) {
      return;
    }
    switch (reply.type) {
      case 'taskProgress':
        this.sendRequest?.({ type: 'advanceTask', taskId, timeBudgetMs: this.getSliceBudgetMs() });
        if (reply.progress > task.progress) {
          task.progress = reply.progress;
          task.onProgress?.(reply.progress);
        }
        break;
      case 'taskResult':
        this.pendingTasks.delete(taskId);
        task.resolve(reply.result);
        break;
      case 'taskFailed':
        this.pendingTasks.delete(taskId);
        task.reject(new Error(reply.message));
        break;
    }
  }

  private requestStart(taskId: number, { name, input }: PendingTask): void {
    const timeBudgetMs = this.getSliceBudgetMs();
    this.sendRequest?.({ type: 'startTask', taskId, name, input, timeBudgetMs });
  }

  private cancelTask(taskId: number): void {
    const task = this.pendingTasks.get(taskId);
    if (task) {
      this.pendingTasks.delete(taskId);
      this.sendRequest?.({ type: 'cancelTask', taskId });
      task.reject(new TaskCancelledError(task.name));
    }
  }

  private getSliceBudgetMs(): number {
    return this.isRunActive() ? SLICE_BUDGET_DURING_RUN_MS : SLICE_BUDGET_MS;
  }
}
