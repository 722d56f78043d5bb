import { expect } from 'expect';
import cashRoundingVectors from '../../../docs/vectors/cashRounding.json';
import type { Line } from '../../../src/domain/cart/cart';
import { getPlainProduct, getPricingRule } from '../client/catalog';
import { readSession, type Register } from '../client/register';
import {
  buildLine,
  buildRuleFields,
  buildTenders,
  buildUntaxedFields,
  expectRejection,
  recordSale,
} from '../client/sales';
import { requirePrecondition, type ConformanceRule, type RuleGroup } from '../rule';
import { TOTALS_VECTORS, type TotalsVector } from '../vectors';

/** Gives `lines` products of the catalog, whose ids sort as the original ids do. */
function assignProducts(register: Register, lines: readonly Line[]): Line[] {
  const vectorIds = [...new Set(lines.map(line => line.productId))].sort();
  const catalogIds = vectorIds
    .map((_, index) => getPlainProduct(register.catalog, index).id)
    .sort();
  return lines.map(line =>
    buildLine(register, { ...line, productId: catalogIds[vectorIds.indexOf(line.productId)] }),
  );
}

/** A server uses its own pricing rules, so a vector needs equivalent ones in the catalog. */
function createVectorRule({ name, input, expected }: TotalsVector): ConformanceRule {
  const productCount = new Set(input.lines.map(line => line.productId)).size;
  const needsDetails =
    productCount < input.lines.length || input.lines.some(line => line.isExemptFromRules);
  const pricesIncludeTax = input.pricesIncludeTax || undefined;
  return {
    name,
    quote: pricesIncludeTax
      ? 'The tax of a line or fee is `net × rate / (1 + rate)`, rounded once'
      : 'Use exact arithmetic and round half-up.',
    features: needsDetails ? ['sale_details'] : [],
    async check({ register }) {
      const { catalog } = register;
      requirePrecondition(
        !pricesIncludeTax || catalog.storeProfile.pricesIncludeTax,
        'storeProfile.pricesIncludeTax',
      );
      const rules = input.rules.map(({ kind, mode, value, scope, taxRate }) =>
        getPricingRule(catalog, { kind, mode, value, scope, taxRate }),
      );
      const lines = assignProducts(register, input.lines);
      const sale = await recordSale(register, { lines, rules, pricesIncludeTax, totals: expected });
      expect(sale).toMatchObject(expected);
    },
  };
}

export const totalsRules: RuleGroup = {
  name: 'Totals',
  rules: [
    ...TOTALS_VECTORS.map(createVectorRule),
    {
      name: 'two lines of 1.05 at 10% have 0.22 of tax',
      quote: 'Tax is rounded per line, on the net after all discounts.',
      async check({ register }) {
        const lines = [0, 1].map(index => {
          const productId = getPlainProduct(register.catalog, index).id;
          return buildLine(register, { productId, unitPrice: 105, qty: 1 });
        });
        const totals = { subtotal: 210, discountTotal: 0, feeTotal: 0, taxTotal: 22, total: 232 };
        const sale = await recordSale(register, { lines, totals });
        expect(sale).toMatchObject({ ...totals, taxes: [{ rate: 0.1, amount: 22 }] });
      },
    },
    {
      name: 'rejects totals that are a cent off',
      quote: '`totals_mismatch`, `invalid_tenders`',
      async check({ register }) {
        const totals = {
          subtotal: 2000,
          discountTotal: 0,
          feeTotal: 0,
          taxTotal: 199,
          total: 2199,
        };
        await expectRejection(register, { totals }, 422, 'totals_mismatch');
      },
    },
    {
      name: 'a fixed line discount is per unit',
      quote: 'a fixed value is per unit',
      async check({ register }) {
        const fields = { kind: 'discount', mode: 'fixed', scope: 'line' } as const;
        const rule = getPricingRule(register.catalog, fields);
        const { totals } = buildUntaxedFields(register, 3 * rule.value + 300, 3 * rule.value);
        const lines = [buildLine(register, { unitPrice: rule.value + 100, qty: 3, taxRate: 0 })];
        expect(await recordSale(register, { lines, totals, rules: [rule] })).toMatchObject({
          total: 300,
        });
      },
    },
    {
      name: 'a fixed discount is capped at the price',
      quote: 'each to what remains and capped at it',
      async check({ register }) {
        const rule = getPricingRule(register.catalog, { kind: 'discount', mode: 'fixed' });
        const fields = { ...buildUntaxedFields(register, 1, 1), rules: [rule] };
        expect(await recordSale(register, fields)).toMatchObject({ discountTotal: 1, total: 0 });
      },
    },
    ...(['fixed', 'percent'] as const).map<ConformanceRule>(mode => ({
      name: `adds a ${mode} fee`,
      quote: 'Fees use the nets after all discounts, and never compound.',
      async check({ register }) {
        const kind = mode === 'fixed' ? 'delivery_fee' : 'service_fee';
        const rule = getPricingRule(register.catalog, { kind, mode, taxRate: 0 });
        const fields = buildRuleFields(register, rule);
        expect(await recordSale(register, fields)).toMatchObject({
          ...fields.totals,
          adjustments: [{ id: rule.id, kind: 'fee' }],
        });
      },
    })),
    {
      name: 'a tax-inclusive sale has its mode and the net of each rate',
      quote: "Give each of the sale's `taxes` its `net`",
      async check({ register }) {
        const { pricesIncludeTax } = register.catalog.storeProfile;
        requirePrecondition(pricesIncludeTax, 'storeProfile.pricesIncludeTax');
        const lines = [buildLine(register, { unitPrice: 1100 })];
        const totals = {
          subtotal: 2200,
          discountTotal: 0,
          feeTotal: 0,
          taxTotal: 200,
          total: 2200,
        };
        expect(await recordSale(register, { lines, totals, pricesIncludeTax })).toMatchObject({
          pricesIncludeTax: true,
          taxes: [{ rate: 0.1, amount: 200, net: 2000 }],
        });
      },
    },
  ],
};

export const cashRoundingRules: RuleGroup = {
  name: 'Cash rounding',
  rules: cashRoundingVectors.map(({ name, input, expected }) => ({
    name,
    quote: 'the total less the card tenders is due in cash, rounded to that many cents',
    async check({ register }) {
      const { total, cardTotal, cashRoundingIncrement } = input;
      const { cashDue, cashRounding } = expected;
      requirePrecondition(
        (register.catalog.storeProfile.cashRoundingIncrement || null) === cashRoundingIncrement,
        `a storeProfile.cashRoundingIncrement of ${cashRoundingIncrement}`,
      );

      const sale = await recordSale(register, {
        ...buildUntaxedFields(register, total),
        ...(cashRoundingIncrement && { cashRoundingIncrement, cashRounding }),
        tenders: buildTenders(cardTotal, cashDue),
      });
      const session = await readSession(register);
      expect([sale.cashRounding ?? 0, session.cashRounding ?? 0]).toEqual([
        cashRounding,
        cashRounding,
      ]);
      expect(session.expectedCash).toBe(session.openingFloat + cashDue);
    },
  })),
};
