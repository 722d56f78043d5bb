import type { Line } from '../cart/cart';
import type { Cents } from '../money/money';
import type { TaxByRate } from '../pricing/totals';

export const MAX_REFUND_REASON_LENGTH = 120;

/** A line with what was paid for it, or in a refund, with the refunded quantity and amounts. */
export interface PaidLine extends Line {
  id: string;
  /** The amount after every discount and the reward. */
  net: Cents;
  tax: Cents;
}

/** A fee of a sale, by the id of its rule. It is refunded whole or not at all. */
export interface PaidFee {
  id: string;
  name: string;
  amount: Cents;
  tax: Cents;
  taxRate: number;
}

export interface RefundSelection {
  lines: { lineId: string; qty: number }[];
  feeIds: string[];
}

/** `card` + `cash` differs from `total` only by cash rounding. */
export interface RefundAmounts {
  total: Cents;
  taxTotal: Cents;
  card: Cents;
  cash: Cents;
}

export interface RefundContent extends RefundAmounts {
  lines: PaidLine[];
  fees: PaidFee[];
  taxes: TaxByRate[];
  pricesIncludeTax?: boolean | null;
}

/** A row of the list of refunds. A return without a receipt has no sale. */
export interface RefundSummary extends RefundAmounts {
  id: string;
  number: string;
  saleId?: string | null;
  saleNumber?: string | null;
  cashierName: string;
  customerName?: string | null;
  reason: string;
  createdAt: string;
}

export interface Refund extends RefundSummary, RefundContent {
  attemptId: string;
  /** The register session that paid the refund. */
  registerSessionId: string;
  managerName: string;
  customerId?: string | null;
  isRestocked: boolean;
  /** The terminal references of the sale's card tenders. */
  cardReferences?: string[] | null;
  pointsRevoked?: number | null;
  pointsReturned?: number | null;
}
