type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** The returned function runs each task after all earlier ones have settled. */
export function createSerialQueue(): EnqueueTask {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task, task);
    tail = result;
    return result;
  };
}
