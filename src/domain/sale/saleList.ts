import dayjs from 'dayjs';
import { normalizeTypedCode } from '../../utils/normalizeTypedCode';
import { normalizeScan } from '../scanning/barcode';
import type { SaleSummary } from './sale';

export type PaymentKind = 'cash' | 'card' | 'other' | 'split' | 'none';

/** Reduces typed or scanned text to the characters of a sale number: " # 10 42" becomes "1042". */
export function normalizeSaleNumber(text: string): string {
  return normalizeTypedCode(normalizeScan(text)).replace(/^#+/, '');
}

/** Normalizes like `normalizeSaleNumber`, unless `text` looks like a name or an amount. */
export function normalizeSearchText(text: string): string {
  return /\p{L}{2}|[.,]/u.test(text) ? text.trim().replace(/\s+/g, ' ') : normalizeSaleNumber(text);
}

export function getPaymentKind(tenderMethods: SaleSummary['tenderMethods']): PaymentKind {
  return tenderMethods.length > 1 ? 'split' : (tenderMethods[0] ?? 'none');
}

/** Whether both sales exist and were made on the same day in the device's time zone. */
export function areOnSameDay(
  first: Pick<SaleSummary, 'createdAt'> | undefined,
  second: Pick<SaleSummary, 'createdAt'> | undefined,
): boolean {
  return !!first && !!second && dayjs(first.createdAt).isSame(second.createdAt, 'day');
}
