import type { Customer } from '../../../domain/customer/customer';
import type { SaleSummary } from '../../../domain/sale/sale';
import type { ScanFailure } from '../../../domain/scanning/failedScan';
import type { ExpectedScan, ScanOutcome } from '../../../domain/scanning/scanOutcome';
import { scanLookupEnded, scanLookupStarted } from '../../slices/cartFeedbackSlice';
import { selectCart } from '../../slices/cartsSlice';
import { selectHasFeature } from '../../slices/catalogSlice';
import type { AppThunk } from '../../types';
import { findCustomerByCard } from '../customer/customerCardThunks';
import { attachCustomer } from '../customer/loyaltyThunks';
import { findSaleByNumber } from '../sale/saleLookupThunks';
import { startNewSale } from '../sale/saleThunks';
import { recordFailedScan, resolveFailedScan } from './failedScanThunks';

type ScanMatch = { customer: Customer } | { sale: SaleSummary };

/** Asks the server whether `barcode` is a loyalty card or a receipt. `expected` wins if it is both. */
function findScanMatch(
  barcode: string,
  expected?: ExpectedScan,
): AppThunk<Promise<ScanMatch | null>> {
  return async (dispatch, getState) => {
    const hasReceiptCodes = selectHasFeature(getState(), 'recent_sales');
    const [card, receipt] = await Promise.all([
      dispatch(findCustomerByCard(barcode)),
      hasReceiptCodes ? dispatch(findSaleByNumber(barcode)) : null,
    ]);
    const customerMatch = card.ok ? { customer: card.value } : null;
    const saleMatch = receipt?.ok ? { sale: receipt.value } : null;
    return expected === 'receipt' ? (saleMatch ?? customerMatch) : (customerMatch ?? saleMatch);
  };
}

function attachScannedCustomer(barcode: string, customer: Customer): AppThunk<ScanOutcome> {
  return (dispatch, getState) => {
    if (selectCart(getState()).status === 'completed') {
      dispatch(startNewSale());
    }
    if (dispatch(attachCustomer(customer)).ok) {
      return { type: 'customer', customerName: customer.name };
    }
    const message = `The card of ${customer.name} was scanned during payment`;
    dispatch(recordFailedScan(barcode, { kind: 'deferred', message }));
    return { type: 'not_added', message };
  };
}

/**
 * Resolves with null if `barcode` is neither a card nor a receipt. `failure` is listed before the
 * server is asked, so that neither Pay nor a restart can overtake the scan.
 */
export function lookUpScan(
  barcode: string,
  failure: ScanFailure,
  expected?: ExpectedScan,
): AppThunk<Promise<ScanOutcome | null>> {
  return async (dispatch, getState) => {
    dispatch(scanLookupStarted(barcode));
    dispatch(recordFailedScan(barcode, failure));
    const cartId = selectCart(getState()).id;
    const match = await dispatch(findScanMatch(barcode, expected));
    dispatch(scanLookupEnded(barcode));
    // A card must not be attached to the next customer's cart. Its entry stays with its own.
    if (match === null || selectCart(getState()).id !== cartId) {
      return null;
    }
    dispatch(resolveFailedScan(barcode));
    return 'sale' in match
      ? { type: 'receipt', sale: match.sale }
      : dispatch(attachScannedCustomer(barcode, match.customer));
  };
}
