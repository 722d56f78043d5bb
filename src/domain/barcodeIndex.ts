import { MultiMap } from '../utils/MultiMap';
import { extractGtins, getGtinForms, MAX_SCAN_LENGTH, normalizeScan } from './barcode';
import type { Product } from './product';

/**
 * Finds products, active or not, by a scanned code. Codes are indexed as the catalog lists them
 * and the scan is converted to its other forms, which keeps indexing at launch cheap.
 */
export class BarcodeIndex {
  private readonly idsByBarcode = new MultiMap<string>();
  private readonly idsBySku = new MultiMap<string>();

  add(product: Product): void {
    this.idsByBarcode.addToAll(product.barcode, product.id);
    this.idsBySku.addToAll([product.sku], product.id);
  }

  /** `product` must have the codes with which it was added. */
  remove(product: Product): void {
    for (const barcode of product.barcode) {
      this.idsByBarcode.delete(barcode, product.id);
    }
    this.idsBySku.delete(product.sku, product.id);
  }

  /** Tries the exact barcode, then the same GTIN in another form, then the exact SKU. */
  findProductIds(scan: string): string[] {
    const code = scan.length > MAX_SCAN_LENGTH ? '' : normalizeScan(scan);
    if (code === '') {
      return [];
    }
    const exactIds = this.idsByBarcode.get(code);
    const ids = exactIds.length > 0 ? exactIds : (this.findByGtin(code) ?? this.idsBySku.get(code));
    return [...new Set(ids)].sort();
  }

  private findByGtin(code: string): string[] | undefined {
    return extractGtins(code)
      .map(gtin => getGtinForms(gtin).flatMap(form => this.idsByBarcode.get(form)))
      .find(ids => ids.length > 0);
  }
}
