import type { PrintOutcome } from '../../store/slices/printerSlice';

/** What to do about a job that did not print, by the status that it ended with. */
export const PRINT_FAILURE_TEXT: Record<PrintOutcome['printerStatus'], string> = {
  ready: 'Check the printer, then print again.',
  unreachable: 'Check the printer, then print again.',
  paper_out: 'The printer is out of paper. Load a roll, then print again.',
  cover_open: 'The printer cover is open. Close it, then print again.',
  not_set_up: 'No printer is set up. A manager can add one in Settings.',
  encoding_failed: 'The app could not prepare this page. Settings > Diagnostics has the details.',
  storage_failed: 'This device is out of storage. Free up some space, then print again.',
};
