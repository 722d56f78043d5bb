import { useState } from 'react';
import { useStore } from 'react-redux';
import { resolveCatalogFilter, type CatalogFilter } from '../../domain/catalog/catalogFilter';
import { selectFavoriteProductIds } from '../../store/selectors/storeSelectors';
import { selectCart } from '../../store/slices/cartsSlice';
import { selectCategories } from '../../store/slices/productsSlice';
import type { RootState } from '../../store/types';
import { useAppSelector } from '../app/reduxHooks';

/** The selected chip of Sell. A choice applies only to the cart that it was made for. */
export function useCatalogFilter(): [CatalogFilter, (filter: CatalogFilter) => void] {
  const reduxStore = useStore<RootState>();
  const categories = useAppSelector(selectCategories);
  const hasFavorites = useAppSelector(state => selectFavoriteProductIds(state).length > 0);
  const [choice, setChoice] = useState<{ cartId: string; filter: CatalogFilter } | null>(null);
  // Without a choice, a new cart causes no render.
  const chosenFilter = useAppSelector(state =>
    choice?.cartId === selectCart(state).id ? choice.filter : null,
  );
  return [
    resolveCatalogFilter(chosenFilter, categories, hasFavorites),
    filter => setChoice({ cartId: selectCart(reduxStore.getState()).id, filter }),
  ];
}
