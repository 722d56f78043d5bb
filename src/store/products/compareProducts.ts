import type { Product } from '../../domain/catalog/product';

/** Compares the fields that the barcode and search indexes read. */
export function areIndexedFieldsEqual(a: Product, b: Product): boolean {
  return (
    a.name === b.name &&
    a.sku === b.sku &&
    a.category === b.category &&
    a.active === b.active &&
    a.barcode.length === b.barcode.length &&
    a.barcode.every((barcode, index) => barcode === b.barcode[index])
  );
}

export function areProductsEqual(a: Product, b: Product): boolean {
  return (
    a.revision === b.revision &&
    a.price === b.price &&
    a.taxRate === b.taxRate &&
    a.stockQty === b.stockQty &&
    a.trackStock === b.trackStock &&
    a.updatedAt === b.updatedAt &&
    areIndexedFieldsEqual(a, b)
  );
}
