import type { CompletedCart } from '../../domain/cart/localCart';
import { sumReceived } from '../../domain/payment/tender';
import { buildErrorLogReceipt } from '../../domain/receipt/errorLogReceipt';
import { buildReceipt, type Receipt } from '../../domain/receipt/receipt';
import { buildTestReceipt } from '../../domain/receipt/receiptTestPage';
import { buildShiftReportReceipt } from '../../domain/receipt/shiftReportReceipt';
import type { ShiftReport } from '../../domain/register/shiftReport';
import type { Sale } from '../../domain/sale/sale';
import type { PrinterConfig } from '../../domain/setup/printerConfig';
import type { StoreProfile } from '../../domain/setup/storeProfile';
import { sendPrintJob } from '../../printing/printJob';
import { SUCCESS, type Result } from '../../utils/result';
import { selectPrinterConfig } from '../selectors/printerSelectors';
import { selectReceiptProfile } from '../selectors/storeSelectors';
import { receiptFailureChanged } from '../slices/cartFeedbackSlice';
import {
  drawerPulseChanged,
  receiptPrinted,
  selectCart,
  selectIsSaleUnprinted,
} from '../slices/cartsSlice';
import { unprintedReportChanged } from '../slices/closingSlice';
import { selectErrorLog } from '../slices/errorLogSlice';
import { printerSettingsSaved, selectSavedPrinterConfig } from '../slices/printerSettingsSlice';
import {
  printerStatusChanged,
  receiptJobFinished,
  receiptJobStarted,
  selectLastPrinterStatus,
  selectReceiptJob,
  type PrintOutcome,
} from '../slices/printerSlice';
import type { AppThunk, RootState } from '../types';
import { STORAGE_FAILED } from './failures';

const NOTHING_SENT = { isPrinted: false, isDrawerPulseSent: false };

interface PrintJobOptions {
  /** Called when the job is dequeued, so that it reads the results of earlier jobs. */
  getReceipt?(storeProfile: StoreProfile): Receipt;
  shouldPulseDrawer?: boolean;
  /** Replaces the configured printer. */
  printerConfig?: PrinterConfig;
  onPrinted?(): void;
}

/** Runs `job` after every earlier job, and tracks the state of the configured printer. */
function runPrintJob(job: PrintJobOptions): AppThunk<Promise<PrintOutcome>> {
  return (dispatch, getState, { adapters, config, enqueuePrintJob, logError, stopSignal }) =>
    enqueuePrintJob(async () => {
      const configured = selectPrinterConfig(getState());
      const { printerConfig = configured, shouldPulseDrawer = false } = job;
      if (printerConfig === null || stopSignal.aborted) {
        return { printerStatus: 'not_set_up', ...NOTHING_SENT };
      }
      const isConfigured =
        configured?.ip === printerConfig.ip && configured.port === printerConfig.port;
      const previousStatus = selectLastPrinterStatus(getState());
      try {
        const receipt = job.getReceipt?.(selectReceiptProfile(getState()));
        if (receipt && isConfigured) {
          dispatch(printerStatusChanged('printing'));
        }
        const { tcp } = adapters;
        const result = await sendPrintJob({
          tcp,
          printerConfig,
          config,
          receipt,
          shouldPulseDrawer,
          logError,
        });
        if (result.isPrinted) {
          job.onPrinted?.();
        }
        if (isConfigured) {
          dispatch(printerStatusChanged(result.printerStatus));
        }
        return result;
      } catch (error) {
        logError('Receipt encoding', error);
        dispatch(printerStatusChanged(previousStatus));
        return { printerStatus: 'encoding_failed', ...NOTHING_SENT };
      }
    });
}

/** Prints the receipt of `sale`, marked COPY unless it is this device's and has never printed. */
export function printSale(sale: Sale, shouldPulseDrawer = false): AppThunk<Promise<PrintOutcome>> {
  return (dispatch, getState) =>
    dispatch(
      runPrintJob({
        getReceipt: storeProfile =>
          buildReceipt({ sale, storeProfile, isCopy: !selectIsSaleUnprinted(getState(), sale.id) }),
        shouldPulseDrawer,
        onPrinted: () => dispatch(receiptPrinted({ saleId: sale.id })),
      }),
    );
}

/** Whether the drawer should open for `cart` and its pulse has not been sent. */
export function isDrawerPulseDue(state: RootState, cart: CompletedCart): boolean {
  const isAutoOpenOn = selectPrinterConfig(state)?.autoOpenDrawer ?? false;
  return isAutoOpenOn && !cart.isDrawerPulseSent && sumReceived(cart.sale.tenders, 'cash') > 0;
}

/** Prints or reprints the receipt of the completed cart. The drawer opens at most once per sale. */
export function printSaleReceipt(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence }) => {
    const cart = selectCart(getState());
    if (
      cart.status !== 'completed' ||
      selectReceiptJob(getState(), cart.sale.id)?.outcome === null
    ) {
      return;
    }
    const saleId = cart.sale.id;
    const shouldPulseDrawer = isDrawerPulseDue(getState(), cart);
    dispatch(receiptJobStarted({ saleId }));
    if (shouldPulseDrawer) {
      dispatch(drawerPulseChanged({ saleId, isSent: true }));
    }

    // The sale and the pulse are stored first, so that a crash can repeat neither.
    const outcome: PrintOutcome = (await persistence.save())
      ? await dispatch(printSale(cart.sale, shouldPulseDrawer))
      : { printerStatus: 'storage_failed', ...NOTHING_SENT };

    const isDrawerPulseUnsent = shouldPulseDrawer && !outcome.isDrawerPulseSent;
    if (isDrawerPulseUnsent) {
      dispatch(drawerPulseChanged({ saleId, isSent: false }));
    }
    dispatch(receiptJobFinished({ saleId, outcome }));
    const hasLeftReceiptDone = selectCart(getState()).id !== cart.id;
    if (hasLeftReceiptDone && !outcome.isPrinted && outcome.printerStatus !== 'not_set_up') {
      dispatch(receiptFailureChanged({ saleNumber: cart.sale.number, isDrawerPulseUnsent }));
    }
  };
}

export function printShiftReport(report: ShiftReport): AppThunk<Promise<PrintOutcome>> {
  return runPrintJob({
    getReceipt: storeProfile => buildShiftReportReceipt({ report, storeProfile }),
  });
}

/** Keeps a report that fails to print, because the closed register session cannot be reopened. */
export function printClosingReport(report: ShiftReport): AppThunk<Promise<void>> {
  return async dispatch => {
    const { isPrinted, printerStatus } = await dispatch(printShiftReport(report));
    const hasFailed = !isPrinted && printerStatus !== 'not_set_up';
    dispatch(unprintedReportChanged(hasFailed ? { report, printerStatus } : null));
  };
}

export function pulseDrawer(): AppThunk<Promise<PrintOutcome>> {
  return runPrintJob({ shouldPulseDrawer: true });
}

export function probePrinter(): AppThunk<Promise<PrintOutcome>> {
  return runPrintJob({});
}

/** Prints a test page with `printerConfig`, which need not be saved. Its address is validated. */
export function printTestPage(printerConfig: PrinterConfig): AppThunk<Promise<PrintOutcome>> {
  return runPrintJob({
    printerConfig,
    getReceipt: storeProfile => buildTestReceipt({ storeProfile, printerConfig }),
  });
}

export function printErrorLog(): AppThunk<Promise<PrintOutcome>> {
  return (dispatch, getState) =>
    dispatch(runPrintJob({ getReceipt: () => buildErrorLogReceipt(selectErrorLog(getState())) }));
}

/** The settings take effect only if they are stored. */
export function savePrinterSettings(printerConfig: PrinterConfig): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { persistence }) => {
    const previousConfig = selectSavedPrinterConfig(getState());
    dispatch(printerSettingsSaved(printerConfig));
    if (await persistence.save()) {
      return SUCCESS;
    }
    dispatch(printerSettingsSaved(previousConfig));
    // The failed write may be another slice's, in which case storage has the new settings.
    await persistence.save();
    return STORAGE_FAILED;
  };
}
