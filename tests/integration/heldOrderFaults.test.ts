import { createFakeAdapters } from '../../dev/adapters/fakeAdapters';
import type { FakeServer } from '../../dev/server/fakeServer';
import { selectHeldOrders } from '../../src/store/selectors/heldOrderSelectors';
import { selectCart, selectLocalHolds } from '../../src/store/slices/cartsSlice';
import { offlineTimerElapsed } from '../../src/store/slices/connectionSlice';
import {
  deleteHeldOrder,
  holdCart,
  recallHeldOrder,
} from '../../src/store/thunks/heldOrders/holdThunks';
import { closeRegister } from '../../src/store/thunks/register/closingThunks';
import {
  launchRegister,
  setUpRegister,
  unwrapResult,
  type HeadlessRegister,
} from '../support/headlessRegister';
import { addTenDollarProduct, payExactCash } from '../support/registerActions';
import { startTestStore } from '../support/testStore';
import { waitUntil } from '../support/waitUntil';

/** No retries, and no health check after the first. */
const config = { retryWindowMs: 0, healthIntervalMs: 60_000 };

const WITHOUT_PRINTER = { storeProfile: { defaultPrinter: undefined } };

async function holdOneItem(register: HeadlessRegister) {
  addTenDollarProduct(register);
  const { id } = selectCart(register.getState());
  unwrapResult(await register.dispatch(holdCart()));
  return { id, revision: 1 };
}

async function setUpUploadedHold(server: FakeServer, configOverrides = {}) {
  const register = await setUpRegister(server, { config: { ...config, ...configOverrides } });
  const order = await holdOneItem(register);
  await waitUntil(() => selectLocalHolds(register.getState()).length === 0);
  return { register, order };
}

test('reports a deletion that a restart would undo', async () => {
  const { server } = await startTestStore(WITHOUT_PRINTER);
  const register = await setUpRegister(server, { config });
  register.dispatch(offlineTimerElapsed());
  await holdOneItem(register);
  const [{ cart }] = selectHeldOrders(register.getState());
  register.adapters.storage.failWrites();

  const result = await register.dispatch(deleteHeldOrder(cart));

  expect(result).toMatchObject({ ok: false, error: { code: 'storage_failed' } });
});

test('claims no order while storage still has its local copy', async () => {
  const { server } = await startTestStore(WITHOUT_PRINTER);
  const adapters = createFakeAdapters();
  const register = await setUpRegister(server, { adapters, config });
  server.setFaultChooser(({ method }) => {
    if (method === 'PUT') {
      adapters.storage.failWrites();
    }
    return undefined;
  });
  const order = await holdOneItem(register);
  await waitUntil(() => selectLocalHolds(register.getState()).length === 0);

  await register.dispatch(recallHeldOrder(order));

  expect(server.listHeldCarts()).toMatchObject([{ claimedBy: null }]);
});

test('claims no order while a close can still arrive and release it, even after a restart', async () => {
  const { server } = await startTestStore(WITHOUT_PRINTER);
  const { register, order } = await setUpUploadedHold(server);
  server.addFault({ path: '/register-sessions/:id/close', fault: { type: 'deliver_late' } });
  await register.dispatch(closeRegister(10_000));
  register.kill();
  const restarted = await launchRegister({ adapters: register.adapters, config });

  const result = await restarted.dispatch(recallHeldOrder(order));

  expect(result).toMatchObject({ ok: false, error: { code: 'unconfirmed_close' } });
});

test('recalls an order after the server rejected a close', async () => {
  const { server } = await startTestStore(WITHOUT_PRINTER);
  const { register, order } = await setUpUploadedHold(server);
  const fault = { type: 'reject', status: 409, code: 'locked', message: 'Not now.' } as const;
  server.addFault({ path: '/register-sessions/:id/close', fault });
  await register.dispatch(closeRegister(10_000));

  await register.dispatch(recallHeldOrder(order));

  expect(selectCart(register.getState()).id).toBe(order.id);
});

test('sells a recalled order once and ends its hold when a 500 follows the commit', async () => {
  const { server } = await startTestStore(WITHOUT_PRINTER);
  const { register, order } = await setUpUploadedHold(server, { retryWindowMs: 30_000 });
  unwrapResult(await register.dispatch(recallHeldOrder(order)));
  server.addFault({ method: 'POST', path: '/sales', fault: { type: 'error_after_commit' } });

  await payExactCash(register);

  expect(selectCart(register.getState()).status).toBe('completed');
  expect(server.listSales().map(sale => sale.total)).toEqual([1100]);
  expect(server.listHeldCarts()).toEqual([]);
});
