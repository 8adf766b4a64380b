import { useCallback, useEffect, useMemo, useState } from 'react';

import { TaskCancelledError } from '@/src/engine/EngineTask';
import type { TaskInput, TaskName, TaskResult } from '@/src/engine/taskRegistry';

import { useEngineClient } from './engine';

export type TaskState<Result> =
  | { status: 'idle' }
  | { status: 'running'; progress: number }
  | { status: 'succeeded'; result: Result }
  | { status: 'failed'; error: Error; retry(): void };

const IDLE_STATE = { status: 'idle' } as const;
const STARTED_STATE = { status: 'running', progress: 0 } as const;

/**
 * Runs the engine task `name` on `input`, which must keep its identity between renders. Another
 * input, null or unmounting cancels the task.
 */
export function useEngineTask<Name extends TaskName>(
  name: Name,
  input: TaskInput<Name> | null
): TaskState<TaskResult<Name>> {
  const client = useEngineClient();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const request = useMemo(
    () => (input === null ? null : { name, input, attemptIndex }),
    [name, input, attemptIndex]
  );
  const [latest, setLatest] = useState<{ request: object; state: TaskState<TaskResult<Name>> }>();

  const retry = useCallback(() => {
    if (client.statusStore.getState().state === 'unavailable') {
      client.retry();
    }
    setAttemptIndex(index => index + 1);
  }, [client]);

  useEffect(() => {
    if (!request) {
      return;
    }
    const task = client.startTask(request.name, request.input, {
      onProgress: progress => setLatest({ request, state: { status: 'running', progress } }),
    });
    task.result.then(
      result => setLatest({ request, state: { status: 'succeeded', result } }),
      (error: Error) => {
        if (!(error instanceof TaskCancelledError)) {
          setLatest({ request, state: { status: 'failed', error, retry } });
        }
      }
    );
    return () => task.cancel();
  }, [client, request, retry]);

  if (!request) {
    return IDLE_STATE;
  }
  return latest?.request === request ? latest.state : STARTED_STATE;
}
