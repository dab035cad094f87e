/** Returns a function that runs asynchronous tasks one at a time, in call order. */
export default function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(task) {
    const result = lastTask.then(task);
    // The caller receives a rejection through `result`; later tasks still run.
    lastTask = result.catch(() => {});
    return result;
  };
}
