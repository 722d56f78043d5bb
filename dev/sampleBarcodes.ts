import { getProductByName, TEN_DOLLAR_PRODUCT, UNKNOWN_BARCODE } from './fixtures';
import type { ProductFixture } from './fixtures';

function getBarcode({ name, barcode: [code] }: ProductFixture): string {
  if (code === undefined) {
    throw new Error(`The fixture product "${name}" has no barcode`);
  }
  return code;
}

/** Smoked Turkey for 8.42. */
export const PRICE_LABEL_CODE = '201234008422';
/** 2.750 kg of Yellow Onions. */
export const WEIGHT_LABEL_CODE = '2100401027502';

/** One barcode for each outcome of a scan. */
export const SAMPLE_BARCODES = [
  { label: 'Tote bag', code: getBarcode(TEN_DOLLAR_PRODUCT) },
  { label: 'Dish soap', code: getBarcode(getProductByName('Lemon Dish Soap')) },
  { label: 'Shared', code: getBarcode(getProductByName('Birthday Card')) },
  { label: 'Inactive', code: getBarcode(getProductByName('Pumpkin Pie')) },
  { label: 'Unknown', code: UNKNOWN_BARCODE },
  { label: 'Price label', code: PRICE_LABEL_CODE },
  { label: 'Weight label', code: WEIGHT_LABEL_CODE },
  { label: 'Age check', code: getBarcode(getProductByName('Pinot Noir 750 ml')) },
  { label: 'Deposit', code: getBarcode(getProductByName('Mineral Water 1 L')) },
];
