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
  revision: number;
  /** Set, with `active: false`, on the last readable version of a product whose update is unreadable. */
  isUnreadable?: boolean;
}

/** What the barcode and search indexes can read, so that a change to any of it updates them. */
export const INDEXED_FIELDS = ['id', 'name', 'sku', 'barcode', 'category', 'active'] as const;
export type IndexedProduct = Pick<Product, (typeof INDEXED_FIELDS)[number]>;
