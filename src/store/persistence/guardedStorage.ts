import type { KeyValueStorage } from '../../adapters/types';

/** Android writes a value above about 2 MB, but cannot read it back. */
const MAX_VALUE_BYTES = 1_900_000;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

function isTooLarge(value: string): boolean {
  return (
    value.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES &&
    new TextEncoder().encode(value).length > MAX_VALUE_BYTES
  );
}

/** Rejects values that could not be read back, and every write after `stopSignal` aborts. */
export function createGuardedStorage(
  storage: KeyValueStorage,
  stopSignal: AbortSignal,
): KeyValueStorage {
  function assertRunning(key: string): void {
    if (stopSignal.aborted) {
      throw new Error(`cannot write key "${key}" after stopSignal has aborted`);
    }
  }

  return {
    getItem: key => storage.getItem(key),
    async setItem(key, value) {
      assertRunning(key);
      if (isTooLarge(value)) {
        throw new RangeError(`value of key "${key}" must not exceed ${MAX_VALUE_BYTES} bytes`);
      }
      await storage.setItem(key, value);
    },
    async removeItem(key) {
      assertRunning(key);
      await storage.removeItem(key);
    },
  };
}
