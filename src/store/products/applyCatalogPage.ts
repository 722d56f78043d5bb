import type { ReceivedPage } from '../../api/catalogApi';
import type { StockChange } from '../../api/schemas/events';
import { MAX_PRODUCT_COUNT, type Product } from '../../domain/catalog/product';
import { forEachInBatches } from '../../utils/forEachInBatches';
import { sleep } from '../../utils/sleep';
import { catalogMetadataReceived, selectStoreProfile } from '../slices/catalogSlice';
import { catalogSyncProgressed } from '../slices/catalogSyncSlice';
import {
  productsChanged,
  selectProductById,
  selectProductCount,
  selectShards,
} from '../slices/productsSlice';
import type { AppThunk, RootState } from '../types';
import type { CatalogSession } from './productCache';
import { readProducts } from './readProducts';
import { getShardIndex, SHARD_INDEXES } from './shards';
import type { FullSync, SyncState } from './syncState';

/** Keeps one action short, even in the largest catalog. */
const MAX_CHANGES_PER_ACTION = 250;

/** Leaves out the new products that would take the catalog above `MAX_PRODUCT_COUNT`. */
function limitProducts(state: RootState, products: Product[]): Product[] {
  let capacity = MAX_PRODUCT_COUNT - selectProductCount(state);
  return products.length <= capacity
    ? products
    : products.filter(product => selectProductById(state, product.id) || capacity-- > 0);
}

/** An action copies each shard that it changes, so the changes of a shard are kept together. */
function splitIntoChunks<Item>(items: readonly Item[], getId: (item: Item) => string): Item[][] {
  const itemsByShard = SHARD_INDEXES.map((): Item[] => []);
  items.forEach(item => itemsByShard[getShardIndex(getId(item))]?.push(item));
  const sortedItems = itemsByShard.flat();
  return Array.from({ length: Math.ceil(items.length / MAX_CHANGES_PER_ACTION) }, (_, index) =>
    sortedItems.slice(index * MAX_CHANGES_PER_ACTION, (index + 1) * MAX_CHANGES_PER_ACTION),
  );
}

/** Keeps the stock of an event that overtook the page of `product`. */
function applyLaterStock(product: Product, change: StockChange | undefined): Product {
  return change && change.revision > product.revision
    ? { ...product, stockQty: change.stockQty, revision: change.revision }
    : product;
}

function setProducts(
  { signal, recentStockChanges }: CatalogSession,
  allProducts: Product[],
): AppThunk<Promise<void>> {
  return dispatch =>
    forEachInBatches(
      splitIntoChunks(allProducts, ({ id }) => id),
      chunk => {
        if (!signal.aborted) {
          const products = chunk.map(item =>
            applyLaterStock(item, recentStockChanges.get(item.id)),
          );
          dispatch(productsChanged({ products, removedIds: [] }));
        }
      },
    );
}

function removeProducts({ signal }: CatalogSession, ids: string[]): AppThunk<Promise<void>> {
  return dispatch =>
    forEachInBatches(
      splitIntoChunks(ids, id => id),
      removedIds => {
        if (!signal.aborted) {
          dispatch(productsChanged({ products: [], removedIds }));
        }
      },
    );
}

/** Returns the cached products that a completed full sync neither returned nor skipped. */
async function findStaleIds(
  state: RootState,
  syncState: SyncState,
  fullSync: FullSync,
): Promise<string[]> {
  const { receivedIds } = fullSync;
  const staleIds: string[] = [];
  // A server that sends only malformed products says nothing about what the catalog holds.
  if (receivedIds.size === 0 && countSkippedProducts(syncState) > 0) {
    return staleIds;
  }
  await forEachInBatches(selectShards(state), shard =>
    shard.forEach(({ id }) => {
      if (!receivedIds.has(id) && !syncState.skippedIds.has(id)) {
        staleIds.push(id);
      }
    }),
  );
  return staleIds;
}

function countSkippedProducts(syncState: SyncState): number {
  return syncState.skippedIds.size + syncState.skippedWithoutIdCount;
}

/** Applies a page and advances the cursor. Dispatches nothing once the session has ended. */
export function applyCatalogPage(
  session: CatalogSession,
  page: ReceivedPage,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { syncState, signal } = session;
    if (signal.aborted) {
      return;
    }
    const { pricingRules, loyaltyRewards, deletedProductIds } = page;
    const storeProfile = page.storeProfile ?? selectStoreProfile(getState());
    dispatch(catalogMetadataReceived({ pricingRules, loyaltyRewards, storeProfile }));

    deletedProductIds.forEach(id => syncState.skippedIds.delete(id));
    await dispatch(removeProducts(session, deletedProductIds));

    const parsedProducts = await dispatch(readProducts(session, page.products));
    // The last batch of parsing and the first of applying must not share a task.
    await sleep(0);
    const products = limitProducts(getState(), parsedProducts);
    syncState.isOverLimit ||= products.length < parsedProducts.length;
    await dispatch(setProducts(session, products));

    const { fullSync } = syncState;
    syncState.receivedCount = fullSync?.receivedIds.size ?? syncState.receivedCount;
    if (fullSync && !page.hasMore) {
      const removedIds = await findStaleIds(getState(), syncState, fullSync);
      await dispatch(removeProducts(session, removedIds));
      syncState.fullSync = null;
    }
    syncState.cursor = page.cursor;

    if (!signal.aborted) {
      const { receivedCount, isOverLimit } = syncState;
      const skippedCount = countSkippedProducts(syncState);
      dispatch(catalogSyncProgressed({ receivedCount, skippedCount, isOverLimit }));
    }
  };
}
