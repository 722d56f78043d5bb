import { isDelivered } from '../../../domain/receipt/delivery';
import { buildReceipt } from '../../../domain/receipt/receipt';
import type { Sale } from '../../../domain/sale/sale';
import { NOTHING_SENT } from '../../../printing/printJob';
import { receiptCopySent } from '../../actions';
import { selectIsPrintingOnRequest } from '../../selectors/printerSelectors';
import { selectIsDrawerPulseDue } from '../../selectors/receiptSelectors';
import { receiptFailureChanged } from '../../slices/cartFeedbackSlice';
import {
  drawerPulseChanged,
  receiptDeliveryChanged,
  selectCart,
  selectIsSaleUnprinted,
} from '../../slices/cartsSlice';
import {
  receiptJobFinished,
  receiptJobStarted,
  selectReceiptJob,
  type PrintOutcome,
} from '../../slices/printerSlice';
import type { AppThunk } from '../../types';
import { runPrintJob, storeThenPrint, type PrintJobOptions } from '../printing/runPrintJob';

interface SaleJob {
  hasReceipt: boolean;
  hasPulse: boolean;
}

/**
 * The original receipt and the pulse are stored as unconfirmed before they are sent, so that a
 * crash can repeat neither. Every receipt after one that may have printed is marked COPY.
 */
function runSaleJob(
  sale: Sale,
  { hasReceipt, hasPulse }: SaleJob,
): AppThunk<Promise<PrintOutcome>> {
  return async (dispatch, getState) => {
    const saleId = sale.id;
    const isOriginal = hasReceipt && selectIsSaleUnprinted(getState(), saleId);
    if (isOriginal) {
      dispatch(receiptDeliveryChanged({ saleId, delivery: 'unconfirmed' }));
    }
    if (hasPulse) {
      dispatch(drawerPulseChanged({ saleId, delivery: 'unconfirmed' }));
    }

    const job: PrintJobOptions = {
      buildDocument: hasReceipt
        ? ({ storeProfile, makeNamesPrintable }) =>
            buildReceipt({
              sale: makeNamesPrintable(sale),
              storeProfile,
              isCopy: !isOriginal,
            })
        : undefined,
      shouldPulseDrawer: hasPulse,
    };
    const outcome = await dispatch(isOriginal || hasPulse ? storeThenPrint(job) : runPrintJob(job));

    if (!isOriginal && outcome.document !== 'not_sent') {
      dispatch(receiptCopySent(sale));
    }
    if (isOriginal || isDelivered(outcome.document)) {
      dispatch(receiptDeliveryChanged({ saleId, delivery: outcome.document }));
    }
    if (hasPulse) {
      dispatch(drawerPulseChanged({ saleId, delivery: outcome.drawerPulse }));
    }
    return outcome;
  };
}

/** Runs the job of the completed cart, with the drawer pulse unless that may have been sent. */
function runCompletedCartJob(hasReceipt: boolean): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const cart = selectCart(getState());
    if (
      cart.status !== 'completed' ||
      selectReceiptJob(getState(), cart.sale.id)?.outcome === null
    ) {
      return;
    }
    const { id: saleId, number: saleNumber } = cart.sale;
    const hasPulse = selectIsDrawerPulseDue(getState(), cart);
    dispatch(receiptJobStarted({ saleId, hasReceipt }));
    const outcome: PrintOutcome =
      hasReceipt || hasPulse
        ? await dispatch(runSaleJob(cart.sale, { hasReceipt, hasPulse }))
        : { printerStatus: 'ready', ...NOTHING_SENT };
    dispatch(receiptJobFinished({ saleId, outcome }));

    const isReceiptMissing = hasReceipt && !isDelivered(outcome.document);
    const failedPulse = hasPulse && !isDelivered(outcome.drawerPulse) ? outcome.drawerPulse : null;
    const hasLeftReceiptDone = selectCart(getState()).id !== cart.id;
    if (
      hasLeftReceiptDone &&
      (isReceiptMissing || failedPulse) &&
      outcome.printerStatus !== 'not_set_up'
    ) {
      dispatch(receiptFailureChanged({ saleId, saleNumber, isReceiptMissing, failedPulse }));
    }
  };
}

/** Opens the drawer for a sale that has just completed, and prints unless that is on request. */
export function startSaleJob(): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(runCompletedCartJob(!selectIsPrintingOnRequest(getState())));
}

/** Print receipt and Reprint on Receipt Done. */
export function printCompletedSale(): AppThunk<Promise<void>> {
  return runCompletedCartJob(true);
}

/** Prints the receipt of any sale, without a drawer pulse. */
export function printSale(sale: Sale): AppThunk<Promise<PrintOutcome>> {
  return runSaleJob(sale, { hasReceipt: true, hasPulse: false });
}
