import { CASHIER } from '../../dev/fixtures';
import { heldCartsApi } from '../../src/api/heldCartsApi';
import { createCashTender } from '../../src/domain/payment/tender';
import { selectSessionExpiresAt } from '../../src/store/slices/authSlice';
import { selectCart, selectLocalHolds } from '../../src/store/slices/cartsSlice';
import { signIn } from '../../src/store/thunks/auth/authThunks';
import { syncHolds } from '../../src/store/thunks/heldOrders/holdSyncThunks';
import { holdCart } from '../../src/store/thunks/heldOrders/holdThunks';
import { submitCashMovement } from '../../src/store/thunks/register/cashMovementThunks';
import { cancelSale, submitSale } from '../../src/store/thunks/sale/saleThunks';
import {
  addDiscountedOrder,
  addTenDollarProduct,
  holdOnServer,
  pairWithServer,
  payExactCash,
} from '../support/registerActions';
import { dropSales } from '../support/serverFaults';
import { setUpProxiedRegister } from '../support/serverProxy';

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
      submitCashMovement({ type: 'cash_in', amount: 5_000, reason: 'Float' }),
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

  const result = await pairWithServer(register, proxy.server);

  expect(result.error.message).toBe(
    'The server answered, but this app cannot read it (GET /health, serverId: invalid_type).',
  );
});
