/** Returns a function that runs async tasks one at a time, in call order. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(runTask) {
    const task = lastTask.then(runTask);
    // The caller receives the rejection through `task`; the queue continues after it.
    lastTask = task.catch(() => {});
    return task;
  };
}
