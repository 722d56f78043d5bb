import type { RefundRequest } from '../../api/schemas/refunds';
import type { Delivery } from '../receipt/delivery';
import type { Refund, RefundContent } from './refund';

interface LocalRefundFields {
  /** The discounts and fees that "Ring these items again" applies. */
  ruleIds: string[];
}

/** Stored before it is sent, and kept until the server states the outcome of its attempt. */
export interface SubmittingRefund extends LocalRefundFields {
  status: 'submitting';
  request: RefundRequest;
  content: RefundContent;
  saleNumber: string | null;
}

/** Kept until the cashier has paid it out and pressed Done. */
export interface RecordedRefund extends LocalRefundFields {
  status: 'recorded';
  refund: Refund;
  /** Each is stored as `unconfirmed` before it is sent, so that no restart can repeat it. */
  slip: Delivery;
  drawerPulse: Delivery;
}

export type LocalRefund = SubmittingRefund | RecordedRefund;

/** The sale of `localRefund`. A return without a receipt has none. */
export function getRefundedSaleId(localRefund: LocalRefund): string | undefined {
  if (localRefund.status === 'recorded') {
    return localRefund.refund.saleId ?? undefined;
  }
  const { source } = localRefund.request;
  return source.type === 'sale' ? source.saleId : undefined;
}
