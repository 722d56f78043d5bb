import type { Product } from './product';

const MAX_LOW_STOCK_QTY = 5;

/** Returns the units left of a product that is running out, or else null. */
export function getLowStockQty({ trackStock, stockQty, unit }: Product): number | null {
  return trackStock && !unit && stockQty <= MAX_LOW_STOCK_QTY ? Math.max(stockQty, 0) : null;
}
