import type { FakeServer } from '../../dev/server/fakeServer';
import { heldCartsApi } from '../../src/api/heldCartsApi';
import { selectHeldOrders } from '../../src/store/selectors/heldOrderSelectors';
import { sessionExpired } from '../../src/store/slices/authSlice';
import { deleteHeldOrder } from '../../src/store/thunks/heldOrders/holdThunks';
import { addLamp, sendEvents, setUpLampStore } from '../support/auditSteps';
import {
  launchRegister,
  relaunchRegister,
  type RegisterOptions,
} from '../support/headlessRegister';
import { holdOnServer } from '../support/registerActions';
import { rejectRequests, STALL_FAULT } from '../support/serverFaults';
import { waitUntil } from '../support/waitUntil';

async function setUpHeldLamp(options: RegisterOptions = {}) {
  const { server, register } = await setUpLampStore(options);
  addLamp(register);
  await holdOnServer(register, 'Lamp');
  return { server, register, cart: server.listHeldCarts()[0].cart };
}

function waitForDeletionRequest(server: FakeServer): Promise<void> {
  return waitUntil(() => server.listRequests().some(({ method }) => method === 'DELETE'));
}

test('records a deleted hold', async () => {
  const { server, register } = await setUpHeldLamp();
  await register.dispatch(heldCartsApi.endpoints.listHeldCarts.initiate());

  await register.dispatch(deleteHeldOrder(selectHeldOrders(register.getState())[0].cart));

  expect(await sendEvents(register, server)).toMatchObject([
    { type: 'hold_deleted', amount: 2500, description: 'Desk Lamp' },
  ]);
});

test('records a deleted hold that the cached list does not have', async () => {
  const { server, register, cart } = await setUpHeldLamp();
  register.dispatch(heldCartsApi.util.resetApiState());

  await register.dispatch(deleteHeldOrder(cart));

  expect(await sendEvents(register, server)).toMatchObject([
    { type: 'hold_deleted', amount: 2500 },
  ]);
});

test('records a deletion during which the sign-in expires', async () => {
  const { server, register, cart } = await setUpHeldLamp();

  const deletion = register.dispatch(deleteHeldOrder(cart));
  register.dispatch(sessionExpired());
  await deletion;

  expect(await sendEvents(register, server)).toMatchObject([
    { type: 'hold_deleted', cashierName: 'Sam Rivera' },
  ]);
});

test('records a deletion with an unknown outcome as not confirmed', async () => {
  const { server, register, cart } = await setUpHeldLamp({ config: { retryWindowMs: 0 } });
  server.addFault({ method: 'DELETE', fault: { type: 'drop_response' } });

  await register.dispatch(deleteHeldOrder(cart));

  expect(await sendEvents(register, server)).toMatchObject([
    { type: 'hold_deleted', amount: 2500, description: 'Not confirmed: Desk Lamp' },
  ]);
});

test('records a deletion that a kill interrupted as not confirmed', async () => {
  const { server, register, cart } = await setUpHeldLamp();
  server.addFault({ method: 'DELETE', fault: STALL_FAULT });
  register.dispatch(deleteHeldOrder(cart));
  await waitForDeletionRequest(server);

  register.kill();
  const restarted = await launchRegister({ adapters: register.adapters });

  expect(await sendEvents(restarted, server)).toMatchObject([
    { type: 'hold_deleted', amount: 2500, description: 'Not confirmed: Desk Lamp' },
  ]);
});

test('sends no event while the deletion is in flight', async () => {
  const { server, register, cart } = await setUpHeldLamp();
  server.addFault({ method: 'DELETE', fault: STALL_FAULT });

  register.dispatch(deleteHeldOrder(cart));
  await waitForDeletionRequest(server);

  expect(await sendEvents(register, server)).toEqual([]);
});

test('records nothing for a deletion that the server rejects, even after a restart', async () => {
  const { server, register, cart } = await setUpHeldLamp();
  rejectRequests(server, 'DELETE', '/held-carts/:id');

  await register.dispatch(deleteHeldOrder(cart));
  const restarted = await relaunchRegister(register, {});

  expect(await sendEvents(restarted, server)).toEqual([]);
});
