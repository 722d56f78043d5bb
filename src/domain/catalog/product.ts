import type { WeightUnit } from '../cart/lineDetails';
import type { Cents } from '../money/money';

export const MAX_PRODUCT_COUNT = 200_000;

export interface Product {
  id: string;
  sku: string;
  barcode: string[];
  name: string;
  price: Cents;
  taxRate: number;
  stockQty: number;
  trackStock: boolean;
  active: boolean;
  updatedAt: string;
  category?: string | null;
  /** Sold by weight: `price` is per unit. */
  unit?: WeightUnit | null;
  /** A produce or scale code, compared without leading zeros. */
  plu?: string | null;
  /** A department whose price the cashier types. */
  isOpenPrice?: boolean | null;
  minimumAge?: number | null;
  depositProductId?: string | null;
  isExemptFromRules?: boolean | null;
  revision: number;
  /** Set, with `active: false`, on the last readable version of a product whose update is unreadable. */
  isUnreadable?: boolean;
}

/** What the barcode and search indexes can read, so that a change to any of it updates them. */
export const INDEXED_FIELDS = [
  'id',
  'name',
  'sku',
  'barcode',
  'plu',
  'category',
  'active',
] as const;
export type IndexedProduct = Pick<Product, (typeof INDEXED_FIELDS)[number]>;

/** Whether a line of `product` needs a weight or a typed price, so that `price` is not its price. */
export function needsEntry(product: Product): boolean {
  return Boolean(product.unit || product.isOpenPrice);
}

/** Returns those of `products` that are for sale, or else the first, which explains the refusal. */
export function preferActiveProducts(products: Product[]): Product[] {
  const activeProducts = products.filter(product => product.active);
  return activeProducts.length > 0 ? activeProducts : products.slice(0, 1);
}
