import type { CartLine } from '../../domain/cart/cart';
import type { Product } from '../../domain/catalog/product';

/** Returns what the cashier should know about `line`. `product` is undefined if it is not cached. */
export function getLineWarning(line: CartLine, product: Product | undefined): string | null {
  if (product?.active === false) {
    return 'No longer for sale';
  }
  if (!product?.trackStock || product.unit || line.qty <= product.stockQty) {
    return null;
  }
  return product.stockQty > 0 ? `Only ${product.stockQty} in stock` : 'Out of stock';
}
