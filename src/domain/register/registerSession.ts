import type { Cents } from '../money/money';

export interface RegisterSession {
  id: string;
  cashierId: string;
  cashierName: string;
  deviceId: string;
  openedAt: string;
  openingFloat: Cents;
  status: 'open' | 'closed';
  closedAt?: string | null;
  closedByName?: string | null;
  countedCash?: Cents | null;
  expectedCash?: Cents | null;
  /** Set when the closing count differed by more than the store's `cashDifferenceLimit`. */
  differenceNote?: string | null;
  differenceManagerName?: string | null;
}

export interface RegisterSummary extends RegisterSession {
  saleCount: number;
  cashReceived: Cents;
  changeGiven: Cents;
  cardTotal: Cents;
  /** The sum of the sales' `cashRounding`. */
  cashRounding?: Cents | null;
  cashInTotal?: Cents | null;
  cashOutTotal?: Cents | null;
  refundCount?: number | null;
  /** The refunds that this session paid, with their tax and before cash rounding. */
  refundTotal?: Cents | null;
  cashRefunded?: Cents | null;
  cardRefunded?: Cents | null;
  expectedCash: Cents;
}
