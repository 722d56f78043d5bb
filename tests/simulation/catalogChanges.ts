import fc from 'fast-check';
import type { FakeServer } from '../../dev/server/fakeServer';
import { SHARD_INDEXES } from '../../src/store/products/shards';
import { createId } from '../../src/utils/createId';
import { buildProduct } from '../support/builders';
import { CATALOG } from './catalog';
import type { Step } from './scenario';
import { CATALOG_KEY_PATTERNS, type WriteKill } from './simulatedDevice';

function createKillArbitrary(keyPattern: RegExp, maxWriteCount: number): fc.Arbitrary<WriteKill> {
  return fc.record({
    keyPattern: fc.constant(keyPattern),
    writeCount: fc.integer({ min: 1, max: maxWriteCount }),
    timing: fc.constantFrom('before', 'after'),
  });
}

/** Every compaction reaches the chosen write: it writes the manifest twice and each shard once. */
export const compactionKillArbitrary = fc.oneof(
  createKillArbitrary(CATALOG_KEY_PATTERNS.shard, SHARD_INDEXES.length),
  createKillArbitrary(CATALOG_KEY_PATTERNS.manifest, 2),
);

/** What a manager changes on the server, and the kill that waits for a register to store it. */
export const catalogChangeArbitrary = fc.record({
  /** Selects the first of the products to remove and reprice. */
  startIndex: fc.nat(1_000),
  removedCount: fc.nat(2),
  repricedCount: fc.constantFrom(1, 60, Infinity),
  addedCount: fc.nat(2),
  price: fc.integer({ min: 1, max: 20_000 }),
  shouldExpireCursors: fc.nat(9).map(digit => digit === 0),
  kill: fc.oneof(createKillArbitrary(CATALOG_KEY_PATTERNS.segment, 2), compactionKillArbitrary),
});

/** Leaves alone the products that cashiers sell, whose stock the ledger follows. */
export function changeCatalog(
  server: FakeServer,
  change: NonNullable<Step['catalogChange']>,
): void {
  const { removedCount, repricedCount, addedCount, price } = change;
  const ids = server
    .listProducts()
    .map(({ id }) => id)
    .filter(id => !CATALOG.products.some(product => product.id === id));
  const startIndex = change.startIndex % ids.length;
  const rotatedIds = [...ids.slice(startIndex), ...ids.slice(0, startIndex)];
  if (change.shouldExpireCursors) {
    server.expireCursors();
  }
  rotatedIds.splice(0, removedCount).forEach(id => server.deleteProduct(id));
  rotatedIds.slice(0, repricedCount).forEach(id => server.updateProduct(id, { price }));
  for (let index = 0; index < addedCount; index++) {
    const id = createId();
    server.addProduct(buildProduct({ id, sku: id, barcode: [], price }));
  }
}
