import { formatDate, formatTime } from '../../utils/formatTime';
import type { Locale } from '../../utils/locale';
import { formatMoney, formatRate, type Cents } from '../money/money';
import type { TaxByRate } from '../pricing/totals';
import type { StoreProfile } from '../setup/storeProfile';
import type { ReceiptRow } from './receipt';

export type ReceiptTextStyle = 'normal' | 'bold' | 'large';

export const DIVIDER_ROW: ReceiptRow = { kind: 'divider' };
export const SPACER_ROW: ReceiptRow = { kind: 'spacer' };

export function buildTextRow(text: string, style: ReceiptTextStyle = 'normal'): ReceiptRow {
  return { kind: 'text', text, style };
}

export function buildValueRow(
  label: string,
  value: string,
  style: ReceiptTextStyle = 'normal',
): ReceiptRow {
  return { kind: 'value', label, value, style };
}

export function buildDetailRow(text: string): ReceiptRow {
  return { kind: 'detail', text };
}

/** Returns one row for each line of `text`, and none when it is absent or blank. */
export function buildParagraphRows(text: string | null | undefined): ReceiptRow[] {
  const trimmedText = text?.trim();
  if (!trimmedText) {
    return [];
  }
  return trimmedText
    .split(/\r\n|\r|\n/)
    .map(line => (line.trim() ? buildTextRow(line) : SPACER_ROW));
}

export function buildStoreHeaderRows(storeProfile: StoreProfile): ReceiptRow[] {
  return [
    buildTextRow(storeProfile.name, 'large'),
    ...buildParagraphRows(storeProfile.receiptHeader),
    SPACER_ROW,
  ];
}

export function buildAmountRow(
  label: string,
  amount: Cents,
  locale: Locale,
  style?: ReceiptTextStyle,
): ReceiptRow {
  return buildValueRow(label, formatMoney(amount, locale), style);
}

export function buildTaxRows(taxes: readonly TaxByRate[], locale: Locale): ReceiptRow[] {
  return taxes.map(tax =>
    buildAmountRow(`Tax ${formatRate(tax.rate, locale)}`, tax.amount, locale),
  );
}

/** Formats an ISO 8601 `timestamp` in the device's time zone: "Jan 4, 2027 2:41 PM". */
export function formatReceiptTime(timestamp: string, locale: Locale): string {
  return `${formatDate(timestamp, locale)} ${formatTime(timestamp, locale)}`;
}
