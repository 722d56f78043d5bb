import type { z } from 'zod';
import { settleTenders } from '../domain/payment/tender';
import { calculateTotals } from '../domain/pricing/pricing';
import type { Sale } from '../domain/sale/sale';
import { withReadingRule } from './schemas/readingRules';
import { saleSchema, type SaleRequest } from './schemas/sales';

export interface SaleAttempt {
  cartId: string;
  request: SaleRequest;
}

/** The sale as far as its request determines it. Only the server knows the number and the points. */
function describeRequestedSale({ cartId, request }: SaleAttempt): Partial<Sale> {
  const { registerSessionId, lines, tenders, totals } = request;
  const { adjustments, taxes } = calculateTotals(request);
  const { pricesIncludeTax, cashRoundingIncrement, cashRounding } = request;
  const { changeDue } = settleTenders(totals.total, tenders, cashRoundingIncrement);
  const header = { id: cartId, number: 'unknown', createdAt: new Date().toISOString() };
  return {
    ...header,
    ...totals,
    cartId,
    registerSessionId,
    lines,
    adjustments,
    taxes,
    tenders,
    changeDue,
    pricesIncludeTax,
    cashRoundingIncrement,
    cashRounding,
  };
}

/** A response that echoes the attemptId is a sale. The request replaces its unreadable fields. */
export function createReceivedSaleSchema(attempt: SaleAttempt): z.ZodType<Sale> {
  return withReadingRule(
    saleSchema.refine(sale => sale.attemptId === attempt.request.attemptId),
    { getFallbacks: () => describeRequestedSale(attempt) },
  );
}
