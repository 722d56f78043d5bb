import type { CartLine } from '../../../domain/cart/cart';
import { omitPriceApproval } from '../../../domain/cart/priceChange';
import { isDelivered, type Delivery } from '../../../domain/receipt/delivery';
import { buildRefundSlip } from '../../../domain/receipt/refundSlip';
import type { PaidLine, Refund } from '../../../domain/refund/refund';
import { SUCCESS, type Result } from '../../../utils/result';
import { receiptCopySent } from '../../actions';
import { selectIsRefundPulseDue } from '../../selectors/refundSelectors';
import { createNewCart } from '../../slices/cartsSlice';
import type { PrintOutcome } from '../../slices/printerSlice';
import { selectSlipJob, slipJobChanged } from '../../slices/refundActivitySlice';
import {
  refundChanged,
  refundDeliveriesChanged,
  selectLocalRefund,
} from '../../slices/refundSlice';
import type { AppThunk } from '../../types';
import { switchToCart } from '../heldOrders/holdThunks';
import { runPrintJob, storeThenPrint, type PrintJobOptions } from '../printing/runPrintJob';
import { startNewSale } from '../sale/saleThunks';

function createSlipJob(refund: Refund, isCopy: boolean): PrintJobOptions {
  return {
    buildDocument: ({ storeProfile, makeNamesPrintable }) =>
      buildRefundSlip({ refund: makeNamesPrintable(refund), storeProfile, isCopy }),
  };
}

/** Prints a copy of the slip of any refund, without a drawer pulse. */
export function printRefundCopy(refund: Refund): AppThunk<Promise<PrintOutcome>> {
  return async dispatch => {
    const outcome = await dispatch(runPrintJob(createSlipJob(refund, true)));
    if (outcome.document !== 'not_sent') {
      dispatch(receiptCopySent(refund));
    }
    return outcome;
  };
}

/**
 * Prints the slip of the recorded refund, with the drawer pulse unless that may have been sent.
 * Both are stored as unconfirmed first, so that a crash repeats neither the pulse nor the original.
 */
export function printRecordedRefund(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const recorded = selectLocalRefund(getState());
    if (
      recorded?.status !== 'recorded' ||
      selectSlipJob(getState(), recorded.refund.id)?.outcome === null
    ) {
      return;
    }
    const refundId = recorded.refund.id;
    const isCopy = recorded.slip !== 'not_sent';
    const hasPulse = selectIsRefundPulseDue(getState(), recorded);
    const setDeliveries = (slip: Delivery, pulse: Delivery) => {
      const deliveries = {
        slip: isCopy && !isDelivered(slip) ? recorded.slip : slip,
        drawerPulse: hasPulse ? pulse : recorded.drawerPulse,
      };
      dispatch(refundDeliveriesChanged({ refundId, deliveries }));
    };

    dispatch(slipJobChanged({ refundId, outcome: null }));
    setDeliveries('unconfirmed', 'unconfirmed');
    const job = { ...createSlipJob(recorded.refund, isCopy), shouldPulseDrawer: hasPulse };
    const outcome = await dispatch(storeThenPrint(job));
    if (isCopy && outcome.document !== 'not_sent') {
      dispatch(receiptCopySent(recorded.refund));
    }
    setDeliveries(outcome.document, outcome.drawerPulse);
    if (selectSlipJob(getState(), refundId)) {
      dispatch(slipJobChanged({ refundId, outcome }));
    }
  };
}

/** Done. It is stored at once, so that a restart does not ask for the same money again. */
export function finishRefund(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence }) => {
    if (selectLocalRefund(getState())?.status === 'recorded') {
      dispatch(refundChanged(null));
      await persistence.save();
    }
  };
}

function toCartLine({ net, tax, ...line }: PaidLine): CartLine {
  return omitPriceApproval(line);
}

/** Finishes the recorded refund, and starts a cart with its lines. A cart with content is held. */
export function startCartFromRefund(): AppThunk<Promise<Result>> {
  return async (dispatch, getState) => {
    const recorded = selectLocalRefund(getState());
    if (recorded?.status !== 'recorded') {
      return SUCCESS;
    }
    const { lines, customerId, customerName } = recorded.refund;
    // A listener removes, with a message, each discount and price that needs a new approval.
    const content = {
      lines: lines.map(toCartLine),
      customerId,
      customerName,
      appliedRuleIds: recorded.ruleIds,
    };
    dispatch(startNewSale());
    const result = dispatch(switchToCart({ ...createNewCart(), ...content }));
    if (result.ok) {
      await dispatch(finishRefund());
    }
    return result;
  };
}
