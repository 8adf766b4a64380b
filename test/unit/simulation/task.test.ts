import { mapTasks, runTask, scaleProgress } from '@/src/simulation/task';

function* doubleValue(value: number) {
  yield 0.5;
  return 2 * value;
}

it('maps the progress of a subtask to its interval', () => {
  expect([...scaleProgress(doubleValue(1), 0.5, 1)]).toEqual([0.75]);
});

it('returns the results of mapped subtasks in order', () => {
  expect(runTask(mapTasks([1, 2], doubleValue))).toEqual([2, 4]);
});

it('gives mapped subtasks equal shares of the progress', () => {
  expect([...mapTasks([1, 2], doubleValue)]).toEqual([0.25, 0.5, 0.75, 1]);
});
