import { createContext, useContext, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';
import type { ProductCache } from '../../store/products/productCache';
import type { ProductSearcher } from '../../store/products/searchIndexer';

export const ProductCacheContext = createContext<ProductCache | null>(null);

/** Returns a searcher whose identity changes whenever its results may have. */
export function useProductSearcher(): ProductSearcher {
  const productCache = useContext(ProductCacheContext);
  if (productCache === null) {
    throw new Error('useProductSearcher must be called inside a ProductCacheContext provider');
  }
  // Each update of the index is followed by an action.
  return useSyncExternalStore(useStore().subscribe, productCache.getSearcher);
}
