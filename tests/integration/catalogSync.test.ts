import { TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import type { CatalogPage } from '../../src/api/schemas/catalog';
import { selectPricingRules } from '../../src/store/slices/catalogSlice';
import {
  selectCatalogFailureMessage,
  selectSkippedProductCount,
} from '../../src/store/slices/catalogSyncSlice';
import { selectProductById, selectProductCount } from '../../src/store/slices/productsSlice';
import { searchProducts, syncCatalog } from '../../src/store/thunks/catalog/catalogThunks';
import { scanBarcode } from '../../src/store/thunks/scanning/scanThunks';
import { buildPricingRule } from '../support/builders';
import {
  findProductIds,
  pairRegister,
  relaunchAndSync,
  startCatalogServer,
} from '../support/catalogSteps';
import { launchRegister } from '../support/headlessRegister';
import { pairWithServer } from '../support/registerActions';
import { startServerProxy } from '../support/serverProxy';
import { startTestStore } from '../support/testStore';

test('fetches every page of the catalog', async () => {
  const register = await pairRegister(await startCatalogServer(2_500));

  expect(selectProductCount(register.getState())).toBe(2_500);
});

test('completes a sync of an empty catalog', async () => {
  const register = await pairRegister(await startCatalogServer(0));

  expect(selectProductCount(register.getState())).toBe(0);
  expect(selectCatalogFailureMessage(register.getState())).toBeNull();
});

test('transfers no products in a poll with nothing new', async () => {
  const proxy = await startServerProxy(await startCatalogServer(3));
  const register = await pairRegister(proxy.server);
  const productCounts = new Set<number>();
  proxy.rewriteBody('GET /catalog', (page: CatalogPage) => {
    productCounts.add(page.products.length);
    return page;
  });

  await register.dispatch(syncCatalog());

  expect([...productCounts]).toEqual([0]);
});

test('runs one sync for the requests that are waiting together', async () => {
  const register = await pairRegister(await startCatalogServer(3));

  const syncs = [1, 2, 3].map(() => register.dispatch(syncCatalog()));
  await Promise.all(syncs);

  expect(new Set(syncs).size).toBe(1);
});

test('removes a deleted product from scanning and search', async () => {
  const server = await startCatalogServer(2);
  const register = await pairRegister(server);

  server.deleteProduct('p1');
  await register.dispatch(syncCatalog());

  expect(findProductIds(register, 'B1')).toEqual([]);
  expect(register.dispatch(searchProducts({ query: 'product', limit: 60 }))).toEqual(['p2']);
});

test('scans a product only by its new barcode after a change', async () => {
  const server = await startCatalogServer(1);
  const register = await pairRegister(server);

  server.updateProduct('p1', { barcode: ['NEW'] });
  await register.dispatch(syncCatalog());

  expect([findProductIds(register, 'B1'), findProductIds(register, 'NEW')]).toEqual([[], ['p1']]);
});

test('leaves an inactive product out of search, but finds it by a scan', async () => {
  const server = await startCatalogServer(1);
  const register = await pairRegister(server);

  server.updateProduct('p1', { active: false });
  await register.dispatch(syncCatalog());

  expect(register.dispatch(searchProducts({ query: '', limit: 60 }))).toEqual([]);
  expect(findProductIds(register, 'B1')).toEqual(['p1']);
});

test('starts a full sync when the cursor has expired', async () => {
  const server = await startCatalogServer(2);
  const register = await pairRegister(server);

  server.expireCursors();
  server.updateProduct('p2', { price: 250 });
  await register.dispatch(syncCatalog());

  expect(selectProductById(register.getState(), 'p2')?.price).toBe(250);
});

describe('with rewritten pages', () => {
  /** Caches three products, then restarts into a full sync whose pages are rewritten. */
  async function syncRewrittenPages(rewritePage: (page: CatalogPage) => unknown) {
    const proxy = await startServerProxy(await startCatalogServer(3));
    const register = await pairRegister(proxy.server);
    await register.quit();
    proxy.server.expireCursors();
    proxy.rewriteBody('GET /catalog', rewritePage);
    return relaunchAndSync(register);
  }

  function changeProduct(id: string, changes: object) {
    return (page: CatalogPage) => ({
      ...page,
      products: page.products.map(item => (item.id === id ? { ...item, ...changes } : item)),
    });
  }

  test('removes a product that a full sync does not return', async () => {
    const register = await syncRewrittenPages(page => ({
      ...page,
      products: page.products.filter(({ id }) => id !== 'p2'),
    }));

    expect(selectProductById(register.getState(), 'p2')).toBeUndefined();
    expect(selectProductCount(register.getState())).toBe(2);
  });

  test.each([
    ['price', { price: 'free' }],
    ['id', { id: null }],
  ])(
    'counts a product with a malformed %s and stops selling its cached version',
    async (_, changes) => {
      const register = await syncRewrittenPages(changeProduct('p2', changes));

      expect(selectSkippedProductCount(register.getState())).toBe(1);
      expect(selectProductById(register.getState(), 'p2')?.active).toBe(false);
    },
  );

  test('keeps the catalog when every product is malformed', async () => {
    const register = await syncRewrittenPages(page => ({
      ...page,
      products: page.products.map(() => null),
    }));

    expect(selectProductCount(register.getState())).toBe(3);
  });

  test('skips a malformed rule and keeps the others', async () => {
    const register = await syncRewrittenPages(page => ({
      ...page,
      pricingRules: [{ id: 'malformed' }, buildPricingRule({ id: 'valid' })],
    }));

    expect(selectPricingRules(register.getState()).map(({ id }) => id)).toEqual(['valid']);
  });

  test('fails a sync whose cursor never advances', async () => {
    const register = await syncRewrittenPages(page => ({ ...page, hasMore: true }));

    expect(selectCatalogFailureMessage(register.getState())).toMatch('did not finish sending');
  });
});

test('keeps the catalog when the server cannot be reached', async () => {
  const server = await startCatalogServer(3);
  const register = await pairRegister(server);

  await server.stop();
  await register.dispatch(syncCatalog());

  expect(selectCatalogFailureMessage(register.getState())).toMatch('did not answer');
  expect(selectProductCount(register.getState())).toBe(3);
});

test('a scan before the first sync ends gets a message that stays true', async () => {
  const { server } = await startTestStore();
  server.addFault({ path: '/catalog', fault: { type: 'drop_request' }, count: Infinity });
  const register = await launchRegister();
  await pairWithServer(register, server);

  const outcome = await register.dispatch(scanBarcode(TEN_DOLLAR_PRODUCT.barcode[0]));

  expect(outcome.message).toBe('412700112097 was scanned before the products loaded');
});
