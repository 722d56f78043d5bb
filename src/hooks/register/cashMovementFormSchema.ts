import { z } from 'zod';
import { amountSchema } from '../../domain/money/money';
import {
  hasAmount,
  MAX_REASON_LENGTH,
  type CashMovementType,
} from '../../domain/register/cashMovement';
import { removeInvisibleCharacters } from '../../utils/removeInvisibleCharacters';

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
