import {
  CUSTOMER_WITH_140_POINTS,
  MANAGER,
  TEN_DOLLAR_PRODUCT,
  UNKNOWN_BARCODE,
} from '../../dev/fixtures';
import { createCashTender } from '../../src/domain/payment/tender';
import { selectItemCount } from '../../src/store/selectors/cartSelectors';
import { selectNextPayStep } from '../../src/store/selectors/payStepSelectors';
import { selectFailedScans } from '../../src/store/selectors/scanSelectors';
import { selectCart } from '../../src/store/slices/cartsSlice';
import { offlineTimerElapsed } from '../../src/store/slices/connectionSlice';
import { requestApproval } from '../../src/store/thunks/auth/approvalThunks';
import { clearCart } from '../../src/store/thunks/cart/cartThunks';
import { editCart } from '../../src/store/thunks/cart/editCart';
import { recallHeldOrder } from '../../src/store/thunks/heldOrders/holdThunks';
import { recordFailedScan } from '../../src/store/thunks/scanning/failedScanThunks';
import { retryFailedScan, scanBarcode } from '../../src/store/thunks/scanning/scanThunks';
import { buildProduct } from '../support/builders';
import { relaunchRegister, setUpRegister } from '../support/headlessRegister';
import { listNotAddedMessages } from '../support/lineSteps';
import { addTenDollarProduct, holdOnServer, payExactCash } from '../support/registerActions';
import { STALL_FAULT } from '../support/serverFaults';
import { startRegister } from '../support/startRegister';
import { startTestStore } from '../support/testStore';

const TOTE_BARCODE = TEN_DOLLAR_PRODUCT.barcode[0];
const CARD_NUMBER = CUSTOMER_WITH_140_POINTS.cardNumber;
const UNKNOWN_MESSAGE = 'No product for barcode 036000291452';

test('a failed scan survives a restart', async () => {
  const { register } = await startRegister();
  await register.dispatch(scanBarcode(UNKNOWN_BARCODE));

  const relaunched = await relaunchRegister(register, {});

  expect(listNotAddedMessages(relaunched)).toEqual([UNKNOWN_MESSAGE]);
});

test('a scan is listed while the server is still being asked', async () => {
  const { server, register } = await startRegister();
  server.addFault({ path: '/customers', fault: STALL_FAULT });

  register.dispatch(scanBarcode(UNKNOWN_BARCODE));

  expect(selectNextPayStep(register.getState())).toBe('NotAdded');
});

test('repeats of an unknown code share one entry', async () => {
  const { register } = await startRegister();
  await register.dispatch(scanBarcode(UNKNOWN_BARCODE));

  await register.dispatch(scanBarcode(UNKNOWN_BARCODE));

  expect(selectFailedScans(register.getState())).toMatchObject([{ scanCount: 2 }]);
});

test('a held order takes its failed scans with it, and brings them back', async () => {
  const { register } = await startRegister();
  addTenDollarProduct(register);
  await register.dispatch(scanBarcode(UNKNOWN_BARCODE));
  const { id } = selectCart(register.getState());
  await holdOnServer(register, 'Ann');
  const messagesWhileHeld = listNotAddedMessages(register);

  await register.dispatch(recallHeldOrder({ id, revision: 1 }));

  expect(messagesWhileHeld).toEqual([]);
  expect(listNotAddedMessages(register)).toEqual([UNKNOWN_MESSAGE]);
});

test('clearing the cart drops its failed scans', async () => {
  const { register } = await startRegister();
  addTenDollarProduct(register);
  await register.dispatch(scanBarcode(UNKNOWN_BARCODE));

  register.dispatch(clearCart());

  expect(listNotAddedMessages(register)).toEqual([]);
});

test('a scan that failed after a sale passes to the next sale', async () => {
  const { register } = await startRegister();
  addTenDollarProduct(register);
  await payExactCash(register);
  await register.dispatch(scanBarcode(UNKNOWN_BARCODE));

  await register.dispatch(scanBarcode(TOTE_BARCODE));

  expect(listNotAddedMessages(register)).toEqual([UNKNOWN_MESSAGE]);
});

test('adding one of two deferred scans leaves the other', async () => {
  const { register } = await startRegister();
  register.dispatch(editCart({ tenders: [createCashTender(500)] }));
  await register.dispatch(scanBarcode(TOTE_BARCODE, { isPaying: true }));
  await register.dispatch(scanBarcode(TOTE_BARCODE, { isPaying: true }));

  await register.dispatch(retryFailedScan(selectFailedScans(register.getState())[0]));

  expect(selectItemCount(register.getState())).toBe(1);
  expect(listNotAddedMessages(register)).toEqual(['Canvas Tote Bag was scanned during payment']);
});

test('a shared barcode is listed until a product is chosen', async () => {
  const { register } = await startRegister({
    extraProducts: [buildProduct({ barcode: [TOTE_BARCODE] })],
  });

  await register.dispatch(scanBarcode(TOTE_BARCODE));

  expect(listNotAddedMessages(register)).toEqual(['Several products have barcode 412700112097']);
});

test('a card leaves no entry', async () => {
  const { register } = await startRegister();

  await register.dispatch(scanBarcode(CARD_NUMBER));

  expect(selectCart(register.getState()).customerName).toBe('Maya Okafor');
  expect(listNotAddedMessages(register)).toEqual([]);
});

test('a card is not attached to a cart that was started during its lookup', async () => {
  const { register } = await startRegister();
  addTenDollarProduct(register);
  const outcome = register.dispatch(scanBarcode(CARD_NUMBER));

  register.dispatch(clearCart());
  await outcome;

  expect(selectCart(register.getState()).customerId).toBeUndefined();
});

test.each([
  [undefined, 'line'],
  ['receipt', 'receipt'],
])('with %s expected, a sale number that is also a SKU is a %s', async (expected, type) => {
  const { server, register } = await startRegister({
    extraProducts: [buildProduct({ sku: '1002' })],
  });
  server.seedSales(3);

  const outcome = await register.dispatch(scanBarcode('1002', { expected }));

  expect(outcome.type).toBe(type);
});

test('with a receipt expected, a short SKU that needs a price has one entry', async () => {
  const { register } = await startRegister({
    extraProducts: [buildProduct({ name: 'Flowers', sku: '7002', isOpenPrice: true })],
  });

  await register.dispatch(scanBarcode('7002', { expected: 'receipt' }));

  expect(listNotAddedMessages(register)).toEqual(['Flowers needs a price']);
});

test('a PIN typed during a manager approval is not kept as a failed scan', async () => {
  const { dispatch, getState } = await setUpRegister((await startTestStore()).server);
  dispatch(requestApproval({ type: 'settings' }));

  await dispatch(scanBarcode(MANAGER.pin));

  expect(selectFailedScans(getState())).toEqual([]);
});

test('a scanned PLU is listed with its product', async () => {
  const { register } = await startRegister();

  await register.dispatch(scanBarcode('4048'));

  expect(listNotAddedMessages(register)).toEqual(['4048 is the PLU of Limes']);
});

test('adding the entry of a scanned PLU sells its product', async () => {
  const { register } = await startRegister();
  await register.dispatch(scanBarcode('4048'));

  await register.dispatch(retryFailedScan(selectFailedScans(register.getState())[0]));

  expect(selectCart(register.getState()).lines).toMatchObject([{ nameSnapshot: 'Limes' }]);
  expect(listNotAddedMessages(register)).toEqual([]);
});

test('a card scanned offline is listed to be tried again', async () => {
  const { register } = await startRegister();
  register.dispatch(offlineTimerElapsed());

  await register.dispatch(scanBarcode(CARD_NUMBER));

  expect(selectFailedScans(register.getState())).toMatchObject([
    { kind: 'deferred', message: '20041 was scanned while offline' },
  ]);
});

test('a retried entry is replaced before the server answers', async () => {
  const { server, register } = await startRegister();
  register.dispatch(recordFailedScan(CARD_NUMBER, { kind: 'deferred', message: 'Offline' }));
  server.addFault({ path: '/customers', fault: STALL_FAULT });

  register.dispatch(retryFailedScan(selectFailedScans(register.getState())[0]));

  expect(listNotAddedMessages(register)).toEqual(['No product for barcode 20041']);
});
