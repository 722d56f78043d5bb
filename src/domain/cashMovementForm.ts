import { z } from 'zod';
import { removeInvisibleCharacters } from '../utils/removeInvisibleCharacters';
import { MAX_REASON_LENGTH, type CashMovementType } from './cashMovement';
import { amountSchema } from './money';

export const QUICK_REASONS: Record<CashMovementType, readonly string[]> = {
  cash_in: ['Change', 'From safe', 'Correction'],
  cash_out: ['Safe drop', 'Supplier', 'Expense'],
  drawer_open: ['Swap bills', 'Check cash', 'Correction'],
};

export function hasAmount(type: CashMovementType): boolean {
  return type !== 'drawer_open';
}

export interface CashMovementFields {
  amount: number;
  reason: string;
}

export function createCashMovementFormSchema(
  type: CashMovementType,
): z.ZodType<CashMovementFields, CashMovementFields> {
  return z.object({
    amount: hasAmount(type) ? amountSchema.min(1, 'Enter an amount.') : amountSchema,
    reason: z
      .string()
      .overwrite(removeInvisibleCharacters)
      .trim()
      .min(1, 'Choose or type a reason.')
      .max(MAX_REASON_LENGTH, `Use at most ${MAX_REASON_LENGTH} characters.`),
  });
}
