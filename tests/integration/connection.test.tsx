import { screen, waitFor } from '@testing-library/react-native';
import { TEN_DOLLAR_PRODUCT } from '../../dev/fixtures';
import { selectCashier } from '../../src/store/slices/authSlice';
import { selectConnectionValue } from '../../src/store/slices/connectionSlice';
import { setForeground } from '../../src/store/thunks/app/lifecycleThunks';
import { goOffline } from '../support/goOffline';
import { relaunchRegister, setUpRegister } from '../support/headlessRegister';
import { addTenDollarProduct, payExactCash } from '../support/registerActions';
import { renderApp } from '../support/renderApp';
import { startTestStore } from '../support/testStore';
import { scanBarcode } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

test('sells from the cached catalog while offline', async () => {
  const { server } = await renderApp({ arrange: addTenDollarProduct });
  await goOffline(server);

  scanBarcode(TEN_DOLLAR_PRODUCT.barcode[0]);

  expect(await screen.findByRole('button', { name: 'Pay $22.00' })).toBeOnTheScreen();
});

test('keeps Pay enabled while reconnecting', async () => {
  const { server } = await renderApp({ arrange: addTenDollarProduct });
  await screen.findByLabelText('Connection: Online');

  await server.stop();

  await screen.findByLabelText('Connection: Reconnecting');
  expect(screen.getByRole('button', { name: 'Pay $11.00' })).toBeEnabled();
});

test('completes no sale while offline', async () => {
  const { server } = await startTestStore();
  const onlineRegister = await setUpRegister(server);
  addTenDollarProduct(onlineRegister);
  await server.stop();
  const register = await relaunchRegister(onlineRegister, { offlineAfterMs: 0 });
  await waitUntil(() => selectConnectionValue(register.getState()) === 'offline');

  const result = await payExactCash(register);

  expect(result.error.code).toBe('offline');
});

test("signs out when the server's time passes the expiry", async () => {
  const { server } = await startTestStore({ sessionLifetimeMs: 0 });
  const register = await setUpRegister(server, { stage: 'signed_in' });

  await waitUntil(() => selectCashier(register.getState()) === null);

  expect(server.listRequests().filter(({ status }) => status === 401)).toEqual([]);
});

test('checks health at once on returning to the foreground', async () => {
  const { server } = await startTestStore();
  const register = await setUpRegister(server, { config: { healthIntervalMs: 3_600_000 } });
  const listHealthChecks = () => server.listRequests().filter(({ path }) => path === '/health');
  await register.dispatch(setForeground(false));
  server.clearRequests();

  await register.dispatch(setForeground(true));

  await waitFor(() => expect(listHealthChecks()).not.toEqual([]));
});
