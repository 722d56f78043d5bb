import type { SalePage } from '../../../src/api/schemas/sales';
import { getRefundBasis, getRefundStatus } from '../../../src/domain/refund/refundBasis';
import type { SaleSummary } from '../../../src/domain/sale/sale';
import { ApiError, requireRow } from '../errors';
import type { SaleRecord } from '../state/records';
import type { ServerState } from '../state/serverState';
import { compactQuery, createRecordMatcher, PAGE_SIZE } from './recordSearch';
import { requireSaleWithRefunds } from './refundValidation';
import { FIRST_SALE_NUMBER } from './saleValidation';

function requireSaleRecord(state: ServerState, saleNumber: string): SaleRecord {
  return requireRow(state.sales.get(requireRow(state.saleIdsByNumber.get(saleNumber))));
}

function summarizeSale(state: ServerState, saleNumber: string): SaleSummary {
  const { sale, deviceId, deviceName } = requireSaleRecord(state, saleNumber);
  const { id, number, cashierName, customerName, total, createdAt } = sale;
  const tenderMethods = Array.from(new Set(sale.tenders.map(tender => tender.method)));
  const basis = getRefundBasis(requireSaleWithRefunds(state, id));
  const refundStatus = (basis && getRefundStatus(basis)) ?? undefined;
  const summary = { id, number, cashierName, customerName, total, createdAt };
  return { ...summary, deviceId, deviceName, tenderMethods, refundStatus };
}

/** A cursor is the number of the next page's first sale, so new sales do not shift the pages. */
export function searchSales(state: ServerState, query: string, cursor?: string): SalePage {
  if (cursor && !state.saleIdsByNumber.get(cursor)) {
    throw new ApiError('invalid_request', { message: 'This list is out of date. Reload it.' });
  }
  const term = compactQuery(query);
  const isMatch = createRecordMatcher(query);
  const saleNumbers = !cursor && state.saleIdsByNumber.get(term) ? [term] : [];
  const startNumber = cursor ? Number(cursor) : FIRST_SALE_NUMBER + state.sales.rows.size - 1;
  for (let n = startNumber; n >= FIRST_SALE_NUMBER && saleNumbers.length <= PAGE_SIZE; n -= 1) {
    const saleNumber = String(n);
    const { customerName, total } = requireSaleRecord(state, saleNumber).sale;
    if (saleNumber !== term && isMatch({ numbers: [saleNumber], customerName, amount: total })) {
      saleNumbers.push(saleNumber);
    }
  }
  return {
    sales: saleNumbers.slice(0, PAGE_SIZE).map(saleNumber => summarizeSale(state, saleNumber)),
    cursor: saleNumbers[PAGE_SIZE],
  };
}
