import { isPin } from '../../../domain/auth/cashier';
import type { LineEntry } from '../../../domain/cart/lineDetails';
import { needsEntry, type Product } from '../../../domain/catalog/product';
import { isValidGtin, MAX_SCAN_LENGTH, normalizeScan } from '../../../domain/scanning/barcode';
import {
  SCAN_TOO_LONG_MESSAGE,
  type FailedScan,
  type ScanFailure,
} from '../../../domain/scanning/failedScan';
import type { ExpectedScan, ScanOutcome } from '../../../domain/scanning/scanOutcome';
import { SUCCESS, type Result } from '../../../utils/result';
import { selectFailedScans } from '../../selectors/scanSelectors';
import { selectApprovalSubject } from '../../slices/approvalSlice';
import { inputReceived } from '../../slices/appSlice';
import {
  cartDialogClosed,
  productChoiceOffered,
  selectCartDialog,
} from '../../slices/cartFeedbackSlice';
import { failedScansRemoved, selectCart } from '../../slices/cartsSlice';
import { selectCatalogSyncedAt } from '../../slices/catalogSlice';
import { selectIsOffline } from '../../slices/connectionSlice';
import type { AppThunk } from '../../types';
import { addProduct, changeCartLineQty, sellProduct } from '../cart/cartThunks';
import { findProductsByBarcode, findProductsByPlu } from '../catalog/catalogThunks';
import { startNewSale } from '../sale/saleThunks';
import { recordFailedScan, resolveFailedScan } from './failedScanThunks';
import { findLabeledProduct } from './scaleLabelThunks';
import { lookUpScan } from './scanLookupThunks';

/** Card and sale numbers are short enough to equal a SKU. From EAN-8 on, a product always wins. */
export const MAX_AMBIGUOUS_LENGTH = 7;

export interface ScanOptions {
  expected?: ExpectedScan;
  /** On Payment, a product that follows a tender is listed in Not added instead. */
  isPaying?: boolean;
}

/** Plays the sound and the haptic of a successful or a failed scan, which counts as input. */
export function signalScan(isSuccess: boolean): AppThunk {
  return (dispatch, _getState, { adapters }) => {
    dispatch(inputReceived());
    adapters.sound.playSound(isSuccess ? 'scan_success' : 'scan_failure');
    adapters.haptics.triggerHaptic(isSuccess ? 'success' : 'failure');
  };
}

/** A dialog that opened before a scan must not apply to the scanned item. A typed quantity is kept. */
function closeCartDialog(): AppThunk {
  return (dispatch, getState) => {
    const dialog = selectCartDialog(getState());
    if (dialog?.type === 'quantity' && dialog.typedQty) {
      dispatch(changeCartLineQty(dialog.lineId, dialog.typedQty));
    }
    if (dialog !== null) {
      dispatch(cartDialogClosed());
    }
  };
}

function rejectScan(barcode: string, failure: ScanFailure): AppThunk<ScanOutcome> {
  return dispatch => {
    dispatch(recordFailedScan(barcode, failure));
    return { type: 'not_added', message: failure.message };
  };
}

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

function routeProducts(
  barcode: string,
  products: [Product, ...Product[]],
  { isPaying }: ScanOptions,
  entry?: LineEntry,
): AppThunk<ScanOutcome> {
  return (dispatch, getState) => {
    const activeProducts = products.filter(product => product.active);
    const product = activeProducts[0] ?? products[0];
    const { status, tenders } = selectCart(getState());
    const isLocked = status === 'active' ? isPaying && tenders.length > 0 : status !== 'completed';
    if (product.active && isLocked) {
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

/** The entry of Not added for a scan that names no product, unless the server knows the code. */
function describeUnknownScan(
  barcode: string,
  expected?: ExpectedScan,
  message = `No product for barcode ${barcode}`,
): AppThunk<ScanFailure> {
  return (dispatch, getState) => {
    const [pluProduct] = dispatch(findProductsByPlu(barcode));
    if (pluProduct?.active && !expected) {
      return { kind: 'deferred', message: `${barcode} is the PLU of ${pluProduct.name}` };
    }
    // Any code but a GTIN may be a card or a receipt.
    if (!isValidGtin(barcode) && selectIsOffline(getState())) {
      return { kind: 'deferred', message: `${barcode} was scanned while offline` };
    }
    if (!isValidGtin(barcode) && expected) {
      const notFound =
        expected === 'customer' ? `No customer for card ${barcode}` : `No sale #${barcode}`;
      return { kind: 'unknown', message: notFound };
    }
    return selectCatalogSyncedAt(getState()) === null
      ? { kind: 'deferred', message: `${barcode} was scanned before the products loaded` }
      : { kind: 'unknown', message };
  };
}

/** Decides what a scan is. A product is added before the first `await`, so scans keep their order. */
function routeScan(scan: string, options: ScanOptions): AppThunk<Promise<ScanOutcome>> {
  return async (dispatch, getState) => {
    const barcode = normalizeScan(scan.slice(0, MAX_SCAN_LENGTH));
    if (scan.length > MAX_SCAN_LENGTH) {
      const message = SCAN_TOO_LONG_MESSAGE;
      return dispatch(rejectScan(barcode, { kind: 'unknown', message }));
    }
    const [product, ...otherProducts] = dispatch(findProductsByBarcode(scan));
    // A PIN typed on a hardware keyboard arrives like a scan, and must not be listed or looked up.
    if (!product && selectApprovalSubject(getState()) !== null && isPin(barcode)) {
      return { type: 'not_added', message: 'Enter the PIN on the keypad' };
    }
    const isAmbiguous = options.expected && barcode.length <= MAX_AMBIGUOUS_LENGTH;
    // Before `describeUnknownScan`, whose PLU lookup indexes every SKU that the launch deferred.
    if (product && !isAmbiguous) {
      return dispatch(routeProducts(barcode, [product, ...otherProducts], options));
    }
    const label = product ? null : dispatch(findLabeledProduct(barcode));
    if (label?.ok) {
      return dispatch(routeProducts(barcode, [label.value.product], options, label.value.entry));
    }
    // An unusable label is still looked up, because loyalty cards share the prefixes of labels.
    const failure = dispatch(describeUnknownScan(barcode, options.expected, label?.error.message));
    const cartId = selectCart(getState()).id;
    const outcome = await dispatch(lookUpScan(barcode, failure, options.expected));
    if (outcome) {
      return outcome;
    }
    return product && selectCart(getState()).id === cartId
      ? dispatch(routeProducts(barcode, [product, ...otherProducts], options))
      : { type: 'not_added', message: failure.message };
  };
}

/** The one entry point for every scan. It ends as a line, a customer, a receipt or in Not added. */
export function scanBarcode(
  scan: string,
  options: ScanOptions = {},
): AppThunk<Promise<ScanOutcome>> {
  return async dispatch => {
    dispatch(closeCartDialog());
    const outcome = await dispatch(routeScan(scan, options));
    dispatch(signalScan(outcome.type !== 'not_added'));
    return outcome;
  };
}

/**
 * Scans a deferred entry of Not added again, or sells the product whose PLU it is. A success
 * resolves it, and a new entry replaces it.
 */
export function retryFailedScan(scan: FailedScan): AppThunk<Promise<Result>> {
  return async (dispatch, getState) => {
    const [pluProduct] = dispatch(findProductsByPlu(scan.barcode));
    if (pluProduct?.active && dispatch(findProductsByBarcode(scan.barcode)).length === 0) {
      return dispatch(sellProduct(pluProduct.id, scan));
    }
    const previousScans = selectFailedScans(getState());
    // Not awaited yet: a new entry is listed before any lookup, and replaces `scan` at once.
    const outcome = dispatch(scanBarcode(scan.barcode));
    if (selectFailedScans(getState()).some(entry => !previousScans.includes(entry))) {
      dispatch(failedScansRemoved([scan.id]));
    }
    await outcome;
    return SUCCESS;
  };
}
