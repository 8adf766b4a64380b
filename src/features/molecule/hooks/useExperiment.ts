import { useEngineTask, type TaskState } from '@/src/context/useEngineTask';
import type { TaskInput, TaskResult } from '@/src/engine/taskRegistry';

type ExperimentTaskName =
  'scanCoordinate' | 'guideReaction' | 'analyzeVibrations' | 'computeReactionEnthalpy';

export interface Failure {
  /** In the user's words. */
  message: string;
  /** Absent when the same input would fail again. */
  retry?: () => void;
}

export interface ExperimentProgress {
  /** From 0 to 1. */
  progress: number;
  failure?: Failure;
}

export interface ExperimentState<Result> extends ExperimentProgress {
  result?: Result;
}

/** Like `useEngineTask`, with a refusal by the experiment and an engine error as one `failure`. */
export function useExperiment<Name extends ExperimentTaskName>(
  name: Name,
  input: TaskInput<Name> | null
): ExperimentState<Extract<TaskResult<Name>, { ok: true }>> {
  const task: TaskState<TaskResult<ExperimentTaskName>> = useEngineTask<ExperimentTaskName>(
    name,
    input
  );
  switch (task.status) {
    case 'idle':
      return { progress: 0 };
    case 'running':
      return { progress: task.progress };
    case 'failed': {
      const message = 'The simulation stopped before it finished. Your atoms are unchanged.';
      return { progress: 0, failure: { message, retry: task.retry } };
    }
    case 'succeeded':
      return task.result.ok
        ? { progress: 1, result: task.result as Extract<TaskResult<Name>, { ok: true }> }
        : { progress: 1, failure: task.result };
  }
}
