import type { KeyValueStorage } from '../../adapters/types';
import { createSerialQueue } from '../../utils/createSerialQueue';
import { forEachInBatches } from '../../utils/forEachInBatches';
import type { Shard } from './shards';
import { writeShard } from './shardStorage';

interface ShardWriterOptions {
  storage: KeyValueStorage;
  delayMs: number;
  getShard(shardIndex: number): Shard | undefined;
  onHealthChanged(isHealthy: boolean): void;
}

export interface ShardWriter {
  /** Schedules a write of the shard's state at the time of that write. */
  markDirty(shardIndex: number): void;
  /** Defers scheduled writes until `resume`. */
  pause(): void;
  /** Also retries failed writes. */
  resume(): void;
  /** Writes now. It uses no timer, since timers stop while the app is in the background. */
  flush(): Promise<void>;
  stop(): void;
}

export function createShardWriter(options: ShardWriterOptions): ShardWriter {
  const dirtyIndexes = new Set<number>();
  const failedIndexes = new Set<number>();
  const enqueueWrite = createSerialQueue();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isPaused = false;
  let isStopped = false;

  function writeIfDirty(shardIndex: number): Promise<void> {
    return enqueueWrite(async () => {
      const shard = options.getShard(shardIndex);
      if (isStopped || !shard || !dirtyIndexes.delete(shardIndex)) {
        return;
      }
      const hadFailed = failedIndexes.size > 0;
      if (await writeShard(options.storage, shardIndex, shard)) {
        failedIndexes.delete(shardIndex);
      } else {
        failedIndexes.add(shardIndex);
      }
      const hasFailed = failedIndexes.size > 0;
      if (hasFailed !== hadFailed && !isStopped) {
        options.onHealthChanged(!hasFailed);
      }
    });
  }

  function scheduleWrites(): void {
    if (timer === undefined && !isPaused && !isStopped && dirtyIndexes.size > 0) {
      timer = setTimeout(() => {
        timer = undefined;
        return forEachInBatches([...dirtyIndexes], writeIfDirty);
      }, options.delayMs);
    }
  }

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function markFailedShardsDirty(): void {
    failedIndexes.forEach(shardIndex => dirtyIndexes.add(shardIndex));
  }

  return {
    markDirty(shardIndex) {
      dirtyIndexes.add(shardIndex);
      scheduleWrites();
    },
    pause() {
      isPaused = true;
      cancelTimer();
    },
    resume() {
      isPaused = false;
      markFailedShardsDirty();
      scheduleWrites();
    },
    async flush() {
      cancelTimer();
      markFailedShardsDirty();
      [...dirtyIndexes].forEach(writeIfDirty);
      // The queue is serial, so this also waits for a write that was already in progress.
      await enqueueWrite(() => Promise.resolve());
    },
    stop() {
      isStopped = true;
      cancelTimer();
    },
  };
}
