import { sleep } from './sleep';

/** Half a frame, because a batch of the sync and one of the indexer can run back to back. */
const BATCH_DURATION_MS = 8;

/** Returns a function that reports whether the batch that starts now has used up its time. */
export function startBatch(): () => boolean {
  const deadline = Date.now() + BATCH_DURATION_MS;
  return () => Date.now() >= deadline;
}

/** Calls `visit` for each item, and yields to the event loop between batches. */
export async function forEachInBatches<Item>(
  items: readonly Item[],
  visit: (item: Item) => void | Promise<void>,
): Promise<void> {
  let isBatchOver = startBatch();
  for (const item of items) {
    if (isBatchOver()) {
      await sleep(0);
      isBatchOver = startBatch();
    }
    const pendingVisit = visit(item);
    if (pendingVisit) {
      await pendingVisit;
    }
  }
}
