import { createFakeAdapters, type FakeAdapters } from '../../dev/adapters/fakeAdapters';
import { UNKNOWN_BARCODE } from '../../dev/fixtures';
import { BarcodeIndex } from '../../src/domain/scanning/barcodeIndex';
import { selectHeldOrders } from '../../src/store/selectors/heldOrderSelectors';
import {
  selectCatalogFailureMessage,
  selectIsIndexing,
} from '../../src/store/slices/catalogSyncSlice';
import { selectProductCount } from '../../src/store/slices/productsSlice';
import { unpairDevice } from '../../src/store/thunks/app/pairingThunks';
import { searchProducts, syncCatalog } from '../../src/store/thunks/catalog/catalogThunks';
import { holdCart } from '../../src/store/thunks/heldOrders/holdThunks';
import { scanBarcode } from '../../src/store/thunks/scanning/scanThunks';
import { sleep } from '../../src/utils/sleep';
import {
  findProductIds,
  pairRegister,
  relaunchAndSync,
  startCatalogServer,
} from '../support/catalogSteps';
import {
  launchRegister,
  setUpRegister,
  unwrapResult,
  type HeadlessRegister,
} from '../support/headlessRegister';
import { pairWithServer } from '../support/registerActions';
import { waitUntil } from '../support/waitUntil';

const SHARD_KEY = /^persist:products-/;

function listShardKeys({ adapters }: HeadlessRegister): string[] {
  return [...adapters.storage.entries.keys()].filter(key => SHARD_KEY.test(key));
}

/** Returns a list that receives the key of each later shard write. */
function recordShardWrites({ storage }: FakeAdapters): string[] {
  const keys: string[] = [];
  storage.onWrite(key => SHARD_KEY.test(key) && keys.push(key));
  return keys;
}

test('keeps 20,000 products and an offline hold through a restart offline', async () => {
  const server = await startCatalogServer(20_000);
  const register = await setUpRegister(server);
  await server.stop();
  await register.dispatch(scanBarcode('B1'));
  unwrapResult(await register.dispatch(holdCart('Table 4')));
  await register.quit();

  const restarted = await launchRegister({ adapters: register.adapters });

  expect(findProductIds(restarted, 'B20000')).toEqual(['p20000']);
  expect(selectHeldOrders(restarted.getState()).map(({ cart }) => cart.label)).toEqual(['Table 4']);
});

test('builds the search index from the cache while offline', async () => {
  const server = await startCatalogServer(3);
  const register = await pairRegister(server);
  await register.quit();
  await server.stop();

  const { dispatch, getState } = await launchRegister({ adapters: register.adapters });
  await waitUntil(() => !selectIsIndexing(getState()));

  expect(dispatch(searchProducts({ query: '', limit: 60 }))).toEqual(['p1', 'p2', 'p3']);
});

test('writes each shard once for a first sync of several pages', async () => {
  const adapters = createFakeAdapters();
  const writtenKeys = recordShardWrites(adapters);

  const register = await setUpRegister(await startCatalogServer(3_000), { adapters });
  await register.quit();

  expect(writtenKeys).toHaveLength(64);
});

test('writes nothing for a full sync without changes', async () => {
  const register = await pairRegister(await startCatalogServer(200));
  await register.quit();
  const writtenKeys = recordShardWrites(register.adapters);

  await (await relaunchAndSync(register)).quit();

  expect(writtenKeys).toEqual([]);
});

describe.each([
  ['truncated', (value: string) => value.slice(0, 40)],
  ['of another version', (value: string) => value.replace('"version":1', '"version":2')],
  ['missing a field', (value: string) => value.replace('"barcode"', '"other"')],
])('a shard that is %s', (_description, corruptValue) => {
  /** The two products are in different shards. */
  async function storeCorruptShard() {
    const server = await startCatalogServer(2);
    const register = await pairRegister(server);
    await register.quit();
    const { entries } = register.adapters.storage;
    const [key] = listShardKeys(register);
    entries.set(key, corruptValue(entries.get(key) ?? ''));
    return { server, register };
  }

  test('is dropped without the other shards', async () => {
    const { server, register } = await storeCorruptShard();
    await server.stop();

    const restarted = await launchRegister({ adapters: register.adapters });

    expect(selectProductCount(restarted.getState())).toBe(1);
  });

  test('is fetched again', async () => {
    const { register } = await storeCorruptShard();

    const restarted = await relaunchAndSync(register);

    expect(selectProductCount(restarted.getState())).toBe(2);
  });
});

test('fetches the catalog again when no shard can be read', async () => {
  const register = await pairRegister(await startCatalogServer(2));
  await register.quit();
  register.adapters.storage.failReads(SHARD_KEY);

  const restarted = await relaunchAndSync(register);

  expect(selectProductCount(restarted.getState())).toBe(2);
});

describe('when storage refuses the shards of the first sync', () => {
  async function pairWithFailingWrites() {
    const server = await startCatalogServer(1);
    const register = await launchRegister();
    register.adapters.storage.failWrites(SHARD_KEY);
    unwrapResult(await pairWithServer(register, server));
    await waitUntil(() =>
      selectCatalogFailureMessage(register.getState())?.includes('not be saved'),
    );
    return { server, register };
  }

  test('the failure is reported until a retry after the next sync succeeds', async () => {
    const { register } = await pairWithFailingWrites();
    register.adapters.storage.clearFaults();

    await register.dispatch(syncCatalog());

    await waitUntil(() => selectCatalogFailureMessage(register.getState()) === null);
    expect(listShardKeys(register)).toHaveLength(1);
  });

  test('a barcode that the catalog lacks is unknown', async () => {
    const { register } = await pairWithFailingWrites();
    await register.dispatch(syncCatalog());

    const outcome = await register.dispatch(scanBarcode(UNKNOWN_BARCODE));

    expect(outcome.message).toBe('No product for barcode 036000291452');
  });

  test('a scan after an offline relaunch says that the products are not loaded', async () => {
    const { server, register } = await pairWithFailingWrites();
    await register.dispatch(syncCatalog());
    await register.quit();
    await server.stop();
    const restarted = await launchRegister({ adapters: register.adapters });

    const outcome = await restarted.dispatch(scanBarcode('B1'));

    expect(outcome.message).toBe('B1 was scanned before the products loaded');
  });
});

test('empties the catalog on Unpair, even with a sync in flight', async () => {
  const server = await startCatalogServer(3);
  const register = await pairRegister(server);
  await waitUntil(() => listShardKeys(register).length > 0);
  server.clearRequests();
  server.addFault({ path: '/catalog', method: 'GET', fault: { type: 'delay', delayMs: 200 } });
  server.updateProduct('p1', { price: 1 });
  const sync = register.dispatch(syncCatalog());
  await waitUntil(() => server.listRequests().some(({ fault }) => fault));

  unwrapResult(await register.dispatch(unpairDevice()));
  await sync;
  await register.quit();

  expect(selectProductCount(register.getState())).toBe(0);
  expect(register.dispatch(searchProducts({ query: '', limit: 60 }))).toEqual([]);
  expect(listShardKeys(register)).toEqual([]);
});

test('a runtime that is stopped after its launch indexes no SKUs', async () => {
  const register = await pairRegister(await startCatalogServer(3));
  await register.quit();
  const indexDeferredList = jest.spyOn(BarcodeIndex.prototype, 'indexDeferredList');
  const restarted = await launchRegister({ adapters: register.adapters });

  restarted.kill();
  // Timers fire in order, so this one follows the timer that starts the indexing.
  await sleep(0);

  expect(indexDeferredList).not.toHaveBeenCalled();
  indexDeferredList.mockRestore();
});

test('a barcode scanned right after a launch is added without indexing the SKUs', async () => {
  const register = await setUpRegister(await startCatalogServer(3));
  await register.quit();
  const restarted = await launchRegister({ adapters: register.adapters });
  const indexDeferredList = jest.spyOn(BarcodeIndex.prototype, 'indexDeferredList');

  const outcome = await restarted.dispatch(scanBarcode('B1'));

  expect(outcome).toEqual({ type: 'line', productName: 'Product 1' });
  expect(indexDeferredList).not.toHaveBeenCalled();
  indexDeferredList.mockRestore();
});
