import type { CartRevision } from '../cart/cart';
import type { Cents } from '../money/money';

export const AUDIT_EVENT_TYPES = [
  'line_removed',
  'qty_reduced',
  'amount_reduced',
  'cart_cleared',
  'tender_removed',
  'hold_deleted',
  'scan_skipped',
  'receipt_reprinted',
  'approval_failed',
  'float_counted',
  'cash_counted',
  'count_drawer_opened',
] as const;

export type AuditEventType = (typeof AUDIT_EVENT_TYPES)[number];

export const MAX_AUDIT_BATCH_SIZE = 100;
export const MAX_AUDIT_DESCRIPTION_LENGTH = 200;

/** What a cashier did. */
export interface AuditDetails {
  type: AuditEventType;
  /** 0 when the action has no amount. */
  amount: Cents;
  /** What the action applied to: a product's name, a barcode, a sale's number. */
  description: string;
  /** The number of units, of a removed or reduced line. */
  qty?: number | null;
}

export interface AuditEvent extends AuditDetails {
  id: string;
  registerSessionId: string;
  cashierId: string;
  cashierName: string;
  /** The register was locked, so `cashierId` is only the cashier who used it last. */
  wasLocked: boolean;
  /** By the device's clock. */
  createdAt: string;
}

/** A deletion that is repeated after a restart has the same id, and so is one event. */
export function getDeletionEventId({ id, revision }: CartRevision): string {
  return `${id}-${revision}`;
}
