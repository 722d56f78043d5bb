import { MANAGER, UNKNOWN_BARCODE } from '../../dev/fixtures';
import { createCashTender } from '../../src/domain/payment/tender';
import { selectFailedScans } from '../../src/store/selectors/scanSelectors';
import { registerLocked } from '../../src/store/slices/authSlice';
import { failedScansSkipped } from '../../src/store/slices/cartsSlice';
import { requestApproval, submitApprovalPin } from '../../src/store/thunks/auth/approvalThunks';
import {
  changeCartLineQty,
  clearCart,
  removeCartLine,
  restoreCartLine,
} from '../../src/store/thunks/cart/cartThunks';
import { openDrawerForCount } from '../../src/store/thunks/printing/printThunks';
import { printRefundCopy } from '../../src/store/thunks/refund/recordedRefundThunks';
import { flushAuditEvents, sendAuditEvents } from '../../src/store/thunks/register/auditThunks';
import { openRegister } from '../../src/store/thunks/register/openingThunks';
import { printCompletedSale } from '../../src/store/thunks/sale/saleReceiptThunks';
import { startNewSale } from '../../src/store/thunks/sale/saleThunks';
import { addTender, removeTender } from '../../src/store/thunks/sale/tenderThunks';
import { scanBarcode } from '../../src/store/thunks/scanning/scanThunks';
import { addLamp, addLampAndClearCart, sendEvents, setUpLampStore } from '../support/auditSteps';
import { unwrapResult } from '../support/headlessRegister';
import { refundFirstSale } from '../support/refundSteps';
import { getFirstLineId, payExactCash, waitForReceiptJob } from '../support/registerActions';
import { rejectRequests } from '../support/serverFaults';

describe('removals', () => {
  test('records a removed line with its cashier and amount', async () => {
    const { server, register } = await setUpLampStore();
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
    const { server, register } = await setUpLampStore();
    addLamp(register);

    [5, 4, 3].forEach(qty => register.dispatch(changeCartLineQty(getFirstLineId(register), qty)));

    expect(await sendEvents(register, server)).toMatchObject([
      { type: 'qty_reduced', qty: 2, amount: 5000 },
    ]);
  });

  test('records nothing after Undo, even if a batch was sent in between', async () => {
    const { server, register } = await setUpLampStore();
    addLamp(register);
    const removed = unwrapResult(register.dispatch(removeCartLine(getFirstLineId(register))));
    await register.dispatch(sendAuditEvents());

    register.dispatch(restoreCartLine(removed));

    expect(await sendEvents(register, server)).toEqual([]);
  });

  test('keeps a removal when the product is added again after the undo window', async () => {
    const { server, register } = await setUpLampStore({ config: { auditUndoWindowMs: 0 } });
    addLamp(register);
    register.dispatch(removeCartLine(getFirstLineId(register)));

    addLamp(register);

    expect(await sendEvents(register, server)).toMatchObject([{ type: 'line_removed' }]);
  });
});

describe('other events', () => {
  test('records a removed tender', async () => {
    const { server, register } = await setUpLampStore();
    addLamp(register);
    register.dispatch(addTender(createCashTender(2000)));

    register.dispatch(removeTender(0));

    expect(await sendEvents(register, server)).toMatchObject([
      { type: 'tender_removed', amount: 2000, description: 'Cash' },
    ]);
  });

  test('records a skipped scan of a loyalty card without its number', async () => {
    const { server, register } = await setUpLampStore();
    rejectRequests(server, 'GET', '/customers');
    await register.dispatch(scanBarcode('20041'));

    register.dispatch(failedScansSkipped([selectFailedScans(register.getState())[0].id]));

    expect(await sendEvents(register, server)).toMatchObject([
      { type: 'scan_skipped', description: '' },
    ]);
  });

  test('records a skipped scan', async () => {
    const { server, register } = await setUpLampStore();
    await register.dispatch(scanBarcode(UNKNOWN_BARCODE));

    register.dispatch(failedScansSkipped([selectFailedScans(register.getState())[0].id]));

    expect(await sendEvents(register, server)).toMatchObject([
      { type: 'scan_skipped', description: 'Code ending in 1452' },
    ]);
  });

  test('records a reprint, and neither the sale nor its first receipt', async () => {
    const { server, register } = await setUpLampStore();
    addLamp(register);
    await payExactCash(register);
    await waitForReceiptJob(register);

    await register.dispatch(printCompletedSale());
    register.dispatch(startNewSale());

    expect(await sendEvents(register, server)).toMatchObject([
      { type: 'receipt_reprinted', amount: 2500 },
    ]);
  });

  test('records a copy of a refund slip', async () => {
    const { server, register } = await setUpLampStore({ login: MANAGER });
    addLamp(register);
    await payExactCash(register);
    register.dispatch(startNewSale());
    const refund = unwrapResult(await refundFirstSale(register));

    await register.dispatch(printRefundCopy(refund));

    expect(await sendEvents(register, server)).toMatchObject([
      { type: 'receipt_reprinted', amount: 2500 },
    ]);
  });

  test('records a cart that is cleared while a lock hides a recorded refund', async () => {
    const { server, register } = await setUpLampStore();
    addLamp(register);
    await payExactCash(register);
    register.dispatch(startNewSale());
    unwrapResult(await refundFirstSale(register));
    register.dispatch(registerLocked());

    addLamp(register);
    unwrapResult(register.dispatch(clearCart()));

    expect(await sendEvents(register, server)).toMatchObject([
      { type: 'cart_cleared', amount: 2500 },
    ]);
  });

  test('records a failed approval', async () => {
    const { server, register } = await setUpLampStore();
    const subject = { type: 'refund', attemptId: 'attempt', amount: 700 } as const;
    register.dispatch(requestApproval(subject));

    await register.dispatch(submitApprovalPin(subject, '0000'));

    expect(await sendEvents(register, server)).toMatchObject([
      { type: 'approval_failed', amount: 700 },
    ]);
  });

  test('files the opening count and its drawer under the session that they open', async () => {
    const { server, register } = await setUpLampStore({ stage: 'signed_in' });
    await register.dispatch(openDrawerForCount());

    const { id } = unwrapResult(await register.dispatch(openRegister(15_000)));
    await register.dispatch(flushAuditEvents());

    expect(server.listAuditEvents()).toMatchObject([
      { type: 'count_drawer_opened', registerSessionId: id },
      { type: 'float_counted', registerSessionId: id, amount: 15_000 },
    ]);
  });

  test('names the last cashier and the lock for a cart that is cleared while locked', async () => {
    const { server, register } = await setUpLampStore();
    register.dispatch(registerLocked());

    addLampAndClearCart(register);

    expect(await sendEvents(register, server)).toMatchObject([
      { cashierName: 'Sam Rivera', wasLocked: true },
    ]);
  });
});
