import { randomUUID } from 'node:crypto';
import {
  cancelAttemptResponseSchema,
  saleSchema,
  saleWithRefundsSchema,
  type CancelAttemptResponse,
  type SaleRequest,
} from '../../../src/api/schemas/sales';
import type { Line } from '../../../src/domain/cart/cart';
import type { Tender } from '../../../src/domain/payment/tender';
import type { PricingRule } from '../../../src/domain/pricing/pricingRule';
import type { Totals } from '../../../src/domain/pricing/totals';
import type { Sale } from '../../../src/domain/sale/sale';
import { getPlainProduct, listsFeature } from './catalog';
import type { ApiResponse } from './httpClient';
import type { Register } from './register';
import { expectError, readBody } from './responses';

/** 1,000.00, of which a percentage with up to three decimals is a whole number of cents. */
export const ROUND_PRICE = 100_000;

const DEFAULT_TOTALS = {
  subtotal: 2000,
  discountTotal: 0,
  feeTotal: 0,
  taxTotal: 200,
  total: 2200,
};

export type SaleAttempt = SaleRequest & { cartId: string };

/** Defaults to 2 × 10.00 at 10% tax. A server honors a line's price, so any product will do. */
export function buildLine({ catalog }: Register, fields: Partial<Line> = {}): Line {
  const product = getPlainProduct(catalog);
  const hasLineIds = listsFeature(catalog, 'sale_details') || listsFeature(catalog, 'refunds');
  return {
    id: hasLineIds ? randomUUID() : undefined,
    productId: product.id,
    nameSnapshot: product.name,
    unitPrice: 1000,
    qty: 2,
    taxRate: 0.1,
    ...fields,
  };
}

/** A card and exact cash, without a tender of 0. */
export function buildTenders(cardAmount: number, cashAmount: number): Tender[] {
  const tenders: Tender[] = [
    { method: 'card', amount: cardAmount },
    { method: 'cash', amount: cashAmount, tendered: cashAmount },
  ];
  return tenders.filter(({ amount }) => amount > 0);
}

/** Defaults to one default line, which totals 22.00, paid in exact cash. */
export function buildSale(register: Register, fields: Partial<SaleAttempt> = {}): SaleAttempt {
  const { total } = fields.totals ?? DEFAULT_TOTALS;
  return {
    cartId: randomUUID(),
    attemptId: randomUUID(),
    cashierId: register.cashier.id,
    registerSessionId: register.sessionId,
    lines: [buildLine(register)],
    rules: [],
    approvals: [],
    totals: DEFAULT_TOTALS,
    tenders: buildTenders(0, total),
    ...fields,
  };
}

export function buildUntaxedTotals(subtotal: number, discountTotal = 0, feeTotal = 0): Totals {
  const total = subtotal - discountTotal + feeTotal;
  return { subtotal, discountTotal, feeTotal, taxTotal: 0, total };
}

/** The fields of a sale of one untaxed unit at `unitPrice`. */
export function buildUntaxedFields(
  register: Register,
  unitPrice: number,
  discountTotal = 0,
  feeTotal = 0,
): Pick<SaleAttempt, 'lines' | 'totals'> {
  return {
    lines: [buildLine(register, { unitPrice, qty: 1, taxRate: 0 })],
    totals: buildUntaxedTotals(unitPrice, discountTotal, feeTotal),
  };
}

/** The fields of a sale of one unit at `ROUND_PRICE` with the discount or untaxed fee `rule`. */
export function buildRuleFields(register: Register, rule: PricingRule): Partial<SaleAttempt> {
  const amount = rule.mode === 'fixed' ? rule.value : Math.round(rule.value * (ROUND_PRICE / 100));
  const fields =
    rule.kind === 'discount'
      ? buildUntaxedFields(register, ROUND_PRICE, Math.min(amount, ROUND_PRICE))
      : buildUntaxedFields(register, ROUND_PRICE, 0, amount);
  return { ...fields, rules: [rule] };
}

export function sendSale(register: Register, attempt: SaleAttempt): Promise<ApiResponse> {
  const { cartId, ...request } = attempt;
  return register.addHeaders({ 'idempotency-key': cartId }).sendRequest('POST', '/sales', request);
}

/** Sends a sale with `fields`, which must be recorded. */
export async function recordSale(register: Register, fields?: Partial<SaleAttempt>): Promise<Sale> {
  return readBody(await sendSale(register, buildSale(register, fields)), saleSchema);
}

/** Sends a sale with `fields`, which must get a rejection that echoes its `attemptId`. */
export async function expectRejection(
  register: Register,
  fields: Partial<SaleAttempt>,
  status: number,
  code: string,
): Promise<void> {
  const attempt = buildSale(register, fields);
  expectError(await sendSale(register, attempt), status, code, { attemptId: attempt.attemptId });
}

export async function cancelSale(
  register: Register,
  attemptId: string,
): Promise<CancelAttemptResponse> {
  const response = await register.sendRequest('POST', `/sale-attempts/${attemptId}/cancel`);
  return readBody(response, cancelAttemptResponseSchema);
}

export async function readSale(register: Register, id: string): Promise<Sale> {
  const response = await register.sendRequest('GET', `/sales/${encodeURIComponent(id)}`);
  return readBody(response, saleWithRefundsSchema);
}
