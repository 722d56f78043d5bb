import type { Product } from '../../domain/catalog/product';
import type { RecordStorage } from './recordStorage';
import type { Shard } from './shards';

/**
 * Checks the fields that indexing and selling read. `productSchema` would take several times as
 * long as the rest of a launch, and the next full sync corrects any other difference.
 */
export function isUsableProduct(value: Partial<Product> | null): value is Product {
  return (
    typeof value?.id === 'string' &&
    typeof value.name === 'string' &&
    typeof value.sku === 'string' &&
    typeof value.price === 'number' &&
    typeof value.taxRate === 'number' &&
    typeof (value.category ?? '') === 'string' &&
    typeof (value.plu ?? '') === 'string' &&
    Array.isArray(value.barcode) &&
    value.barcode.every(isString)
  );
}

function isString(value: unknown): boolean {
  return typeof value === 'string';
}

function getShardKey(shardIndex: number): string {
  return `products-${shardIndex}`;
}

/** Returns no products for a shard that is missing, unreadable, corrupt or of another version. */
export async function readShard(records: RecordStorage, shardIndex: number): Promise<Product[]> {
  const products = (await records.readRecord(getShardKey(shardIndex)))?.products;
  return Array.isArray(products) && products.every(isUsableProduct) ? products : [];
}

/** Removes the key of an empty shard. Resolves to false when storage fails. */
export function writeShard(
  records: RecordStorage,
  shardIndex: number,
  shard: Shard,
): Promise<boolean> {
  const key = getShardKey(shardIndex);
  return shard.size === 0
    ? records.removeRecord(key)
    : records.writeRecord(key, { products: [...shard.values()] });
}
