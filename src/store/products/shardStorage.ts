import { createPersistoid, getStoredState, purgeStoredState } from 'redux-persist';
import type { KeyValueStorage } from '../../adapters/types';
import type { Product } from '../../domain/catalog/product';
import type { LogError } from '../../domain/diagnostics/errorLog';
import { didSucceed } from '../../utils/didSucceed';
import type { Shard } from './shards';

const SHARD_VERSION = 1;

/** What a storage key is expected to hold. Any part of it may be corrupt. */
interface StoredShard {
  _persist?: { version?: unknown };
  products?: unknown;
}

/**
 * By default redux-persist encodes a value as JSON twice, which doubles the cost of a launch.
 * Here it passes objects through, and this config's storage encodes them once.
 */
function createPersistConfig(storage: KeyValueStorage, shardIndex: number) {
  return {
    key: `products-${shardIndex}`,
    serialize: false,
    deserialize: false,
    storage: {
      getItem: async (key: string): Promise<unknown> =>
        JSON.parse((await storage.getItem(key)) ?? 'null'),
      // redux-persist swallows a rejected write, so these resolve to whether they succeeded.
      setItem: (key: string, value: StoredShard) =>
        didSucceed(storage.setItem(key, JSON.stringify(value))),
      removeItem: (key: string) => didSucceed(storage.removeItem(key)),
    },
  };
}

/**
 * Checks the fields that indexing and selling read. `productSchema` would take several times as
 * long as the rest of a launch, and the full sync that follows corrects any other difference.
 */
function isUsableProduct(value: Partial<Product> | null): value is Product {
  return (
    typeof value?.id === 'string' &&
    typeof value.name === 'string' &&
    typeof value.sku === 'string' &&
    typeof value.price === 'number' &&
    typeof value.taxRate === 'number' &&
    typeof (value.category ?? '') === 'string' &&
    Array.isArray(value.barcode) &&
    value.barcode.every(isString)
  );
}

function isString(value: unknown): boolean {
  return typeof value === 'string';
}

/** Returns no products for a shard that is missing, unreadable, corrupt or of another version. */
export async function readShard(
  storage: KeyValueStorage,
  shardIndex: number,
  logError: LogError,
): Promise<Product[]> {
  const config = createPersistConfig(storage, shardIndex);
  const stored: StoredShard | undefined = await getStoredState(config).catch(error => {
    logError('Load products', error);
    return undefined;
  });
  const products = stored?._persist?.version === SHARD_VERSION ? stored.products : null;
  return Array.isArray(products) && products.every(isUsableProduct) ? products : [];
}

/** Removes the key of an empty shard. Resolves to false when storage fails. */
export async function writeShard(
  storage: KeyValueStorage,
  shardIndex: number,
  shard: Shard,
): Promise<boolean> {
  const config = createPersistConfig(storage, shardIndex);
  if (shard.size === 0) {
    return purgeStoredState(config);
  }
  // A persistoid retains the last value that it wrote, so each write has its own.
  const persistoid = createPersistoid(config);
  persistoid.update({ _persist: { version: SHARD_VERSION }, products: [...shard.values()] });
  return persistoid.flush();
}
