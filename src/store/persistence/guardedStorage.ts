import type { KeyValueStorage } from '../../adapters/types';
import type { LogError } from '../../domain/diagnostics/errorLog';

/** Android writes a value above about 2 MB, but cannot read it back. */
const MAX_VALUE_BYTES = 1_900_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

function isTooLarge(value: string): boolean {
  return (
    value.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES &&
    new TextEncoder().encode(value).length > MAX_VALUE_BYTES
  );
}

/** Logs each failure. Rejects values that could not be read back, and every write after `stopSignal`. */
export function createGuardedStorage(
  storage: KeyValueStorage,
  stopSignal: AbortSignal,
  logError?: LogError,
): KeyValueStorage {
  function assertRunning(key: string): void {
    if (stopSignal.aborted) {
      throw new Error(`cannot write key "${key}" after stopSignal has aborted`);
    }
  }

  async function logFailure<Value>(
    source: string,
    operation: () => Promise<Value>,
  ): Promise<Value> {
    try {
      return await operation();
    } catch (error) {
      logError?.(source, error);
      throw error;
    }
  }

  return {
    getItem: key => logFailure(`Read ${key}`, () => storage.getItem(key)),
    setItem: (key, value) =>
      logFailure(`Write ${key}`, () => {
        assertRunning(key);
        if (isTooLarge(value)) {
          throw new RangeError(`value of key "${key}" must not exceed ${MAX_VALUE_BYTES} bytes`);
        }
        return storage.setItem(key, value);
      }),
    removeItem: key =>
      logFailure(`Remove ${key}`, () => {
        assertRunning(key);
        return storage.removeItem(key);
      }),
  };
}
