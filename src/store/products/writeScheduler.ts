import { createCoalescingQueue } from '../../utils/createCoalescingQueue';

interface WriteSchedulerOptions {
  delayMs: number;
  /** Resolves to false when storage fails. */
  write(): Promise<boolean>;
  onHealthChanged(isHealthy: boolean): void;
}

export interface WriteScheduler {
  /** Writes after `delayMs`. After a failure, only `resume` and `flush` try again. */
  schedule(): void;
  /** Defers scheduled writes until `resume`. */
  pause(): void;
  resume(): void;
  /** Writes now. It uses no timer, since timers stop while the app is in the background. */
  flush(): Promise<void>;
  stop(): void;
}

export function createWriteScheduler(options: WriteSchedulerOptions): WriteScheduler {
  const enqueueWrite = createCoalescingQueue();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isHealthy = true;
  let isPaused = false;
  let isStopped = false;

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function flushWrites(): Promise<void> {
    cancelTimer();
    return enqueueWrite(async () => {
      const wasHealthy = isHealthy;
      isHealthy = isStopped || (await options.write());
      if (isHealthy !== wasHealthy && !isStopped) {
        options.onHealthChanged(isHealthy);
      }
    });
  }

  function startTimer(): void {
    if (!isPaused && !isStopped) {
      timer ??= setTimeout(flushWrites, options.delayMs);
    }
  }

  return {
    schedule() {
      if (isHealthy) {
        startTimer();
      }
    },
    pause() {
      isPaused = true;
      cancelTimer();
    },
    resume() {
      isPaused = false;
      startTimer();
    },
    flush: flushWrites,
    stop() {
      isStopped = true;
      cancelTimer();
    },
  };
}
