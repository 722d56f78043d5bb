import type { Line } from '../cart/cart';
import type { Cents } from '../money/money';
import type { RecordedTender } from '../payment/tender';
import type { Adjustment, PricingMode, TaxByRate, Totals } from '../pricing/totals';
import type { PaidFee, Refund } from '../refund/refund';
import type { RefundStatus } from '../refund/refundBasis';

/** A server with the refunds feature states `net` and `tax`. */
export type SaleLine = Line & { net?: Cents | null; tax?: Cents | null };

export interface Sale extends Totals, PricingMode {
  id: string;
  number: string;
  attemptId: string;
  cartId: string;
  registerSessionId: string;
  cashierName: string;
  customerName?: string | null;
  lines: SaleLine[];
  fees?: PaidFee[] | null;
  /** Oldest first. Only a sale that was read by its id has them. */
  refunds?: Refund[] | null;
  note?: string | null;
  checkedAge?: number | null;
  adjustments: Adjustment[];
  taxes: TaxByRate[];
  tenders: RecordedTender[];
  changeDue: Cents;
  /** What the tenders paid less `total`. */
  cashRounding?: Cents | null;
  pointsEarned: number;
  pointsSpent?: number | null;
  /** The customer's points after this sale, if the server states them. */
  pointsBalance?: number | null;
  createdAt: string;
}

/** A row of Recent sales. */
export interface SaleSummary extends Pick<
  Sale,
  'id' | 'number' | 'cashierName' | 'customerName' | 'total' | 'createdAt'
> {
  deviceId: string;
  deviceName: string;
  refundStatus?: RefundStatus | null;
  tenderMethods: RecordedTender['method'][];
}
