import type { CartLine } from './cart';
import type { Product } from './product';

const MAX_LOW_STOCK_QTY = 5;

/** Returns the units left of a product that is running out, or else null. */
export function getLowStockQty({ trackStock, stockQty }: Product): number | null {
  return trackStock && stockQty <= MAX_LOW_STOCK_QTY ? Math.max(stockQty, 0) : null;
}

/** Returns what the cashier should know about `line`. `product` is undefined if it is not cached. */
export function getLineWarning(line: CartLine, product: Product | undefined): string | null {
  if (product?.active === false) {
    return 'No longer for sale';
  }
  if (!product?.trackStock || line.qty <= product.stockQty) {
    return null;
  }
  return product.stockQty > 0 ? `Only ${product.stockQty} in stock` : 'Out of stock';
}
