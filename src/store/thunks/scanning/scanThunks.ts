import { isPin } from '../../../domain/auth/cashier';
import type { Product } from '../../../domain/catalog/product';
import { isValidGtin, MAX_SCAN_LENGTH, normalizeScan } from '../../../domain/scanning/barcode';
import {
  SCAN_TOO_LONG_MESSAGE,
  type FailedScan,
  type ScanFailure,
} from '../../../domain/scanning/failedScan';
import type { ExpectedScan, ScanOutcome } from '../../../domain/scanning/scanOutcome';
import { isNonEmpty } from '../../../utils/isNonEmpty';
import { SUCCESS, type Result } from '../../../utils/result';
import { selectFailedScans } from '../../selectors/scanSelectors';
import { selectApprovalSubject } from '../../slices/approvalSlice';
import { inputReceived } from '../../slices/appSlice';
import { cartDialogClosed, selectCartDialog } from '../../slices/cartFeedbackSlice';
import { failedScansRemoved, selectCart } from '../../slices/cartsSlice';
import { selectIsCatalogLoaded } from '../../slices/catalogSyncSlice';
import { selectIsOffline } from '../../slices/connectionSlice';
import type { AppThunk } from '../../types';
import { changeCartLineQty, sellProduct } from '../cart/cartThunks';
import { findProductsByBarcode, findProductsByPlu } from '../catalog/catalogThunks';
import { recordFailedScan, rejectScan, resolveFailedScan } from './failedScanThunks';
import { findLabeledProduct } from './scaleLabelThunks';
import { applyScanMatch, findScanMatch } from './scanLookupThunks';
import { routeProducts } from './scannedProductThunks';

/** Card and sale numbers are short enough to equal a SKU. From EAN-8 on, a product always wins. */
export const MAX_AMBIGUOUS_LENGTH = 7;

export interface ScanOptions {
  expected?: ExpectedScan;
  /** On Payment, a product that follows a tender is listed in Not added instead. */
  isPaying?: boolean;
}

/** A scan that is listed in Not added while the server is asked whether it is a card or a receipt. */
interface PendingLookup {
  type: 'lookup';
  barcode: string;
  /** The message of its entry. */
  message: string;
  /** The products with this code, which apply if the server has no match. */
  products: Product[];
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
    return selectIsCatalogLoaded(getState())
      ? { kind: 'unknown', message }
      : { kind: 'deferred', message: `${barcode} was scanned before the products loaded` };
  };
}

/** Adds the scan's product or lists it in Not added. It is synchronous, so scans keep their order. */
function beginScan(scan: string, options: ScanOptions): AppThunk<ScanOutcome | PendingLookup> {
  return (dispatch, getState) => {
    dispatch(closeCartDialog());
    const barcode = normalizeScan(scan.slice(0, MAX_SCAN_LENGTH));
    if (scan.length > MAX_SCAN_LENGTH) {
      return dispatch(rejectScan(barcode, { kind: 'unknown', message: SCAN_TOO_LONG_MESSAGE }));
    }
    const products = dispatch(findProductsByBarcode(scan));
    // A PIN typed on a hardware keyboard arrives like a scan, and must not be listed or looked up.
    if (!isNonEmpty(products) && selectApprovalSubject(getState()) !== null && isPin(barcode)) {
      return { type: 'not_added', message: 'Enter the PIN on the keypad' };
    }
    const isAmbiguous = options.expected && barcode.length <= MAX_AMBIGUOUS_LENGTH;
    // Before `describeUnknownScan`, whose PLU lookup indexes every SKU that the launch deferred.
    if (isNonEmpty(products) && !isAmbiguous) {
      return dispatch(routeProducts(barcode, products, options));
    }
    const label = isNonEmpty(products) ? null : dispatch(findLabeledProduct(barcode));
    if (label?.ok) {
      return dispatch(routeProducts(barcode, [label.value.product], options, label.value.entry));
    }
    // An unusable label is still looked up, because loyalty cards share the prefixes of labels.
    const failure = dispatch(describeUnknownScan(barcode, options.expected, label?.error.message));
    // Listed before the server is asked, so that neither Pay nor a restart can overtake the scan.
    dispatch(recordFailedScan(barcode, failure));
    return { type: 'lookup', barcode, message: failure.message, products };
  };
}

function resolveLookup(
  { barcode, message, products }: PendingLookup,
  options: ScanOptions,
): AppThunk<Promise<ScanOutcome>> {
  return async (dispatch, getState) => {
    const cartId = selectCart(getState()).id;
    const match = await dispatch(findScanMatch(barcode, options.expected));
    // A scan must not apply to the next customer's cart. Its entry stays with its own.
    const isSameCart = selectCart(getState()).id === cartId;
    if (isSameCart && match) {
      dispatch(resolveFailedScan(barcode));
      return dispatch(applyScanMatch(barcode, match));
    }
    if (isSameCart && isNonEmpty(products)) {
      dispatch(resolveFailedScan(barcode));
      return dispatch(routeProducts(barcode, products, options));
    }
    return { type: 'not_added', message };
  };
}

/** Asks the server if `beginScan` left a lookup, then signals the outcome. */
function finishScan(
  result: ScanOutcome | PendingLookup,
  options: ScanOptions,
): AppThunk<Promise<ScanOutcome>> {
  return async dispatch => {
    const outcome =
      result.type === 'lookup' ? await dispatch(resolveLookup(result, options)) : result;
    dispatch(signalScan(outcome.type !== 'not_added'));
    return outcome;
  };
}

/** The one entry point for every scan. It ends as a line, a customer, a receipt or in Not added. */
export function scanBarcode(
  scan: string,
  options: ScanOptions = {},
): AppThunk<Promise<ScanOutcome>> {
  return dispatch => dispatch(finishScan(dispatch(beginScan(scan, options)), options));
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
    const result = dispatch(beginScan(scan.barcode, {}));
    if (selectFailedScans(getState()).some(entry => !previousScans.includes(entry))) {
      dispatch(failedScansRemoved([scan.id]));
    }
    await dispatch(finishScan(result, {}));
    return SUCCESS;
  };
}
