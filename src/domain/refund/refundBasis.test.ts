import { buildCartLine, buildSale } from '../../../tests/support/builders';
import type { Sale } from '../sale/sale';
import { getRefundBasis, getRefundStatus, getUnrefunded } from './refundBasis';
import { EMPTY_SELECTION, isSelectionWithin, setSelectedQty } from './refundSelection';

const PAID_LINE = { ...buildCartLine({ id: 'tea', qty: 2 }), net: 2000, tax: 0 };
const FEE = { id: 'delivery', name: 'Delivery', amount: 450, tax: 0, taxRate: 0 };
const BASIS = { lines: [PAID_LINE], fees: [FEE], cardTotal: 0, refunds: [] };

test.each<[string, Partial<Sale>]>([
  ['a line without its amounts', { lines: [buildCartLine()] }],
  ['a fee that is not listed', { lines: [PAID_LINE], feeTotal: 450 }],
  [
    'a tender of another method',
    { lines: [PAID_LINE], tenders: [{ method: 'other', amount: 2000 }] },
  ],
])('a sale with %s cannot be refunded', (_title, fields) => {
  expect(getRefundBasis(buildSale(fields))).toBeNull();
});

test('what is unrefunded includes the fees', () => {
  const refunds = [{ lines: [{ ...PAID_LINE, qty: 1 }], fees: [] }];

  expect(getUnrefunded({ ...BASIS, refunds })).toEqual({
    lines: [{ lineId: 'tea', qty: 1 }],
    feeIds: ['delivery'],
  });
});

test('a sale is only partly refunded while a fee is left', () => {
  expect(getRefundStatus({ ...BASIS, refunds: [{ lines: [PAID_LINE], fees: [] }] })).toBe(
    'partial',
  );
});

test('selecting a line selects as many units of its deposit', () => {
  const deposit = { ...PAID_LINE, id: 'deposit', details: { depositForLineId: 'tea' } };

  const selection = setSelectedQty(EMPTY_SELECTION, [PAID_LINE, deposit], 'tea', 1);

  expect(selection.lines).toEqual([
    { lineId: 'tea', qty: 1 },
    { lineId: 'deposit', qty: 1 },
  ]);
});

test('a selection that names a line twice is not within the limit', () => {
  const line = { lineId: 'tea', qty: 2 };

  expect(isSelectionWithin({ lines: [line, line], feeIds: [] }, getUnrefunded(BASIS))).toBe(false);
});
