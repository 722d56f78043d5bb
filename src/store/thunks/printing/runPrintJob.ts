import type { Line } from '../../../domain/cart/cart';
import type { Receipt } from '../../../domain/receipt/receipt';
import { formatPrinterAddress, type PrinterSettings } from '../../../domain/setup/printerSettings';
import type { StoreProfile } from '../../../domain/setup/storeProfile';
import { getCharacterSet } from '../../../printing/codePages';
import { isTextPrintable } from '../../../printing/printableText';
import { NOTHING_SENT, sendPrintJob } from '../../../printing/printJob';
import { selectIsPrinterInUse, selectPrinterSettings } from '../../selectors/printerSelectors';
import { selectReceiptProfile } from '../../selectors/storeSelectors';
import {
  printerAnswered,
  printerStatusChanged,
  selectHasPrinterAnswered,
  selectLastPrinterStatus,
  type PrintOutcome,
} from '../../slices/printerSlice';
import { selectProductById } from '../../slices/productsSlice';
import type { AppThunk, RootState } from '../../types';

interface DocumentContext {
  storeProfile: StoreProfile;
  /** Appends the SKU to the name of each line that this printer cannot print. */
  makeNamesPrintable<Order extends { lines: Line[] }>(order: Order): Order;
}

/** A document, optionally with one drawer pulse. With neither, the job only reads the status. */
export interface PrintJobOptions {
  buildDocument?(context: DocumentContext): Receipt;
  shouldPulseDrawer?: boolean;
  /** Replaces the printer in use. */
  settings?: PrinterSettings;
}

function createDocumentContext(state: RootState, { make }: PrinterSettings): DocumentContext {
  function makeNamePrintable(line: Line): Line {
    const sku = selectProductById(state, line.productId)?.sku;
    return sku && !isTextPrintable(line.nameSnapshot, getCharacterSet(make))
      ? { ...line, nameSnapshot: `${line.nameSnapshot} (${sku})` }
      : line;
  }

  return {
    storeProfile: selectReceiptProfile(state),
    makeNamesPrintable: order => ({ ...order, lines: order.lines.map(makeNamePrintable) }),
  };
}

function executeJob(
  job: PrintJobOptions,
  pulseExpiresAtMs: number | undefined,
): AppThunk<Promise<PrintOutcome>> {
  return async (dispatch, getState, { adapters, config, logError, stopSignal }) => {
    const settings = job.settings ?? selectPrinterSettings(getState());
    if (settings === null || stopSignal.aborted) {
      return { printerStatus: 'not_set_up', ...NOTHING_SENT };
    }
    const address = formatPrinterAddress(settings);
    const previousStatus = selectLastPrinterStatus(getState());
    const reportStatus = (status: typeof previousStatus) => {
      if (selectIsPrinterInUse(getState(), address)) {
        dispatch(printerStatusChanged(status));
      }
    };
    try {
      const document = job.buildDocument?.(createDocumentContext(getState(), settings));
      if (document) {
        reportStatus('printing');
      }
      const isStatusExpected = selectHasPrinterAnswered(getState(), address);
      const { hasAnswered, ...result } = await sendPrintJob({
        tcp: adapters.tcp,
        settings,
        config,
        document,
        pulseExpiresAtMs,
        isStatusExpected,
        logError,
      });
      if (hasAnswered && !isStatusExpected) {
        dispatch(printerAnswered({ address }));
      }
      reportStatus(result.printerStatus);
      return result;
    } catch (error) {
      logError('Receipt encoding', error);
      reportStatus(previousStatus);
      return { printerStatus: 'encoding_failed', ...NOTHING_SENT };
    }
  };
}

/** Runs `job` after every earlier job, and tracks the status of the printer in use. */
export function runPrintJob(job: PrintJobOptions): AppThunk<Promise<PrintOutcome>> {
  return (dispatch, _getState, { config, enqueuePrintJob }) => {
    // A late pulse would open a drawer that nobody is attending.
    const pulseExpiresAtMs = job.shouldPulseDrawer
      ? Date.now() + config.drawerPulseExpiryMs
      : undefined;
    return enqueuePrintJob(() => dispatch(executeJob(job, pulseExpiresAtMs)));
  };
}

/** Runs `job` only once the state is in storage, where the caller has marked it `unconfirmed`. */
export function storeThenPrint(job: PrintJobOptions): AppThunk<Promise<PrintOutcome>> {
  return async (dispatch, _getState, { persistence }) =>
    (await persistence.save())
      ? dispatch(runPrintJob(job))
      : { printerStatus: 'storage_failed', ...NOTHING_SENT };
}
