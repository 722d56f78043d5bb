import { useCallback, useEffect, useState } from 'react';
import { selectCart } from '../../store/slices/cartsSlice';
import { useAppSelector } from '../app/reduxHooks';
import { useAppNavigation } from '../app/useAppNavigation';

interface SearchQuery {
  query: string;
  setQuery(query: string): void;
  /** Changes when the query is replaced from outside, which must remount the uncontrolled field. */
  fieldKey: number;
  clearQuery(): void;
}

/** The product search text of Sell. It resets for each new cart, and takes the route's `searchText`. */
export function useSearchQuery(searchText: string | undefined): SearchQuery {
  const navigation = useAppNavigation();
  const cartId = useAppSelector(state => selectCart(state).id);
  const [query, setQuery] = useState('');
  const [fieldKey, setFieldKey] = useState(0);
  const [previous, setPrevious] = useState({ cartId, searchText });

  const replaceQuery = useCallback((nextQuery: string) => {
    setQuery(nextQuery);
    setFieldKey(key => key + 1);
  }, []);
  const clearQuery = useCallback(() => replaceQuery(''), [replaceQuery]);

  if (cartId !== previous.cartId || searchText !== previous.searchText) {
    setPrevious({ cartId, searchText });
    if (cartId !== previous.cartId || searchText !== undefined) {
      replaceQuery(searchText ?? '');
    }
  }

  // Removing the parameter lets the same text be requested again.
  useEffect(() => {
    if (searchText !== undefined) {
      navigation.setParams({ searchText: undefined });
    }
  }, [navigation, searchText]);

  return { query, setQuery, fieldKey, clearQuery };
}
