import { selectIsSaleUnprinted } from '../slices/cartsSlice';
import { selectReceiptJob, type PrintOutcome } from '../slices/printerSlice';
import type { RootState } from '../types';
import { selectPrinterConfig } from './printerSelectors';

/** `printing`, `printed`, or the printer status that explains why the receipt did not print. */
export type ReceiptStatus = 'printing' | 'printed' | PrintOutcome['printerStatus'];

export function selectReceiptStatus(state: RootState, saleId: string): ReceiptStatus {
  const job = selectReceiptJob(state, saleId);
  if (selectPrinterConfig(state) === null) {
    return 'not_set_up';
  }
  if (job === null) {
    // Jobs are not stored, so after a restart the reason for a missing receipt is unknown.
    return selectIsSaleUnprinted(state, saleId) ? 'ready' : 'printed';
  }
  if (job.outcome === null) {
    return 'printing';
  }
  return job.outcome.isPrinted ? 'printed' : job.outcome.printerStatus;
}
