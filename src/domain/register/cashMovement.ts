import { z } from 'zod';
import { amountSchema } from '../money/money';
import { idSchema, timestampSchema } from '../primitives';

export const MAX_REASON_LENGTH = 120;

const cashMovementFieldsSchema = z.object({
  registerSessionId: idSchema,
  type: z.enum(['cash_in', 'cash_out', 'drawer_open']),
  amount: amountSchema.describe('0 for drawer_open, otherwise above 0.'),
  reason: z.string().min(1).max(MAX_REASON_LENGTH),
  cashierId: idSchema.describe('Who made the movement. Another cashier may resend it.'),
});

export const cashMovementRequestSchema = cashMovementFieldsSchema.extend({
  approvalId: idSchema.nullish().describe('Required for cash_out and drawer_open.'),
});

export type CashMovementRequest = z.infer<typeof cashMovementRequestSchema>;

export const cashMovementSchema = cashMovementFieldsSchema.extend({
  id: idSchema,
  cashierName: z.string(),
  managerName: z.string().nullish(),
  createdAt: timestampSchema,
});

export type CashMovement = z.infer<typeof cashMovementSchema>;
export type CashMovementType = CashMovement['type'];

export const CASH_MOVEMENT_LABELS: Record<CashMovementType, string> = {
  cash_in: 'Cash in',
  cash_out: 'Cash out',
  drawer_open: 'Open drawer',
};

export function requiresManager(type: CashMovementType): boolean {
  return type !== 'cash_in';
}

/** Returns the effect of `movement` on the cash in the drawer. */
export function getCashDelta(movement: Pick<CashMovement, 'type' | 'amount'>): number {
  return movement.type === 'cash_out' ? -movement.amount : movement.amount;
}

export function hasAmount(type: CashMovementType): boolean {
  return type !== 'drawer_open';
}
