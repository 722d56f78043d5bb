import type { Delivery, FailedDelivery } from '../../domain/receipt/delivery';
import type { PrintOutcome } from '../../store/slices/printerSlice';

/** What to do about a job that did not print, by what now prevents it. */
export const PRINT_FAILURE_TEXT: Record<PrintOutcome['printerStatus'], string> = {
  ready: 'The printer is ready now, so you can print again.',
  unreachable: 'Check the printer, then print again.',
  paper_out: 'The printer is out of paper. Load a roll, then print again.',
  cover_open: 'The printer cover is open. Close it, then print again.',
  not_set_up: 'No printer is set up. A manager can add one in Settings.',
  encoding_failed: 'The app could not prepare this page. Settings > Diagnostics has the details.',
  storage_failed: 'This device is out of storage. Free up some space, then print again.',
};

export const DRAWER_FAILURE_TEXT: Record<FailedDelivery, string> = {
  not_sent: 'The cash drawer did not open.',
  unconfirmed: 'The cash drawer may not have opened.',
};

const DELIVERY_TEXT: Record<Delivery, string> = {
  confirmed: 'printed',
  assumed: 'sent to the printer',
  unconfirmed: 'not confirmed',
  not_sent: 'not printed',
};

/** `subject` is capitalized: "Receipt" gives "Receipt not printed". */
export function formatDeliveryTitle(subject: string, delivery: Delivery): string {
  return `${subject} ${DELIVERY_TEXT[delivery]}`;
}
