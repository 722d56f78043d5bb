import { TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import { selectCart } from '../../src/store/slices/cartsSlice';
import { selectErrorLog } from '../../src/store/slices/errorLogSlice';
import {
  selectProductById,
  selectProductCount,
  stockChanged,
} from '../../src/store/slices/productsSlice';
import { changeCartLineQty } from '../../src/store/thunks/cart/cartThunks';
import { syncCatalog } from '../../src/store/thunks/catalog/catalogThunks';
import { scanBarcode } from '../../src/store/thunks/scanning/scanThunks';
import { pairRegister, startCatalogServer } from '../support/catalogSteps';
import { addTenDollarProduct, getFirstLineId } from '../support/registerActions';
import { setUpProxiedRegister, startServerProxy } from '../support/serverProxy';

const PRINTER = { ip: '127.0.0.1', port: 9, paperWidthMm: 76, autoOpenDrawer: false };

function listErrors(register) {
  return selectErrorLog(register.getState()).map(({ source, detail }) => `${source} ${detail}`);
}

/** Pairs a new register with a server whose catalog pages pass through `rewritePage`. */
async function pairWithPages(rewritePage) {
  const proxy = await startServerProxy(await startCatalogServer(3));
  proxy.rewriteBody('GET /catalog', rewritePage);
  return pairRegister(proxy.server);
}

function changeProducts(changes) {
  return page => ({
    ...page,
    products: page.products.map(product => ({ ...product, ...changes })),
  });
}

describe('a catalog page', () => {
  test.each([
    [
      'an unknown paper width',
      page => ({ ...page, storeProfile: { name: 'Shop', defaultPrinter: PRINTER } }),
    ],
    ['no store profile', page => ({ ...page, storeProfile: null })],
    ['null lists', page => ({ ...page, deletedProductIds: null, pricingRules: null })],
    ['times without a zone', changeProducts({ updatedAt: '2027-01-10T09:30:00' })],
    ['unreadable times', changeProducts({ updatedAt: 'yesterday' })],
  ])('with %s gives every product', async (_description, rewritePage) => {
    const register = await pairWithPages(rewritePage);

    expect(selectProductCount(register.getState())).toBe(3);
  });

  test('names an unreadable field in the error log, once and without its value', async () => {
    const register = await pairWithPages(changeProducts({ price: 'ask staff' }));

    expect(listErrors(register)).toEqual(['GET /catalog products[].price: invalid_type']);
  });

  test('does not overwrite the stock of an event that overtook it', async () => {
    const { server, proxy, register } = await setUpProxiedRegister();
    const productId = TEN_DOLLAR_PRODUCT.id;
    proxy.rewriteBody('GET /catalog', page => {
      register.dispatch(stockChanged({ productId, stockQty: 7, revision: 2_000_000 }));
      return page;
    });

    server.updateProduct(productId, { price: 1_200 });
    await register.dispatch(syncCatalog());

    expect(selectProductById(register.getState(), productId)).toMatchObject({
      price: 1_200,
      stockQty: 7,
    });
  });
});

describe('a product', () => {
  async function syncUnreadableUpdate() {
    const { server, proxy, register } = await setUpProxiedRegister();
    await register.dispatch(syncCatalog());
    proxy.rewriteBody('GET /catalog', changeProducts({ stockQty: null }));
    server.updateProduct(TEN_DOLLAR_PRODUCT.id, { price: 1_500, active: false });
    await register.dispatch(syncCatalog());
    return { server, proxy, register };
  }

  test('whose update is unreadable is not for sale, with the cause', async () => {
    const { register } = await syncUnreadableUpdate();

    const outcome = await register.dispatch(scanBarcode(TEN_DOLLAR_PRODUCT.barcode[0]));

    expect(outcome.message).toBe(
      `${TEN_DOLLAR_PRODUCT.name} is not for sale: its update from the store server could not be read`,
    );
  });

  test('is for sale again after a readable update', async () => {
    const { server, proxy, register } = await syncUnreadableUpdate();
    proxy.rewriteBody('GET /catalog', page => page);
    server.updateProduct(TEN_DOLLAR_PRODUCT.id, { active: true });
    await register.dispatch(syncCatalog());

    addTenDollarProduct(register);

    expect(selectCart(register.getState()).lines[0].unitPrice).toBe(1_500);
  });

  test('that was deleted takes no more units on its line, with the cause', async () => {
    const { server, register } = await setUpProxiedRegister();
    addTenDollarProduct(register);
    server.deleteProduct(TEN_DOLLAR_PRODUCT.id);
    await register.dispatch(syncCatalog());

    const result = register.dispatch(changeCartLineQty(getFirstLineId(register), 2));

    expect(result.error.message).toBe(
      `${TEN_DOLLAR_PRODUCT.name} is not for sale: it was removed from the catalog.`,
    );
  });
});
