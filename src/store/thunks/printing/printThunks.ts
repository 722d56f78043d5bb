import type { HeldCart } from '../../../domain/cart/cart';
import type { Delivery } from '../../../domain/receipt/delivery';
import { buildErrorLogReceipt } from '../../../domain/receipt/errorLogReceipt';
import { buildHeldOrderSlip } from '../../../domain/receipt/heldOrderSlip';
import { buildTestReceipt } from '../../../domain/receipt/receiptTestPage';
import { buildShiftReportReceipt } from '../../../domain/receipt/shiftReportReceipt';
import type { ShiftReport } from '../../../domain/register/shiftReport';
import type { PrinterSettings } from '../../../domain/setup/printerSettings';
import { countDrawerOpened } from '../../actions';
import { selectLocale } from '../../slices/catalogSlice';
import { selectErrorLog } from '../../slices/errorLogSlice';
import type { PrintOutcome } from '../../slices/printerSlice';
import type { AppThunk } from '../../types';
import { runPrintJob } from './runPrintJob';

export function printShiftReport(report: ShiftReport): AppThunk<Promise<PrintOutcome>> {
  return runPrintJob({
    buildDocument: ({ storeProfile }) => buildShiftReportReceipt({ report, storeProfile }),
  });
}

export function pulseDrawer(): AppThunk<Promise<Delivery>> {
  return async dispatch => (await dispatch(runPrintJob({ shouldPulseDrawer: true }))).drawerPulse;
}

/** Opens the drawer for the opening or the closing count, which is neither a sale nor a movement. */
export function openDrawerForCount(): AppThunk<Promise<Delivery>> {
  return dispatch => {
    dispatch(countDrawerOpened());
    return dispatch(pulseDrawer());
  };
}

export function probePrinter(): AppThunk<Promise<PrintOutcome>> {
  return runPrintJob({});
}

/** Prints a test page with `settings`, which need not be saved. Its address is validated. */
export function printTestPage(settings: PrinterSettings): AppThunk<Promise<PrintOutcome>> {
  return runPrintJob({
    settings,
    buildDocument: ({ storeProfile }) => buildTestReceipt({ storeProfile, settings }),
  });
}

export function printErrorLog(): AppThunk<Promise<PrintOutcome>> {
  return (dispatch, getState) =>
    dispatch(
      runPrintJob({
        buildDocument: () =>
          buildErrorLogReceipt(selectErrorLog(getState()), selectLocale(getState())),
      }),
    );
}

export function printHeldOrderSlip(cart: HeldCart): AppThunk<Promise<PrintOutcome>> {
  return runPrintJob({
    buildDocument: ({ storeProfile, makeNamesPrintable }) =>
      buildHeldOrderSlip(makeNamesPrintable(cart), storeProfile),
  });
}
