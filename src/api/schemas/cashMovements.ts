import { z } from 'zod';
import {
  CASH_MOVEMENT_TYPES,
  MAX_MOVEMENT_REASON_LENGTH,
  type CashMovement,
} from '../../domain/register/cashMovement';
import { amountSchema, createOpenEnumSchema, idSchema, timestampSchema } from './primitives';

const cashMovementFieldsSchema = z.object({
  registerSessionId: idSchema,
  type: z.enum(CASH_MOVEMENT_TYPES),
  amount: amountSchema.describe('0 for drawer_open, otherwise above 0.'),
  reason: z.string().min(1).max(MAX_MOVEMENT_REASON_LENGTH),
  cashierId: idSchema.describe('Who made the movement. Another cashier may resend it.'),
});

export const cashMovementRequestSchema = cashMovementFieldsSchema.extend({
  approvalId: idSchema.nullish().describe('Required for cash_out and drawer_open.'),
});

export type CashMovementRequest = z.infer<typeof cashMovementRequestSchema>;

export const cashMovementSchema = cashMovementFieldsSchema.extend({
  id: idSchema,
  type: createOpenEnumSchema(CASH_MOVEMENT_TYPES),
  reason: z.string(),
  cashierName: z.string(),
  managerName: z.string().nullish(),
  createdAt: timestampSchema,
}) satisfies z.ZodType<CashMovement>;

/** Newest first. */
export const cashMovementListSchema = z.object({ movements: z.array(cashMovementSchema) });

export type CashMovementList = z.infer<typeof cashMovementListSchema>;
