import type { Line } from '../../domain/cart/cart';
import { formatWeight } from '../../domain/cart/weight';
import type { MoneyFormatter } from '../../hooks/app/useMoney';

/** The caption of a cart row: "$1.89 each", "$0.69/lb" or "Scale label". A changed price replaces the last two. */
export function describeLinePrice({ unitPrice, details }: Line, money: MoneyFormatter): string {
  const weight = details?.weight;
  if (details?.priceChange && (weight || details.labelCode)) {
    return money.format(unitPrice);
  }
  if (weight) {
    const rate = `${money.format(weight.pricePerUnit)}/${weight.unit}`;
    return details.labelCode ? `Scale label · ${formatWeight(weight)} at ${rate}` : rate;
  }
  return details?.labelCode ? 'Scale label' : `${money.format(unitPrice)} each`;
}
