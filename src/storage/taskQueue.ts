/** Returns a function that runs asynchronous tasks one at a time, in the order of the calls. */
export function createTaskQueue() {
  let lastTask: Promise<unknown> = Promise.resolve();
  return function enqueueTask<T>(task: () => Promise<T>): Promise<T> {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
