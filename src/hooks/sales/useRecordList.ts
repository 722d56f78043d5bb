import { useMemo } from 'react';
import { toApiError, type ApiError } from '../../api/apiError';
import { useListRefundsInfiniteQuery } from '../../api/refundsApi';
import { useListSalesInfiniteQuery } from '../../api/salesApi';
import type { RefundPage } from '../../api/schemas/refunds';
import type { SalePage } from '../../api/schemas/sales';
import type { RefundSummary } from '../../domain/refund/refund';
import type { SaleSummary } from '../../domain/sale/sale';
import { normalizeSaleNumber, normalizeSearchText } from '../../domain/sale/saleList';
import { selectHasFeature } from '../../store/slices/catalogSlice';
import { useAppSelector } from '../app/reduxHooks';
import { useConfig } from '../app/useConfig';
import { useDebouncedValue } from '../app/useDebouncedValue';

export type RecordKind = 'sale' | 'refund';

export interface RecordListState {
  kind: RecordKind;
  /** The normalized search text of the latest request. */
  query: string;
  /** Null until a first page has loaded. An earlier search stays until the next one arrives. */
  records: (SaleSummary | RefundSummary)[] | null;
  /** Whether `records` belongs to an earlier search text. */
  isStale: boolean;
  error?: ApiError;
  hasMore: boolean;
  isFetching: boolean;
  isLoadingMore: boolean;
  loadMore(): void;
  /** Replaces every loaded page with a fresh first one. */
  refetch(): Promise<unknown>;
}

function getPageRecords(page: SalePage | RefundPage): (SaleSummary | RefundSummary)[] {
  return 'sales' in page ? page.sales : page.refunds;
}

/** The sales or the refunds that match `searchText`, newest first. */
export function useRecordList(kind: RecordKind, searchText: string): RecordListState {
  const hasRefunds = useAppSelector(state => selectHasFeature(state, 'refunds'));
  const typedQuery = hasRefunds ? normalizeSearchText(searchText) : normalizeSaleNumber(searchText);
  const query = useDebouncedValue(typedQuery, useConfig().searchDebounceMs);
  const results = {
    sale: useListSalesInfiniteQuery(query, { skip: kind !== 'sale' }),
    refund: useListRefundsInfiniteQuery(query, { skip: kind !== 'refund' }),
  };
  const {
    data,
    currentData,
    error,
    hasNextPage,
    isFetching,
    isFetchingNextPage,
    fetchNextPage,
    refetch,
  } = results[kind];
  const pages = (error ? currentData : data)?.pages;
  const records = useMemo(() => pages?.flatMap(getPageRecords) ?? null, [pages]);

  async function loadMore(): Promise<void> {
    let isDue = currentData !== undefined && hasNextPage && !isFetchingNextPage;
    // While a poll refetches the list, the request is dropped and resolves with that refetch.
    while (isDue) {
      const result = await fetchNextPage();
      isDue = result.isSuccess && result.hasNextPage && result.data.pages.length === pages?.length;
    }
  }

  return {
    kind,
    query,
    records,
    isStale: query !== typedQuery || (currentData === undefined && !error),
    error: error && toApiError(error),
    hasMore: hasNextPage,
    isFetching,
    isLoadingMore: isFetchingNextPage,
    loadMore,
    refetch,
  };
}
