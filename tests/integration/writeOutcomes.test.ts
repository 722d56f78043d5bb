import type { FakeServer } from '../../dev/server/fakeServer';
import { selectCanOpenPayment } from '../../src/store/selectors/payStepSelectors';
import { selectPrinterSettings } from '../../src/store/selectors/printerSelectors';
import { selectCart } from '../../src/store/slices/cartsSlice';
import {
  selectIsCloseUnconfirmed,
  selectPendingMovement,
  selectPendingSessionId,
  selectRegisterSession,
} from '../../src/store/slices/registerSlice';
import { discardUnreadableData } from '../../src/store/thunks/app/lifecycleThunks';
import { deleteHeldOrder } from '../../src/store/thunks/heldOrders/holdThunks';
import { savePrinterSettings } from '../../src/store/thunks/printing/printerSettingsThunks';
import {
  discardPendingMovement,
  submitCashMovement,
} from '../../src/store/thunks/register/cashMovementThunks';
import { cancelClose, closeRegister } from '../../src/store/thunks/register/closingThunks';
import { openRegister } from '../../src/store/thunks/register/openingThunks';
import {
  launchRegister,
  setUpRegister,
  unwrapResult,
  type HeadlessRegister,
} from '../support/headlessRegister';
import { addTenDollarProduct, holdOnServer, payExactCash } from '../support/registerActions';
import { rejectRequests } from '../support/serverFaults';
import { startTestStore } from '../support/testStore';

const CASH_IN = { type: 'cash_in', amount: 5_000, reason: 'Change' } as const;
const CLOSE_PATH = '/register-sessions/:id/close';
const MOVEMENT_PATH = '/cash-movements/:id';
const MOVEMENT_LIST_PATH = '/register-sessions/:id/cash-movements';

let server: FakeServer;

let register: HeadlessRegister;

/** The first request to `path` is lost, and a proxy answers every later one with `status`. */
function dropThenRejectRequests(
  path: string,
  type: 'drop_request' | 'drop_response',
  status = 404,
): void {
  server.addFault({ path, fault: { type } });
  server.addFault({ path, fault: { type: 'proxy_error', status }, count: Infinity });
}

beforeEach(async () => {
  ({ server } = await startTestStore());
  register = await setUpRegister(server);
});

describe('a cash movement', () => {
  test.each([404, 408])('stays pending when its retry gets a foreign %d', async status => {
    dropThenRejectRequests(MOVEMENT_PATH, 'drop_response', status);
    rejectRequests(server, 'GET', MOVEMENT_LIST_PATH);

    await register.dispatch(submitCashMovement(CASH_IN));

    expect(selectPendingMovement(register.getState())?.request.amount).toBe(5_000);
  });

  test('is recorded when its retry is refused and the server lists it', async () => {
    dropThenRejectRequests(MOVEMENT_PATH, 'drop_response');

    const result = await register.dispatch(submitCashMovement(CASH_IN));

    expect(result).toMatchObject({ ok: true, value: { movement: { amount: 5_000 } } });
  });

  test('is retried after a first try that is answered 408', async () => {
    const fault = { type: 'proxy_error', status: 408, isForwarded: true } as const;
    server.addFault({ path: MOVEMENT_PATH, fault });

    const result = await register.dispatch(submitCashMovement(CASH_IN));

    expect(result.ok).toBe(true);
    expect(server.listCashMovements()).toHaveLength(1);
  });

  test('is dropped after a first try that is answered 401', async () => {
    server.expireSessions();

    await register.dispatch(submitCashMovement(CASH_IN));

    expect(selectPendingMovement(register.getState())).toBeNull();
  });

  test('is reported as recorded, not removed, when it arrived late', async () => {
    server.addFault({ path: MOVEMENT_PATH, fault: { type: 'deliver_late' } });
    rejectRequests(server, 'PUT', MOVEMENT_PATH);
    await register.dispatch(submitCashMovement(CASH_IN));
    await server.deliverLateRequests();

    const result = await register.dispatch(discardPendingMovement());

    expect(result).toMatchObject({ error: { message: 'That movement is already recorded.' } });
  });

  test('is not removed while the server does not give its list', async () => {
    dropThenRejectRequests(MOVEMENT_PATH, 'drop_request');
    await register.dispatch(submitCashMovement(CASH_IN));
    rejectRequests(server, 'GET', MOVEMENT_LIST_PATH);

    await register.dispatch(discardPendingMovement());

    expect(selectPendingMovement(register.getState())?.request.amount).toBe(5_000);
  });
});

describe('a foreign 404 after a lost response', () => {
  test('leaves a sale unconfirmed', async () => {
    addTenDollarProduct(register);
    dropThenRejectRequests('/sales', 'drop_response');

    await payExactCash(register);

    expect(selectCart(register.getState()).status).toBe('submitting');
  });

  test('leaves a close unconfirmed', async () => {
    dropThenRejectRequests(CLOSE_PATH, 'drop_response');
    rejectRequests(server, 'GET', '/register-sessions/:id');

    await register.dispatch(closeRegister(10_000));

    expect(selectIsCloseUnconfirmed(register.getState())).toBe(true);
  });

  test('keeps the id of an opening for the next try', async () => {
    const newRegister = await setUpRegister(server, { stage: 'signed_in' });
    dropThenRejectRequests('/register-sessions/:id', 'drop_response');

    await newRegister.dispatch(openRegister(10_000));

    expect(selectPendingSessionId(newRegister.getState())).toBe(
      server.listRegisterSessions()[1].id,
    );
  });

  test('reports a deletion as not confirmed', async () => {
    addTenDollarProduct(register);
    await holdOnServer(register, 'Table 4');
    dropThenRejectRequests('/held-carts/:id', 'drop_response');

    const result = await register.dispatch(deleteHeldOrder(server.listHeldCarts()[0].cart));

    expect(result).toMatchObject({
      error: { message: expect.stringMatching(/^Still not confirmed/) },
    });
  });
});

describe('a close whose retries are refused', () => {
  test('is finished when the server shows the register as closed', async () => {
    dropThenRejectRequests(CLOSE_PATH, 'drop_response');

    const result = await register.dispatch(closeRegister(10_000));

    expect(result).toMatchObject({ ok: true, value: { countedCash: 10_000 } });
  });

  test('can be cancelled, which enables Pay', async () => {
    dropThenRejectRequests(CLOSE_PATH, 'drop_request');
    await register.dispatch(closeRegister(10_000));
    addTenDollarProduct(register);

    await register.dispatch(cancelClose());

    expect(selectCanOpenPayment(register.getState())).toBe(true);
  });

  test('is not cancelled when it arrived late', async () => {
    server.addFault({ path: CLOSE_PATH, fault: { type: 'deliver_late' } });
    rejectRequests(server, 'POST', CLOSE_PATH);
    await register.dispatch(closeRegister(10_000));
    await server.deliverLateRequests();

    await register.dispatch(cancelClose());

    expect(selectIsCloseUnconfirmed(register.getState())).toBe(true);
  });
});

test('printer settings that cannot be stored are not applied', async () => {
  register.adapters.storage.failWrites();

  await register.dispatch(
    savePrinterSettings({ ...selectPrinterSettings(register.getState()), paperWidthMm: 58 }),
  );

  expect(selectPrinterSettings(register.getState())?.paperWidthMm).toBe(80);
});

test('the open register survives discarding a corrupt pairing', async () => {
  const { adapters } = register;
  await register.quit();
  adapters.storage.entries.set('persist:pairing', '{');
  const failedLaunch = await launchRegister({ adapters });
  unwrapResult(await failedLaunch.dispatch(discardUnreadableData()));
  failedLaunch.kill();

  const paired = await setUpRegister(server, { adapters, stage: 'signed_in' });

  expect(selectRegisterSession(paired.getState())?.id).toBe(server.listRegisterSessions()[0].id);
});
