import type { KeyValueStorage } from '../../adapters/types';
import { createSerialQueue } from '../../utils/createSerialQueue';

export interface WriteBuffer {
  /** Buffers `value`, replacing any unwritten value of `key`, and starts writing. */
  write(key: string, value: string): Promise<boolean>;
  /** Writes every buffered value, and resolves with whether all of those writes succeeded. */
  flush(): Promise<boolean>;
}

/**
 * Keeps each value until it is written. redux-persist neither retries a failed write nor reports
 * it from `flush()`, and a sale must not be sent before its request is known to be stored.
 */
export function createWriteBuffer(
  storage: KeyValueStorage,
  onHealthChange: (isHealthy: boolean) => void,
): WriteBuffer {
  const unwrittenValues = new Map<string, string>();
  const enqueue = createSerialQueue();
  let wasHealthy = true;

  async function writeValues(): Promise<boolean> {
    let isHealthy = true;
    for (const [key, value] of Array.from(unwrittenValues)) {
      try {
        await storage.setItem(key, value);
        if (unwrittenValues.get(key) === value) {
          unwrittenValues.delete(key);
        }
      } catch {
        isHealthy = false;
      }
    }
    if (isHealthy !== wasHealthy) {
      wasHealthy = isHealthy;
      onHealthChange(isHealthy);
    }
    return isHealthy;
  }

  return {
    write(key, value) {
      unwrittenValues.set(key, value);
      return enqueue(writeValues);
    },
    flush: () => enqueue(writeValues),
  };
}
