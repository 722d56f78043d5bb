import { skipToken } from '@reduxjs/toolkit/query';
import type { QueryStatus } from '../../api/apiError';
import { useSearchCustomersQuery } from '../../api/customersApi';
import { MAX_CUSTOMER_QUERY_LENGTH } from '../../api/schemas/customers';
import type { Customer } from '../../domain/customer/customer';
import { selectIsOffline } from '../../store/slices/connectionSlice';
import { useAppSelector } from '../app/reduxHooks';
import { useConfig } from '../app/useConfig';
import { useDebouncedValue } from '../app/useDebouncedValue';

type CustomerSearch =
  | { status: 'too_long' | 'loading' | 'no_results' }
  | { status: 'failed'; query: QueryStatus }
  /** `stale` has the results of an earlier query. */
  | { status: 'found' | 'stale'; customers: Customer[] };

/** Searches the server for `query`, which is trimmed, once typing pauses. An empty one is not sent. */
export function useCustomerSearch(query: string): CustomerSearch {
  const isOffline = useAppSelector(selectIsOffline);
  const sentQuery = useDebouncedValue(query, useConfig().searchDebounceMs);
  const isSkipped = isOffline || sentQuery === '' || sentQuery.length > MAX_CUSTOMER_QUERY_LENGTH;
  const { data, currentData, error, isFetching, refetch } = useSearchCustomersQuery(
    isSkipped ? skipToken : sentQuery,
    { refetchOnMountOrArgChange: true },
  );
  const isCurrent = sentQuery === query;

  if (query.length > MAX_CUSTOMER_QUERY_LENGTH) {
    return { status: 'too_long' };
  }
  if (isOffline || (isCurrent && error && !currentData)) {
    return { status: 'failed', query: { error, isFetching, refetch } };
  }
  if (isCurrent && currentData) {
    const { customers } = currentData;
    return customers.length > 0 ? { status: 'found', customers } : { status: 'no_results' };
  }
  return data?.customers.length
    ? { status: 'stale', customers: data.customers }
    : { status: 'loading' };
}
