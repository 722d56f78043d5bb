import { randomUUID } from 'node:crypto';
import { expect } from 'expect';
import type { Line } from '../../../src/domain/cart/cart';
import { grantApproval, type Register } from '../client/register';
import {
  buildLine,
  buildUntaxedTotals,
  expectRejection,
  recordSale,
  ROUND_PRICE,
  type SaleAttempt,
} from '../client/sales';
import { requirePrecondition, type ConformanceRule, type RuleGroup } from '../rule';

const LIMIT_QUOTE =
  'The lowest price without a manager is `listPrice` less `storeProfile.priceChangeLimitPercent` of it';
const REJECTION_QUOTE =
  "Reject the sale with 403 `approval_required` if the approval is missing, is for other values, or is used twice, or if the line's `qty` exceeds the approved one.";

const PRICE_CHANGE = { listPrice: ROUND_PRICE, reason: 'Conformance test' };

const UNCOVERED_LINES: [string, (line: Line) => Line[]][] = [
  ['a higher qty', line => [{ ...line, qty: 3 }]],
  ['a lower price', line => [{ ...line, unitPrice: line.unitPrice - 1 }]],
  ['another line', line => [{ ...line, id: randomUUID() }]],
  ['a second line', line => [line, { ...line, id: randomUUID() }]],
];

/** Returns an untaxed line of 2 units, at `offset` cents from the lowest price without a manager. */
function buildChangedLine(register: Register, offset: number): Line {
  const limitPercent = register.catalog.storeProfile.priceChangeLimitPercent ?? 0;
  requirePrecondition(limitPercent < 100, 'a priceChangeLimitPercent below 100');
  const unitPrice = ROUND_PRICE - Math.round(limitPercent * (ROUND_PRICE / 100)) + offset;
  return buildLine(register, { unitPrice, taxRate: 0, details: { priceChange: PRICE_CHANGE } });
}

async function buildApprovedLine(register: Register, cartId: string): Promise<Line> {
  const line = buildChangedLine(register, -1);
  const { id, productId, unitPrice, qty } = line;
  const subject = { cartId, lineId: String(id), productId, unitPrice, qty };
  const approvalId = await grantApproval(register, { approvalType: 'price_change', ...subject });
  return { ...line, details: { priceChange: { ...PRICE_CHANGE, approvalId, approvedQty: qty } } };
}

function buildFields(lines: Line[], cartId: string = randomUUID()): Partial<SaleAttempt> {
  const subtotal = lines.reduce((sum, { unitPrice, qty }) => sum + unitPrice * qty, 0);
  return { cartId, lines, totals: buildUntaxedTotals(subtotal) };
}

export const priceChangeRules: RuleGroup = {
  name: 'price_changes',
  feature: 'price_changes',
  rules: [
    {
      name: 'stores a change to exactly the limit, without an approval',
      quote: LIMIT_QUOTE,
      async check({ register }) {
        const lines = [buildChangedLine(register, 0)];
        expect(await recordSale(register, buildFields(lines))).toMatchObject({ lines });
      },
    },
    {
      name: 'rejects a cent below the limit without an approval',
      quote: REJECTION_QUOTE,
      async check({ register }) {
        const fields = buildFields([buildChangedLine(register, -1)]);
        await expectRejection(register, fields, 403, 'approval_required');
      },
    },
    ...[2, 1].map<ConformanceRule>(qty => ({
      name: `an approval for 2 units sells ${qty}`,
      quote: 'A lower `qty` is valid.',
      async check({ register }) {
        const cartId = randomUUID();
        const lines = [{ ...(await buildApprovedLine(register, cartId)), qty }];
        expect(await recordSale(register, buildFields(lines, cartId))).toMatchObject({ lines });
      },
    })),
    ...UNCOVERED_LINES.map<ConformanceRule>(([description, changeLine]) => ({
      name: `an approval does not cover ${description}`,
      quote: REJECTION_QUOTE,
      async check({ register }) {
        const cartId = randomUUID();
        const lines = changeLine(await buildApprovedLine(register, cartId));
        await expectRejection(register, buildFields(lines, cartId), 403, 'approval_required');
      },
    })),
    {
      name: 'an approval does not cover another cart',
      quote: REJECTION_QUOTE,
      async check({ register }) {
        const fields = buildFields([await buildApprovedLine(register, randomUUID())]);
        await expectRejection(register, fields, 403, 'approval_required');
      },
    },
  ],
};
