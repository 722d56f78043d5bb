import { MultiMap } from '../../utils/MultiMap';
import { normalizePlu } from '../catalog/plu';
import type { IndexedProduct } from '../catalog/product';
import { extractGtins, getGtinForms, MAX_SCAN_LENGTH, normalizeScan } from './barcode';
import {
  canonicalizeCode,
  decodeAzertyDigits,
  removeAddOn,
  removeLeadingZeros,
} from './codeVariants';

/**
 * Finds products, active or not, by a scanned code. Codes are indexed as the catalog lists them
 * and the scan is converted to its other forms, which keeps indexing at launch cheap.
 */
export class BarcodeIndex {
  private readonly idsByBarcode = new MultiMap();
  private readonly idsBySku = new MultiMap();
  private readonly idsByPlu = new MultiMap();
  /** Only the codes that differ from their canonical form, which are few in most catalogs. */
  private readonly idsByCanonicalBarcode = new MultiMap();
  private readonly idsByCanonicalSku = new MultiMap();
  /** Lists of products that are only in `idsByBarcode` so far. */
  private readonly deferredLists: (readonly IndexedProduct[])[] = [];

  add(product: IndexedProduct): void {
    this.addBarcodes(product);
    this.addSecondaryKeys(product);
  }

  /** Shortens a launch: the SKUs wait for `indexDeferredList`, or for the first call that needs them. */
  addWithDeferredSkus(products: readonly IndexedProduct[]): void {
    products.forEach(product => this.addBarcodes(product));
    this.deferredLists.push(products);
  }

  /** Indexes the secondary keys of one call to `addWithDeferredSkus`, if any is left. */
  indexDeferredList(): void {
    this.deferredLists.pop()?.forEach(product => this.addSecondaryKeys(product));
  }

  /** The product must have the codes with which it was added. */
  remove(product: IndexedProduct): void {
    this.indexAllDeferredLists();
    product.barcode.forEach(code => this.idsByBarcode.delete(code, product.id));
    this.forEachSecondaryKey(product, (map, key) => map.delete(key, product.id));
  }

  /** Tries the exact barcode, the same GTIN in another form, the exact SKU, then altered codes. */
  findProductIds(scan: string): string[] {
    const code = scan.length > MAX_SCAN_LENGTH ? '' : normalizeScan(scan);
    if (code === '') {
      return [];
    }
    const findBarcode = (form: string) => this.idsByBarcode.get(form);
    const ids =
      findFirstMatch([[code]], findBarcode) ??
      findFirstMatch(extractGtins(code).map(getGtinForms), findBarcode) ??
      this.findBySecondaryKey(code);
    return [...new Set(ids)].sort();
  }

  /** A scan is never read as a bare PLU, which could as well be a sale number. */
  findProductIdsByPlu(plu: string): string[] {
    this.indexAllDeferredLists();
    return [...this.idsByPlu.get(normalizePlu(plu))].sort();
  }

  private findBySecondaryKey(code: string): string[] | undefined {
    this.indexAllDeferredLists();
    const canonicalCode = canonicalizeCode(decodeAzertyDigits(code) ?? code);
    return (
      findFirstMatch([[code]], sku => this.idsBySku.get(sku)) ??
      this.findByCanonicalCode(canonicalCode) ??
      this.findByCanonicalCode(removeAddOn(canonicalCode))
    );
  }

  private findByCanonicalCode(code: string | null): string[] | undefined {
    if (code === null) {
      return undefined;
    }
    const gtins = extractGtins(code);
    const findBarcode = (form: string) =>
      this.idsByBarcode.get(form).concat(this.idsByCanonicalBarcode.get(form));
    const findSku = (sku: string) => this.idsBySku.get(sku).concat(this.idsByCanonicalSku.get(sku));
    return (
      findFirstMatch([[code], ...gtins.map(getGtinForms)], findBarcode) ??
      findFirstMatch([[code]], findSku) ??
      findFirstMatch([gtins.flatMap(gtin => removeLeadingZeros(gtin) ?? [])], findBarcode)
    );
  }

  private addBarcodes({ id, barcode }: IndexedProduct): void {
    barcode.forEach(code => this.idsByBarcode.add(code, id));
  }

  private addSecondaryKeys(product: IndexedProduct): void {
    this.forEachSecondaryKey(product, (map, key) => map.add(key, product.id));
  }

  private forEachSecondaryKey(
    { sku, barcode, plu }: IndexedProduct,
    visit: (map: MultiMap, key: string) => void,
  ): void {
    const visitCanonicalForm = (map: MultiMap, code: string) => {
      const canonicalCode = canonicalizeCode(code);
      if (canonicalCode !== code) {
        visit(map, canonicalCode);
      }
    };
    visit(this.idsBySku, sku);
    if (plu) {
      visit(this.idsByPlu, normalizePlu(plu));
    }
    visitCanonicalForm(this.idsByCanonicalSku, sku);
    barcode.forEach(code => visitCanonicalForm(this.idsByCanonicalBarcode, code));
  }

  private indexAllDeferredLists(): void {
    while (this.deferredLists.length > 0) {
      this.indexDeferredList();
    }
  }
}

/** Returns the ids of the first group of equivalent keys that has any. */
function findFirstMatch(
  keyGroups: string[][],
  findIds: (key: string) => string[],
): string[] | undefined {
  return keyGroups.map(keys => keys.flatMap(findIds)).find(ids => ids.length > 0);
}
