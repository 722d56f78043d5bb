import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { STALL_FAULT } from '../support/serverFaults';
import { openMenuItem, typeText } from '../support/userActions';
import { waitUntil } from '../support/waitUntil';

/** Opens Recent sales on a tablet, with the receipt of sale 1002 beside the list. */
async function renderReceiptPane() {
  const app = await renderApp({ device: 'tablet', config: { catalogPollIntervalMs: 500 } });
  app.server.seedSales(2);
  await openMenuItem('Recent sales');
  await screen.findByLabelText('Sale: #1002');
  return app;
}

test('the shown receipt stays when another register sells', async () => {
  const { server } = await renderReceiptPane();

  server.seedSales(1);
  await screen.findByLabelText(/^Sale 1003,/);

  expect(screen.getByLabelText('Sale: #1002')).toBeOnTheScreen();
});

test('no receipt can be printed while a search is pending', async () => {
  const { server } = await renderReceiptPane();
  server.addFault({ method: 'GET', path: '/sales', fault: STALL_FAULT, count: Infinity });

  await typeText('Number, name or amount', '1001');
  await waitUntil(() => server.listRequests().some(({ query }) => query?.query === '1001'));

  expect(screen.queryByRole('button', { name: 'Print copy' })).toBeNull();
});

test('a search shows the receipt of its first result', async () => {
  await renderReceiptPane();

  await typeText('Number, name or amount', '1001');

  expect(await screen.findByLabelText('Sale: #1001')).toBeOnTheScreen();
});
