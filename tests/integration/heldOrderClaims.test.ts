import { CASHIER, CUSTOMER_WITH_140_POINTS, TEN_PERCENT_RULE } from '../../dev/fixtures';
import type { FakeServer } from '../../dev/server/fakeServer';
import type { CartRevision } from '../../src/domain/cart/cart';
import { selectCart, selectPendingClaims } from '../../src/store/slices/cartsSlice';
import { selectIsRevoked } from '../../src/store/slices/pairingSlice';
import { unpairDevice } from '../../src/store/thunks/app/pairingThunks';
import { signIn } from '../../src/store/thunks/auth/authThunks';
import { applyRule } from '../../src/store/thunks/cart/ruleThunks';
import { attachCustomer, detachCustomer } from '../../src/store/thunks/customer/loyaltyThunks';
import { syncHolds } from '../../src/store/thunks/heldOrders/holdSyncThunks';
import { holdCart, recallHeldOrder } from '../../src/store/thunks/heldOrders/holdThunks';
import {
  launchRegister,
  setUpRegister,
  unwrapResult,
  type HeadlessRegister,
} from '../support/headlessRegister';
import { addTenDollarProduct, holdOnServer, pairWithServer } from '../support/registerActions';
import { startTestStore } from '../support/testStore';
import { waitUntil } from '../support/waitUntil';

const CLAIM_PATH = '/held-carts/:id/claim';

let server: FakeServer;
let register: HeadlessRegister;

function getFirstOrder(): CartRevision {
  return server.listHeldCarts()[0].cart;
}

function waitForRelease(): Promise<void> {
  return waitUntil(
    () => getFirstOrder().revision > 1 && server.listHeldCarts()[0].claimedBy === null,
  );
}

async function recallFirstOrder(recaller = register): Promise<void> {
  unwrapResult(await recaller.dispatch(recallHeldOrder(getFirstOrder())));
}

beforeEach(async () => {
  ({ server } = await startTestStore());
  register = await setUpRegister(server, { config: { retryWindowMs: 0 } });
  addTenDollarProduct(register);
  await holdOnServer(register, 'Table 4');
});

describe('the claim is released', () => {
  test('after a scan interrupts the recall', async () => {
    const recall = register.dispatch(recallHeldOrder(getFirstOrder()));

    addTenDollarProduct(register);
    await recall;

    await waitForRelease();
    expect(server.listHeldCarts()).toMatchObject([{ cart: { label: 'Table 4', total: 1_100 } }]);
  });

  test('after its response is lost', async () => {
    server.addFault({ path: CLAIM_PATH, fault: { type: 'drop_response' } });

    await register.dispatch(recallHeldOrder(getFirstOrder()));

    await waitForRelease();
    expect(selectCart(register.getState()).lines).toEqual([]);
  });

  test('after a restart, when every response was lost', async () => {
    server.addFault({ path: CLAIM_PATH, fault: { type: 'drop_response' }, count: Infinity });
    await register.dispatch(recallHeldOrder(getFirstOrder()));
    register.kill();
    server.clearFaults();

    const restarted = await launchRegister({ adapters: register.adapters });

    await waitForRelease();
    expect(selectPendingClaims(restarted.getState())).toEqual([]);
  });

  test('on Unpair', async () => {
    await recallFirstOrder();

    unwrapResult(await register.dispatch(unpairDevice()));

    expect(server.listHeldCarts()).toMatchObject([{ claimedBy: null }]);
  });
});

test('Unpair changes nothing while a claim cannot be released', async () => {
  await recallFirstOrder();
  server.addFault({ path: '/held-carts/:id', fault: { type: 'drop_request' }, count: Infinity });

  await register.dispatch(unpairDevice());

  expect(selectCart(register.getState()).label).toBe('Table 4');
});

test('changes to an order that a failed Unpair released are kept as a marked order', async () => {
  await recallFirstOrder();
  server.addFault({ path: '/held-carts/:id', fault: { type: 'drop_response' } });
  await register.dispatch(unpairDevice());
  await recallFirstOrder(await setUpRegister(server));
  addTenDollarProduct(register);

  await holdOnServer(register, 'Table 4');

  expect(server.listHeldCarts().map(({ cart }) => [cart.label, cart.total])).toEqual([
    ['Table 4', 1_100],
    ['Table 4 (changed copy)', 2_200],
  ]);
});

describe('holding an order after a close on the server released its claim', () => {
  beforeEach(async () => {
    await recallFirstOrder();
    server.closeRegisterSession();
    addTenDollarProduct(register);
  });

  test('keeps the changes as a marked order when another register has claimed it', async () => {
    await recallFirstOrder(await setUpRegister(server));

    await holdOnServer(register, 'Table 4');

    expect(server.listHeldCarts().map(({ cart }) => [cart.label, cart.total])).toEqual([
      ['Table 4', 1_100],
      ['Table 4 (changed copy)', 2_200],
    ]);
  });

  test('updates the order itself when no other register has claimed it', async () => {
    await holdOnServer(register, 'Table 4');

    expect(server.listHeldCarts()).toMatchObject([{ cart: { label: 'Table 4', total: 2_200 } }]);
  });
});

describe('between two tries of the upload of a changed order', () => {
  async function holdWithFault(type: 'drop_request' | 'drop_response'): Promise<void> {
    await recallFirstOrder();
    addTenDollarProduct(register);
    server.addFault({ method: 'PUT', path: '/held-carts/:id', fault: { type }, count: Infinity });
    unwrapResult(await register.dispatch(holdCart()));
    await register.dispatch(syncHolds());
  }

  async function retryUpload(): Promise<[string | null | undefined, number][]> {
    server.clearFaults();
    unwrapResult(await register.dispatch(syncHolds()));
    return server.listHeldCarts().map(({ cart }) => [cart.label, cart.total]);
  }

  test('a claim that a close gave to another register leaves a marked copy', async () => {
    await holdWithFault('drop_request');
    server.closeRegisterSession();
    await recallFirstOrder(await setUpRegister(server));

    expect(await retryUpload()).toEqual([
      ['Table 4', 1_100],
      ['Table 4 (changed copy)', 2_200],
    ]);
  });

  test('a claim that a revocation gave to another register leaves a marked copy', async () => {
    await holdWithFault('drop_request');
    server.revokeDevice();
    await waitUntil(() => selectIsRevoked(register.getState()));
    await recallFirstOrder(await setUpRegister(server));
    unwrapResult(await pairWithServer(register, server));
    unwrapResult(await register.dispatch(signIn({ pin: CASHIER.pin })));

    expect(await retryUpload()).toEqual([
      ['Table 4', 1_100],
      ['Table 4 (changed copy)', 2_200],
    ]);
  });

  test('a recall of what the first try uploaded leaves no copy', async () => {
    await holdWithFault('drop_response');
    await recallFirstOrder(await setUpRegister(server));

    expect(await retryUpload()).toEqual([['Table 4', 2_200]]);
  });

  // The server then hides the order, exactly as it does when it ignored the upload.
  test('a close and a recall of what the first try uploaded leave a marked duplicate', async () => {
    await holdWithFault('drop_response');
    server.closeRegisterSession();
    await recallFirstOrder(await setUpRegister(server));

    expect(await retryUpload()).toEqual([
      ['Table 4', 2_200],
      ['Table 4 (changed copy)', 2_200],
    ]);
  });

  test('a close after the first try took effect leaves no copy', async () => {
    await holdWithFault('drop_response');
    server.closeRegisterSession();

    expect(await retryUpload()).toEqual([['Table 4', 2_200]]);
  });
});

test('a recall holds a cart that has only a customer and a discount', async () => {
  unwrapResult(register.dispatch(attachCustomer(CUSTOMER_WITH_140_POINTS)));
  unwrapResult(await register.dispatch(applyRule(TEN_PERCENT_RULE)));

  await recallFirstOrder();

  await waitUntil(() => server.listHeldCarts().length === 2);
  expect(server.listHeldCarts()[1].cart).toMatchObject({
    customerName: 'Maya Okafor',
    appliedRuleIds: [TEN_PERCENT_RULE.id],
  });
});

test('an automatic label does not keep the name of a removed customer', async () => {
  await recallFirstOrder();
  unwrapResult(register.dispatch(attachCustomer(CUSTOMER_WITH_140_POINTS)));
  await holdOnServer(register, '');
  await recallFirstOrder();
  unwrapResult(register.dispatch(detachCustomer()));

  const title = unwrapResult(await register.dispatch(holdCart()));

  expect(title).toMatch(/^\d{1,2}:\d{2} [AP]M$/);
});
