import { memo, type ReactElement } from 'react';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useCatalogFilter } from '../../hooks/catalog/useCatalogFilter';
import { useProductSearch } from '../../hooks/catalog/useProductSearch';
import { useLayout } from '../../hooks/ui/useLayout';
import {
  selectFavoriteProductIds,
  selectIsFirstSyncRunning,
} from '../../store/selectors/storeSelectors';
import { selectCategories } from '../../store/slices/productsSlice';
import { CatalogNote } from './CatalogNote';
import { CatalogSkeleton } from './CatalogSkeleton';
import { CategoryChips } from './CategoryChips';
import { EmptyCatalog } from './EmptyCatalog';
import { ProductList } from './ProductList';
import { useSellProduct } from './useSellProduct';

/** The tiles of the favorites or a category. Memoized, so that a search does not render them. */
export const CatalogTiles = memo((): ReactElement => {
  const { isPhoneLandscape, hasTallCartPane } = useLayout();
  const categories = useAppSelector(selectCategories);
  const isFirstSyncRunning = useAppSelector(selectIsFirstSyncRunning);
  const favoriteIds = useAppSelector(selectFavoriteProductIds);
  const [filter, setFilter] = useCatalogFilter();
  const category = filter.type === 'category' ? filter.category : null;
  const search = useProductSearch({ query: '', category });
  const isShowingFavorites = filter.type === 'favorites';
  const productIds = isShowingFavorites ? favoriteIds : search.productIds;
  const sellProduct = useSellProduct(false);
  const isEmpty = productIds.length === 0;

  // During a first sync, each page would move the tiles under the cashier's finger.
  if (isFirstSyncRunning || (isEmpty && search.isIndexing)) {
    return <CatalogSkeleton />;
  }
  if (isEmpty && category === null) {
    return <EmptyCatalog />;
  }

  const chips =
    categories.length + favoriteIds.length > 0 ? (
      <CategoryChips
        categories={categories}
        hasFavorites={favoriteIds.length > 0}
        value={filter}
        onChange={setFilter}
      />
    ) : null;
  return (
    <>
      {!isPhoneLandscape && chips}
      <ProductList
        variant="tiles"
        productIds={productIds}
        filterKey={`${filter.type} ${category}`}
        header={isPhoneLandscape ? chips : null}
        onPress={sellProduct}
        onEndReached={isShowingFavorites ? undefined : search.loadMore}
      />
      {!hasTallCartPane && <CatalogNote />}
    </>
  );
});
