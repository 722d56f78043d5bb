import { z } from 'zod';
import { MAX_AMOUNT } from '../../domain/money/money';
import {
  hasAmount,
  MAX_MOVEMENT_REASON_LENGTH,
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
    amount: z
      .int()
      .min(hasAmount(type) ? 1 : 0, 'Enter an amount.')
      .max(MAX_AMOUNT),
    reason: z
      .string()
      .overwrite(removeInvisibleCharacters)
      .trim()
      .min(1, 'Choose or type a reason.')
      .max(MAX_MOVEMENT_REASON_LENGTH, `Use at most ${MAX_MOVEMENT_REASON_LENGTH} characters.`),
  });
}
