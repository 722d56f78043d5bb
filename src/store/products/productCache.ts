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
import { searchIndexUpdated, catalogWriteHealthChanged } from '../slices/catalogSyncSlice';
import { selectServerPairing } from '../slices/pairingSlice';
import {
  productsChanged,
  selectProductById,
  selectShards,
  shardLoaded,
  stockChanged,
  type StateWithProducts,
} from '../slices/productsSlice';
import { createCatalogStorage } from './catalogStorage';
import { areIndexedFieldsEqual } from './compareProducts';
import { createRecordStorage } from './recordStorage';
import { createSearchIndexer, type ProductSearcher, type SearchIndexer } from './searchIndexer';
import { SHARD_INDEXES } from './shards';
import { createCheckpoint, createSyncState, restoreSyncState, type SyncState } from './syncState';
import { createWriteScheduler } from './writeScheduler';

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
  /** Makes the next sync a full one. */
  isFullSyncDue: boolean;
}

export interface ProductCache {
  /** Keeps the indexes and the stored products in step with the `products` state. */
  middleware: Middleware;
  getSession(): CatalogSession;
  getSearcher(): ProductSearcher;
  /** Reads the stored products and cursor, once. Resolves when scanning works; search indexing follows. */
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

/** Returns the ids of the products that `action` changed. */
function findChangedIds(
  action: unknown,
  previousState: StateWithProducts,
  state: StateWithProducts,
): string[] {
  if (stockChanged.match(action)) {
    return [action.payload.productId];
  }
  if (!productsChanged.match(action)) {
    return [];
  }
  const { products, removedIds } = action.payload;
  return [...new Set(products.map(product => product.id).concat(removedIds))].filter(
    id => selectProductById(previousState, id) !== selectProductById(state, id),
  );
}

function updateIndexes(
  { barcodeIndex, searchIndexer }: CatalogSession,
  changedIds: string[],
  previousState: StateWithProducts,
  state: StateWithProducts,
): void {
  const reindexedIds: string[] = [];
  for (const id of changedIds) {
    const previous = selectProductById(previousState, id);
    const current = selectProductById(state, id);
    if (previous && current && areIndexedFieldsEqual(previous, current)) {
      continue;
    }
    if (previous) {
      barcodeIndex.remove(previous);
    }
    if (current) {
      barcodeIndex.add(current);
    }
    reindexedIds.push(id);
  }
  searchIndexer.enqueue(reindexedIds);
}

async function indexDeferredSkus({ barcodeIndex, signal }: CatalogSession): Promise<void> {
  await sleep(0);
  await forEachInBatches(SHARD_INDEXES, () => {
    if (!signal.aborted) {
      barcodeIndex.indexDeferredList();
    }
  });
}

export function createProductCache({
  storage,
  config,
  logError,
}: ProductCacheOptions): ProductCache {
  /** Assigned when the Redux store applies `middleware`, before any other member is used. */
  let reduxStore: MiddlewareAPI;
  let sessionController = new AbortController();
  let session = createSession(sessionController.signal);
  let loading: Promise<void> | undefined;
  const catalogStorage = createCatalogStorage(createRecordStorage(storage, logError));
  const writeScheduler = createWriteScheduler({
    delayMs: config.catalogWriteDelayMs,
    write: saveCatalog,
    onHealthChanged: isHealthy => reduxStore.dispatch(catalogWriteHealthChanged(isHealthy)),
  });

  function getServerId(): string | undefined {
    return selectServerPairing(reduxStore.getState())?.serverId;
  }

  async function saveCatalog(): Promise<boolean> {
    await loading;
    const checkpoint = createCheckpoint(session.syncState, getServerId());
    return catalogStorage.save({ shards: selectShards(reduxStore.getState()), checkpoint });
  }

  function createSession(signal: AbortSignal): CatalogSession {
    return {
      signal,
      barcodeIndex: new BarcodeIndex(),
      searchIndexer: createSearchIndexer({
        getProduct: id => selectProductById(reduxStore.getState(), id),
        onUpdated: isComplete => reduxStore.dispatch(searchIndexUpdated({ isComplete })),
        signal,
      }),
      enqueueSync: createCoalescingQueue(),
      recentStockChanges: new Map(),
      syncState: createSyncState(),
      isFullSyncDue: false,
    };
  }

  async function loadCatalog(): Promise<void> {
    const { signal, barcodeIndex, searchIndexer } = session;
    const loadedIds: string[] = [];
    const checkpoint = await catalogStorage.load((shardIndex, products) => {
      if (products.length > 0 && !signal.aborted) {
        reduxStore.dispatch(shardLoaded({ shardIndex, products }));
        barcodeIndex.addWithDeferredSkus(products);
        products.forEach(product => loadedIds.push(product.id));
      }
    });
    // A kill while pairing with another server can leave the previous server's catalog.
    if (checkpoint && checkpoint.serverId === getServerId() && !signal.aborted) {
      session.syncState = restoreSyncState(checkpoint);
    }
    if (loadedIds.length > 0 && !signal.aborted) {
      reduxStore.dispatch(searchIndexUpdated({ isComplete: false }));
      searchIndexer.enqueue(loadedIds);
      // Not awaited: a lookup by SKU completes this itself if it comes first.
      indexDeferredSkus(session);
    }
  }

  function resetCache(): void {
    sessionController.abort();
    sessionController = new AbortController();
    session = createSession(sessionController.signal);
    // Not delayed: after a crash, another store's products must not load.
    catalogStorage.markCleared();
    writeScheduler.flush();
  }

  const middleware: Middleware = middlewareApi => {
    reduxStore = middlewareApi;
    return next => action => {
      if (storeDataCleared.match(action)) {
        // Before the reducers, so that no subscriber searches the old indexes.
        resetCache();
        return next(action);
      }
      if (stockChanged.match(action)) {
        session.recentStockChanges.set(action.payload.productId, action.payload);
      }
      const previousState = reduxStore.getState();
      const result = next(action);
      const state = reduxStore.getState();
      if (selectShards(state) !== selectShards(previousState) && !shardLoaded.match(action)) {
        const changedIds = findChangedIds(action, previousState, state);
        updateIndexes(session, changedIds, previousState, state);
        catalogStorage.markChanged(changedIds);
        writeScheduler.schedule();
      }
      return result;
    };
  };

  return {
    middleware,
    getSession: () => session,
    getSearcher: () => session.searchIndexer.getSearcher(),
    load: () => (loading ??= loadCatalog()),
    pauseWrites: writeScheduler.pause,
    resumeWrites: writeScheduler.resume,
    flush: writeScheduler.flush,
    stop() {
      sessionController.abort();
      writeScheduler.stop();
    },
  };
}
