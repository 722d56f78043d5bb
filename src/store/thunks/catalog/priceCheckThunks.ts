import type { LineEntry } from '../../../domain/cart/lineDetails';
import { preferActiveProducts } from '../../../domain/catalog/product';
import { MAX_SCAN_LENGTH, normalizeScan } from '../../../domain/scanning/barcode';
import { SCAN_TOO_LONG_MESSAGE } from '../../../domain/scanning/failedScan';
import { createFailure, createSuccess, type Result } from '../../../utils/result';
import { selectIsCatalogLoaded } from '../../slices/catalogSyncSlice';
import type { AppThunk } from '../../types';
import { addProduct, sellProduct } from '../cart/cartThunks';
import { findLabeledProduct } from '../scanning/scaleLabelThunks';
import { findProductsByBarcode, findProductsByPlu } from './catalogThunks';

export interface PriceMatch {
  productId: string;
  /** What a scale label states. */
  entry?: LineEntry;
}

/** Finds the products of a barcode, a scale label or a PLU, in that order. It changes nothing. */
export function findPriceMatches(scan: string): AppThunk<Result<PriceMatch[]>> {
  return (dispatch, getState) => {
    if (scan.length > MAX_SCAN_LENGTH) {
      return createFailure('scan_too_long', SCAN_TOO_LONG_MESSAGE);
    }
    const code = normalizeScan(scan);
    const barcodeProducts = dispatch(findProductsByBarcode(scan));
    const label = barcodeProducts.length > 0 ? null : dispatch(findLabeledProduct(code));
    if (label?.ok) {
      return createSuccess([{ productId: label.value.product.id, entry: label.value.entry }]);
    }
    const products =
      barcodeProducts.length > 0 ? barcodeProducts : dispatch(findProductsByPlu(code));
    if (products.length > 0) {
      return createSuccess(preferActiveProducts(products).map(({ id }) => ({ productId: id })));
    }
    return selectIsCatalogLoaded(getState())
      ? (label ?? createFailure('not_found', `No product for barcode ${code}`))
      : createFailure('not_found', 'The products have not loaded yet');
  };
}

/** Adds a checked product to the cart, at the price of its label if it has one. */
export function sellPriceMatch({ productId, entry }: PriceMatch): AppThunk<Result> {
  return entry ? addProduct(productId, entry) : sellProduct(productId);
}
