import type { SalePage } from '../../../src/api/schemas/sales';
import type { SaleSummary } from '../../../src/domain/sale/sale';
import { ApiError, requireRow } from '../errors';
import type { ServerState } from '../state/serverState';
import { FIRST_SALE_NUMBER } from './saleValidation';

const PAGE_SIZE = 50;

function summarizeSale(state: ServerState, saleNumber: string): SaleSummary {
  const saleId = requireRow(state.saleIdsByNumber.get(saleNumber));
  const { sale, deviceId, deviceName } = requireRow(state.sales.get(saleId));
  const { id, number, cashierName, customerName, total, createdAt } = sale;
  const tenderMethods = Array.from(new Set(sale.tenders.map(tender => tender.method)));
  const summary = { id, number, cashierName, customerName, total, createdAt };
  return { ...summary, deviceId, deviceName, tenderMethods };
}

/** A cursor is the number of the next page's first sale, so new sales do not shift the pages. */
export function searchSales(state: ServerState, query: string, cursor?: string): SalePage {
  if (cursor && !state.saleIdsByNumber.get(cursor)) {
    throw new ApiError('invalid_request', { message: 'This list is out of date. Reload it.' });
  }
  const term = query.replace(/[#\s]/g, '');
  const saleNumbers = !cursor && state.saleIdsByNumber.get(term) ? [term] : [];
  const startNumber = cursor ? Number(cursor) : FIRST_SALE_NUMBER + state.sales.rows.size - 1;
  for (let n = startNumber; n >= FIRST_SALE_NUMBER && saleNumbers.length <= PAGE_SIZE; n -= 1) {
    const saleNumber = String(n);
    if (saleNumber !== term && saleNumber.includes(term)) {
      saleNumbers.push(saleNumber);
    }
  }
  return {
    sales: saleNumbers.slice(0, PAGE_SIZE).map(saleNumber => summarizeSale(state, saleNumber)),
    cursor: saleNumbers[PAGE_SIZE],
  };
}
