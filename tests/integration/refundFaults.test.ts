import type { Tender } from '../../src/domain/payment/tender';
import { selectLocalRefund } from '../../src/store/slices/refundSlice';
import { printRecordedRefund } from '../../src/store/thunks/refund/recordedRefundThunks';
import { cancelRefund, resendRefund } from '../../src/store/thunks/refund/refundThunks';
import { closeRegister } from '../../src/store/thunks/register/closingThunks';
import { startNewSale, submitSale } from '../../src/store/thunks/sale/saleThunks';
import {
  launchRegister,
  setUpRegister,
  unwrapResult,
  type HeadlessRegister,
} from '../support/headlessRegister';
import { dropRefunds, refundFirstSale } from '../support/refundSteps';
import { addDiscountedOrder, waitForReceiptJob } from '../support/registerActions';
import { startTestStore } from '../support/testStore';
import { waitUntil } from '../support/waitUntil';

async function setUpSale(method: Tender['method']) {
  const { server, printer } = await startTestStore();
  const register = await setUpRegister(server, { config: { retryWindowMs: 0 } });
  await addDiscountedOrder(register);
  unwrapResult(await register.dispatch(submitSale(1_980, { method, amount: 1_980 })));
  await waitForReceiptJob(register);
  register.dispatch(startNewSale());
  return { server, printer, register };
}

async function setUpUnconfirmedRefund(type: 'drop_request' | 'drop_response') {
  const store = await setUpSale('cash');
  dropRefunds(store.server, type);
  await refundFirstSale(store.register, 1);
  store.server.clearFaults();
  return store;
}

function waitForSlipJob({ getState }: HeadlessRegister): Promise<void> {
  return waitUntil(() => getState().refundActivity.slipJob?.outcome);
}

test('a refund that cannot be stored is not sent', async () => {
  const { server, register } = await setUpSale('cash');
  register.adapters.storage.failWrites('persist:refund');

  const result = await refundFirstSale(register, 1);

  expect(result).toMatchObject({ status: 'not_stored' });
  expect(server.listRefunds()).toEqual([]);
});

test('Try again after a lost response and a kill records the refund once', async () => {
  const { server, register } = await setUpUnconfirmedRefund('drop_response');
  register.kill();
  const { dispatch } = await launchRegister({ adapters: register.adapters });

  const result = await dispatch(resendRefund());

  expect(result).toMatchObject({ status: 'accepted', value: { cash: 990 } });
  expect(server.listRefunds()).toHaveLength(1);
});

test('Cancel shows a refund that the server had recorded', async () => {
  const { register } = await setUpUnconfirmedRefund('drop_response');

  await register.dispatch(cancelRefund());

  expect(selectLocalRefund(register.getState())).toMatchObject({ status: 'recorded' });
});

test('Cancel ends a refund that the server never received', async () => {
  const { server, register } = await setUpUnconfirmedRefund('drop_request');

  await register.dispatch(cancelRefund());

  expect(selectLocalRefund(register.getState())).toBeNull();
  expect(server.listRefunds()).toEqual([]);
});

test('the register does not close while a refund is not confirmed', async () => {
  const { register } = await setUpUnconfirmedRefund('drop_request');

  const result = await register.dispatch(closeRegister(0));

  expect(result).toMatchObject({ ok: false, error: { code: 'unfinished_refund' } });
});

test('a recorded refund survives a restart, without a second pulse for its reprint', async () => {
  const { printer, register } = await setUpSale('cash');
  await refundFirstSale(register, 1);
  await waitForSlipJob(register);
  register.kill();
  const relaunched = await launchRegister({ adapters: register.adapters });

  await relaunched.dispatch(printRecordedRefund());

  expect(selectLocalRefund(relaunched.getState())).toMatchObject({ refund: { cash: 990 } });
  // One for the sale, and one for the refund.
  expect(printer.drawerPulseCount).toBe(2);
});

test('a refund to a card prints its slip and opens no drawer', async () => {
  const { printer, register } = await setUpSale('card');

  await refundFirstSale(register, 1);
  await waitForSlipJob(register);

  expect(printer.receipts[1].text).toMatch(/Refunded to card +\$9\.90/);
  expect(printer.drawerPulseCount).toBe(0);
});
