import { TaskCancelledError } from '@/src/engine/EngineTask';
import { createTask } from '@/src/engine/taskRegistry';
import { advanceDisplayFrames, connectClient, recordRun } from '@/test/support/engineClient';
import { HYDROGEN } from '@/test/support/simulation';

jest.mock('@/src/engine/taskRegistry', () => ({ createTask: jest.fn() }));

const SLICE_COUNT = 4;
let sliceCount: number;

/** Each step spends a whole time budget, so it is one slice. */
function* countSlices() {
  for (let index = 1; index <= SLICE_COUNT; index++) {
    sliceCount++;
    yield index / SLICE_COUNT;
  }
  return 'done';
}

function* throwInSecondSlice() {
  sliceCount++;
  yield;
  throw new RangeError('value must be finite');
}

function startTask(taskFunction: typeof createTask = countSlices) {
  jest.mocked(createTask).mockImplementation(taskFunction);
  const { client, transport } = connectClient();
  const progressValues: number[] = [];
  const task = client.startTask(
    'evaluate',
    { structure: HYDROGEN, charge: 0 },
    { onProgress: progress => progressValues.push(progress) }
  );
  return { client, transport, task, progressValues };
}

beforeEach(() => {
  sliceCount = 0;
  jest.useFakeTimers();
  jest.spyOn(performance, 'now').mockImplementation(() => 1000 * sliceCount);
});
afterEach(() => jest.useRealTimers());

it('resolves with the result after its last slice', async () => {
  const { task } = startTask();

  advanceDisplayFrames(10);

  await expect(task.result).resolves.toBe('done');
});

it('reports the progress of each slice', () => {
  const { progressValues } = startTask();

  advanceDisplayFrames(10);

  expect(progressValues).toEqual([0.25, 0.5, 0.75, 1]);
});

it('lets a run deliver frames before it ends', () => {
  const { client } = startTask();
  const { frames } = recordRun(client, 'fast');

  advanceDisplayFrames(3);

  expect(sliceCount).toBeLessThan(SLICE_COUNT);
  expect(frames.length).toBeGreaterThan(0);
});

describe('a cancelled task', () => {
  it('rejects', async () => {
    const { task } = startTask();

    task.cancel();

    await expect(task.result).rejects.toThrow(TaskCancelledError);
  });

  it('runs no further slice', () => {
    const { task } = startTask();
    task.result.catch(() => null);
    advanceDisplayFrames(1);

    task.cancel();
    advanceDisplayFrames(10);

    expect(sliceCount).toBe(1);
  });
});

describe('a task whose engine terminates', () => {
  function startInterruptedTask() {
    const started = startTask();
    advanceDisplayFrames(3);
    started.transport.terminate();
    advanceDisplayFrames(10);
    return started;
  }

  it('resolves in the next engine', async () => {
    await expect(startInterruptedTask().task.result).resolves.toBe('done');
  });

  it('never reports a lower progress', () => {
    expect(startInterruptedTask().progressValues).toEqual([0.25, 0.5, 0.75, 1]);
  });
});

describe('a task that throws', () => {
  it('rejects with the message', async () => {
    const { task } = startTask(throwInSecondSlice);

    advanceDisplayFrames(10);

    await expect(task.result).rejects.toThrow('value must be finite');
  });

  it('does not restart the engine', () => {
    const { task, transport } = startTask(throwInSecondSlice);
    task.result.catch(() => null);
    const connect = jest.spyOn(transport, 'connect');

    advanceDisplayFrames(10);

    expect(connect).not.toHaveBeenCalled();
  });
});
