import { CASHIER, PAIRING_CODE, TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import { heldCartsApi } from '../../src/api/heldCartsApi';
import { createCashTender } from '../../src/domain/payment/tender';
import { selectSessionExpiresAt } from '../../src/store/slices/authSlice';
import { selectCart, selectLocalHolds } from '../../src/store/slices/cartsSlice';
import { selectErrorLog } from '../../src/store/slices/errorLogSlice';
import {
  selectProductById,
  selectProductCount,
  stockChanged,
} from '../../src/store/slices/productsSlice';
import { signIn } from '../../src/store/thunks/auth/authThunks';
import { changeCartLineQty } from '../../src/store/thunks/cart/cartThunks';
import { recordCashMovement } from '../../src/store/thunks/register/cashMovementThunks';
import { syncCatalog } from '../../src/store/thunks/catalog/catalogThunks';
import { syncHolds } from '../../src/store/thunks/heldOrders/holdSyncThunks';
import { holdCart } from '../../src/store/thunks/heldOrders/holdThunks';
import { pairDevice } from '../../src/store/thunks/app/pairingThunks';
import { cancelSale, submitSale } from '../../src/store/thunks/sale/saleThunks';
import { pairRegister, startCatalogServer } from '../support/catalogSteps';
import {
  addDiscountedOrder,
  addTenDollarProduct,
  getFirstLineId,
  holdOnServer,
  payExactCash,
} from '../support/registerActions';
import { dropSales } from '../support/serverFaults';
import { setUpProxiedRegister, startServerProxy } from '../support/serverProxy';
import { scanBarcode } from '../../src/store/thunks/scanning/scanThunks';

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

describe('a sale response', () => {
  async function sellWithResponse(rewriteSale) {
    const { proxy, register } = await setUpProxiedRegister();
    proxy.rewriteBody('POST /sales', rewriteSale);
    await addDiscountedOrder(register);
    await register.dispatch(submitSale(1_980, createCashTender(2_000)));
    return selectCart(register.getState());
  }

  test('with null points and a numeric number is a sale', async () => {
    const cart = await sellWithResponse(sale => ({ ...sale, pointsEarned: null, number: 77 }));

    expect(cart.sale).toMatchObject({ number: '77', pointsEarned: 0, total: 1_980 });
  });

  test('with only the attemptId is completed from its request', async () => {
    const cart = await sellWithResponse(({ attemptId }) => ({ attemptId }));

    expect(cart.sale).toMatchObject({
      lines: [{ unitPrice: 1_000, qty: 2 }],
      adjustments: [{ kind: 'discount', amount: 200 }],
      taxes: [{ rate: 0.1, amount: 180 }],
      total: 1_980,
      changeDue: 20,
    });
  });

  test('with another attemptId is not a sale', async () => {
    const cart = await sellWithResponse(sale => ({ ...sale, attemptId: 'other', number: 77 }));

    expect(cart.status).toBe('submitting');
  });

  test('inside the response to Cancel sale is a sale, despite an unreadable total', async () => {
    const { server, proxy, register } = await setUpProxiedRegister();
    addTenDollarProduct(register);
    dropSales(server, 'drop_response');
    await payExactCash(register);
    proxy.rewriteBody(/cancel$/, body => ({ ...body, sale: { ...body.sale, total: '11.00' } }));

    await register.dispatch(cancelSale());

    expect(selectCart(register.getState()).sale.total).toBe(1_100);
  });
});

describe('held orders', () => {
  test.each([
    ['a null name', { cashierName: null }, ['First', 'Second']],
    ['an unreadable line', { lines: [{ unitPrice: null }] }, ['Second']],
  ])('are listed when one has %s', async (_description, changes, expectedLabels) => {
    const { proxy, register } = await setUpProxiedRegister();
    for (const label of ['First', 'Second']) {
      addTenDollarProduct(register);
      await holdOnServer(register, label);
    }
    proxy.rewriteBody('GET /held-carts', ({ carts }) => ({
      carts: carts.map(cart => (cart.label === 'First' ? { ...cart, ...changes } : cart)),
    }));

    const { data } = await register.dispatch(heldCartsApi.endpoints.listHeldCarts.initiate());

    expect(data.map(({ label }) => label).sort()).toEqual(expectedLabels);
  });
});

describe('a 204', () => {
  function answerWritesWith204(proxy) {
    proxy.rewriteResponse = (route, response) =>
      route.startsWith('GET') ? response : { ...response, status: 204, body: undefined };
  }

  test('confirms a hold', async () => {
    const { proxy, register } = await setUpProxiedRegister();
    answerWritesWith204(proxy);
    addTenDollarProduct(register);
    await register.dispatch(holdCart('Table 4'));

    await register.dispatch(syncHolds());

    expect(selectLocalHolds(register.getState())).toEqual([]);
  });

  test('confirms a cash movement', async () => {
    const { proxy, register } = await setUpProxiedRegister();
    answerWritesWith204(proxy);

    const result = await register.dispatch(
      recordCashMovement({ type: 'cash_in', amount: 5_000, reason: 'Float' }),
    );

    expect(result.value.movement.amount).toBe(5_000);
  });

  test('does not confirm a sale', async () => {
    const { proxy, register } = await setUpProxiedRegister();
    answerWritesWith204(proxy);
    addTenDollarProduct(register);

    await payExactCash(register);

    expect(selectCart(register.getState()).status).toBe('submitting');
  });
});

test('signs in with a +0000 offset', async () => {
  const { proxy, register } = await setUpProxiedRegister({ stage: 'paired' });
  proxy.rewriteBody('POST /sign-in', body => ({ ...body, expiresAt: '2099-01-01T00:00:00+0000' }));

  await register.dispatch(signIn({ pin: CASHIER.pin }));

  expect(selectSessionExpiresAt(register.getState())).toBe('2099-01-01T00:00:00+00:00');
});

test('pairing names the field of a health response that it cannot read', async () => {
  const { proxy, register } = await setUpProxiedRegister({ stage: 'unpaired' });
  proxy.rewriteBody('GET /health', body => ({ ...body, serverId: null }));
  const address = { protocol: 'http', host: proxy.server.host, port: proxy.server.port };

  const result = await register.dispatch(pairDevice({ address, pairingCode: PAIRING_CODE }));

  expect(result.error.message).toBe(
    'The server answered, but this app cannot read it (GET /health, serverId: invalid_type).',
  );
});
