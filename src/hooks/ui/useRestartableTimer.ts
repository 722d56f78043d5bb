import { useEffect, useRef } from 'react';

/** Returns a function that calls `onTimeout` after `delayMs`, unless it is called again first. */
export function useRestartableTimer(onTimeout: () => void, delayMs: number): () => void {
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);
  return () => {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(onTimeout, delayMs);
  };
}
