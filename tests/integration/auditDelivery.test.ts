import { MANAGER, SECOND_CASHIER } from '../../dev/fixtures';
import type { FakeServer } from '../../dev/server/fakeServer';
import { UNCACHED } from '../../src/api/baseApi';
import { registerSessionsApi } from '../../src/api/registerSessionsApi';
import { createCashTender } from '../../src/domain/payment/tender';
import type { ShiftReport } from '../../src/domain/register/shiftReport';
import { selectNeedsManagerToClear } from '../../src/store/selectors/unsyncedDataSelectors';
import { selectQueuedEvents } from '../../src/store/slices/auditSlice';
import { offlineTimerElapsed, selectConnectionValue } from '../../src/store/slices/connectionSlice';
import { signIn } from '../../src/store/thunks/auth/authThunks';
import { clearCart } from '../../src/store/thunks/cart/cartThunks';
import { flushAuditEvents } from '../../src/store/thunks/register/auditThunks';
import { submitClosingCount } from '../../src/store/thunks/register/closingCountThunks';
import { closeRegister } from '../../src/store/thunks/register/closingThunks';
import { addTender, removeTender } from '../../src/store/thunks/sale/tenderThunks';
import {
  addLamp,
  addLampAndClearCart,
  LAMP,
  listRecordedEvents,
  sendEvents,
  setUpLampStore,
} from '../support/auditSteps';
import {
  launchRegister,
  relaunchRegister,
  setUpRegister,
  unwrapResult,
  type HeadlessRegister,
} from '../support/headlessRegister';
import { payExactCash } from '../support/registerActions';
import { rejectRequests, STALL_FAULT } from '../support/serverFaults';
import { startTestStore } from '../support/testStore';
import { waitUntil } from '../support/waitUntil';

async function closeAndFetchReport(register: HeadlessRegister): Promise<ShiftReport> {
  const { id } = unwrapResult(await register.dispatch(closeRegister(10_000)));
  unwrapResult(await register.dispatch(signIn({ pin: MANAGER.pin })));
  const request = registerSessionsApi.endpoints.getShiftReport.initiate({ id }, UNCACHED);
  return register.dispatch(request).unwrap();
}

function dropBatches(server: FakeServer, type: 'drop_request' | 'drop_response'): void {
  server.addFault({ path: '/audit-events', fault: { type }, count: Infinity });
}

describe('adding 25.00, taking cash and clearing the cart appears once under that cashier', () => {
  const EXPECTED_CASHIERS = [
    { cashierName: 'Sam Rivera', clearedCarts: { count: 1, amount: 2500 } },
  ];

  test('online', async () => {
    const { register } = await setUpLampStore();
    addLamp(register);
    register.dispatch(addTender(createCashTender(2500)));
    register.dispatch(removeTender(0));

    register.dispatch(clearCart());

    expect((await closeAndFetchReport(register)).cashiers).toMatchObject(EXPECTED_CASHIERS);
  });

  test('offline, across a restart, and sent under another cashier', async () => {
    const { server, register } = await setUpLampStore();
    await server.stop();
    register.dispatch(offlineTimerElapsed());
    addLampAndClearCart(register);
    await register.quit();
    await server.start();

    const restarted = await launchRegister({ adapters: register.adapters });
    await waitUntil(() => selectConnectionValue(restarted.getState()) === 'online');
    unwrapResult(await restarted.dispatch(signIn({ pin: SECOND_CASHIER.pin })));

    expect((await closeAndFetchReport(restarted)).cashiers).toMatchObject(EXPECTED_CASHIERS);
  });

  test('when a restart follows a lost response', async () => {
    const { server, register } = await setUpLampStore();
    dropBatches(server, 'drop_response');
    addLampAndClearCart(register);
    await register.dispatch(flushAuditEvents());
    await register.quit();
    server.clearFaults();

    const restarted = await launchRegister({ adapters: register.adapters });

    expect((await closeAndFetchReport(restarted)).cashiers).toMatchObject(EXPECTED_CASHIERS);
  });

  test('when a crash brings the cart back and it is cleared again', async () => {
    const { register } = await setUpLampStore();
    addLamp(register);
    const first = await relaunchRegister(register, {});
    first.adapters.storage.failWrites('persist:carts');
    first.dispatch(clearCart());
    await first.dispatch(flushAuditEvents());
    first.kill();
    first.adapters.storage.clearFaults();
    const second = await launchRegister({ adapters: first.adapters });

    second.dispatch(clearCart());

    expect((await closeAndFetchReport(second)).cashiers).toMatchObject(EXPECTED_CASHIERS);
  });
});

describe('the closing count', () => {
  test('is on the server before the expected cash is returned', async () => {
    const { server, register } = await setUpLampStore();

    unwrapResult(await register.dispatch(submitClosingCount(1)));

    expect(listRecordedEvents(server)).toMatchObject([{ type: 'cash_counted', amount: 1 }]);
  });

  test('reveals nothing when it can be neither sent nor stored', async () => {
    const { server, register } = await setUpLampStore();
    dropBatches(server, 'drop_request');
    register.adapters.storage.failWrites('auditEvents');

    const result = await register.dispatch(submitClosingCount(1));

    expect(result).toMatchObject({ ok: false, error: { code: 'no_response' } });
  });

  test('is an earlier count in the report, unless it closed the register', async () => {
    const { register } = await setUpLampStore();
    await register.dispatch(submitClosingCount(1));
    await register.dispatch(submitClosingCount(10_000));

    const report = await closeAndFetchReport(register);

    expect(report.earlierCounts).toMatchObject([{ amount: 1, cashierName: 'Sam Rivera' }]);
  });
});

test('the report names the cashier who closed the register', async () => {
  const { register } = await setUpLampStore();
  unwrapResult(await register.dispatch(signIn({ pin: SECOND_CASHIER.pin })));

  const report = await closeAndFetchReport(register);

  expect(report).toMatchObject({ cashierName: 'Sam Rivera', closedByName: 'Priya Nair' });
});

describe('delivery', () => {
  test('a sale completes while events can be neither stored nor sent', async () => {
    const { server, register } = await setUpLampStore();
    register.adapters.storage.failWrites('auditEvents');
    server.addFault({ path: '/audit-events', fault: STALL_FAULT, count: Infinity });
    addLampAndClearCart(register);
    register.dispatch(flushAuditEvents());
    addLamp(register);

    const result = await payExactCash(register);

    expect(result.ok).toBe(true);
  });

  test('a queue that was unreadable at launch is not overwritten', async () => {
    const { server, register } = await setUpLampStore();
    dropBatches(server, 'drop_request');
    addLampAndClearCart(register);
    await register.quit();
    register.adapters.storage.failReads('auditEvents');
    const restarted = await launchRegister({ adapters: register.adapters });
    addLampAndClearCart(restarted);
    await restarted.dispatch(flushAuditEvents());

    register.adapters.storage.clearFaults();
    server.clearFaults();

    expect(await sendEvents(restarted, server)).toHaveLength(2);
  });

  test('sends more events than one batch holds', async () => {
    const { server, register } = await setUpLampStore();

    Array.from({ length: 150 }).forEach(() => addLampAndClearCart(register));

    expect(await sendEvents(register, server)).toHaveLength(150);
  });

  test('the register stays open while its events get no response', async () => {
    const { server, register } = await setUpLampStore();
    dropBatches(server, 'drop_request');
    addLampAndClearCart(register);

    await register.dispatch(closeRegister(10_000));

    expect(server.listRegisterSessions()).toMatchObject([{ status: 'open' }]);
  });

  test('the register closes although the server rejects its events', async () => {
    const { server, register } = await setUpLampStore();
    rejectRequests(server, 'POST', '/audit-events');
    addLampAndClearCart(register);

    await register.dispatch(closeRegister(10_000));

    expect(server.listRegisterSessions()).toMatchObject([{ status: 'closed' }]);
  });

  test('discarding unsent events with a change of server needs a manager', async () => {
    const { server, register } = await setUpLampStore();
    dropBatches(server, 'drop_request');

    addLampAndClearCart(register);

    expect(selectNeedsManagerToClear(register.getState())).toBe(true);
  });

  test('queues nothing for a server without the feature', async () => {
    const { server } = await startTestStore({
      extraProducts: [LAMP],
      storeProfile: { features: [] },
    });
    const register = await setUpRegister(server);

    addLampAndClearCart(register);

    expect(selectQueuedEvents(register.getState())).toEqual([]);
  });
});
