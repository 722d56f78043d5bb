import type { Customer } from '../../../domain/customer/customer';
import type { SaleSummary } from '../../../domain/sale/sale';
import type { ExpectedScan, ScanOutcome } from '../../../domain/scanning/scanOutcome';
import { scanLookupEnded, scanLookupStarted } from '../../slices/cartFeedbackSlice';
import { selectCart } from '../../slices/cartsSlice';
import { selectHasFeature } from '../../slices/catalogSlice';
import type { AppThunk } from '../../types';
import { findCustomerByCard } from '../customer/customerCardThunks';
import { attachCustomer } from '../customer/loyaltyThunks';
import { findSaleByNumber } from '../sale/saleLookupThunks';
import { startNewSale } from '../sale/saleThunks';
import { rejectScan } from './failedScanThunks';

type ScanMatch = { customer: Customer } | { sale: SaleSummary };

/** Asks the server whether `barcode` is a loyalty card or a receipt. `expected` wins if it is both. */
export function findScanMatch(
  barcode: string,
  expected?: ExpectedScan,
): AppThunk<Promise<ScanMatch | null>> {
  return async (dispatch, getState) => {
    const hasReceiptCodes = selectHasFeature(getState(), 'recent_sales');
    dispatch(scanLookupStarted(barcode));
    const [card, receipt] = await Promise.all([
      dispatch(findCustomerByCard(barcode)),
      hasReceiptCodes ? dispatch(findSaleByNumber(barcode)) : null,
    ]);
    dispatch(scanLookupEnded(barcode));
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
    return dispatch(rejectScan(barcode, { kind: 'deferred', message }));
  };
}

export function applyScanMatch(barcode: string, match: ScanMatch): AppThunk<ScanOutcome> {
  return dispatch =>
    'sale' in match
      ? { type: 'receipt', sale: match.sale }
      : dispatch(attachScannedCustomer(barcode, match.customer));
}
