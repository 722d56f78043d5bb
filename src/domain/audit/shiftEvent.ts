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
