import type { Line } from '../../domain/cart/cart';
import { formatPricePerUnit, formatWeight } from '../../domain/cart/weight';
import { formatMoney } from '../../domain/money/money';
import type { Locale } from '../../utils/locale';

/** The caption of a cart row: "$1.89 each", "$0.69/lb" or "Scale label". A changed price replaces the last two. */
export function describeLinePrice({ unitPrice, details }: Line, locale: Locale): string {
  const weight = details?.weight;
  if (details?.priceChange && (weight || details.labelCode)) {
    return formatMoney(unitPrice, locale);
  }
  if (weight) {
    const rate = formatPricePerUnit(weight, locale);
    return details.labelCode ? `${formatWeight(weight, locale)} at ${rate}` : rate;
  }
  return details?.labelCode ? 'Scale label' : `${formatMoney(unitPrice, locale)} each`;
}
