import { useCallback } from 'react';
import { searchQueryChanged, selectSearchQuery } from '../../store/slices/cartFeedbackSlice';
import { useAppDispatch, useAppSelector } from '../app/reduxHooks';

interface SearchQuery {
  query: string;
  setQuery(query: string): void;
  clearQuery(): void;
}

/** The product search text of Sell. It resets for each new cart. */
export function useSearchQuery(): SearchQuery {
  const dispatch = useAppDispatch();
  const query = useAppSelector(selectSearchQuery);
  const setQuery = useCallback((text: string) => dispatch(searchQueryChanged(text)), [dispatch]);
  const clearQuery = useCallback(() => setQuery(''), [setQuery]);
  return { query, setQuery, clearQuery };
}
