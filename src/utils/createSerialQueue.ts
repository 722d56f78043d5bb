/** Runs `task` after every task enqueued before it has resolved or rejected. */
export type SerialQueue = <Value>(task: () => Promise<Value>) => Promise<Value>;

export function createSerialQueue(): SerialQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return task => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}
