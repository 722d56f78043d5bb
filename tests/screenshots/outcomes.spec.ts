import { CASHIER, TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import {
  openMenuItem,
  pressButton,
  pressDigits,
  selectRadio,
  signIn,
  startShift,
  waitForText,
} from '../e2e/support/flows';
import { scanBarcode } from '../e2e/support/scanBarcode';
import { test } from './support/fixtures';

test('a count after the register closed', async ({
  page,
  server,
  capture,
  allowNetworkFailures,
}) => {
  allowNetworkFailures();
  await startShift(page, server, { query: '?retryWindowMs=0' });
  server.addFault({ path: '/register-sessions/:id/close', fault: { type: 'error_after_commit' } });
  server.addFault({
    path: '/register-sessions/:id/report',
    fault: { type: 'error_before_commit' },
  });
  await openMenuItem(page, 'Close register');
  await pressDigits(page, '10100');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Close register');
  await pressButton(page, 'Count again');
  await pressDigits(page, '11100');
  await pressButton(page, 'Continue');
  await waitForText(page, 'The register was already closed');
  await capture('close-count-not-used');

  await pressButton(page, 'Finish closing');
  await page.getByRole('button', { name: 'Sign in', exact: true }).waitFor();
  await capture('sign-in-count-not-used');

  await signIn(page, CASHIER);
  await waitForText(page, 'Shift report not printed');
  await capture('open-report-not-printed');

  await pressButton(page, 'Sign out');
  await waitForText(page, 'Sign in to print it');
  await capture('sign-in-report-not-fetched');
});

test('a refused movement', async ({ page, server, capture, allowNetworkFailures }) => {
  allowNetworkFailures();
  await startShift(page, server, { query: '?retryWindowMs=0' });
  const path = '/cash-movements/:id';
  server.addFault({ method: 'PUT', path, fault: { type: 'error_before_commit' } });
  server.addFault({ method: 'PUT', path, fault: { type: 'proxy_error', status: 404 } });
  await openMenuItem(page, 'Cash drawer');
  await pressButton(page, 'Cash in');
  await pressDigits(page, '5000');
  await selectRadio(page, 'From safe');
  await pressButton(page, 'Record cash in');
  await pressButton(page, 'Try again');
  await waitForText(page, 'Remove if not recorded');
  await capture('cash-drawer-refused');

  await pressButton(page, 'Back');
  await waitForText(page, 'Cash in is not confirmed');
  await capture('sell-movement-not-confirmed');
});

test('a refused close', async ({ page, server, capture, allowNetworkFailures }) => {
  allowNetworkFailures();
  await startShift(page, server, { query: '?retryWindowMs=0' });
  server.addFault({ path: '/register-sessions/:id/close', fault: { type: 'error_before_commit' } });
  await openMenuItem(page, 'Close register');
  await pressDigits(page, '10000');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Close register');
  await waitForText(page, 'Keep register open');
  await capture('close-not-confirmed');
});

test('a withdrawn product', async ({ page, server, capture }) => {
  await startShift(page, server);
  await scanBarcode(page, TEN_DOLLAR_PRODUCT.barcode[0]);
  await pressButton(page, /^Pay /);
  server.deleteProduct(TEN_DOLLAR_PRODUCT.id);
  await waitForText(page, 'it was removed from the catalog');
  await capture('payment-withdrawn-product');
});
