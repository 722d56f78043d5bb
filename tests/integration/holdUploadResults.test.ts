import type { FakeServer } from '../../dev/server/fakeServer';
import { heldCartsApi } from '../../src/api/heldCartsApi';
import { selectHeldOrders } from '../../src/store/selectors/heldOrderSelectors';
import { selectCart } from '../../src/store/slices/cartsSlice';
import { deleteHeldOrder, holdCart } from '../../src/store/thunks/heldOrders/holdThunks';
import { closeRegister } from '../../src/store/thunks/register/closingThunks';
import { setUpRegister, unwrapResult, type HeadlessRegister } from '../support/headlessRegister';
import { addTenDollarProduct, holdOnServer } from '../support/registerActions';
import { rejectRequests } from '../support/serverFaults';
import { startTestStore } from '../support/testStore';

let server: FakeServer;
let register: HeadlessRegister;

async function loadListThenRejectRefetches(): Promise<void> {
  await register.dispatch(heldCartsApi.endpoints.listHeldCarts.initiate()).unwrap();
  rejectRequests(server, 'GET', '/held-carts');
}

beforeEach(async () => {
  ({ server } = await startTestStore());
  register = await setUpRegister(server);
  addTenDollarProduct(register);
});

test('an uploaded hold stays in Held Orders without a refetch of the list', async () => {
  await loadListThenRejectRefetches();

  await holdOnServer(register, 'Table 4');

  expect(selectHeldOrders(register.getState())).toMatchObject([
    { state: 'on_server', cart: { label: 'Table 4' } },
  ]);
});

test('a deleted order leaves Held Orders without a refetch of the list', async () => {
  await holdOnServer(register, 'Table 4');
  await loadListThenRejectRefetches();

  unwrapResult(await register.dispatch(deleteHeldOrder(server.listHeldCarts()[0].cart)));

  expect(selectHeldOrders(register.getState())).toEqual([]);
});

test('an upload with an unknown outcome blocks closing even if a later hold is rejected', async () => {
  const path = `/held-carts/${selectCart(register.getState()).id}`;
  server.addFault({ path, fault: { type: 'error_before_commit' }, count: Infinity });
  rejectRequests(server, 'PUT', '/held-carts/:id');
  unwrapResult(await register.dispatch(holdCart('Table 4')));
  addTenDollarProduct(register);
  unwrapResult(await register.dispatch(holdCart('Table 5')));

  const result = await register.dispatch(closeRegister(10_000));

  expect(result).toMatchObject({ ok: false, error: { outcome: 'unknown' } });
});
