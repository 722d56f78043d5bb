import { z } from 'zod';
import { formatMoney, MAX_AMOUNT } from '../../domain/money/money';
import { getCountedTotal, type CashCount } from '../../domain/register/cashCount';

export const cashCountFormSchema = z.object({
  count: z
    .custom<CashCount>()
    .transform(getCountedTotal)
    .pipe(z.int().max(MAX_AMOUNT, `A count can total at most ${formatMoney(MAX_AMOUNT, '')}.`)),
});
