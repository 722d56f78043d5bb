import { getProductByName, TEN_DOLLAR_PRODUCT, UNKNOWN_BARCODE } from './fixtures';
import type { ProductFixture } from './fixtures';

function getBarcode({ name, barcode: [code] }: ProductFixture): string {
  if (code === undefined) {
    throw new Error(`The fixture product "${name}" has no barcode`);
  }
  return code;
}

/** One barcode for each outcome of a scan. */
export const SAMPLE_BARCODES = [
  { label: 'Tote bag', code: getBarcode(TEN_DOLLAR_PRODUCT) },
  { label: 'Dish soap', code: getBarcode(getProductByName('Lemon Dish Soap')) },
  { label: 'Shared', code: getBarcode(getProductByName('Birthday Card')) },
  { label: 'Inactive', code: getBarcode(getProductByName('Pumpkin Pie')) },
  { label: 'Unknown', code: UNKNOWN_BARCODE },
];
