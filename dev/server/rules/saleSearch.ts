import type { SalePage } from '../../../src/api/schemas/sales';
import { getRefundBasis, getRefundStatus } from '../../../src/domain/refund/refundBasis';
import type { SaleSummary } from '../../../src/domain/sale/sale';
import { requireRow } from '../errors';
import type { ServerState } from '../state/serverState';
import { compactQuery, createRecordMatcher, getPage, sortNewestFirst } from './recordSearch';
import { requireSaleWithRefunds } from './refundValidation';

function summarizeSale(state: ServerState, saleId: string): SaleSummary {
  const { sale, deviceId, deviceName } = requireRow(state.sales.get(saleId));
  const { id, number, cashierName, customerName, total, createdAt } = sale;
  const tenderMethods = Array.from(new Set(sale.tenders.map(tender => tender.method)));
  const basis = getRefundBasis(requireSaleWithRefunds(state, id));
  const refundStatus = (basis && getRefundStatus(basis)) ?? undefined;
  const summary = { id, number, cashierName, customerName, total, createdAt };
  return { ...summary, deviceId, deviceName, tenderMethods, refundStatus };
}

/** The sale whose number is `query` comes first. */
export function searchSales(state: ServerState, query: string, cursor?: string): SalePage {
  const term = compactQuery(query);
  const isMatch = createRecordMatcher(query);
  const sales = state.sales
    .list()
    .map(record => record.sale)
    .filter(({ number, customerName, total }) =>
      isMatch({ numbers: [number], customerName, amount: total }),
    );
  const exactMatches = sales.filter(sale => sale.number === term);
  const otherMatches = sortNewestFirst(sales.filter(sale => sale.number !== term));
  const page = getPage([...exactMatches, ...otherMatches], cursor);
  return { sales: page.records.map(sale => summarizeSale(state, sale.id)), cursor: page.cursor };
}
