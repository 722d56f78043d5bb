import { MANAGER, SECOND_CASHIER, UNKNOWN_BARCODE } from '../../dev/fixtures';
import type { FakeServer } from '../../dev/server/fakeServer';
import { UNCACHED } from '../../src/api/baseApi';
import { heldCartsApi } from '../../src/api/heldCartsApi';
import { registerSessionsApi } from '../../src/api/registerSessionsApi';
import type { AuditEvent } from '../../src/domain/audit/auditEvent';
import { createCashTender } from '../../src/domain/payment/tender';
import type { ShiftReport } from '../../src/domain/register/shiftReport';
import { selectHeldOrders } from '../../src/store/selectors/heldOrderSelectors';
import { selectFailedScans } from '../../src/store/selectors/scanSelectors';
import { selectNeedsManagerToClear } from '../../src/store/selectors/unsyncedDataSelectors';
import { selectQueuedEvents } from '../../src/store/slices/auditSlice';
import { registerLocked } from '../../src/store/slices/authSlice';
import { failedScansSkipped } from '../../src/store/slices/cartsSlice';
import { offlineTimerElapsed, selectConnectionValue } from '../../src/store/slices/connectionSlice';
import { requestApproval, submitApprovalPin } from '../../src/store/thunks/auth/approvalThunks';
import {
  flushAuditEvents,
  sendAuditEvents,
  submitClosingCount,
} from '../../src/store/thunks/register/auditThunks';
import { signIn } from '../../src/store/thunks/auth/authThunks';
import {
  addProduct,
  changeCartLineQty,
  clearCart,
  removeCartLine,
  restoreCartLine,
} from '../../src/store/thunks/cart/cartThunks';
import { deleteHeldOrder } from '../../src/store/thunks/heldOrders/holdThunks';
import { openDrawerForCount } from '../../src/store/thunks/printing/printThunks';
import { printRefundCopy } from '../../src/store/thunks/refund/recordedRefundThunks';
import { closeRegister, openRegister } from '../../src/store/thunks/register/registerThunks';
import { printSaleReceipt } from '../../src/store/thunks/sale/saleReceiptThunks';
import { startNewSale } from '../../src/store/thunks/sale/saleThunks';
import { scanBarcode } from '../../src/store/thunks/scanning/scanThunks';
import { addTender, removeTender } from '../../src/store/thunks/sale/tenderThunks';
import { buildProduct } from '../support/builders';
import {
  launchRegister,
  relaunchRegister,
  setUpRegister,
  unwrapResult,
  type HeadlessRegister,
  type RegisterOptions,
} from '../support/headlessRegister';
import { refundFirstSale } from '../support/refundSteps';
import {
  getFirstLineId,
  holdOnServer,
  payExactCash,
  waitForReceiptJob,
} from '../support/registerActions';
import { rejectRequests, STALL_FAULT } from '../support/serverFaults';
import { startTestStore } from '../support/testStore';
import { waitUntil } from '../support/waitUntil';

const PRODUCT = buildProduct({ id: 'lamp', name: 'Desk Lamp', price: 2500, taxRate: 0 });

async function setUp(options: RegisterOptions = {}) {
  const { server } = await startTestStore({ extraProducts: [PRODUCT] });
  const register = await setUpRegister(server, options);
  return { server, register };
}

function addLamp(register: HeadlessRegister): void {
  unwrapResult(register.dispatch(addProduct(PRODUCT.id)));
}

function ringAndClear(register: HeadlessRegister): void {
  addLamp(register);
  unwrapResult(register.dispatch(clearCart()));
}

/** Every shift starts with the count of its float, which is left out. */
function listRecordedEvents(server: FakeServer): AuditEvent[] {
  return server.listAuditEvents().filter(({ type }) => type !== 'float_counted');
}

async function sendEvents(register: HeadlessRegister, server: FakeServer): Promise<AuditEvent[]> {
  unwrapResult(await register.dispatch(flushAuditEvents()));
  return listRecordedEvents(server);
}

async function closeAndFetchReport(register: HeadlessRegister): Promise<ShiftReport> {
  const { id } = unwrapResult(await register.dispatch(closeRegister(10_000)));
  unwrapResult(await register.dispatch(signIn({ pin: MANAGER.pin })));
  const request = registerSessionsApi.endpoints.getShiftReport.initiate({ id }, UNCACHED);
  return register.dispatch(request).unwrap();
}

function dropBatches(server: FakeServer, type: 'drop_request' | 'drop_response'): void {
  server.addFault({ path: '/audit-events', fault: { type }, count: Infinity });
}

describe('ringing 25.00, taking cash and clearing the cart appears once under that cashier', () => {
  const EXPECTED_CASHIERS = [
    { cashierName: 'Sam Rivera', clearedCarts: { count: 1, amount: 2500 } },
  ];

  test('online', async () => {
    const { register } = await setUp();
    addLamp(register);
    register.dispatch(addTender(createCashTender(2500)));
    register.dispatch(removeTender(0));

    register.dispatch(clearCart());

    expect((await closeAndFetchReport(register)).cashiers).toMatchObject(EXPECTED_CASHIERS);
  });

  test('offline, across a restart, and sent under another cashier', async () => {
    const { server, register } = await setUp();
    await server.stop();
    register.dispatch(offlineTimerElapsed());
    ringAndClear(register);
    await register.quit();
    await server.start();

    const restarted = await launchRegister({ adapters: register.adapters });
    await waitUntil(() => selectConnectionValue(restarted.getState()) === 'online');
    unwrapResult(await restarted.dispatch(signIn({ pin: SECOND_CASHIER.pin })));

    expect((await closeAndFetchReport(restarted)).cashiers).toMatchObject(EXPECTED_CASHIERS);
  });

  test('when a restart follows a lost response', async () => {
    const { server, register } = await setUp();
    dropBatches(server, 'drop_response');
    ringAndClear(register);
    await register.dispatch(flushAuditEvents());
    await register.quit();
    server.clearFaults();

    const restarted = await launchRegister({ adapters: register.adapters });

    expect((await closeAndFetchReport(restarted)).cashiers).toMatchObject(EXPECTED_CASHIERS);
  });

  test('when a crash brings the cart back and it is cleared again', async () => {
    const { register } = await setUp();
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

describe('removals', () => {
  test('records a removed line with its cashier and amount', async () => {
    const { server, register } = await setUp();
    addLamp(register);

    register.dispatch(removeCartLine(getFirstLineId(register)));

    expect(await sendEvents(register, server)).toMatchObject([
      {
        type: 'line_removed',
        cashierName: 'Sam Rivera',
        amount: 2500,
        description: 'Desk Lamp',
        wasLocked: false,
      },
    ]);
  });

  test('records quick reductions of one line as one event', async () => {
    const { server, register } = await setUp();
    addLamp(register);

    [5, 4, 3].forEach(qty => register.dispatch(changeCartLineQty(getFirstLineId(register), qty)));

    expect(await sendEvents(register, server)).toMatchObject([
      { type: 'qty_reduced', qty: 2, amount: 5000 },
    ]);
  });

  test('records nothing after Undo, even if a batch was sent in between', async () => {
    const { server, register } = await setUp();
    addLamp(register);
    const removed = unwrapResult(register.dispatch(removeCartLine(getFirstLineId(register))));
    await register.dispatch(sendAuditEvents());

    register.dispatch(restoreCartLine(removed));

    expect(await sendEvents(register, server)).toEqual([]);
  });

  test('keeps a removal when the product is added again after the undo window', async () => {
    const { server, register } = await setUp({ config: { auditUndoWindowMs: 0 } });
    addLamp(register);
    register.dispatch(removeCartLine(getFirstLineId(register)));

    addLamp(register);

    expect(await sendEvents(register, server)).toMatchObject([{ type: 'line_removed' }]);
  });
});

describe('other events', () => {
  test('records a removed tender', async () => {
    const { server, register } = await setUp();
    addLamp(register);
    register.dispatch(addTender(createCashTender(2000)));

    register.dispatch(removeTender(0));

    expect(await sendEvents(register, server)).toMatchObject([
      { type: 'tender_removed', amount: 2000, description: 'Cash' },
    ]);
  });

  test('records a deleted hold', async () => {
    const { server, register } = await setUp();
    addLamp(register);
    await holdOnServer(register, 'Lamp');
    await register.dispatch(heldCartsApi.endpoints.listHeldCarts.initiate());

    await register.dispatch(deleteHeldOrder(selectHeldOrders(register.getState())[0].cart));

    expect(await sendEvents(register, server)).toMatchObject([
      { type: 'hold_deleted', amount: 2500 },
    ]);
  });

  test('records a deletion with an unknown outcome as not confirmed', async () => {
    const { server, register } = await setUp({ config: { retryWindowMs: 0 } });
    addLamp(register);
    await holdOnServer(register, 'Lamp');
    await register.dispatch(heldCartsApi.endpoints.listHeldCarts.initiate());
    server.addFault({ method: 'DELETE', fault: { type: 'drop_response' } });

    await register.dispatch(deleteHeldOrder(selectHeldOrders(register.getState())[0].cart));

    expect(await sendEvents(register, server)).toMatchObject([
      { type: 'hold_deleted', amount: 2500, description: 'Not confirmed: Desk Lamp' },
    ]);
  });

  test('records a skipped scan of a loyalty card without its number', async () => {
    const { server, register } = await setUp();
    rejectRequests(server, 'GET', '/customers');
    await register.dispatch(scanBarcode('20041'));

    register.dispatch(failedScansSkipped([selectFailedScans(register.getState())[0].id]));

    expect(await sendEvents(register, server)).toMatchObject([
      { type: 'scan_skipped', description: '' },
    ]);
  });

  test('records a skipped scan', async () => {
    const { server, register } = await setUp();
    await register.dispatch(scanBarcode(UNKNOWN_BARCODE));

    register.dispatch(failedScansSkipped([selectFailedScans(register.getState())[0].id]));

    expect(await sendEvents(register, server)).toMatchObject([
      { type: 'scan_skipped', description: 'Code ending in 1452' },
    ]);
  });

  test('records a reprint, and neither the sale nor its first receipt', async () => {
    const { server, register } = await setUp();
    addLamp(register);
    await payExactCash(register);
    await waitForReceiptJob(register);

    await register.dispatch(printSaleReceipt());
    register.dispatch(startNewSale());

    expect(await sendEvents(register, server)).toMatchObject([
      { type: 'receipt_reprinted', amount: 2500 },
    ]);
  });

  test('records a copy of a refund slip', async () => {
    const { server, register } = await setUp({ login: MANAGER });
    addLamp(register);
    await payExactCash(register);
    register.dispatch(startNewSale());
    const refund = unwrapResult(await refundFirstSale(register));

    await register.dispatch(printRefundCopy(refund));

    expect(await sendEvents(register, server)).toMatchObject([
      { type: 'receipt_reprinted', amount: 2500 },
    ]);
  });

  test('records a failed approval', async () => {
    const { server, register } = await setUp();
    const subject = { type: 'refund', attemptId: 'attempt', amount: 700 } as const;
    register.dispatch(requestApproval(subject));

    await register.dispatch(submitApprovalPin(subject, '0000'));

    expect(await sendEvents(register, server)).toMatchObject([
      { type: 'approval_failed', amount: 700 },
    ]);
  });

  test('files the opening count and its drawer under the session that they open', async () => {
    const { server, register } = await setUp({ stage: 'signed_in' });
    await register.dispatch(openDrawerForCount());

    const { id } = unwrapResult(await register.dispatch(openRegister(15_000)));
    await register.dispatch(flushAuditEvents());

    expect(server.listAuditEvents()).toMatchObject([
      { type: 'count_drawer_opened', registerSessionId: id },
      { type: 'float_counted', registerSessionId: id, amount: 15_000 },
    ]);
  });

  test('names the last cashier and the lock for a cart that is cleared while locked', async () => {
    const { server, register } = await setUp();
    register.dispatch(registerLocked());

    ringAndClear(register);

    expect(await sendEvents(register, server)).toMatchObject([
      { cashierName: 'Sam Rivera', wasLocked: true },
    ]);
  });
});

describe('the closing count', () => {
  test('is on the server before the expected cash is returned', async () => {
    const { server, register } = await setUp();

    unwrapResult(await register.dispatch(submitClosingCount(1)));

    expect(listRecordedEvents(server)).toMatchObject([{ type: 'cash_counted', amount: 1 }]);
  });

  test('reveals nothing when it can be neither sent nor stored', async () => {
    const { server, register } = await setUp();
    dropBatches(server, 'drop_request');
    register.adapters.storage.failWrites('auditEvents');

    const result = await register.dispatch(submitClosingCount(1));

    expect(result).toMatchObject({ ok: false, error: { code: 'no_response' } });
  });

  test('is an earlier count in the report, unless it closed the register', async () => {
    const { register } = await setUp();
    await register.dispatch(submitClosingCount(1));
    await register.dispatch(submitClosingCount(10_000));

    const report = await closeAndFetchReport(register);

    expect(report.earlierCounts).toMatchObject([{ amount: 1, cashierName: 'Sam Rivera' }]);
  });
});

test('the report names the cashier who closed the register', async () => {
  const { register } = await setUp();
  unwrapResult(await register.dispatch(signIn({ pin: SECOND_CASHIER.pin })));

  const report = await closeAndFetchReport(register);

  expect(report).toMatchObject({ cashierName: 'Sam Rivera', closedByName: 'Priya Nair' });
});

describe('delivery', () => {
  test('a sale completes while events can be neither stored nor sent', async () => {
    const { server, register } = await setUp();
    register.adapters.storage.failWrites('auditEvents');
    server.addFault({ path: '/audit-events', fault: STALL_FAULT, count: Infinity });
    ringAndClear(register);
    register.dispatch(flushAuditEvents());
    addLamp(register);

    const result = await payExactCash(register);

    expect(result.ok).toBe(true);
  });

  test('a queue that was unreadable at launch is not overwritten', async () => {
    const { server, register } = await setUp();
    dropBatches(server, 'drop_request');
    ringAndClear(register);
    await register.quit();
    register.adapters.storage.failReads('auditEvents');
    const restarted = await launchRegister({ adapters: register.adapters });
    ringAndClear(restarted);
    await restarted.dispatch(flushAuditEvents());

    register.adapters.storage.clearFaults();
    server.clearFaults();

    expect(await sendEvents(restarted, server)).toHaveLength(2);
  });

  test('sends more events than one batch holds', async () => {
    const { server, register } = await setUp();

    Array.from({ length: 150 }).forEach(() => ringAndClear(register));

    expect(await sendEvents(register, server)).toHaveLength(150);
  });

  test('the register stays open while its events get no response', async () => {
    const { server, register } = await setUp();
    dropBatches(server, 'drop_request');
    ringAndClear(register);

    await register.dispatch(closeRegister(10_000));

    expect(server.listRegisterSessions()).toMatchObject([{ status: 'open' }]);
  });

  test('the register closes although the server rejects its events', async () => {
    const { server, register } = await setUp();
    rejectRequests(server, 'POST', '/audit-events');
    ringAndClear(register);

    await register.dispatch(closeRegister(10_000));

    expect(server.listRegisterSessions()).toMatchObject([{ status: 'closed' }]);
  });

  test('discarding unsent events with a change of server needs a manager', async () => {
    const { server, register } = await setUp();
    dropBatches(server, 'drop_request');

    ringAndClear(register);

    expect(selectNeedsManagerToClear(register.getState())).toBe(true);
  });

  test('queues nothing for a server without the feature', async () => {
    const { server } = await startTestStore({
      extraProducts: [PRODUCT],
      storeProfile: { features: [] },
    });
    const register = await setUpRegister(server);

    ringAndClear(register);

    expect(selectQueuedEvents(register.getState())).toEqual([]);
  });
});
