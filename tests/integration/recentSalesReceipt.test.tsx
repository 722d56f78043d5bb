import { fireEvent, screen } from '@testing-library/react-native';
import { startNewSale } from '../../src/store/thunks/sale/saleThunks';
import { findSaleRow, renderSeededSales } from '../support/recentSalesSteps';
import { sellForCash } from '../support/registerActions';
import { renderApp } from '../support/renderApp';
import { REJECTION_MESSAGE, rejectRequests } from '../support/serverFaults';
import { openMenuItem, pressControl } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

/** Makes sale 1001 with the printer off, then restarts the app with the printer on. */
async function renderUnprintedSale() {
  const app = await renderApp({
    arrangeConfig: { printerConnectTimeoutMs: 200 },
    async arrange(register, { printer }) {
      await printer.stop();
      await sellForCash(register);
      register.dispatch(startNewSale());
      await printer.start();
    },
  });
  await openMenuItem('Recent sales');
  return app;
}

test('prints a sale made with the printer off once after a restart, without a pulse', async () => {
  const { printer } = await renderUnprintedSale();
  await pressControl(/^Sale 1001, .*Not printed$/);
  const button = await screen.findByRole('button', { name: 'Print receipt' });

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText('Receipt printed');
  await waitUntil(() => printer.receipts.length > 0);
  expect(printer.receipts.map(({ text }) => text.includes('COPY'))).toEqual([false]);
  expect(printer.drawerPulseCount).toBe(0);
});

test('marks the second print as a copy', async () => {
  const { printer } = await renderUnprintedSale();
  await pressControl(/^Sale 1001,/);
  await pressControl('Print receipt');
  await screen.findByText('Receipt printed');

  await pressControl('Print copy');

  await waitUntil(() => printer.receipts.length === 2);
  expect(printer.receipts[1].text).toContain('*** COPY ***');
  expect(printer.drawerPulseCount).toBe(0);
});

test('says why it did not print', async () => {
  const { printer } = await renderSeededSales(1);
  printer.setFault('paper_out', true);
  await pressControl(/^Sale 1001,/);

  await pressControl('Print copy');

  expect(await screen.findByText(/^The printer is out of paper/)).toBeOnTheScreen();
});

test('shows the newest sale without a tap on a tablet', async () => {
  await renderSeededSales(2, { device: 'tablet' });

  expect(await screen.findByLabelText('Sale: #1002')).toBeOnTheScreen();
});

test('opens beside the list on a tablet', async () => {
  await renderSeededSales(2, { device: 'tablet' });

  await pressControl(/^Sale 1001,/);

  expect(await screen.findByLabelText('Sale: #1001')).toBeOnTheScreen();
  expect(await findSaleRow(1002)).toBeOnTheScreen();
});

test('shows the message of a rejection', async () => {
  const { server } = await renderSeededSales(1);
  rejectRequests(server, 'GET', '/sales/:id');

  await pressControl(/^Sale 1001,/);

  expect(await screen.findByText(REJECTION_MESSAGE)).toBeOnTheScreen();
});
