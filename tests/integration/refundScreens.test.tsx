import { screen } from '@testing-library/react-native';
import { getProductByName, MANAGER } from '../../dev/fixtures';
import { selectHasFeature } from '../../src/store/slices/catalogSlice';
import { finishRefund } from '../../src/store/thunks/refund/recordedRefundThunks';
import { startNewSale } from '../../src/store/thunks/sale/saleThunks';
import { scanBarcode as routeScan } from '../../src/store/thunks/scanning/scanThunks';
import { setUpRegister } from '../support/headlessRegister';
import { dropRefunds, refundFirstSale } from '../support/refundSteps';
import { payExactCash, sellDiscountedOrder } from '../support/registerActions';
import { renderApp, type AppOptions, type RenderedApp } from '../support/renderApp';
import { approveWithPin, openMenuItem, pressControl, scanBarcode } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

/** Opens Refund for sale 1001: 2 × 10.00 with 10% off, paid 19.80 in cash. */
async function renderRefund(options: AppOptions = {}): Promise<RenderedApp> {
  const app = await renderApp({ ...options, arrange: register => sellDiscountedOrder(register) });
  await openMenuItem('Recent sales');
  await pressControl(/^Sale 1001,/);
  await pressControl('Refund');
  await screen.findByText('Refund #1001');
  return app;
}

async function submitOneUnit(): Promise<void> {
  await pressControl(/^Canvas Tote Bag/, 'checkbox');
  await pressControl('Decrease Canvas Tote Bag');
  await pressControl('Changed mind', 'radio');
  await pressControl('Refund $9.90');
  await screen.findByText(/a refund of \$9\.90/);
  await approveWithPin(MANAGER.pin);
}

test('a recorded refund stays across a restart, until Done', async () => {
  const app = await renderRefund();
  await submitOneUnit();
  await screen.findByText('Refund recorded');

  await app.restart();
  await screen.findByText('Give back in cash');
  await pressControl('Done');

  await waitUntil(() => screen.queryByText('Refund recorded') === null);
  expect(await screen.findByLabelText('Menu')).toBeOnTheScreen();
});

test('Ring these items again returns to Sell with the refunded unit in the cart', async () => {
  await renderRefund();
  await submitOneUnit();

  await pressControl('Ring these items again');

  expect(await screen.findByLabelText('Pay $11.00')).toBeOnTheScreen();
});

test('Increase chooses one unit of a line that is not chosen', async () => {
  await renderRefund();

  await pressControl('Increase Canvas Tote Bag');

  expect(screen.getByLabelText('Refund $9.90')).toBeOnTheScreen();
});

test('a refund asks for its reason before the manager', async () => {
  await renderRefund();
  await pressControl('Select all');

  await pressControl('Refund $19.80');

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

test('a refund by another register is reported, with what is left', async () => {
  const { server } = await renderRefund();
  await refundFirstSale(await setUpRegister(server), 1);

  await submitOneUnit();

  expect(await screen.findByText('2 sold · 1 refunded')).toBeOnTheScreen();
  expect(screen.getByText('This sale has a new refund')).toBeOnTheScreen();
});

test('Try again finishes a refund that was not confirmed', async () => {
  const { server } = await renderRefund({ config: { retryWindowMs: 0 } });
  dropRefunds(server, 'drop_response');
  await submitOneUnit();
  await screen.findByText('Refund not confirmed');
  server.clearFaults();

  await pressControl('Try again');

  expect(await screen.findByText('Refund recorded')).toBeOnTheScreen();
});

test('a copy of the receipt shows what was refunded', async () => {
  const { printer } = await renderApp({
    async arrange(register) {
      await sellDiscountedOrder(register);
      await refundFirstSale(register, 1);
      await register.dispatch(finishRefund());
    },
  });
  await openMenuItem('Recent sales');
  await pressControl(/^Sale 1001,.*Partly refunded/);

  await pressControl(/^Print (copy|receipt)$/);
  await screen.findByText('Receipt printed');

  expect(printer.receipts.at(-1)?.text).toMatch(/REFUND #R1001 +-\$9\.90/);
});

test('a server without the refunds feature offers no refund', async () => {
  await renderApp({
    async arrange(register, { server }) {
      server.updateStoreProfile({ features: ['recent_sales'] });
      await waitUntil(() => !selectHasFeature(register.getState(), 'refunds'));
      await sellDiscountedOrder(register);
    },
  });
  await openMenuItem('Recent sales');

  await pressControl(/^Sale 1001,/);
  await screen.findByLabelText(/^Print (copy|receipt)$/);

  expect(screen.queryByLabelText('Refund')).toBeNull();
});

test('a weighed line is listed with its weight', async () => {
  await renderApp({
    serverOptions: { products: [getProductByName('Yellow Onions')] },
    async arrange(register) {
      await register.dispatch(routeScan('2100401027502'));
      await payExactCash(register);
      register.dispatch(startNewSale());
    },
  });
  scanBarcode('1001');

  await pressControl('Refund');

  expect(await screen.findByText('2.750 kg sold')).toBeOnTheScreen();
});

describe('a return of an age-restricted item', () => {
  const wine = getProductByName('Pinot Noir 750 ml');

  async function renderWineReturn(): Promise<void> {
    await renderApp({ serverOptions: { products: [wine] } });
    await openMenuItem('Return without receipt');
    await screen.findByText('Scan what is coming back');
    scanBarcode(wine.barcode[0]);
    await screen.findByLabelText('Refund $17.31');
  }

  test('asks for no ID', async () => {
    await renderWineReturn();

    expect(screen.queryByText('Check ID: 21 or older')).toBeNull();
  });

  test('leaves the question to Pay if the item is sold instead', async () => {
    await renderWineReturn();
    await pressControl('Back');

    await pressControl('Pay $17.31');

    expect(await screen.findByRole('heading', { name: 'Age check' })).toBeOnTheScreen();
  });
});
