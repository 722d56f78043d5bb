import { formatInteger } from '../../utils/formatCount';
import type { Locale } from '../../utils/locale';
import type { ErrorLogEntry } from '../diagnostics/errorLog';
import type { Receipt } from './receipt';
import {
  buildDetailRow,
  buildTextRow,
  buildValueRow,
  DIVIDER_ROW,
  formatReceiptTime,
} from './receiptRows';

export function buildErrorLogReceipt(entries: readonly ErrorLogEntry[], locale: Locale): Receipt {
  const entryRows = entries.flatMap(({ source, detail, time, count }) => [
    DIVIDER_ROW,
    buildValueRow(source, `${formatInteger(count, locale)}x`),
    buildDetailRow(formatReceiptTime(time, locale)),
    buildDetailRow(detail),
  ]);
  return { rows: [buildTextRow('DIAGNOSTICS', 'large'), ...entryRows] };
}
