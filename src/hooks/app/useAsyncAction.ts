import { useRef, useState } from 'react';
import type { Failure, Result } from '../../utils/result';

export interface AsyncAction<Args extends unknown[]> {
  /** Does nothing while an earlier run is in progress, so a double tap acts once. */
  runAction(...args: Args): Promise<void>;
  isBusy: boolean;
  /** Why the last run failed. */
  failure: Failure | null;
  clearFailure(): void;
}

/** Tracks the busy and failed states of `action`, which usually dispatches a thunk. */
export function useAsyncAction<Args extends unknown[], Value>(
  action: (...args: Args) => Promise<Result<Value>>,
  onSuccess?: (value: Value) => void,
): AsyncAction<Args> {
  const isRunningRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsBusy(true);
    setFailure(null);
    const result = await action(...args).finally(() => {
      isRunningRef.current = false;
      setIsBusy(false);
    });
    if (result.ok) {
      onSuccess?.(result.value);
    } else if (result.error.code !== 'cancelled') {
      setFailure(result.error);
    }
  }

  return { runAction, isBusy, failure, clearFailure: () => setFailure(null) };
}
