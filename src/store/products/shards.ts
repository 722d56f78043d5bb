import type { Product } from '../../domain/catalog/product';

const SHARD_COUNT = 64;
export const SHARD_INDEXES = Array.from({ length: SHARD_COUNT }, (_, index) => index);

/** Products by id. */
export type Shard = ReadonlyMap<string, Product>;

/** FNV-1a. Stored shards depend on it, so a change needs a new `RECORD_VERSION`. */
export function getShardIndex(productId: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < productId.length; index++) {
    hash = Math.imul(hash ^ productId.charCodeAt(index), 0x01000193);
  }
  // The high bits alone barely depend on the last character, and ids are often sequential.
  return ((hash ^ (hash >>> 16)) >>> 0) % SHARD_COUNT;
}
