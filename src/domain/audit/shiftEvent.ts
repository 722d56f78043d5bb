import { AUDIT_EVENT_TYPES, type AuditEvent } from './auditEvent';

/** The server derives the first three from its own records. */
export const SHIFT_EVENT_TYPES = ['sale', 'refund', 'price_change', ...AUDIT_EVENT_TYPES] as const;

export type ShiftEventType = (typeof SHIFT_EVENT_TYPES)[number] | 'other';

/** One of the events behind a cashier's figure in the shift report. */
export interface ShiftEvent extends Pick<
  AuditEvent,
  'id' | 'amount' | 'description' | 'qty' | 'createdAt'
> {
  type: ShiftEventType;
  wasLocked?: boolean | null;
}

export const SHIFT_EVENT_LABELS: Record<ShiftEventType, string> = {
  sale: 'Sale',
  refund: 'Refund',
  price_change: 'Price changed',
  line_removed: 'Item removed',
  qty_reduced: 'Quantity reduced',
  amount_reduced: 'Weight or price lowered',
  cart_cleared: 'Cart cleared',
  tender_removed: 'Payment removed',
  hold_deleted: 'Held order deleted',
  scan_skipped: 'Scan skipped',
  receipt_reprinted: 'Receipt reprinted',
  approval_failed: 'Wrong manager PIN',
  float_counted: 'Float counted',
  cash_counted: 'Cash counted',
  count_drawer_opened: 'Drawer opened to count',
  other: 'Other',
};
