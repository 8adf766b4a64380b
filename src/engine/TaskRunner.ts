import type { Potential } from '@/src/potential/potential';
import type { Task } from '@/src/simulation/task';

import type { TaskReply, TaskRequest } from './taskProtocol';
import { createTask } from './taskRegistry';

/** The engine's side of tasks: holds the suspended ones, and advances one per request. */
export class TaskRunner {
  private readonly tasks = new Map<number, Task<unknown>>();

  constructor(private readonly potential: Potential) {}

  /** Runs one slice. An exception ends that task alone. */
  advanceTask(request: Exclude<TaskRequest, { type: 'cancelTask' }>): TaskReply {
    const { taskId } = request;
    try {
      if (request.type === 'startTask') {
        this.tasks.set(taskId, createTask(this.potential, request.name, request.input));
      }
      return this.runSlice(taskId, request.timeBudgetMs);
    } catch (error) {
      this.deleteTask(taskId);
      return { type: 'taskFailed', taskId, message: String(error) };
    }
  }

  deleteTask(taskId: number): void {
    this.tasks.delete(taskId);
  }

  private runSlice(taskId: number, timeBudgetMs: number): TaskReply {
    const task = this.tasks.get(taskId);
    if (!task) {
      throw new RangeError(`taskId must identify a suspended task, got ${taskId}`);
    }
    const deadlineMs = performance.now() + timeBudgetMs;
    let progress = 0;
    do {
      const step = task.next();
      if (step.done) {
        this.deleteTask(taskId);
        return { type: 'taskResult', taskId, result: step.value };
      }
      progress = step.value ?? progress;
    } while (performance.now() < deadlineMs);
    return { type: 'taskProgress', taskId, progress };
  }
}
