import type { Locale } from '../../utils/locale';
import type { Line } from '../cart/cart';
import { formatMoney } from '../money/money';
import type { ReceiptRow } from './receipt';
import { buildDetailRow } from './receiptRows';

/** Both unit prices and the reason, for a line with a price change. */
export function buildPriceChangeRows({ unitPrice, details }: Line, locale: Locale): ReceiptRow[] {
  if (!details?.priceChange) {
    return [];
  }
  const { listPrice, reason } = details.priceChange;
  return [
    buildDetailRow(
      `Was ${formatMoney(listPrice, locale)}, now ${formatMoney(unitPrice, locale)} (${reason})`,
    ),
  ];
}
