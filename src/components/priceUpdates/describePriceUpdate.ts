import type { CartLine } from '../../domain/cart/cart';
import type { Product } from '../../domain/catalog/product';
import { formatMoney, formatRate } from '../../domain/money/money';
import type { Locale } from '../../utils/locale';

/** Returns the old and new values: "$4.29 to $4.49, tax 0% to 5%". */
export function describePriceUpdate(line: CartLine, product: Product, locale: Locale): string {
  const changes: string[] = [];
  if (line.unitPrice !== product.price) {
    changes.push(`${formatMoney(line.unitPrice, locale)} to ${formatMoney(product.price, locale)}`);
  }
  if (line.taxRate !== product.taxRate) {
    const label = changes.length === 0 ? 'Tax' : 'tax';
    changes.push(
      `${label} ${formatRate(line.taxRate, locale)} to ${formatRate(product.taxRate, locale)}`,
    );
  }
  return changes.join(', ');
}
