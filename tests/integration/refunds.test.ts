import {
  CASHIER,
  CUSTOMER_WITH_60_POINTS,
  FIFTY_POINT_REWARD,
  MANAGER,
  STORE_PROFILE,
  TEN_DOLLAR_PRODUCT,
} from '../../dev/fixtures';
import { UNCACHED } from '../../src/api/baseApi';
import { customersApi } from '../../src/api/customersApi';
import type { Refund } from '../../src/domain/refund/refund';
import { createReturnDraft } from '../../src/domain/refund/refundDraft';
import { selectCartLines, selectCartTotals } from '../../src/store/selectors/cartSelectors';
import { selectReturnLines } from '../../src/store/selectors/refundSelectors';
import { selectProductById } from '../../src/store/slices/productsSlice';
import { selectLocalRefund } from '../../src/store/slices/refundSlice';
import { flushAuditEvents } from '../../src/store/thunks/register/auditThunks';
import { checkExceedsExpectedCash } from '../../src/store/thunks/register/summaryThunks';
import { attachCustomer, redeemReward } from '../../src/store/thunks/customer/loyaltyThunks';
import {
  finishRefund,
  startCartFromRefund,
} from '../../src/store/thunks/refund/recordedRefundThunks';
import { startNewSale } from '../../src/store/thunks/sale/saleThunks';
import { setUpRegister, unwrapResult, type HeadlessRegister } from '../support/headlessRegister';
import { draftRefund, fetchSale, refundFirstSale, submitDraft } from '../support/refundSteps';
import {
  addProductsByName,
  addTenDollarProduct,
  payExactCash,
  sellDiscountedOrder,
} from '../support/registerActions';
import { startTestStore } from '../support/testStore';
import { waitUntil } from '../support/waitUntil';

async function setUpSale() {
  const { server } = await startTestStore();
  const register = await setUpRegister(server);
  await sellDiscountedOrder(register);
  return { server, register };
}

/** Sells 2 × 10.00 with a 5.00 reward to a customer who has 60 points, and earns 15. */
async function sellWithReward(register: HeadlessRegister): Promise<void> {
  addTenDollarProduct(register);
  addTenDollarProduct(register);
  register.dispatch(attachCustomer(CUSTOMER_WITH_60_POINTS));
  unwrapResult(register.dispatch(redeemReward(CUSTOMER_WITH_60_POINTS, FIFTY_POINT_REWARD)));
  unwrapResult(await payExactCash(register));
  register.dispatch(startNewSale());
}

describe('a refund of one unit of 2 × 10.00 with 10% off and 10% tax', () => {
  test('is 9.90 in cash, and leaves 109.90 expected after a float of 100.00', async () => {
    const { server, register } = await setUpSale();

    const refund = unwrapResult(await refundFirstSale(register, 1));

    expect(refund).toMatchObject({ total: 990, taxTotal: 90, card: 0, cash: 990 });
    expect(server.listRegisterSessions()).toMatchObject([
      {
        expectedCash: 10_990,
        refundCount: 1,
        refundTotal: 990,
        cashRefunded: 990,
        refundTaxTotal: 90,
      },
    ]);
  });

  test('shows its stock and points on a second register', async () => {
    const { server } = await startTestStore();
    const register = await setUpRegister(server);
    const second = await setUpRegister(server);
    register.dispatch(attachCustomer(CUSTOMER_WITH_60_POINTS));
    await sellDiscountedOrder(register);
    const getStock = () => selectProductById(second.getState(), TEN_DOLLAR_PRODUCT.id)?.stockQty;
    await waitUntil(() => getStock() === 98);

    await refundFirstSale(register, 1);
    await waitUntil(() => getStock() !== 98);

    const query = customersApi.endpoints.getCustomer.initiate(CUSTOMER_WITH_60_POINTS.id, UNCACHED);
    expect(getStock()).toBe(99);
    expect(await second.dispatch(query).unwrap()).toMatchObject({ loyaltyPoints: 69 });
  });

  test('names the cashier and the manager', async () => {
    const { register } = await setUpSale();

    const refund = unwrapResult(await refundFirstSale(register, 1));

    expect(refund).toMatchObject({ cashierName: CASHIER.name, managerName: MANAGER.name });
  });
});

test('goods that are not put back leave the stock as it is', async () => {
  const { server, register } = await setUpSale();

  await submitDraft(register, draftRefund(await fetchSale(register)), { isRestocked: false });

  expect(server.getProduct(TEN_DOLLAR_PRODUCT.id)?.stockQty).toBe(98);
});

test('redeemed points return only with the last refund of the sale', async () => {
  const { server } = await startTestStore();
  const register = await setUpRegister(server);
  await sellWithReward(register);
  const getPoints = () => server.getCustomer(CUSTOMER_WITH_60_POINTS.id)?.loyaltyPoints;

  await refundFirstSale(register, 1);
  const pointsAfterFirstRefund = getPoints();
  await register.dispatch(finishRefund());
  await refundFirstSale(register, 1);

  expect([pointsAfterFirstRefund, getPoints()]).toEqual([17, 60]);
});

test('a refund belongs to the register session that pays it', async () => {
  const { server } = await setUpSale();
  const second = await setUpRegister(server);

  await refundFirstSale(second, 1);

  expect(server.listRegisterSessions().map(session => session.expectedCash)).toEqual([
    11_980, 9_010,
  ]);
});

test('a refund is rejected when another register refunded from the sale meanwhile', async () => {
  const { server, register } = await setUpSale();
  const staleDraft = draftRefund(await fetchSale(register), 1);
  await refundFirstSale(await setUpRegister(server), 1);

  const result = await submitDraft(register, staleDraft);

  expect(result).toMatchObject({ status: 'rejected', error: { code: 'refund_conflict' } });
  expect(selectLocalRefund(register.getState())).toBeNull();
});

test('more cash than expected is refunded only after a warning', async () => {
  const { server } = await setUpSale();
  const second = await setUpRegister(server, { openingFloat: 989 });
  const draft = draftRefund(await fetchSale(second), 1);

  const result = await submitDraft(second, draft, {
    confirmPayout: async cash => !(await second.dispatch(checkExceedsExpectedCash(cash))),
  });

  expect(result).toMatchObject({ ok: false, error: { code: 'cancelled' } });
});

describe('a return without a receipt', () => {
  async function returnCart(register: HeadlessRegister): Promise<Refund> {
    const draft = createReturnDraft(selectReturnLines(register.getState()), STORE_PROFILE);
    return unwrapResult(await submitDraft(register, draft));
  }

  test('pays the current price in cash', async () => {
    const { server, register } = await setUpSale();
    addTenDollarProduct(register);
    server.updateProduct(TEN_DOLLAR_PRODUCT.id, { price: 800 });
    await waitUntil(
      () => selectProductById(register.getState(), TEN_DOLLAR_PRODUCT.id)?.price === 800,
    );

    expect(await returnCart(register)).toMatchObject({ total: 880, card: 0, cash: 880 });
  });

  test('is not audited as a cleared cart', async () => {
    const { server, register } = await setUpSale();
    addTenDollarProduct(register);

    await returnCart(register);
    unwrapResult(await register.dispatch(flushAuditEvents()));

    expect(server.listAuditEvents().map(event => event.type)).toEqual(['float_counted']);
  });

  test('empties the cart', async () => {
    const { register } = await setUpSale();
    addTenDollarProduct(register);

    await returnCart(register);

    expect(selectCartLines(register.getState())).toEqual([]);
  });
});

describe('ringing the items again', () => {
  test('after a whole refund gives a cart with the total of the sale', async () => {
    const { register } = await setUpSale();
    await refundFirstSale(register);

    unwrapResult(await register.dispatch(startCartFromRefund()));

    expect(selectCartTotals(register.getState()).total).toBe(1_980);
    expect(selectLocalRefund(register.getState())).toBeNull();
  });

  test('holds a cart that has items', async () => {
    const { server, register } = await setUpSale();
    addProductsByName(register, ['Sourdough Loaf']);
    await refundFirstSale(register, 1);

    unwrapResult(await register.dispatch(startCartFromRefund()));
    await waitUntil(() => server.listHeldCarts().length === 1);

    expect(selectCartLines(register.getState())).toMatchObject([
      { productId: TEN_DOLLAR_PRODUCT.id, qty: 1 },
    ]);
  });
});
