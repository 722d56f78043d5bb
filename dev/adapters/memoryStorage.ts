import type { KeyValueStorage } from '../../src/adapters/types';

/** Android's CursorWindow size. A larger row can be written but not read back. */
const MAX_READABLE_BYTES = 2 * 1024 * 1024;

/** Matches a key exactly when it is a string. */
type KeyPattern = string | RegExp;

/** `value` is null for a removal. */
type WriteListener = (key: string, value: string | null) => void;

export interface MemoryStorage extends KeyValueStorage {
  /** The stored values. Tests may read and edit them directly. */
  readonly entries: Map<string, string>;
  /** Rejects reads of the matching keys, or of every key, until `clearFaults`. */
  failReads(keyPattern?: KeyPattern): void;
  /** Rejects writes and removals of the matching keys, or of every key, until `clearFaults`. */
  failWrites(keyPattern?: KeyPattern): void;
  clearFaults(): void;
  /**
   * Calls `listener` after each applied write or removal, and returns the unsubscribe function.
   * `createMemoryStorage(storage.entries)` inside it yields what a crash at that point leaves.
   */
  onWrite(listener: WriteListener): () => void;
}

const ANY_KEY = /^/;

function matchesAnyPattern(key: string, patterns: KeyPattern[]): boolean {
  return patterns.some(pattern =>
    typeof pattern === 'string' ? pattern === key : pattern.test(key),
  );
}

export function createMemoryStorage(
  initialEntries: Iterable<readonly [string, string]> = [],
): MemoryStorage {
  const entries = new Map(initialEntries);
  const writeListeners = new Set<WriteListener>();
  let failingReadKeys: KeyPattern[] = [];
  let failingWriteKeys: KeyPattern[] = [];

  async function writeEntry(key: string, value: string | null): Promise<void> {
    if (matchesAnyPattern(key, failingWriteKeys)) {
      throw new Error(`Injected write failure for key ${key}`);
    }
    if (value === null) {
      entries.delete(key);
    } else {
      entries.set(key, value);
    }
    writeListeners.forEach(listener => listener(key, value));
  }

  return {
    entries,
    async getItem(key) {
      if (matchesAnyPattern(key, failingReadKeys)) {
        throw new Error(`Injected read failure for key ${key}`);
      }
      const value = entries.get(key) ?? null;
      if (value !== null && Buffer.byteLength(value) > MAX_READABLE_BYTES) {
        throw new Error(`Row too big to fit into CursorWindow for key ${key}`);
      }
      return value;
    },
    setItem: writeEntry,
    removeItem: key => writeEntry(key, null),
    failReads(keyPattern = ANY_KEY) {
      failingReadKeys.push(keyPattern);
    },
    failWrites(keyPattern = ANY_KEY) {
      failingWriteKeys.push(keyPattern);
    },
    clearFaults() {
      failingReadKeys = [];
      failingWriteKeys = [];
    },
    onWrite(listener) {
      writeListeners.add(listener);
      return () => writeListeners.delete(listener);
    },
  };
}
