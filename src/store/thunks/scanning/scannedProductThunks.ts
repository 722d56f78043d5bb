import type { LineEntry } from '../../../domain/cart/lineDetails';
import { needsEntry, type Product } from '../../../domain/catalog/product';
import type { ScanOutcome } from '../../../domain/scanning/scanOutcome';
import type { NonEmptyArray } from '../../../utils/isNonEmpty';
import { productChoiceOffered } from '../../slices/cartFeedbackSlice';
import { selectCart } from '../../slices/cartsSlice';
import type { AppThunk } from '../../types';
import { addProduct, sellProduct } from '../cart/cartThunks';
import { startNewSale } from '../sale/saleThunks';
import { recordFailedScan, rejectScan, resolveFailedScan } from './failedScanThunks';

/** Adds `product` as the result of scanning `barcode`. `entry` is what a scale label states. */
function addScannedProduct(
  barcode: string,
  product: Product,
  entry?: LineEntry,
): AppThunk<ScanOutcome> {
  return (dispatch, getState) => {
    // A product that is refused leaves the last sale's change in view.
    if (product.active && selectCart(getState()).status === 'completed') {
      dispatch(startNewSale());
    }
    if (product.active && needsEntry(product) && !entry) {
      const message = `${product.name} needs a ${product.unit ? 'weight' : 'price'}`;
      dispatch(recordFailedScan(barcode, { kind: 'deferred', message }));
      dispatch(sellProduct(product.id, { barcode, kind: 'deferred' }));
      return { type: 'line_entry' };
    }
    const result = dispatch(addProduct(product.id, entry));
    if (result.ok) {
      dispatch(resolveFailedScan(barcode));
      return { type: 'line', productName: product.name };
    }
    const message = result.error.message.replace(/\.$/, '');
    return dispatch(rejectScan(barcode, { kind: 'refused', message }));
  };
}

export function routeProducts(
  barcode: string,
  products: NonEmptyArray<Product>,
  { isPaying }: { isPaying?: boolean },
  entry?: LineEntry,
): AppThunk<ScanOutcome> {
  return (dispatch, getState) => {
    const activeProducts = products.filter(product => product.active);
    const product = activeProducts[0] ?? products[0];
    const { status, tenders } = selectCart(getState());
    const isCartLocked =
      status === 'active' ? isPaying && tenders.length > 0 : status !== 'completed';
    if (product.active && isCartLocked) {
      const message = `${product.name} was scanned during payment`;
      return dispatch(rejectScan(barcode, { kind: 'deferred', message }));
    }
    if (activeProducts.length <= 1) {
      return dispatch(addScannedProduct(barcode, product, entry));
    }
    dispatch(startNewSale());
    dispatch(
      recordFailedScan(barcode, {
        kind: 'deferred',
        message: `Several products have barcode ${barcode}`,
      }),
    );
    dispatch(productChoiceOffered({ barcode, productIds: activeProducts.map(({ id }) => id) }));
    return { type: 'product_choice' };
  };
}
