import type { Middleware, MiddlewareAPI } from '@reduxjs/toolkit';
import type { KeyValueStorage } from '../../adapters/types';
import type { StockChange } from '../../api/schemas/events';
import type { AppConfig } from '../../config';
import type { LogError } from '../../domain/diagnostics/errorLog';
import { BarcodeIndex } from '../../domain/scanning/barcodeIndex';
import { createCoalescingQueue, type CoalescingQueue } from '../../utils/createCoalescingQueue';
import { forEachInBatches } from '../../utils/forEachInBatches';
import { sleep } from '../../utils/sleep';
import { storeDataCleared } from '../actions';
import { searchIndexUpdated, shardWriteHealthChanged } from '../slices/catalogSyncSlice';
import {
  productsChanged,
  selectProductById,
  selectShards,
  shardLoaded,
  stockChanged,
  type ProductChanges,
  type StateWithProducts,
} from '../slices/productsSlice';
import { areIndexedFieldsEqual } from './compareProducts';
import { createSearchIndexer, type ProductSearcher, type SearchIndexer } from './searchIndexer';
import { SHARD_INDEXES } from './shards';
import { readShard } from './shardStorage';
import { createShardWriter } from './shardWriter';
import { createSyncState, type SyncState } from './syncState';

/** The unstored data about one store's catalog. `storeDataCleared` replaces it. */
export interface CatalogSession {
  /** Aborts when the session is replaced or the cache is stopped. */
  readonly signal: AbortSignal;
  readonly barcodeIndex: BarcodeIndex;
  readonly searchIndexer: SearchIndexer;
  readonly enqueueSync: CoalescingQueue;
  /** The stock events since the last page was requested, by product id. That page may be older. */
  readonly recentStockChanges: Map<string, StockChange>;
  syncState: SyncState;
}

export interface ProductCache {
  /** Keeps the indexes and the stored shards in step with the `products` state. */
  middleware: Middleware;
  getSession(): CatalogSession;
  getSearcher(): ProductSearcher;
  /** Reads the stored shards, once. Resolves when scanning works; search indexing follows. */
  load(): Promise<void>;
  pauseWrites(): void;
  resumeWrites(): void;
  flush(): Promise<void>;
  /** Cancels all background work. Nothing is written afterwards. */
  stop(): void;
}

interface ProductCacheOptions {
  storage: KeyValueStorage;
  config: AppConfig;
  logError: LogError;
}

function updateIndexes(
  { barcodeIndex, searchIndexer }: CatalogSession,
  { products, removedIds }: ProductChanges,
  previousState: StateWithProducts,
  state: StateWithProducts,
): void {
  const changedIds: string[] = [];
  for (const id of new Set(products.map(product => product.id).concat(removedIds))) {
    const previous = selectProductById(previousState, id);
    const current = selectProductById(state, id);
    if (previous === current || (previous && current && areIndexedFieldsEqual(previous, current))) {
      continue;
    }
    if (previous) {
      barcodeIndex.remove(previous);
    }
    if (current) {
      barcodeIndex.add(current);
    }
    changedIds.push(id);
  }
  searchIndexer.enqueue(changedIds);
}

export function createProductCache({
  storage,
  config,
  logError,
}: ProductCacheOptions): ProductCache {
  /** Assigned when the store applies `middleware`, before any other member is used. */
  let store: MiddlewareAPI;
  let sessionController = new AbortController();
  let session = createSession(sessionController.signal);
  let loading: Promise<void> | undefined;
  const shardWriter = createShardWriter({
    storage,
    delayMs: config.catalogWriteDelayMs,
    getShard: shardIndex => selectShards(store.getState())[shardIndex],
    onHealthChanged: isHealthy => store.dispatch(shardWriteHealthChanged(isHealthy)),
  });

  function createSession(signal: AbortSignal): CatalogSession {
    return {
      signal,
      barcodeIndex: new BarcodeIndex(),
      searchIndexer: createSearchIndexer({
        getProduct: id => selectProductById(store.getState(), id),
        onUpdated: isComplete => store.dispatch(searchIndexUpdated({ isComplete })),
        signal,
      }),
      enqueueSync: createCoalescingQueue(),
      recentStockChanges: new Map(),
      syncState: createSyncState(),
    };
  }

  async function loadShards({
    signal,
    barcodeIndex,
    searchIndexer,
  }: CatalogSession): Promise<void> {
    const loadedIds: string[] = [];
    // Each read yields to the event loop, so one shard is one task.
    for (const shardIndex of SHARD_INDEXES) {
      const products = await readShard(storage, shardIndex, logError);
      if (products.length > 0 && !signal.aborted) {
        store.dispatch(shardLoaded({ shardIndex, products }));
        barcodeIndex.addWithDeferredSkus(products);
        products.forEach(product => loadedIds.push(product.id));
      }
    }
    if (loadedIds.length > 0 && !signal.aborted) {
      store.dispatch(searchIndexUpdated({ isComplete: false }));
      searchIndexer.enqueue(loadedIds);
      // Not awaited: a lookup by SKU completes this itself if it comes first.
      sleep(0).then(() => forEachInBatches(SHARD_INDEXES, () => barcodeIndex.indexDeferredList()));
    }
  }

  function resetCache(): void {
    sessionController.abort();
    sessionController = new AbortController();
    session = createSession(sessionController.signal);
    // Not delayed: after a crash, another store's products must not load.
    SHARD_INDEXES.forEach(shardWriter.markDirty);
    shardWriter.flush();
  }

  const middleware: Middleware = middlewareApi => {
    store = middlewareApi;
    return next => action => {
      if (storeDataCleared.match(action)) {
        // Before the reducers, so that no subscriber searches the old indexes.
        resetCache();
        return next(action);
      }
      if (stockChanged.match(action)) {
        session.recentStockChanges.set(action.payload.productId, action.payload);
      }
      const previousState = store.getState();
      const result = next(action);
      const state = store.getState();
      const [previousShards, shards] = [selectShards(previousState), selectShards(state)];
      if (shards !== previousShards && !shardLoaded.match(action)) {
        SHARD_INDEXES.filter(index => shards[index] !== previousShards[index]).forEach(
          shardWriter.markDirty,
        );
        if (productsChanged.match(action)) {
          updateIndexes(session, action.payload, previousState, state);
        }
      }
      return result;
    };
  };

  return {
    middleware,
    getSession: () => session,
    getSearcher: () => session.searchIndexer.getSearcher(),
    load: () => (loading ??= loadShards(session)),
    pauseWrites: shardWriter.pause,
    resumeWrites: shardWriter.resume,
    flush: shardWriter.flush,
    stop() {
      sessionController.abort();
      shardWriter.stop();
    },
  };
}
