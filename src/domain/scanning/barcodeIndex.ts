import { MultiMap } from '../../utils/MultiMap';
import type { IndexedProduct } from '../catalog/product';
import { extractGtins, getGtinForms, MAX_SCAN_LENGTH, normalizeScan } from './barcode';

/**
 * Finds products, active or not, by a scanned code. Codes are indexed as the catalog lists them
 * and the scan is converted to its other forms, which keeps indexing at launch cheap.
 */
export class BarcodeIndex {
  private readonly idsByBarcode = new MultiMap();
  private readonly idsBySku = new MultiMap();
  /** Lists of products whose SKUs are not in `idsBySku` yet. */
  private readonly deferredLists: (readonly IndexedProduct[])[] = [];

  add(product: IndexedProduct): void {
    this.addBarcodes(product);
    this.idsBySku.add(product.sku, product.id);
  }

  /** Shortens a launch: the SKUs wait for `indexDeferredList`, or for the first call that needs them. */
  addWithDeferredSkus(products: readonly IndexedProduct[]): void {
    products.forEach(product => this.addBarcodes(product));
    this.deferredLists.push(products);
  }

  /** Indexes the SKUs of one call to `addWithDeferredSkus`, if any is left. */
  indexDeferredList(): void {
    this.deferredLists.pop()?.forEach(({ id, sku }) => this.idsBySku.add(sku, id));
  }

  /** The product must have the codes with which it was added. */
  remove({ id, sku, barcode }: IndexedProduct): void {
    barcode.forEach(code => this.idsByBarcode.delete(code, id));
    this.getCompleteSkuMap().delete(sku, id);
  }

  /** Tries the exact barcode, then the same GTIN in another form, then the exact SKU. */
  findProductIds(scan: string): string[] {
    const code = scan.length > MAX_SCAN_LENGTH ? '' : normalizeScan(scan);
    if (code === '') {
      return [];
    }
    const exactIds = this.idsByBarcode.get(code);
    const ids =
      exactIds.length > 0
        ? exactIds
        : (this.findByGtin(code) ?? this.getCompleteSkuMap().get(code));
    return [...new Set(ids)].sort();
  }

  private addBarcodes({ id, barcode }: IndexedProduct): void {
    barcode.forEach(code => this.idsByBarcode.add(code, id));
  }

  private getCompleteSkuMap(): MultiMap {
    while (this.deferredLists.length > 0) {
      this.indexDeferredList();
    }
    return this.idsBySku;
  }

  private findByGtin(code: string): string[] | undefined {
    return extractGtins(code)
      .map(gtin => getGtinForms(gtin).flatMap(form => this.idsByBarcode.get(form)))
      .find(ids => ids.length > 0);
  }
}
