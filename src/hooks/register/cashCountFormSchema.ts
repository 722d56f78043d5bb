import { z } from 'zod';
import { formatMaxAmount, MAX_AMOUNT, type Cents } from '../../domain/money/money';
import { getCountedTotal, type CashCount } from '../../domain/register/cashCount';
import type { Locale } from '../../utils/locale';

export function createCashCountFormSchema(
  locale: Locale,
): z.ZodType<{ count: Cents }, { count: CashCount }> {
  return z.object({
    count: z
      .custom<CashCount>()
      .transform(getCountedTotal)
      .pipe(z.int().max(MAX_AMOUNT, `A count can total at most ${formatMaxAmount(locale)}.`)),
  });
}
