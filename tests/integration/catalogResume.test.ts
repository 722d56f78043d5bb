import { createFakeAdapters } from '../../dev/adapters/fakeAdapters';
import { createMemoryStorage } from '../../dev/adapters/memoryStorage';
import { CASHIER } from '../../dev/fixtures';
import {
  selectCatalogFailureMessage,
  selectSkippedProductCount,
} from '../../src/store/slices/catalogSyncSlice';
import { offlineTimerElapsed } from '../../src/store/slices/connectionSlice';
import { selectShards } from '../../src/store/slices/productsSlice';
import { signIn } from '../../src/store/thunks/auth/authThunks';
import { addProduct } from '../../src/store/thunks/cart/cartThunks';
import { syncCatalog } from '../../src/store/thunks/catalog/catalogThunks';
import { openRegister } from '../../src/store/thunks/register/openingThunks';
import { buildProduct } from '../support/builders';
import { pairRegister, relaunchAndSync, startCatalogServer } from '../support/catalogSteps';
import { launchRegister, setUpRegister } from '../support/headlessRegister';
import { pairWithServer, payExactCash } from '../support/registerActions';
import { startServerProxy } from '../support/serverProxy';
import { waitUntil } from '../support/waitUntil';

const CATALOG_KEY = /^persist:product/;

function listPrices(products) {
  return Object.fromEntries(products.map(({ id, price }) => [id, price]));
}

function listCachedPrices(register) {
  return listPrices(selectShards(register.getState()).flatMap(shard => [...shard.values()]));
}

async function syncAndSave(register) {
  await register.dispatch(syncCatalog());
  await register.dispatch((_dispatch, _getState, { productCache }) => productCache.flush());
}

/** Relaunches `register`, and returns the cursors that it requests. A full sync starts without one. */
async function listRelaunchCursors(server, register) {
  server.clearRequests();
  await relaunchAndSync(register);
  return server
    .listRequests()
    .flatMap(({ path, query }) => (path === '/catalog' ? [query.cursor] : []));
}

/** Stores three products in the shards, and a change of p1 to 2.50 in the journal. */
async function storeJournaledChange() {
  const server = await startCatalogServer(3);
  const register = await pairRegister(server);
  await syncAndSave(register);
  server.updateProduct('p1', { price: 250 });
  await register.dispatch(syncCatalog());
  await register.quit();
  return { server, register, entries: register.adapters.storage.entries };
}

test('a relaunch continues from the stored cursor', async () => {
  const { server, register } = await storeJournaledChange();

  expect(await listRelaunchCursors(server, register)).not.toContain(undefined);
});

test('a relaunch offline has the journaled price', async () => {
  const { server, register } = await storeJournaledChange();
  await server.stop();

  const restarted = await launchRegister({ adapters: register.adapters });

  expect(listCachedPrices(restarted)).toEqual({ p1: 250, p2: 1_000, p3: 1_000 });
});

test.each(['persist:productJournal-0', 'persist:productManifest'])(
  'a corrupt %s starts a full sync',
  async key => {
    const { server, register, entries } = await storeJournaledChange();
    entries.set(key, '{');

    expect(await listRelaunchCursors(server, register)).toContain(undefined);
  },
);

test("another server's cursor starts a full sync", async () => {
  const { server, register, entries } = await storeJournaledChange();
  const key = 'persist:productJournal-0';
  entries.set(key, entries.get(key).replace(server.serverId, 'other'));

  expect(await listRelaunchCursors(server, register)).toContain(undefined);
});

test('opening the register repairs a difference that the cursor does not show', async () => {
  const { register, entries } = await storeJournaledChange();
  const key = 'persist:productJournal-0';
  entries.set(key, entries.get(key).replace('"price":250', '"price":999'));
  const restarted = await relaunchAndSync(register);
  await restarted.dispatch(signIn({ pin: CASHIER.pin }));

  await restarted.dispatch(openRegister(10_000));

  await waitUntil(() => listCachedPrices(restarted).p1 !== 999);
  expect(listCachedPrices(restarted).p1).toBe(250);
});

test('an unreadable product is still counted and not for sale after a relaunch', async () => {
  const proxy = await startServerProxy(await startCatalogServer(1));
  const register = await pairRegister(proxy.server);
  proxy.rewriteBody('GET /catalog', page => ({
    ...page,
    products: page.products.map(({ id }) => ({ id })),
  }));
  proxy.server.updateProduct('p1', { price: 250 });
  await register.dispatch(syncCatalog());
  await register.quit();

  const { dispatch, getState } = await relaunchAndSync(register);

  expect(selectSkippedProductCount(getState())).toBe(1);
  expect(dispatch(addProduct('p1')).error.code).toBe('not_for_sale');
});

test('a kill as soon as the first sync is shown as complete loses no product', async () => {
  const server = await startCatalogServer(3);
  const config = { catalogWriteDelayMs: 60_000 };
  const { adapters, kill } = await setUpRegister(server, { stage: 'paired', config });
  kill();
  await server.stop();

  const restarted = await launchRegister({ adapters });

  expect(listCachedPrices(restarted)).toEqual({ p1: 1_000, p2: 1_000, p3: 1_000 });
});

test('a relaunch offline after a kill in the first sync says why it has no products', async () => {
  const server = await startCatalogServer(3);
  const register = await launchRegister();
  await pairWithServer(register, server);
  register.kill();
  await server.stop();
  const { dispatch, getState } = await launchRegister({ adapters: register.adapters });

  dispatch(offlineTimerElapsed());

  expect(selectCatalogFailureMessage(getState())).toBe(
    'The register is offline. Products load when the store server is back.',
  );
});

test('a sale writes no shard', async () => {
  const register = await setUpRegister(await startCatalogServer(200));
  await syncAndSave(register);
  const writtenKeys = new Set();
  register.adapters.storage.onWrite(key => CATALOG_KEY.test(key) && writtenKeys.add(key));

  register.dispatch(addProduct('p1'));
  await payExactCash(register);
  await syncAndSave(register);

  expect([...writtenKeys]).toEqual(['persist:productJournal-0']);
});

describe('a kill at each catalog write in turn', () => {
  function repriceProducts(server, count, price) {
    server
      .listProducts()
      .slice(0, count)
      .forEach(({ id }) => server.updateProduct(id, { price }));
  }

  /** Returns the storage after each catalog write of `run`, as a kill at that write leaves it. */
  async function recordKills(adapters, run) {
    const storages = [];
    const { storage } = adapters;
    const unsubscribe = storage.onWrite(
      key => CATALOG_KEY.test(key) && storages.push(createMemoryStorage(storage.entries)),
    );
    await run();
    unsubscribe();
    return storages;
  }

  async function expectServerPricesAfterRelaunch(server, adapters, storages) {
    for (const storage of storages) {
      const restarted = await relaunchAndSync({ adapters: { ...adapters, storage } });
      restarted.kill();
      expect(listCachedPrices(restarted)).toEqual(listPrices(server.listProducts()));
    }
  }

  test('of the first sync leaves no wrong price or missing product', async () => {
    const server = await startCatalogServer(100);
    const adapters = createFakeAdapters();

    const storages = await recordKills(adapters, async () => {
      await (await setUpRegister(server, { adapters, stage: 'paired' })).quit();
    });

    // Two manifests and 64 shards.
    expect(storages.length).toBeGreaterThanOrEqual(66);
    await expectServerPricesAfterRelaunch(server, adapters, storages);
  });

  test('of the journal and its compaction leaves no wrong price or missing product', async () => {
    const server = await startCatalogServer(200);
    server.setEventStreamsEnabled(false);
    const register = await pairRegister(server);
    await syncAndSave(register);

    const storages = await recordKills(register.adapters, async () => {
      for (const round of [1, 2, 3, 4]) {
        server.deleteProduct(`p${round}`);
        server.addProduct(buildProduct({ id: `new-${round}` }));
        repriceProducts(server, 190, round * 100);
        await syncAndSave(register);
      }
      await register.quit();
    });

    // The third round exceeds the journal, and its compaction alone has 66 writes.
    expect(storages.length).toBeGreaterThan(66);
    await expectServerPricesAfterRelaunch(server, register.adapters, storages);
  });

  test('of a full sync after a 410 leaves no wrong price or missing product', async () => {
    const { server, register } = await storeJournaledChange();
    server.expireCursors();
    server.deleteProduct('p2');
    server.updateProduct('p1', { price: 300 });

    const storages = await recordKills(register.adapters, async () => {
      await (await relaunchAndSync(register)).quit();
    });

    expect(storages.length).toBeGreaterThan(0);
    await expectServerPricesAfterRelaunch(server, register.adapters, storages);
  });
});
