import { useCallback, useMemo, useState } from 'react';
import { findMatches } from '../../domain/search/findMatches';
import { selectIsIndexing } from '../../store/slices/catalogSyncSlice';
import { useAppSelector } from '../app/reduxHooks';
import { useProductSearcher } from './useProductSearcher';

const PAGE_SIZE = 60;

interface ProductFilter {
  query: string;
  category?: string | null;
}

export interface ProductSearch {
  productIds: string[];
  /** True when nothing matches the query as typed, and `productIds` match a correction of it. */
  isNearest: boolean;
  hasMore: boolean;
  /** True while the search index is being built, when `productIds` may be incomplete. */
  isIndexing: boolean;
  loadMore(): void;
}

/** Returns ids only, so a change of stock or price re-renders a tile and not its list. */
export function useProductSearch({ query, category }: ProductFilter): ProductSearch {
  const searcher = useProductSearcher();
  const [paging, setPaging] = useState({ query, category, limit: PAGE_SIZE });
  const isSameFilter = paging.query === query && paging.category === category;
  const limit = isSameFilter ? paging.limit : PAGE_SIZE;

  // The extra match shows whether there is another page.
  const { ids: matchIds, isNearest } = useMemo(
    () => findMatches(searcher.search, { query, category, limit: limit + 1 }),
    [searcher, query, category, limit],
  );
  const isIndexing = useAppSelector(selectIsIndexing);

  const productIds = useMemo(() => matchIds.slice(0, limit), [matchIds, limit]);
  const hasMore = matchIds.length > limit;
  const loadMore = useCallback(() => {
    if (hasMore) {
      setPaging({ query, category, limit: limit + PAGE_SIZE });
    }
  }, [hasMore, query, category, limit]);

  return { productIds, isNearest, hasMore, isIndexing, loadMore };
}
