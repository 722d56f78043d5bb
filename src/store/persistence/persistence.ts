import type { Reducer, Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor, type Storage } from 'redux-persist';
import type { ZodType } from 'zod';
import type { KeyValueStorage } from '../../adapters/types';
import type { LogError } from '../../domain/diagnostics/errorLog';
import type { StoredSliceName } from '../rootReducer';
import type { RootState } from '../types';
import { FORMAT_VERSION } from './migrations';
import { createSplitStorage } from './splitStorage';
import {
  discardStoredSlice,
  getStorageKey,
  readStoredSlice,
  type ReadFailureReason,
} from './storedSlice';
import { createWriteBuffer } from './writeBuffer';

/** The lists that grow with a register's history, which a change to the cart must not rewrite. */
const CARTS_PART_NAMES = [
  'holds',
  'receiptDeliveries',
  'keptPrices',
  'failedScans',
] satisfies (keyof RootState['carts'])[];

export interface LoadFailure {
  /** `tokens` is the secure storage. */
  name: StoredSliceName | 'tokens';
  reason: ReadFailureReason;
}

export interface Persistence {
  persistSlice<State extends object>(
    name: StoredSliceName,
    reducer: Reducer<State>,
    schema: ZodType<State>,
  ): Reducer<State>;
  /** Rehydrates every stored slice. Nothing is ever written unless all of them load. */
  load(store: Store): Promise<LoadFailure[]>;
  /** Resolves with whether the current state of every stored slice is now in storage. */
  save(): Promise<boolean>;
  discardSlice(name: StoredSliceName): Promise<void>;
}

export function createPersistence(
  deviceStorage: KeyValueStorage,
  logError: LogError,
  onWriteHealthChange: (isHealthy: boolean) => void,
): Persistence {
  const storage = createSplitStorage(deviceStorage, getStorageKey('carts'), CARTS_PART_NAMES);
  const writeBuffer = createWriteBuffer(storage, onWriteHealthChange);
  const loadFailures: LoadFailure[] = [];
  let persistor: Persistor | undefined;
  let resolveLoad: (failures: LoadFailure[]) => void;
  const loaded = new Promise<LoadFailure[]>(resolve => {
    resolveLoad = resolve;
  });

  // After a failed read, redux-persist would overwrite the stored value with the initial state.
  const sliceStorage: Storage = {
    ...storage,
    setItem: async (key: string, value: string) =>
      (await loaded).length === 0 && writeBuffer.write(key, value),
  };

  return {
    persistSlice(name, reducer, schema) {
      const persistedReducer = persistReducer(
        {
          key: name,
          version: FORMAT_VERSION,
          storage: sliceStorage,
          // The default treats a read slower than 5 s as an empty one.
          timeout: 0,
          async getStoredState() {
            const stored = await readStoredSlice(storage, name, schema, logError);
            if ('failureReason' in stored) {
              loadFailures.push({ name, reason: stored.failureReason });
              return undefined;
            }
            const _persist = { version: FORMAT_VERSION, rehydrated: true };
            return stored.state ? { ...stored.state, _persist } : undefined;
          },
        },
        reducer,
      );
      // `_persist` is private to redux-persist, so the slice keeps its own state type.
      return persistedReducer as Reducer;
    },
    load(store) {
      persistor = persistStore(store, null, () => resolveLoad(loadFailures));
      return loaded;
    },
    async save() {
      await persistor?.flush();
      return (await loaded).length === 0 && writeBuffer.flush();
    },
    discardSlice: name => discardStoredSlice(storage, name),
  };
}
