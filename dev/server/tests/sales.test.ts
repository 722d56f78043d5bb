import { buildCartLine } from '../../../tests/support/builders';
import { startTestStore } from '../../../tests/support/testStore';
import { CUSTOMER_WITH_60_POINTS, FIFTY_POINT_REWARD } from '../../fixtures';
import { startTestServer } from './testServer';

const REDEMPTION = { customerId: CUSTOMER_WITH_60_POINTS.id, reward: FIFTY_POINT_REWARD };

test('numbers sales from 1001, and awards a point for each whole unit after discounts', async () => {
  const { client } = await startTestServer();

  const { body } = await client.submitSale(REDEMPTION);

  expect(body).toMatchObject({ number: '1001', total: 1650, pointsEarned: 15, pointsBalance: 25 });
});

test('accepts a sale of 2,000 lines with long names', async () => {
  const { client } = await startTestServer();
  const lines = Array(2000).fill(buildCartLine({ nameSnapshot: '茶'.repeat(1000) }));

  const { status } = await client.submitSale({ lines });

  expect(status).toBe(200);
});

test('ranks the exact sale number before newer partial matches', async () => {
  const { server, client } = await startTestServer();
  server.seedSales(9_011);

  const { body } = await client.sendRequest('GET', '/sales?query=%231001');

  expect(body.sales.map(sale => sale.number)).toEqual(['1001', '10011', '10010']);
});

test('lists a sale before the backdated samples that were recorded after it', async () => {
  const { server, client } = await startTestServer();
  await client.submitSale();
  server.seedOpenShifts();

  const { body } = await client.sendRequest('GET', '/sales');

  expect(body.sales.slice(0, 2).map(sale => sale.number)).toEqual(['1001', '1097']);
});

test('refuses to fill a shift while no register is open', async () => {
  const { server } = await startTestStore();

  expect(() => server.seedOpenShifts()).toThrow('No register is open');
});
