import { buildCartLine, buildSale } from '../../../tests/support/builders';
import type { CartLine } from '../cart/cart';
import type { PricingMode } from '../pricing/totals';
import { createReturnDraft } from '../refund/refundDraft';
import { buildRefundSlip } from './refundSlip';

function buildValueRows(lines: CartLine[], mode: PricingMode = {}) {
  const { content } = createReturnDraft(lines, mode);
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
  return rows.filter(row => row.kind === 'value');
}

test('a slip shows the cash rounding, and the net and tax that a price includes', () => {
  const line = buildCartLine({ unitPrice: 333, taxRate: 0.19 });

  const rows = buildValueRows([line], { pricesIncludeTax: true, cashRoundingIncrement: 5 });

  expect(rows.slice(-5)).toMatchObject([
    { label: 'TOTAL', value: '$3.33' },
    { label: 'Cash rounding', value: '$0.02' },
    { label: 'Refunded in cash', value: '$3.35' },
    { label: 'Net 19%', value: '$2.80' },
    { label: 'Tax 19%', value: '$0.53' },
  ]);
});

test.each([
  [{ weight: { thousandths: 2340, unit: 'lb', pricePerUnit: 69 } }, '2.34 lb x Deli'],
  [{ openPrice: { description: 'Olives' } }, '1 x Olives'],
] as const)('a slip names a line with the details %j "%s"', (details, label) => {
  const rows = buildValueRows([buildCartLine({ nameSnapshot: 'Deli', qty: 1, details })]);

  expect(rows).toContainEqual(expect.objectContaining({ label }));
});
