import { sumAmounts, type Cents } from '../money/money';

export const MAX_QTY = 999;
export const MAX_LINE_COUNT = 2_000;
export const MAX_LABEL_LENGTH = 60;

/** A line as it is priced, sent and printed. Its amount is `unitPrice` × `qty`. */
export interface Line {
  productId: string;
  nameSnapshot: string;
  unitPrice: Cents;
  qty: number;
  taxRate: number;
  /** No discount, reward or fee is computed on the line. */
  isExemptFromRules?: boolean | null;
}

export type Price = Pick<Line, 'unitPrice' | 'taxRate'>;

export interface CartLine extends Line {
  /** Unique within its cart. */
  id: string;
  /** The catalog price that the cashier declined with Keep. */
  declinedPrice?: Price;
}

/** The fields that a cart has in every status. */
export interface Cart {
  id: string;
  lines: CartLine[];
  customerId?: string | null;
  customerName?: string | null;
  appliedRuleIds: string[];
  approvals: { ruleId: string; approvalId: string }[];
  redeemedRewardId?: string | null;
  label?: string | null;
  /** Incremented by each hold and each claim. */
  revision: number;
  createdAt: string;
  updatedAt: string;
}

export type CartRevision = Pick<Cart, 'id' | 'revision'>;

export interface HeldCart extends Cart {
  cashierName: string;
  total: Cents;
}

export function countItems(lines: readonly Line[]): number {
  return sumAmounts(lines.map(line => line.qty));
}

export function getLineTotal(line: Line): number {
  return line.unitPrice * line.qty;
}
