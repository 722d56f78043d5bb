import type { Product } from '../../../domain/catalog/product';
import { isValidGtin } from '../../../domain/scanning/barcode';
import { createFailure, SUCCESS, type Result } from '../../../utils/result';
import { productChoiceOffered } from '../../slices/cartFeedbackSlice';
import type { AppThunk } from '../../types';
import { sellProduct } from '../cart/cartThunks';
import { findProductsByBarcode, findProductsByPlu } from '../catalog/catalogThunks';
import { findLabeledProduct } from './scaleLabelThunks';
import { scanBarcode } from './scanThunks';

/** Returns the products that a code from the keypad names: by PLU, barcode or SKU, or as a label. */
export function findProductsByTypedCode(code: string): AppThunk<Product[]> {
  return dispatch => {
    const label = dispatch(findLabeledProduct(code));
    const matches = [dispatch(findProductsByPlu(code)), dispatch(findProductsByBarcode(code))];
    return (
      matches.find(products => products.length > 0) ?? (label?.ok ? [label.value.product] : [])
    );
  };
}

/** Sells the product with the PLU `code`, or else scans `code`. A mistyped code changes nothing. */
export function enterTypedCode(code: string): AppThunk<Result> {
  return dispatch => {
    const [product, ...otherProducts] = dispatch(findProductsByPlu(code));
    if (product?.active && otherProducts.length > 0) {
      const productIds = [product, ...otherProducts].map(({ id }) => id);
      dispatch(productChoiceOffered({ barcode: code, productIds }));
      return SUCCESS;
    }
    if (product) {
      return dispatch(sellProduct(product.id));
    }
    // A valid barcode that the catalog lacks goes to Not added, where it can be given a price.
    if (!isValidGtin(code) && dispatch(findProductsByBarcode(code)).length === 0) {
      return createFailure('not_found', 'No product has this code. Check the digits.');
    }
    dispatch(scanBarcode(code));
    return SUCCESS;
  };
}
