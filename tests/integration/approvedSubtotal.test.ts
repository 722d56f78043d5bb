import { MANAGER, MANAGER_ONLY_RULE, SECOND_CASHIER } from '../../dev/fixtures';
import type { FakeServer } from '../../dev/server/fakeServer';
import { connectClient } from '../../dev/server/tests/testClient';
import type { WireHeldCart } from '../../src/api/schemas/heldCarts';
import { selectNextPayStep } from '../../src/store/selectors/payStepSelectors';
import { selectCart } from '../../src/store/slices/cartsSlice';
import { addProduct, removeCartLine } from '../../src/store/thunks/cart/cartThunks';
import { applyRule } from '../../src/store/thunks/cart/ruleThunks';
import { buildProduct } from '../support/builders';
import { setUpRegister, unwrapResult, type HeadlessRegister } from '../support/headlessRegister';
import {
  addTenDollarProduct,
  approveAsManager,
  getFirstLineId,
  holdOnServer,
  payExactCash,
  recallServerOrder,
} from '../support/registerActions';
import { startServerProxy } from '../support/serverProxy';
import { startTestStore } from '../support/testStore';

async function addApprovedOrder(register: HeadlessRegister): Promise<void> {
  addTenDollarProduct(register);
  unwrapResult(await register.dispatch(approveAsManager(applyRule(MANAGER_ONLY_RULE))));
}

/** Holds an approved order of 10.00, and recalls it on another cashier's register. */
async function recallApprovedOrder(server: FakeServer): Promise<HeadlessRegister> {
  const holder = await setUpRegister(server);
  await addApprovedOrder(holder);
  await holdOnServer(holder, 'Table 4');
  const register = await setUpRegister(server, { login: SECOND_CASHIER });
  await recallServerOrder(register, server);
  return register;
}

test('an approval covers the same order after a hold and a recall', async () => {
  const { server } = await startTestStore();
  const register = await recallApprovedOrder(server);

  unwrapResult(await payExactCash(register));

  expect(server.listSales()).toMatchObject([{ discountTotal: 250 }]);
});

test('Pay asks again once a recalled order has grown', async () => {
  const register = await recallApprovedOrder((await startTestStore()).server);

  addTenDollarProduct(register);

  expect(selectNextPayStep(register.getState())).toBe('RuleApprovals');
});

describe('a line that is exempt from rules', () => {
  const GIFT_CARD = buildProduct({
    id: 'gift-card',
    price: 5_000,
    taxRate: 0,
    isExemptFromRules: true,
  });

  async function setUp() {
    const { server } = await startTestStore({ extraProducts: [GIFT_CARD] });
    return { server, register: await setUpRegister(server) };
  }

  test('does not raise what an approval covers', async () => {
    const { register } = await setUp();
    register.dispatch(addProduct(GIFT_CARD.id));
    await addApprovedOrder(register);
    register.dispatch(removeCartLine(getFirstLineId(register)));

    addTenDollarProduct(register);

    expect(selectNextPayStep(register.getState())).toBe('RuleApprovals');
  });

  test('needs no new approval', async () => {
    const { server, register } = await setUp();
    await addApprovedOrder(register);
    register.dispatch(addProduct(GIFT_CARD.id));

    await payExactCash(register);

    expect(server.listSales()).toMatchObject([{ subtotal: 6_000, discountTotal: 250 }]);
  });
});

test('no sale is sent above the approved subtotal', async () => {
  const register = await setUpRegister((await startTestStore()).server);
  await addApprovedOrder(register);
  addTenDollarProduct(register);

  const result = await payExactCash(register);

  expect(result).toMatchObject({ error: { code: 'approval_required' } });
  expect(selectCart(register.getState())).toMatchObject({ status: 'active', rejection: null });
});

test('Pay asks again after a recall from a server that drops approvedSubtotal', async () => {
  const proxy = await startServerProxy((await startTestStore()).server);
  proxy.rewriteBody(/\/claim$/, (cart: WireHeldCart) => ({
    ...cart,
    approvals: cart.approvals.map(({ ruleId, approvalId }) => ({ ruleId, approvalId })),
  }));

  const register = await recallApprovedOrder(proxy.server);

  expect(selectNextPayStep(register.getState())).toBe('RuleApprovals');
});

test('the server rejects a sale above the subtotal of its approval', async () => {
  const client = await connectClient((await startTestStore()).server);
  const ruleId = MANAGER_ONLY_RULE.id;
  const request = { approvalType: 'rule', ruleId, cartId: 'cart', subtotal: 159, pin: MANAGER.pin };
  const { approvalId } = (await client.sendRequest('POST', '/approvals', request)).body;

  const { body } = await client.submitSale({
    rules: [MANAGER_ONLY_RULE],
    approvals: [{ ruleId, approvalId }],
  });

  expect(body.code).toBe('approval_required');
});
