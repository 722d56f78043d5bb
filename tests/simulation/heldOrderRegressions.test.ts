import { createFakeAdapters } from '../../dev/adapters/fakeAdapters';
import { TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import type { FakeServer } from '../../dev/server/fakeServer';
import { offlineTimerElapsed } from '../../src/store/slices/connectionSlice';
import { selectCart, selectLocalHolds } from '../../src/store/slices/cartsSlice';
import { addProduct } from '../../src/store/thunks/cartThunks';
import { deleteHeldOrder, holdCart, recallHeldOrder } from '../../src/store/thunks/holdThunks';
import { closeRegister } from '../../src/store/thunks/registerThunks';
import {
  launchRegister,
  setUpRegister,
  unwrapResult,
  type HeadlessRegister,
} from '../support/headlessRegister';
import { startTestStore } from '../support/testStore';
import { waitUntil } from '../support/waitUntil';

/** No retries, and no health check after the first. */
const config = { retryWindowMs: 0, healthIntervalMs: 60_000, offlineAfterMs: 60_000 };

const WITHOUT_PRINTER = { storeProfile: { defaultPrinter: undefined } };

async function holdOneItem({ dispatch, getState }: HeadlessRegister) {
  dispatch(addProduct(TEN_DOLLAR_PRODUCT.id));
  const { id } = selectCart(getState());
  unwrapResult(await dispatch(holdCart()));
  return { id, revision: 1 };
}

async function setUpUploadedHold(server: FakeServer) {
  const register = await setUpRegister(server, { config });
  const order = await holdOneItem(register);
  await waitUntil(() => selectLocalHolds(register.getState()).length === 0);
  return { register, order };
}

test('reports a deletion that a restart would undo', async () => {
  const { server } = await startTestStore(WITHOUT_PRINTER);
  const register = await setUpRegister(server, { config });
  register.dispatch(offlineTimerElapsed());
  const order = await holdOneItem(register);
  register.adapters.storage.failWrites();

  const result = await register.dispatch(deleteHeldOrder(order));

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
