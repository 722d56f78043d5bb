import { z } from 'zod';
import type { ReceivedPage } from '../../api/catalogApi';
import { productSchema } from '../../api/schemas/catalog';
import { MAX_PRODUCT_COUNT, type Product } from '../../domain/catalog/product';
import { forEachInBatches } from '../../utils/forEachInBatches';
import { sleep } from '../../utils/sleep';
import { catalogMetadataReceived } from '../slices/catalogSlice';
import { catalogSyncProgressed } from '../slices/catalogSyncSlice';
import {
  productsChanged,
  selectProductById,
  selectProductCount,
  selectShards,
  type ProductChanges,
} from '../slices/productsSlice';
import type { AppThunk, RootState } from '../types';
import type { CatalogSession } from './productCache';
import { getShardIndex, SHARD_INDEXES } from './shards';
import type { FullSync, SyncState } from './syncState';

/** Keeps one action short, even in the largest catalog. */
const MAX_CHANGES_PER_ACTION = 250;

const identifierSchema = z.string().min(1).optional().catch(undefined);
/** What can still identify a malformed product. */
const identitySchema = z.object({ id: identifierSchema, sku: identifierSchema }).catch({});

function recordSkippedProduct(syncState: SyncState, item: unknown): void {
  const { id, sku } = identitySchema.parse(item);
  if (id !== undefined) {
    syncState.skippedIds.add(id);
    return;
  }
  syncState.skippedWithoutIdCount += 1;
  if (sku !== undefined) {
    syncState.fullSync?.skippedSkus.add(sku);
  }
}

async function parseProducts(syncState: SyncState, items: unknown[]): Promise<Product[]> {
  const products: Product[] = [];
  await forEachInBatches(items, item => {
    const parsed = productSchema.safeParse(item);
    if (parsed.success) {
      products.push(parsed.data);
      syncState.skippedIds.delete(parsed.data.id);
      syncState.fullSync?.receivedIds.add(parsed.data.id);
    } else {
      recordSkippedProduct(syncState, item);
    }
  });
  return products;
}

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

function dispatchChanges(chunks: ProductChanges[], signal: AbortSignal): AppThunk<Promise<void>> {
  return dispatch =>
    forEachInBatches(chunks, changes => {
      if (!signal.aborted) {
        dispatch(productsChanged(changes));
      }
    });
}

function setProducts(allProducts: Product[], signal: AbortSignal): AppThunk<Promise<void>> {
  const chunks = splitIntoChunks(allProducts, product => product.id).map(products => ({
    products,
    removedIds: [],
  }));
  return dispatchChanges(chunks, signal);
}

function removeProducts(ids: string[], signal: AbortSignal): AppThunk<Promise<void>> {
  const chunks = splitIntoChunks(ids, id => id).map(removedIds => ({ products: [], removedIds }));
  return dispatchChanges(chunks, signal);
}

/** Returns the cached products that a completed full sync neither returned nor skipped. */
async function findStaleIds(
  state: RootState,
  syncState: SyncState,
  fullSync: FullSync,
): Promise<string[]> {
  const { receivedIds, skippedSkus } = fullSync;
  const staleIds: string[] = [];
  // A server that sends only malformed products says nothing about what the catalog holds.
  if (receivedIds.size === 0 && countSkippedProducts(syncState) > 0) {
    return staleIds;
  }
  await forEachInBatches(selectShards(state), shard =>
    shard.forEach(({ id, sku }) => {
      if (!receivedIds.has(id) && !syncState.skippedIds.has(id) && !skippedSkus.has(sku)) {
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
  { syncState, signal }: CatalogSession,
  page: ReceivedPage,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (signal.aborted) {
      return;
    }
    const { pricingRules, loyaltyRewards, storeProfile, deletedProductIds } = page;
    dispatch(catalogMetadataReceived({ pricingRules, loyaltyRewards, storeProfile }));

    deletedProductIds.forEach(id => syncState.skippedIds.delete(id));
    await dispatch(removeProducts(deletedProductIds, signal));

    const parsedProducts = await parseProducts(syncState, page.products);
    // The last batch of parsing and the first of applying must not share a task.
    await sleep(0);
    const products = limitProducts(getState(), parsedProducts);
    syncState.isOverLimit ||= products.length < parsedProducts.length;
    await dispatch(setProducts(products, signal));

    const { fullSync } = syncState;
    syncState.receivedCount = fullSync?.receivedIds.size ?? syncState.receivedCount;
    if (fullSync && !page.hasMore) {
      const removedIds = await findStaleIds(getState(), syncState, fullSync);
      await dispatch(removeProducts(removedIds, signal));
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
