/** Resolves after `durationMs`, or as soon as `signal` aborts. */
export function sleep(durationMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(endSleep, signal?.aborted ? 0 : durationMs);
    signal?.addEventListener('abort', endSleep);

    function endSleep(): void {
      clearTimeout(timer);
      signal?.removeEventListener('abort', endSleep);
      resolve();
    }
  });
}
