import { z } from 'zod';
import { cashMovementSchema } from '../../domain/register/cashMovement';
import { amountSchema } from '../../domain/money/money';
import { idSchema } from '../../domain/primitives';

export const openRegisterRequestSchema = z.object({ openingFloat: amountSchema });

export const closeRegisterRequestSchema = z.object({ countedCash: amountSchema });

export const shiftReportQuerySchema = z.object({
  approvalId: idSchema
    .optional()
    .describe('Required while the register session is open, unless a manager is signed in.'),
});

/** Newest first. */
export const cashMovementListSchema = z.object({ movements: z.array(cashMovementSchema) });

export type CashMovementList = z.infer<typeof cashMovementListSchema>;
