/**
 * A computation that can be suspended at each `yield`, which should come every few milliseconds.
 * It yields its progress from 0 to 1, or nothing when the progress is unchanged.
 */
export type Task<Result> = Generator<number | void, Result, void>;

/** Runs `task` to its end on the caller's thread. */
export function runTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}

/** Runs `subtask`, and maps its progress to the interval from `start` to `end`. */
export function* scaleProgress<Result>(
  subtask: Task<Result>,
  start: number,
  end: number
): Task<Result> {
  let step = subtask.next();
  while (!step.done) {
    yield step.value === undefined ? undefined : start + step.value * (end - start);
    step = subtask.next();
  }
  return step.value;
}

/** Runs one subtask per item in order, each with an equal share of the progress. */
export function* mapTasks<Item, Result>(
  items: readonly Item[],
  createSubtask: (item: Item) => Task<Result>
): Task<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    const end = (index + 1) / items.length;
    results.push(yield* scaleProgress(createSubtask(item), index / items.length, end));
    yield end;
  }
  return results;
}
