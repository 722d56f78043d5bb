import { createPersistoid, getStoredState, purgeStoredState } from 'redux-persist';
import type { KeyValueStorage } from '../../adapters/types';
import type { LogError } from '../../domain/diagnostics/errorLog';
import { didSucceed } from '../../utils/didSucceed';

const RECORD_VERSION = 1;

/** Any part of it may be corrupt. */
type StoredRecord = Record<string, unknown> & { _persist?: { version?: unknown } };

/** The redux-persist keys of the product cache. A write resolves to false when storage fails. */
export interface RecordStorage {
  /** Resolves to undefined for a missing key, and to `{}` for one that is unreadable or of another version. */
  readRecord(key: string): Promise<Record<string, unknown> | undefined>;
  writeRecord(key: string, record: object): Promise<boolean>;
  removeRecord(key: string): Promise<boolean>;
}

/**
 * By default redux-persist encodes a value as JSON twice, which doubles the cost of a launch.
 * Here it passes objects through, and this config's storage encodes them once.
 */
function createPersistConfig(storage: KeyValueStorage, recordKey: string) {
  return {
    key: recordKey,
    serialize: false,
    deserialize: false,
    storage: {
      getItem: async (key: string): Promise<unknown> =>
        JSON.parse((await storage.getItem(key)) ?? 'null'),
      // redux-persist swallows a rejected write, so these resolve to whether they succeeded.
      setItem: (key: string, value: StoredRecord) =>
        didSucceed(storage.setItem(key, JSON.stringify(value))),
      removeItem: (key: string) => didSucceed(storage.removeItem(key)),
    },
  };
}

export function createRecordStorage(storage: KeyValueStorage, logError: LogError): RecordStorage {
  return {
    async readRecord(key) {
      try {
        const stored = (await getStoredState(createPersistConfig(storage, key))) as
          StoredRecord | undefined;
        return stored && (stored._persist?.version === RECORD_VERSION ? stored : {});
      } catch (error) {
        logError('Load products', error);
        return {};
      }
    },
    writeRecord(key, record) {
      // A persistoid retains the last value that it wrote, so each write has its own.
      const persistoid = createPersistoid(createPersistConfig(storage, key));
      persistoid.update({ _persist: { version: RECORD_VERSION }, ...record });
      return persistoid.flush();
    },
    removeRecord: key => purgeStoredState(createPersistConfig(storage, key)),
  };
}
