import { useMemo } from 'react';
import { toApiError, type ApiError } from '../../api/apiError';
import { useListSalesInfiniteQuery } from '../../api/salesApi';
import type { SaleSummary } from '../../domain/sale/sale';
import { normalizeSaleNumber } from '../../domain/sale/saleList';
import { useConfig } from '../app/useConfig';
import { useDebouncedValue } from '../app/useDebouncedValue';

export interface SaleListState {
  /** The normalized search text of the latest request. */
  query: string;
  /** Null until a first page has loaded. An earlier search stays until the next one arrives. */
  sales: SaleSummary[] | null;
  /** Whether `sales` belongs to an earlier search text. */
  isStale: boolean;
  error?: ApiError;
  hasMore: boolean;
  isFetching: boolean;
  loadMore(): void;
  /** Replaces every loaded page with a fresh first one. */
  refetch(): Promise<unknown>;
}

export function useSaleList(searchText: string): SaleListState {
  const typedQuery = normalizeSaleNumber(searchText);
  const query = useDebouncedValue(typedQuery, useConfig().searchDebounceMs);
  const { data, currentData, error, hasNextPage, isFetching, fetchNextPage, refetch } =
    useListSalesInfiniteQuery(query);
  const pages = (error ? currentData : data)?.pages;
  const sales = useMemo(() => pages?.flatMap(page => page.sales) ?? null, [pages]);

  return {
    query,
    sales,
    isStale: query !== typedQuery || (currentData === undefined && !error),
    error: error && toApiError(error),
    hasMore: hasNextPage,
    isFetching,
    loadMore() {
      if (hasNextPage && !isFetching) {
        fetchNextPage();
      }
    },
    refetch,
  };
}
