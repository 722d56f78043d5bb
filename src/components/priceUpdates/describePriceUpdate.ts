import type { CartLine } from '../../domain/cart/cart';
import { formatRate, type Cents } from '../../domain/money/money';
import type { Product } from '../../domain/catalog/product';

/** Returns the old and new values: "$4.29 to $4.49, tax 0% to 5%". */
export function describePriceUpdate(
  line: CartLine,
  product: Product,
  formatAmount: (amount: Cents) => string,
): string {
  const changes: string[] = [];
  if (line.unitPrice !== product.price) {
    changes.push(`${formatAmount(line.unitPrice)} to ${formatAmount(product.price)}`);
  }
  if (line.taxRate !== product.taxRate) {
    changes.push(`tax ${formatRate(line.taxRate)} to ${formatRate(product.taxRate)}`);
  }
  return changes.join(', ');
}
