import fc from 'fast-check';
import vectors from '../../../docs/vectors/refunds.json';
import { buildCartLine, buildPricingRule } from '../../../tests/support/builders';
import { roundCash, sumAmounts } from '../money/money';
import { calculateTotals } from '../pricing/pricing';
import { groupTaxesByRate } from '../pricing/totals';
import { calculateRefund } from './calculateRefund';
import type { RefundContent, RefundSelection } from './refund';
import type { RefundBasis } from './refundBasis';

/** Refunds `selections` in order. */
function refundInOrder(
  basis: RefundBasis,
  selections: readonly RefundSelection[],
): RefundContent[] {
  const refunds: RefundContent[] = [];
  for (const selection of selections) {
    refunds.push(calculateRefund({ ...basis, refunds }, selection));
  }
  return refunds;
}

test.each(vectors)('refunds the vector: $title', ({ sale, refunds }) => {
  const lines = sale.lines.map(line => ({ ...buildCartLine(), ...line }));
  const fees = sale.fees.map(fee => ({ ...fee, name: 'Fee' }));

  const results = refundInOrder({ ...sale, lines, fees, refunds: [] }, refunds);

  expect(results).toMatchObject(refunds.map(refund => refund.expected));
});

const STEP_COUNT = 5;
const stepIndex = fc.nat(STEP_COUNT - 1);
const taxRate = fc.constantFrom(0, 0.055, 0.0825, 0.19);

/** Each unit and the fee carry the index of the refund that returns them. */
const saleArbitrary = fc.record({
  items: fc.array(
    fc.record({
      unitPrice: fc.nat(5_000),
      taxRate,
      unitSteps: fc.array(stepIndex, { minLength: 1, maxLength: 9 }),
    }),
    { minLength: 1, maxLength: 6 },
  ),
  fee: fc.record({ value: fc.nat(900), taxRate, step: stepIndex }),
  discountPercent: fc.nat(100),
  cardPercent: fc.nat(100),
  pricesIncludeTax: fc.boolean(),
  cashRoundingIncrement: fc.constantFrom(0, 5, 10, 100),
});

test('any sequence of partial refunds returns what was paid, by method and by tax rate', () => {
  const property = fc.property(
    saleArbitrary,
    ({ items, fee, discountPercent, cardPercent, ...mode }) => {
      const lines = items.map(({ unitSteps, ...price }, index) =>
        buildCartLine({ ...price, productId: String(index), qty: unitSteps.length }),
      );
      const rules = [
        buildPricingRule({ value: discountPercent }),
        buildPricingRule({
          id: 'fee',
          kind: 'service_fee',
          mode: 'fixed',
          value: fee.value,
          taxRate: fee.taxRate,
        }),
      ];
      const totals = calculateTotals({ lines, rules, ...mode });
      const cardTotal = Math.floor((totals.total * cardPercent) / 100);
      const basis = {
        ...mode,
        lines: lines.map((line, index) => ({ ...line, ...totals.lines[index] })),
        fees: [{ ...totals.fees[0], name: 'Fee', taxRate: fee.taxRate }],
        cardTotal,
        refunds: [],
      };
      const selections = Array.from({ length: STEP_COUNT }, (_, step) => ({
        lines: items.map(({ unitSteps }, index) => ({
          lineId: lines[index].id,
          qty: unitSteps.filter(unitStep => unitStep === step).length,
        })),
        feeIds: fee.step === step ? ['fee'] : [],
      }));

      const refunds = refundInOrder(basis, selections);

      expect({
        card: sumAmounts(refunds.map(refund => refund.card)),
        cash: sumAmounts(refunds.map(refund => refund.cash)),
        taxes: groupTaxesByRate(refunds.flatMap(refund => refund.taxes)),
        negativeRefunds: refunds.filter(({ card, cash }) => card < 0 || cash < 0),
      }).toEqual({
        card: cardTotal,
        cash: roundCash(totals.total - cardTotal, mode.cashRoundingIncrement),
        taxes: totals.taxes,
        negativeRefunds: [],
      });
    },
  );

  fc.assert(property, { seed: 1, numRuns: 2_000 });
});
