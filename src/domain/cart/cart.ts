import { sumAmounts, type Cents } from '../money/money';
import type { LineDetails } from './lineDetails';

export const MAX_QTY = 999;
export const MAX_LINE_COUNT = 2_000;
export const MAX_HOLD_LABEL_LENGTH = 60;
export const MAX_NOTE_LENGTH = 200;

/** A line as it is priced, sent and printed. Its amount is `unitPrice` × `qty`. */
export interface Line {
  /** Absent in a sale from a server that does not store it. */
  id?: string | null;
  productId: string;
  nameSnapshot: string;
  unitPrice: Cents;
  qty: number;
  taxRate: number;
  /** No discount, reward or fee is computed on the line. */
  isExemptFromRules?: boolean | null;
  minimumAge?: number | null;
  details?: LineDetails | null;
}

export type Price = Pick<Line, 'unitPrice' | 'taxRate'>;

export interface CartLine extends Line {
  /** Unique within its cart. */
  id: string;
  /** The catalog price that the cashier declined with Keep. */
  declinedPrice?: Price;
}

interface RuleApproval {
  ruleId: string;
  approvalId: string;
  /** The subtotal that the manager saw. Absent after a recall from a server that drops it. */
  approvedSubtotal?: Cents | null;
}

/** The fields that a cart has in every status. */
export interface Cart {
  id: string;
  lines: CartLine[];
  customerId?: string | null;
  customerName?: string | null;
  appliedRuleIds: string[];
  approvals: RuleApproval[];
  redeemedRewardId?: string | null;
  label?: string | null;
  note?: string | null;
  /** The highest minimum age for which the cashier checked an ID. */
  checkedAge?: number | null;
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

export function isDepositLine(line: Line): boolean {
  return Boolean(line.details?.depositForLineId);
}

/** A deposit is not an item. */
export function countItems(lines: readonly Line[]): number {
  return sumAmounts(lines.map(line => (isDepositLine(line) ? 0 : line.qty)));
}

export function getLineTotal(line: Line): number {
  return line.unitPrice * line.qty;
}

/** Returns the first line whose product an earlier line has. */
export function findRepeatedLine(lines: readonly Line[]): Line | undefined {
  const productIds = new Set<string>();
  for (const line of lines) {
    if (productIds.has(line.productId)) {
      return line;
    }
    productIds.add(line.productId);
  }
  return undefined;
}

/** Whether `line` is one weighed or labeled package, whose `qty` stays 1. */
export function isPackageLine({ details }: Line): boolean {
  return Boolean(details?.weight || details?.labelCode);
}
