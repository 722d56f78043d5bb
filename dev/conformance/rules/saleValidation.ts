import { randomUUID } from 'node:crypto';
import { expect } from 'expect';
import type { Tender } from '../../../src/domain/payment/tender';
import { getPricingRule } from '../client/catalog';
import {
  closeSession,
  grantApproval,
  readSession,
  signInManager,
  type Register,
} from '../client/register';
import {
  buildRuleFields,
  buildUntaxedFields,
  expectRejection,
  recordSale,
  type SaleAttempt,
} from '../client/sales';
import { type ConformanceRule, type RuleGroup } from '../rule';

const RECORDS_QUOTE =
  "Take rules and rewards, including `managerOnly`, from the server's records, not from the snapshot.";
const APPROVAL_QUOTE = 'A manager-only rule has no approval for this cart';
const UNKNOWN_ID_QUOTE = 'The id is unknown, or a reward has no customer';

/** For the default total of 22.00. */
const INVALID_TENDERS: [string, Tender[]][] = [
  ['no tender', []],
  ['too little cash', [{ method: 'cash', amount: 2100, tendered: 2100 }]],
  ['a card above the total', [{ method: 'card', amount: 2201 }]],
  ['change counted as paid', [{ method: 'cash', amount: 5000, tendered: 5000 }]],
];

/** The fields of a sale with a manager-only discount, approved for a new cart. */
async function buildApprovedFields(register: Register): Promise<Partial<SaleAttempt>> {
  const rule = getPricingRule(register.catalog, { kind: 'discount', managerOnly: true });
  const [ruleId, cartId] = [rule.id, randomUUID()];
  const approvalId = await grantApproval(register, { approvalType: 'rule', ruleId, cartId });
  return { ...buildRuleFields(register, rule), cartId, approvals: [{ ruleId, approvalId }] };
}

export const saleValidationRules: RuleGroup = {
  name: 'Sales',
  rules: [
    {
      name: 'records the cashier who confirmed, not the one who is signed in',
      quote:
        "Record the request's `cashierId`, which can differ from the signed-in cashier after a retry.",
      async check({ register }) {
        const { cashier: manager } = await signInManager(register);
        const sale = await recordSale(register, { cashierId: manager.id });
        expect(sale.cashierName).toBe(manager.name);
      },
    },
    ...[
      ['cashierId', 'unknown_cashier'] as const,
      ['customerId', 'unknown_customer'] as const,
    ].map<ConformanceRule>(([field, code]) => ({
      name: `rejects an unknown ${field}`,
      quote: UNKNOWN_ID_QUOTE,
      check: ({ register }) => expectRejection(register, { [field]: randomUUID() }, 422, code),
    })),
    {
      name: 'rejects a sale in a closed register session',
      quote: "The register session is not this device's open one",
      async check({ register }) {
        await closeSession(register);
        await expectRejection(register, {}, 409, 'register_closed');
      },
    },
    {
      name: "rejects a sale in another device's register session",
      quote: "The register session is not this device's open one",
      async check({ register, otherRegister }) {
        const fields = { registerSessionId: otherRegister.sessionId };
        await expectRejection(register, fields, 409, 'register_closed');
      },
    },
    ...INVALID_TENDERS.map<ConformanceRule>(([description, tenders]) => ({
      name: `rejects ${description}, and records nothing`,
      quote: 'Tender `amount`s sum to the total. Cards count first and cannot exceed it.',
      async check({ register }) {
        await expectRejection(register, { tenders }, 422, 'invalid_tenders');
        expect(await readSession(register)).toMatchObject({ saleCount: 0 });
      },
    })),
    {
      name: 'returns a cash tender that pays nothing as change',
      quote:
        'Each cash tender, in order, pays the lesser of `tendered` and what remains, which can be 0; the rest is change.',
      async check({ register }) {
        const tenders: Tender[] = [
          { method: 'card', amount: 2200 },
          { method: 'cash', amount: 0, tendered: 500 },
        ];
        expect(await recordSale(register, { tenders })).toMatchObject({ changeDue: 500 });
      },
    },
    {
      name: 'accepts a total of 0 without a tender',
      quote: 'A total of 0 needs no tender.',
      async check({ register }) {
        const sale = await recordSale(register, buildUntaxedFields(register, 0));
        expect(sale).toMatchObject({ total: 0, tenders: [] });
      },
    },
    {
      name: 'rejects an unknown pricing rule',
      quote: RECORDS_QUOTE,
      async check({ register }) {
        const rule = {
          ...getPricingRule(register.catalog, { kind: 'discount' }),
          id: randomUUID(),
        };
        await expectRejection(register, buildRuleFields(register, rule), 409, 'rule_unavailable');
      },
    },
    {
      name: 'rejects an inactive pricing rule',
      quote: 'It was withdrawn',
      async check({ register }) {
        const rule = getPricingRule(register.catalog, { kind: 'discount', active: false });
        const fields = buildRuleFields(register, { ...rule, active: true });
        await expectRejection(register, fields, 409, 'rule_unavailable');
      },
    },
    {
      name: "rejects a rule's snapshot with another value",
      quote: RECORDS_QUOTE,
      async check({ register }) {
        const rule = getPricingRule(register.catalog, { kind: 'discount' });
        const fields = buildRuleFields(register, { ...rule, value: Math.floor(rule.value / 2) });
        await expectRejection(register, fields, 422, 'totals_mismatch');
      },
    },
    {
      name: 'rejects a manager-only rule whose snapshot hides the flag',
      quote: RECORDS_QUOTE,
      async check({ register }) {
        const rule = getPricingRule(register.catalog, { kind: 'discount', managerOnly: true });
        const fields = buildRuleFields(register, { ...rule, managerOnly: false });
        await expectRejection(register, fields, 403, 'approval_required');
      },
    },
    {
      name: "rejects another cart's approval",
      quote: APPROVAL_QUOTE,
      async check({ register }) {
        const fields = { ...(await buildApprovedFields(register)), cartId: randomUUID() };
        await expectRejection(register, fields, 403, 'approval_required');
      },
    },
    {
      name: 'accepts an approval on another device',
      quote: 'It is not tied to a device, so it survives a recall on another register.',
      async check({ register, otherRegister }) {
        const fields = await buildApprovedFields(register);
        expect(await recordSale(otherRegister, fields)).toMatchObject({ ...fields.totals });
      },
    },
  ],
};
