import type { Cents } from '../../domain/money/money';
import type { Product } from '../../domain/catalog/product';

/** Formats "$1.59", "$0.69/lb" for a weighed product, or "Enter price" for a department. */
export function formatProductPrice(
  { price, unit, isOpenPrice }: Product,
  formatAmount: (amount: Cents) => string,
): string {
  if (unit) {
    return `${formatAmount(price)}/${unit}`;
  }
  return isOpenPrice ? 'Enter price' : formatAmount(price);
}
