import { CASHIER, TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import { createCardTender } from '../../src/domain/payment/tender';
import { createPrinterSettings } from '../../src/domain/setup/printerSettings';
import { selectCartTotals } from '../../src/store/selectors/cartSelectors';
import { selectCart } from '../../src/store/slices/cartsSlice';
import { selectSubmission } from '../../src/store/slices/submissionSlice';
import { signIn } from '../../src/store/thunks/auth/authThunks';
import { addProduct } from '../../src/store/thunks/cart/cartThunks';
import { savePrinterSettings } from '../../src/store/thunks/printing/printerSettingsThunks';
import { cancelSale, resendSale, submitSale } from '../../src/store/thunks/sale/saleThunks';
import { setUpRegister, unwrapResult } from '../support/headlessRegister';
import { addTenDollarProduct, payExactCash, sellForCash } from '../support/registerActions';
import { dropSales, REJECTION_MESSAGE, rejectRequests } from '../support/serverFaults';
import { startTestStore } from '../support/testStore';
import { waitUntil } from '../support/waitUntil';

const NO_RETRY_CONFIG = { retryWindowMs: 0 };

test('a device without an open register sends no sale', async () => {
  const { server } = await startTestStore();
  const register = await setUpRegister(server, { stage: 'signed_in' });
  addTenDollarProduct(register);

  const result = await payExactCash(register);

  expect(result).toMatchObject({ ok: false, error: { code: 'register_closed' } });
  expect(server.listRequests().map(request => request.path)).not.toContain('/sales');
});

test('tenders that do not cover the total send no sale', async () => {
  const { server } = await startTestStore();
  const register = await setUpRegister(server);
  addTenDollarProduct(register);

  const result = await register.dispatch(submitSale(1100, createCardTender(1099)));

  expect(result.ok).toBe(false);
  expect(server.listRequests().map(request => request.path)).not.toContain('/sales');
});

test('a sale carries its cart id as the idempotency key', async () => {
  const { server } = await startTestStore();
  const register = await setUpRegister(server);
  addTenDollarProduct(register);
  const cartId = selectCart(register.getState()).id;

  unwrapResult(await payExactCash(register));

  const saleRequest = server.listRequests().find(request => request.path === '/sales');
  expect(saleRequest?.headers['idempotency-key']).toBe(cartId);
});

test('a cart whose payment is not confirmed is read-only', async () => {
  const { server } = await startTestStore();
  const register = await setUpRegister(server, { config: NO_RETRY_CONFIG });
  addTenDollarProduct(register);
  dropSales(server, 'drop_request');
  await payExactCash(register);

  const result = register.dispatch(addProduct(TEN_DOLLAR_PRODUCT.id));

  expect(result).toMatchObject({ ok: false, error: { code: 'cart_locked' } });
  expect(selectCartTotals(register.getState()).total).toBe(1100);
});

test('a rejected cancellation returns its message and leaves the payment not confirmed', async () => {
  const { server } = await startTestStore();
  const register = await setUpRegister(server, { config: NO_RETRY_CONFIG });
  addTenDollarProduct(register);
  dropSales(server, 'drop_request');
  await payExactCash(register);
  rejectRequests(server, 'POST', '/sale-attempts/:attemptId/cancel');

  const result = await register.dispatch(cancelSale());

  expect(result).toMatchObject({ ok: false, error: { message: REJECTION_MESSAGE } });
  expect(selectCart(register.getState()).status).toBe('submitting');
});

test('a sale that gets a 401 is resent with the same request after sign-in', async () => {
  const { server } = await startTestStore();
  const register = await setUpRegister(server);
  addTenDollarProduct(register);
  server.expireSessions();
  await payExactCash(register);
  unwrapResult(await register.dispatch(signIn({ pin: CASHIER.pin })));

  unwrapResult(await register.dispatch(resendSale()));

  const [firstRequest, secondRequest] = server
    .listRequests()
    .filter(({ path }) => path === '/sales');
  expect(secondRequest?.body).toEqual(firstRequest?.body);
  expect(server.listSales()).toHaveLength(1);
});

test('a cash sale prints but opens no drawer while auto-open is off', async () => {
  const { server, printer } = await startTestStore();
  const register = await setUpRegister(server);
  const address = { ip: printer.host, port: printer.port };
  const printerConfig = { ...address, paperWidthMm: 80, autoOpenDrawer: false } as const;
  unwrapResult(await register.dispatch(savePrinterSettings(createPrinterSettings(printerConfig))));
  await sellForCash(register);
  expect(printer.receipts).toHaveLength(1);
  expect(printer.drawerPulseCount).toBe(0);
});

test('a cash sale opens the drawer although the printer is out of paper', async () => {
  const { server, printer } = await startTestStore();
  const register = await setUpRegister(server);
  printer.setFault('paper_out', true);
  addTenDollarProduct(register);

  unwrapResult(await payExactCash(register));

  await waitUntil(() => printer.drawerPulseCount === 1);
  expect(printer.receipts).toEqual([]);
});

test('the message about an expired sign-in ends with the next sign-in', async () => {
  const { server } = await startTestStore();
  const register = await setUpRegister(server);
  addTenDollarProduct(register);
  server.expireSessions();
  await payExactCash(register);

  await register.dispatch(signIn({ pin: CASHIER.pin }));

  expect(selectSubmission(register.getState()).failure).toBeNull();
});
