import { useState } from 'react';
import { resolveCatalogFilter, type CatalogFilter } from '../../domain/catalog/catalogFilter';
import { selectFavoriteProductIds } from '../../store/selectors/storeSelectors';
import { selectCart } from '../../store/slices/cartsSlice';
import { selectCategories } from '../../store/slices/productsSlice';
import { useAppSelector } from '../app/reduxHooks';

/** The selected chip of Sell. A choice applies only to the cart that it was made for. */
export function useCatalogFilter(): [CatalogFilter, (filter: CatalogFilter) => void] {
  const cartId = useAppSelector(state => selectCart(state).id);
  const categories = useAppSelector(selectCategories);
  const hasFavorites = useAppSelector(state => selectFavoriteProductIds(state).length > 0);
  const [choice, setChoice] = useState<{ cartId: string; filter: CatalogFilter } | null>(null);
  return [
    resolveCatalogFilter(
      choice?.cartId === cartId ? choice.filter : null,
      categories,
      hasFavorites,
    ),
    filter => setChoice({ cartId, filter }),
  ];
}
