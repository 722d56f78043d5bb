import type { RefundPage } from '../../../src/api/schemas/refunds';
import type { Cents } from '../../../src/domain/money/money';
import { getPaidOutAmount } from '../../../src/domain/refund/calculateRefund';
import { compareStrings } from '../../../src/utils/compareStrings';
import { ApiError } from '../errors';
import type { ServerState } from '../state/serverState';

const PAGE_SIZE = 50;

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

/** Sorts by time, because sample records are backdated. `records` is in the order of recording. */
export function sortNewestFirst<Row extends { createdAt: string }>(records: readonly Row[]): Row[] {
  return [...records].sort((a, b) => compareStrings(a.createdAt, b.createdAt)).reverse();
}

/** A cursor is the number of the next page's first record, so new records do not shift the pages. */
export function getPage<Row extends { number: string }>(
  records: readonly Row[],
  cursor?: string,
): { records: Row[]; cursor?: string } {
  const startIndex = cursor ? records.findIndex(record => record.number === cursor) : 0;
  if (startIndex < 0) {
    throw new ApiError('invalid_request', { message: 'This list is out of date. Reload it.' });
  }
  const endIndex = startIndex + PAGE_SIZE;
  return { records: records.slice(startIndex, endIndex), cursor: records[endIndex]?.number };
}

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
    );
  const page = getPage(sortNewestFirst(refunds), cursor);
  return { refunds: page.records, cursor: page.cursor };
}
