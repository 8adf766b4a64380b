import type { TaskName } from './taskRegistry';

/** `startTask` and `advanceTask` each run one slice and get one reply. */
export type TaskRequest =
  | { type: 'startTask'; taskId: number; name: TaskName; input: unknown; timeBudgetMs: number }
  | { type: 'advanceTask'; taskId: number; timeBudgetMs: number }
  | { type: 'cancelTask'; taskId: number };

/** `progress` is the last value that the slice yielded, or 0 when it yielded none. */
export type TaskReply =
  | { type: 'taskProgress'; taskId: number; progress: number }
  | { type: 'taskResult'; taskId: number; result: unknown }
  | { type: 'taskFailed'; taskId: number; message: string };
