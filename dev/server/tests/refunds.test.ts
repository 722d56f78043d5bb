import type { RefundAmounts } from '../../../src/domain/refund/refund';
import { CASHIER, CUSTOMER_WITH_60_POINTS, MANAGER, TEN_DOLLAR_PRODUCT } from '../../fixtures';
import { startTestServer } from './testServer';

const ONE_UNIT = { total: 1100, taxTotal: 100, card: 0, cash: 1100 };

interface RefundOptions {
  attemptId?: string;
  qty?: number;
  previousRefundCount?: number;
  amounts?: RefundAmounts;
  approvedAmount?: number;
}

/** Sells 2 × 10.00 at 10% tax. `submitRefund` defaults to the first unit. */
async function setUpSale() {
  const { server, client } = await startTestServer();
  const { body: sale } = await client.submitSale({ customerId: CUSTOMER_WITH_60_POINTS.id });

  async function submitRefund(options: RefundOptions = {}) {
    const { attemptId = 'refund', qty = 1, previousRefundCount = 0, amounts = ONE_UNIT } = options;
    const subject = {
      approvalType: 'refund',
      attemptId,
      amount: options.approvedAmount ?? amounts.cash,
    };
    const approval = await client.sendRequest('POST', '/approvals', {
      ...subject,
      pin: MANAGER.pin,
    });
    return client.sendRequest('POST', '/refunds', {
      attemptId,
      cashierId: CASHIER.id,
      registerSessionId: client.registerId,
      approvalId: approval.body.approvalId,
      reason: 'Damaged',
      isRestocked: true,
      source: {
        type: 'sale',
        saleId: sale.id,
        previousRefundCount,
        lines: [{ lineId: sale.lines[0].id, qty }],
        feeIds: [],
      },
      amounts,
    });
  }

  return { server, client, submitRefund };
}

test('applies a repeated refund attempt once', async () => {
  const { server, submitRefund } = await setUpSale();
  const firstResponse = await submitRefund();

  const secondResponse = await submitRefund();

  expect(secondResponse).toEqual(firstResponse);
  expect(server.getProduct(TEN_DOLLAR_PRODUCT.id)?.stockQty).toBe(99);
});

test('caps a line at its unrefunded units', async () => {
  const { submitRefund } = await setUpSale();
  await submitRefund();

  const response = await submitRefund({ attemptId: 'second', previousRefundCount: 1, qty: 2 });

  expect(response).toMatchObject({
    status: 422,
    body: { code: 'not_refundable', attemptId: 'second' },
  });
});

test('rejects a refund whose approval is for another amount', async () => {
  const { submitRefund } = await setUpSale();

  expect((await submitRefund({ approvedAmount: 1099 })).body.code).toBe('approval_required');
});

test('rejects amounts that differ from its own', async () => {
  const { submitRefund } = await setUpSale();

  expect((await submitRefund({ amounts: { ...ONE_UNIT, cash: 1200 } })).body.code).toBe(
    'totals_mismatch',
  );
});

test('rejects an attempt that arrives after its cancellation', async () => {
  const { client, submitRefund } = await setUpSale();
  await client.sendRequest('POST', '/refund-attempts/refund/cancel', {});

  expect((await submitRefund()).body.code).toBe('attempt_cancelled');
});

test('marks a partly refunded sale in the list', async () => {
  const { client, submitRefund } = await setUpSale();
  await submitRefund();

  expect((await client.sendRequest('GET', '/sales')).body.sales).toMatchObject([
    { refundStatus: 'partial' },
  ]);
});

test.each([
  ['ferreira LUÍS', 1],
  ['22.00', 1],
  ['$22', 1],
  ['22,0', 1],
  ['22.01', 0],
  ['Maya', 0],
])('the query "%s" finds %i sales', async (query, saleCount) => {
  const { client } = await setUpSale();

  const { body } = await client.sendRequest('GET', `/sales?query=${encodeURIComponent(query)}`);

  expect(body.sales).toHaveLength(saleCount);
});
