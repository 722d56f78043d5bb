import { formatInteger } from '../../utils/formatCount';
import type { ErrorLogEntry } from '../diagnostics/errorLog';
import type { Receipt } from './receipt';
import {
  buildDetailRow,
  buildTextRow,
  buildValueRow,
  DIVIDER_ROW,
  formatReceiptTime,
} from './receiptRows';

export function buildErrorLogReceipt(entries: readonly ErrorLogEntry[]): Receipt {
  const entryRows = entries.flatMap(({ source, detail, time, count }) => [
    DIVIDER_ROW,
    buildValueRow(source, `${formatInteger(count)}x`),
    buildDetailRow(formatReceiptTime(time)),
    buildDetailRow(detail),
  ]);
  return { rows: [buildTextRow('DIAGNOSTICS', 'large'), ...entryRows] };
}
