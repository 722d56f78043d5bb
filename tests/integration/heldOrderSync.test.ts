import { CUSTOMER_WITH_140_POINTS } from '../../dev/fixtures';
import type { FakeServer } from '../../dev/server/fakeServer';
import { selectCart, selectLocalHolds } from '../../src/store/slices/cartsSlice';
import { clearCart } from '../../src/store/thunks/cart/cartThunks';
import { holdCart, recallHeldOrder } from '../../src/store/thunks/heldOrders/holdThunks';
import { attachCustomer } from '../../src/store/thunks/customer/loyaltyThunks';
import { closeRegister } from '../../src/store/thunks/register/closingThunks';
import { setUpRegister, unwrapResult, type HeadlessRegister } from '../support/headlessRegister';
import { addTenDollarProduct, holdOnServer } from '../support/registerActions';
import { rejectRequests } from '../support/serverFaults';
import { startTestStore } from '../support/testStore';
import { waitUntil } from '../support/waitUntil';

let server: FakeServer;
let register: HeadlessRegister;

function getOnlyHeldCart(): { id: string; revision: number } {
  const [record, ...otherRecords] = server.listHeldCarts();
  if (record === undefined || otherRecords.length > 0) {
    throw new Error(`expected 1 held cart, received ${server.listHeldCarts().length}`);
  }
  return record.cart;
}

async function holdAndRecall(): Promise<void> {
  await holdOnServer(register, 'Table 4');
  unwrapResult(await register.dispatch(recallHeldOrder(getOnlyHeldCart())));
}

beforeEach(async () => {
  ({ server } = await startTestStore());
  register = await setUpRegister(server);
  addTenDollarProduct(register);
});

test('only one of two registers recalls a hold whose upload response was lost', async () => {
  const otherRegister = await setUpRegister(server);
  server.addFault({ path: '/held-carts/:id', fault: { type: 'drop_response' }, count: Infinity });
  unwrapResult(await register.dispatch(holdCart('Table 4')));
  await waitUntil(() => server.listHeldCarts().length === 1);
  const cart = getOnlyHeldCart();

  const otherRecall = await otherRegister.dispatch(recallHeldOrder(cart));
  server.clearFaults();
  const ownRecall = await register.dispatch(recallHeldOrder(cart));

  expect([otherRecall.ok, ownRecall.ok]).toEqual([true, false]);
  expect(selectCart(otherRegister.getState()).label).toBe('Table 4');
  expect(selectCart(register.getState()).lines).toEqual([]);
});

test('clearing a recalled order deletes it on the server', async () => {
  await holdAndRecall();

  unwrapResult(register.dispatch(clearCart()));

  await waitUntil(() => server.listHeldCarts().length === 0);
  expect(selectCart(register.getState()).lines).toEqual([]);
});

test('clearing starts a new cart id', () => {
  const previousId = selectCart(register.getState()).id;

  unwrapResult(register.dispatch(clearCart()));

  expect(selectCart(register.getState()).id).not.toBe(previousId);
});

test('a held order outlives the register session that held it', async () => {
  await holdOnServer(register, 'Table 4');
  unwrapResult(await register.dispatch(closeRegister(10_000)));
  const otherRegister = await setUpRegister(server);

  unwrapResult(await otherRegister.dispatch(recallHeldOrder(getOnlyHeldCart())));

  expect(selectCart(otherRegister.getState()).label).toBe('Table 4');
});

test('a hold whose upload is rejected stays on the device and can be recalled there', async () => {
  rejectRequests(server, 'PUT', '/held-carts/:id');
  const { id } = selectCart(register.getState());
  unwrapResult(await register.dispatch(holdCart('Table 4')));
  await waitUntil(() => server.listRequests().some(({ route }) => route === '/held-carts/:id'));
  await waitUntil(() => selectLocalHolds(register.getState())[0]?.uploadStarted === false);

  unwrapResult(await register.dispatch(recallHeldOrder({ id, revision: 1 })));

  expect(selectCart(register.getState())).toMatchObject({ id, label: 'Table 4' });
});

describe('a hold without a typed label', () => {
  test('is labelled with the name of its customer', async () => {
    unwrapResult(register.dispatch(attachCustomer(CUSTOMER_WITH_140_POINTS)));

    expect(unwrapResult(await register.dispatch(holdCart('  ')))).toBe('Maya Okafor');
  });

  test('is labelled with the time when it has no customer', async () => {
    expect(unwrapResult(await register.dispatch(holdCart()))).toMatch(/^\d{1,2}:\d{2} [AP]M$/);
  });
});
