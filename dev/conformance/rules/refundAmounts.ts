import { randomUUID } from 'node:crypto';
import { expect } from 'expect';
import refundVectors from '../../../docs/vectors/refunds.json';
import type { RefundAmounts } from '../../../src/domain/refund/refund';
import { getPlainProduct } from '../client/catalog';
import { recordRefund } from '../client/refunds';
import { buildLine, buildTenders, recordSale } from '../client/sales';
import { requirePrecondition, type ConformanceRule, type RuleGroup } from '../rule';

/** A sale, and the refunds that return all of it. */
interface RefundVector {
  title: string;
  sale: {
    lines: { id: string; qty: number; net: number; tax: number; taxRate: number }[];
    fees: unknown[];
    cardTotal: number;
    pricesIncludeTax?: boolean;
    cashRoundingIncrement?: number;
  };
  refunds: { lines: { lineId: string; qty: number }[]; expected: RefundAmounts }[];
}

const ONE_ROLL = [{ lineId: 'roll', qty: 1 }];

const UNEVEN_TAX_VECTOR: RefundVector = {
  title: '3 × 1.05 at 10% with 2.00 on a card, whose tax does not divide by 3',
  sale: {
    lines: [{ id: 'roll', qty: 3, net: 315, tax: 32, taxRate: 0.1 }],
    fees: [],
    cardTotal: 200,
  },
  refunds: [
    { lines: ONE_ROLL, expected: { total: 116, taxTotal: 11, card: 116, cash: 0 } },
    { lines: ONE_ROLL, expected: { total: 115, taxTotal: 10, card: 84, cash: 31 } },
    { lines: ONE_ROLL, expected: { total: 116, taxTotal: 11, card: 0, cash: 116 } },
  ],
};

/** A vector has nets instead of prices, so a sale can reproduce it only without pricing rules. */
function needsNoPricingRule({ sale }: RefundVector): boolean {
  return sale.fees.length === 0 && sale.lines.every(({ net, qty }) => net % qty === 0);
}

function createVectorRule({ title, sale, refunds }: RefundVector): ConformanceRule {
  const { cardTotal, pricesIncludeTax, cashRoundingIncrement } = sale;
  const sumRefunds = (field: keyof RefundAmounts): number =>
    refunds.reduce((sum, { expected }) => sum + expected[field], 0);
  const subtotal = sale.lines.reduce((sum, { net }) => sum + net, 0);
  const [total, taxTotal, cashTotal] = [
    sumRefunds('total'),
    sumRefunds('taxTotal'),
    sumRefunds('cash'),
  ];
  return {
    name: title,
    quote: 'This refund is those figures less the same figures before it',
    async check({ register }) {
      const { storeProfile } = register.catalog;
      requirePrecondition(
        (!pricesIncludeTax || storeProfile.pricesIncludeTax) &&
          (!cashRoundingIncrement || storeProfile.cashRoundingIncrement === cashRoundingIncrement),
        `a storeProfile with ${JSON.stringify({ pricesIncludeTax, cashRoundingIncrement })}`,
      );
      const idPrefix = randomUUID();
      const { id: saleId } = await recordSale(register, {
        lines: sale.lines.map(({ id, qty, net, taxRate }, index) =>
          buildLine(register, {
            id: `${idPrefix}-${id}`,
            productId: getPlainProduct(register.catalog, index).id,
            unitPrice: net / qty,
            qty,
            taxRate,
          }),
        ),
        totals: { subtotal, discountTotal: 0, feeTotal: 0, taxTotal, total },
        tenders: buildTenders(cardTotal, cashTotal),
        pricesIncludeTax,
        cashRoundingIncrement,
        cashRounding: cashRoundingIncrement && cardTotal + cashTotal - total,
      });
      for (const [previousRefundCount, refund] of refunds.entries()) {
        const lines = refund.lines.map(({ lineId, qty }) => ({
          lineId: `${idPrefix}-${lineId}`,
          qty,
        }));
        const source = { type: 'sale' as const, saleId, previousRefundCount, lines, feeIds: [] };
        const amounts = refund.expected;
        expect(await recordRefund(register, { source, amounts })).toMatchObject({ ...amounts });
      }
    },
  };
}

export const refundAmountRules: RuleGroup = {
  name: 'refunds',
  feature: 'refunds',
  rules: [
    {
      name: "a sale has each line's net and tax",
      quote: "a sale stores each line's `id`, `net` and `tax`, and its `fees`",
      async check({ register }) {
        const line = buildLine(register);
        expect(await recordSale(register, { lines: [line] })).toMatchObject({
          lines: [{ id: line.id, net: 2000, tax: 200 }],
          fees: [],
        });
      },
    },
    ...[UNEVEN_TAX_VECTOR, ...refundVectors].filter(needsNoPricingRule).map(createVectorRule),
    {
      name: 'refunds a return without a receipt in cash',
      quote: 'They are totalled without rules and refunded in cash.',
      async check({ register }) {
        const lines = [{ ...buildLine(register), id: randomUUID() }];
        const amounts = { total: 2200, taxTotal: 200, card: 0, cash: 2200 };
        const refund = await recordRefund(register, {
          source: { type: 'no_receipt', lines },
          amounts,
        });
        expect(refund).toMatchObject(amounts);
      },
    },
  ],
};
