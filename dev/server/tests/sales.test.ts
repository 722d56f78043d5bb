import {
  CUSTOMER_WITH_60_POINTS,
  FIFTY_POINT_REWARD,
  MANAGER,
  MANAGER_ONLY_RULE,
  SECOND_CASHIER,
  TEN_DOLLAR_PRODUCT,
  TEN_PERCENT_RULE,
} from '../../fixtures';
import { buildCartLine } from '../../../tests/support/builders';
import { connectClient } from './testClient';
import { startTestServer } from './testServer';

const REDEMPTION = { customerId: CUSTOMER_WITH_60_POINTS.id, reward: FIFTY_POINT_REWARD };
const RULE_APPROVAL = {
  approvalType: 'rule',
  ruleId: MANAGER_ONLY_RULE.id,
  cartId: 'cart',
  pin: MANAGER.pin,
};

test('applies a repeated attempt once and returns the same sale', async () => {
  const { server, client } = await startTestServer();
  const firstResponse = await client.submitSale(REDEMPTION);

  const secondResponse = await client.submitSale(REDEMPTION);

  expect(secondResponse).toEqual(firstResponse);
  expect(secondResponse.body).toMatchObject({
    number: '1001',
    attemptId: 'attempt',
    total: 1650,
    pointsEarned: 15,
  });
  expect(server.getProduct(TEN_DOLLAR_PRODUCT.id)?.stockQty).toBe(98);
  expect(server.getCustomer(REDEMPTION.customerId)?.loyaltyPoints).toBe(25);
});

test('rejects another attempt on a sold cart with the sale number', async () => {
  const { client } = await startTestServer();
  await client.submitSale();

  const { body } = await client.submitSale({ attemptId: 'second' });

  expect(body).toMatchObject({
    code: 'cart_already_sold',
    saleNumber: '1001',
    attemptId: 'second',
  });
});

test('repeats a stored rejection after its cause is gone', async () => {
  const { server, client } = await startTestServer();
  server.updateCustomer(REDEMPTION.customerId, { loyaltyPoints: 10 });
  await client.submitSale(REDEMPTION);
  server.updateCustomer(REDEMPTION.customerId, { loyaltyPoints: 500 });

  const { body } = await client.submitSale(REDEMPTION);

  expect(body).toMatchObject({ code: 'insufficient_points', attemptId: 'attempt' });
});

test('rejects an attempt that arrives after its cancellation', async () => {
  const { client } = await startTestServer();
  await client.sendRequest('POST', '/sale-attempts/attempt/cancel');

  const response = await client.submitSale();

  expect(response).toMatchObject({
    status: 409,
    body: { code: 'attempt_cancelled', attemptId: 'attempt' },
  });
});

test('returns the sale when a recorded attempt is cancelled', async () => {
  const { client } = await startTestServer();
  await client.submitSale();

  const { body } = await client.sendRequest('POST', '/sale-attempts/attempt/cancel');

  expect(body).toMatchObject({ attemptId: 'attempt', sale: { number: '1001' } });
});

test('records the cashier who confirmed, not the one who is signed in', async () => {
  const { client } = await startTestServer();

  const { body } = await client.submitSale({ cashierId: SECOND_CASHIER.id });

  expect(body.cashierName).toBe('Priya Nair');
});

test.each([
  [
    'a rule value that differs from the store’s',
    { rules: [{ ...TEN_PERCENT_RULE, value: 90 }] },
    'totals_mismatch',
  ],
  ['an unknown rule', { rules: [{ ...TEN_PERCENT_RULE, id: 'other' }] }, 'rule_unavailable'],
  ['a manager-only rule without approval', { rules: [MANAGER_ONLY_RULE] }, 'approval_required'],
  [
    'a snapshot that hides the manager-only flag',
    { rules: [{ ...MANAGER_ONLY_RULE, managerOnly: false }] },
    'approval_required',
  ],
  ['no tender', { tenders: [] }, 'invalid_tenders'],
  ['a card above the total', { tenders: [{ method: 'card', amount: 2201 }] }, 'invalid_tenders'],
  [
    'change counted as paid',
    { tenders: [{ method: 'cash', amount: 5000, tendered: 5000 }] },
    'invalid_tenders',
  ],
  ['an unknown register session', { registerSessionId: 'other' }, 'register_closed'],
])('rejects a sale with %s', async (_title, overrides, expectedCode) => {
  const { server, client } = await startTestServer();

  const { body } = await client.submitSale(overrides);

  expect(body).toMatchObject({ code: expectedCode, attemptId: 'attempt' });
  expect(server.listSales()).toEqual([]);
});

test.each([
  [
    'a cash tender that pays nothing',
    {
      tenders: [
        { method: 'card', amount: 2200 },
        { method: 'cash', amount: 0, tendered: 500 },
      ],
    },
  ],
  ['a total of 0 and no tender', { lines: [buildCartLine({ unitPrice: 0 })], tenders: [] }],
  [
    '2,000 lines with long names',
    { lines: Array(2000).fill(buildCartLine({ nameSnapshot: '茶'.repeat(1000) })) },
  ],
])('accepts a sale with %s', async (_title, overrides) => {
  const { client } = await startTestServer();

  const { status } = await client.submitSale(overrides);

  expect(status).toBe(200);
});

test.each([
  ['accepts an approval on another device', 'cart', 200],
  ['rejects an approval that was given for another cart', 'other-cart', 403],
])('%s', async (_title, cartId, expectedStatus) => {
  const { server, client } = await startTestServer();
  const { approvalId } = (await client.sendRequest('POST', '/approvals', RULE_APPROVAL)).body;
  const otherClient = await connectClient(server, 'b');
  const approvals = [{ ruleId: MANAGER_ONLY_RULE.id, approvalId }];

  const { status } = await otherClient.submitSale(
    { rules: [MANAGER_ONLY_RULE], approvals },
    cartId,
  );

  expect(status).toBe(expectedStatus);
});

test('keeps the pages of recent sales stable when a sale is added', async () => {
  const { server, client } = await startTestServer();
  server.seedSales(60);
  const firstPage = (await client.sendRequest('GET', '/sales')).body;
  await client.submitSale();

  const lastPage = (await client.sendRequest('GET', `/sales?cursor=${firstPage.cursor}`)).body;

  expect(firstPage.sales.at(-1).number).toBe('1011');
  expect(lastPage.sales[0].number).toBe('1010');
  expect(lastPage.cursor).toBeUndefined();
});

test('ranks the exact sale number before newer partial matches', async () => {
  const { server, client } = await startTestServer();
  server.seedSales(9_011);

  const { body } = await client.sendRequest('GET', '/sales?query=%231001');

  expect(body.sales.map(sale => sale.number)).toEqual(['1001', '10011', '10010']);
});

test('answers 404 for a feature that the store does not list', async () => {
  const { client } = await startTestServer({ storeProfile: { features: [] } });

  const { status } = await client.sendRequest('GET', '/sales');

  expect(status).toBe(404);
});
