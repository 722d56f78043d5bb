import { createSerialQueue } from './createSerialQueue';

/** Runs one task at a time. While one is waiting, further calls share it instead of queueing. */
export type CoalescingQueue = (task: () => Promise<void>) => Promise<void>;

export function createCoalescingQueue(): CoalescingQueue {
  const enqueue = createSerialQueue();
  let waitingRun: Promise<void> | null = null;
  return task => {
    waitingRun ??= enqueue(() => {
      waitingRun = null;
      return task();
    });
    return waitingRun;
  };
}
