import {
  prepareAutoBatched,
  createAction,
  createSelector,
  lruMemoize,
  type Reducer,
} from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { StockChange } from '../../api/schemas/events';
import type { Product } from '../../domain/catalog/product';
import { tokenize } from '../../domain/search/tokenize';
import { compareStrings } from '../../utils/compareStrings';
import { storeDataCleared } from '../actions';
import { areIndexedFieldsEqual, areProductsEqual } from '../products/compareProducts';
import { getShardIndex, SHARD_INDEXES, type Shard } from '../products/shards';

export interface ProductsState {
  shards: readonly Shard[];
  /** The number of active products in each category. */
  categoryCounts: ReadonlyMap<string, number>;
}

export interface ProductChanges {
  products: readonly Product[];
  removedIds: readonly string[];
}

export interface StateWithProducts {
  products: ProductsState;
}

interface LoadedShard {
  shardIndex: number;
  products: readonly Product[];
}

/** Fills an empty shard from storage. */
export const shardLoaded = createAction<LoadedShard>('products/shardLoaded');
export const productsChanged = createAction<ProductChanges>('products/productsChanged');
/** A sale sends one for each line, so subscribers are notified once in a frame. */
export const stockChanged = createAction(
  'products/stockChanged',
  prepareAutoBatched<StockChange>(),
);

const initialState: ProductsState = {
  shards: SHARD_INDEXES.map(() => new Map()),
  categoryCounts: new Map(),
};

function findProduct(state: ProductsState, id: string): Product | undefined {
  return state.shards[getShardIndex(id)]?.get(id);
}

function adjustCount(
  counts: Map<string, number>,
  product: Product | undefined,
  delta: number,
): void {
  if (product?.active && product.category) {
    counts.set(product.category, (counts.get(product.category) ?? 0) + delta);
  }
}

function replaceShard(state: ProductsState, shardIndex: number, shard: Shard): Shard[] {
  return state.shards.map((other, index) => (index === shardIndex ? shard : other));
}

function loadShard(state: ProductsState, { shardIndex, products }: LoadedShard): ProductsState {
  const shard = new Map<string, Product>();
  const categoryCounts = new Map(state.categoryCounts);
  for (const product of products) {
    shard.set(product.id, product);
    adjustCount(categoryCounts, product, 1);
  }
  return { shards: replaceShard(state, shardIndex, shard), categoryCounts };
}

/** The indexes hold the text of `previous`, so an equal copy in `product` would double its memory. */
function reuseIndexedFields(previous: Product, product: Product): Product {
  const { id, name, sku, barcode } = previous;
  return areIndexedFieldsEqual(previous, product)
    ? { ...product, id, name, sku, barcode }
    : product;
}

/** Copies only the shards that change, and keeps the identity of each unchanged product. */
function applyChanges(state: ProductsState, changes: ProductChanges): ProductsState {
  const copiedShards = new Map<number, Map<string, Product>>();
  const categoryCounts = new Map(state.categoryCounts);

  function setProduct(id: string, product: Product | undefined): void {
    const shardIndex = getShardIndex(id);
    const previous = (copiedShards.get(shardIndex) ?? state.shards[shardIndex])?.get(id);
    if (previous && product ? areProductsEqual(previous, product) : previous === product) {
      return;
    }
    const shard = copiedShards.get(shardIndex) ?? new Map(state.shards[shardIndex]);
    copiedShards.set(shardIndex, shard);
    if (product) {
      shard.set(id, previous ? reuseIndexedFields(previous, product) : product);
    } else {
      shard.delete(id);
    }
    adjustCount(categoryCounts, previous, -1);
    adjustCount(categoryCounts, product, 1);
  }

  changes.products.forEach(product => setProduct(product.id, product));
  changes.removedIds.forEach(id => setProduct(id, undefined));
  if (copiedShards.size === 0) {
    return state;
  }
  const shards = state.shards.map((shard, index) => copiedShards.get(index) ?? shard);
  return { shards, categoryCounts };
}

function applyStockChange(state: ProductsState, change: StockChange): ProductsState {
  const { productId, stockQty, revision } = change;
  const product = findProduct(state, productId);
  if (!product || revision <= product.revision) {
    return state;
  }
  const shardIndex = getShardIndex(productId);
  const shard = new Map(state.shards[shardIndex]);
  shard.set(productId, { ...product, stockQty, revision });
  return { ...state, shards: replaceShard(state, shardIndex, shard) };
}

/** Written without Immer, which would proxy and deep-freeze thousands of products per action. */
export const productsReducer: Reducer<ProductsState> = (state = initialState, action) => {
  if (stockChanged.match(action)) {
    return applyStockChange(state, action.payload);
  }
  if (productsChanged.match(action)) {
    return applyChanges(state, action.payload);
  }
  if (shardLoaded.match(action)) {
    return loadShard(state, action.payload);
  }
  return storeDataCleared.match(action) ? initialState : state;
};

export function selectShards(state: StateWithProducts): readonly Shard[] {
  return state.products.shards;
}

export function selectProductById(state: StateWithProducts, id: string): Product | undefined {
  return findProduct(state.products, id);
}

/** Includes inactive products. */
export const selectProductCount = createSelector([selectShards], shards =>
  shards.reduce((count, shard) => count + shard.size, 0),
);

/** The categories that have an active product, by name. The array changes only when they do. */
export const selectCategories = createSelector(
  [(state: StateWithProducts) => state.products.categoryCounts],
  (categoryCounts): string[] =>
    [...categoryCounts]
      .filter(([, count]) => count > 0)
      .map(([category]) => ({ category, sortKey: [...tokenize(category), category].join(' ') }))
      .sort((a, b) => compareStrings(a.sortKey, b.sortKey))
      .map(({ category }) => category),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);
