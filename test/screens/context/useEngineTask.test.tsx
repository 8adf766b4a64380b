import { act, renderHook } from '@testing-library/react-native';

import { useEngineClient } from '@/src/context/engine';
import { useEngineTask } from '@/src/context/useEngineTask';
import type { TaskInput } from '@/src/engine/taskRegistry';
import { connectClient } from '@/test/support/engineClient';
import { HYDROGEN, WATER } from '@/test/support/simulation';

jest.mock('@/src/context/engine', () => ({ useEngineClient: jest.fn() }));

function renderTask() {
  const { client, transport } = connectClient();
  jest.mocked(useEngineClient).mockReturnValue(client);
  const hook = renderHook(
    (input: TaskInput<'evaluate'> | null) => useEngineTask('evaluate', input),
    { initialProps: { structure: HYDROGEN, charge: 0 } }
  );
  return { ...hook, transport };
}

async function waitForEngine() {
  await act(() => jest.advanceTimersByTimeAsync(100));
}

beforeEach(() => jest.useFakeTimers());

it('has the result of its input', async () => {
  const { result } = renderTask();

  await waitForEngine();

  expect(result.current).toMatchObject({
    status: 'succeeded',
    result: { energyEv: expect.closeTo(-1, 2) },
  });
});

it('never shows the result of a previous input', async () => {
  const { result, rerender } = renderTask();
  await waitForEngine();

  rerender({ structure: WATER, charge: 0 });

  expect(result.current).toEqual({ status: 'running', progress: 0 });
});

it('stays idle once its input is null', async () => {
  const { result, rerender } = renderTask();

  rerender(null);
  await waitForEngine();

  expect(result.current).toEqual({ status: 'idle' });
});

it('restarts an unavailable engine on retry', async () => {
  const { result, transport } = renderTask();
  transport.exhaustRestarts();
  await waitForEngine();
  const failedState = result.current as Extract<typeof result.current, { status: 'failed' }>;

  act(() => failedState.retry());
  await waitForEngine();

  expect(result.current.status).toBe('succeeded');
});
