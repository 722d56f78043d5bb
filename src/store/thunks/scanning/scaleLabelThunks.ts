import type { LineEntry } from '../../../domain/cart/lineDetails';
import { createLabelEntry } from '../../../domain/cart/lineEntries';
import type { Product } from '../../../domain/catalog/product';
import { readScaleLabel } from '../../../domain/scanning/scaleLabel';
import { createFailure, createSuccess, type Result } from '../../../utils/result';
import { selectStoreProfile } from '../../slices/catalogSlice';
import type { AppThunk } from '../../types';
import { findProductsByPlu } from '../catalog/catalogThunks';

/** The line that a scale label stands for. */
export interface LabeledProduct {
  product: Product;
  entry: LineEntry;
}

/** Returns null if `code` matches no label pattern. Look for a catalog barcode first, which wins. */
export function findLabeledProduct(code: string): AppThunk<Result<LabeledProduct> | null> {
  return (dispatch, getState) => {
    const label = readScaleLabel(code, selectStoreProfile(getState())?.labelPatterns ?? []);
    if (!label?.ok) {
      return label;
    }
    const { plu } = label.value;
    const [product, ...otherProducts] = dispatch(findProductsByPlu(plu));
    if (!product) {
      return createFailure('invalid_label', `No product for PLU ${plu} on label ${code}`);
    }
    if (product.active && otherProducts.length > 0) {
      return createFailure('invalid_label', `Several products have PLU ${plu} on label ${code}`);
    }
    const entry = createLabelEntry(label.value, product);
    return entry.ok ? createSuccess({ product, entry: entry.value }) : entry;
  };
}
