import { buildCartLine, buildSale } from '../../../tests/support/builders';
import { createReturnDraft } from '../refund/refundDraft';
import { buildRefundSlip } from './refundSlip';

test('a slip shows the cash rounding, and the net and tax that a price includes', () => {
  const line = buildCartLine({ unitPrice: 333, taxRate: 0.19 });
  const { content } = createReturnDraft([line], {
    pricesIncludeTax: true,
    cashRoundingIncrement: 5,
  });
  const { id, number, attemptId, registerSessionId, cashierName, createdAt } = buildSale();
  const header = { id, number, attemptId, registerSessionId, cashierName, createdAt };
  const refund = {
    ...header,
    ...content,
    managerName: 'Dana',
    reason: 'Damaged',
    isRestocked: false,
  };

  const { rows } = buildRefundSlip({ refund, storeProfile: { name: 'Market' }, isCopy: false });

  expect(rows.filter(row => row.kind === 'value').slice(-5)).toMatchObject([
    { label: 'TOTAL', value: '$3.33' },
    { label: 'Cash rounding', value: '$0.02' },
    { label: 'Refunded in cash', value: '$3.35' },
    { label: 'Net 19%', value: '$2.80' },
    { label: 'Tax 19%', value: '$0.53' },
  ]);
});
