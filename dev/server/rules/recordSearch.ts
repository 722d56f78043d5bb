import type { RefundPage } from '../../../src/api/schemas/refunds';
import type { Cents } from '../../../src/domain/money/money';
import { getPaidOutAmount } from '../../../src/domain/refund/calculateRefund';
import { ApiError } from '../errors';
import type { ServerState } from '../state/serverState';

export const PAGE_SIZE = 50;

interface SearchFields {
  numbers: (string | null | undefined)[];
  customerName?: string | null;
  amount: Cents;
}

function normalizeName(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Reads "19.80", "19,8", "$19.80" or "1,204.18". Returns null for any other text. */
function parseAmount(query: string): Cents | null {
  const [, units, decimals = ''] =
    /^\p{Sc}?([\d.,]+?)(?:[.,](\d{1,2}))?\p{Sc}?$/u.exec(query) ?? [];
  return units ? Number(units.replace(/\D/g, '') + decimals.padEnd(2, '0')) : null;
}

/** Removes the "#" and the spaces that a cashier may type in a number. */
export function compactQuery(query: string): string {
  return query.replace(/[#\s]/g, '');
}

/** Matches part of a number, every word of `query` in the customer's name, or the whole amount. */
export function createRecordMatcher(query: string): (fields: SearchFields) => boolean {
  const term = compactQuery(query).toUpperCase();
  const amount = parseAmount(term);
  const words = normalizeName(query).split(/\s+/);
  return fields =>
    fields.numbers.some(number => number?.includes(term)) ||
    fields.amount === amount ||
    words.every(word => normalizeName(fields.customerName ?? '').includes(word));
}

/** A cursor is the id of the next page's first refund, so new refunds do not shift the pages. */
export function searchRefunds(state: ServerState, query: string, cursor?: string): RefundPage {
  const isMatch = createRecordMatcher(query);
  const refunds = state.refunds
    .list()
    .map(record => record.refund)
    .filter(refund =>
      isMatch({
        ...refund,
        numbers: [refund.number, refund.saleNumber],
        amount: getPaidOutAmount(refund),
      }),
    )
    .reverse();
  const startIndex = cursor ? refunds.findIndex(refund => refund.id === cursor) : 0;
  if (startIndex < 0) {
    throw new ApiError('invalid_request', { message: 'This list is out of date. Reload it.' });
  }
  const endIndex = startIndex + PAGE_SIZE;
  return { refunds: refunds.slice(startIndex, endIndex), cursor: refunds[endIndex]?.id };
}
