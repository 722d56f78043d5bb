import { screen } from '@testing-library/react-native';
import { CUSTOMER_WITH_140_POINTS, MANAGER } from '../../dev/fixtures';
import { UNCACHED } from '../../src/api/baseApi';
import { customersApi } from '../../src/api/customersApi';
import { selectPrinterState } from '../../src/store/selectors/printerSelectors';
import { selectErrorLog } from '../../src/store/slices/errorLogSlice';
import { printSale } from '../../src/store/thunks/sale/saleReceiptThunks';
import { buildSale } from '../support/builders';
import { setUpRegister } from '../support/headlessRegister';
import { renderApp } from '../support/renderApp';
import { startTestStore } from '../support/testStore';
import { openMenuItem, pressControl } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

async function failCustomerRequest(register, { server }) {
  server.addFault({ path: '/customers/:id', fault: { type: 'error_before_commit' } });
  await register.dispatch(
    customersApi.endpoints.getCustomer.initiate(CUSTOMER_WITH_140_POINTS.id, UNCACHED),
  );
}

async function openDiagnostics(options = {}) {
  const app = await renderApp({ login: MANAGER, ...options });
  await openMenuItem('Settings');
  await pressControl('Diagnostics');
  return app;
}

test('says so when no error is recorded', async () => {
  await openDiagnostics();

  expect(await screen.findByText('No errors recorded')).toBeOnTheScreen();
});

test('lists an error of an earlier launch by its route, without the id', async () => {
  await openDiagnostics({ arrange: failCustomerRequest });

  expect(await screen.findByText('GET /customers/:id')).toBeOnTheScreen();
  expect(screen.getByText('HTTP 500 internal_error')).toBeOnTheScreen();
});

test('prints the log', async () => {
  const { printer } = await openDiagnostics({ arrange: failCustomerRequest });

  await pressControl('Print log');

  await waitUntil(() => printer.receipts.length > 0);
  expect(printer.receipts[0].text).toContain('HTTP 500 internal_error');
});

test('a receipt that cannot be encoded is logged, and the printer stays ready', async () => {
  const register = await setUpRegister((await startTestStore()).server);

  await register.dispatch(printSale(buildSale({ cashierName: null })));

  expect(selectErrorLog(register.getState())).toMatchObject([{ source: 'Receipt encoding' }]);
  expect(selectPrinterState(register.getState())).toBe('ready');
});
