import { MAX_SCAN_LENGTH, normalizeScan } from '../../domain/scanning/barcode';
import { createFailure, SUCCESS, type Result } from '../../utils/result';
import {
  cartDialogClosed,
  productChoiceOffered,
  scanFailed,
  selectCartDialog,
} from '../slices/cartFeedbackSlice';
import { selectCart } from '../slices/cartsSlice';
import { selectCatalogSyncedAt } from '../slices/catalogSlice';
import type { AppThunk } from '../types';
import { addProduct } from './cartThunks';
import { findProductsByBarcode } from './catalogThunks';
import { startNewSale } from './saleThunks';

/** Plays the sound and the haptic of a successful or a failed scan. */
export function signalScan(isSuccess: boolean): AppThunk {
  return (_dispatch, _getState, { adapters }) => {
    adapters.sound.playSound(isSuccess ? 'scan_success' : 'scan_failure');
    adapters.haptics.triggerHaptic(isSuccess ? 'success' : 'failure');
  };
}

function addScannedProduct(scan: string): AppThunk<Result> {
  return (dispatch, getState) => {
    if (scan.length > MAX_SCAN_LENGTH) {
      return createFailure(
        'scan_too_long',
        `That code is longer than ${MAX_SCAN_LENGTH} characters.`,
      );
    }
    const products = dispatch(findProductsByBarcode(scan));
    const activeProducts = products.filter(product => product.active);
    if (activeProducts.length > 1) {
      dispatch(productChoiceOffered(activeProducts.map(product => product.id)));
      return SUCCESS;
    }
    const product = activeProducts[0] ?? products[0];
    if (product) {
      return dispatch(addProduct(product.id));
    }
    return selectCatalogSyncedAt(getState()) === null
      ? createFailure('catalog_loading', 'Products are still loading. Scan it again in a moment.')
      : createFailure('unknown_barcode', `No product for barcode ${normalizeScan(scan)}`);
  };
}

/** Adds one unit of the scanned product, from the camera or a hardware scanner. */
export function scanBarcode(scan: string): AppThunk<Result> {
  return (dispatch, getState) => {
    if (selectCart(getState()).status === 'completed') {
      dispatch(startNewSale());
    }
    // A Clear or Hold dialog that opened before this scan must not apply to the scanned item.
    if (selectCartDialog(getState()) !== null) {
      dispatch(cartDialogClosed());
    }
    const result = dispatch(addScannedProduct(scan));
    if (!result.ok) {
      const barcode = normalizeScan(scan.slice(0, MAX_SCAN_LENGTH));
      dispatch(scanFailed({ ...result.error, barcode }));
    }
    dispatch(signalScan(result.ok));
    return result;
  };
}
