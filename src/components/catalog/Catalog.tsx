import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement } from 'react';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useCatalogFilter } from '../../hooks/catalog/useCatalogFilter';
import { useProductSearch } from '../../hooks/catalog/useProductSearch';
import { useLayout } from '../../hooks/ui/useLayout';
import { selectFavoriteProductIds } from '../../store/selectors/storeSelectors';
import { selectCatalogSyncedAt } from '../../store/slices/catalogSlice';
import { selectCatalogFailureMessage } from '../../store/slices/catalogSyncSlice';
import { selectCategories } from '../../store/slices/productsSlice';
import type { RootState } from '../../store/types';
import { EmptyState } from '../ui/EmptyState';
import { ScrollArea } from '../ui/ScrollArea';
import { CatalogNote } from './CatalogNote';
import { CatalogSkeleton } from './CatalogSkeleton';
import { CategoryChips } from './CategoryChips';
import { EmptyCatalog } from './EmptyCatalog';
import { NearestMatchesNote } from './NearestMatchesNote';
import { ProductList } from './ProductList';
import { useSellProduct } from './useSellProduct';

interface CatalogProps {
  query: string;
  onClearQuery: () => void;
}

function selectIsFirstSyncRunning(state: RootState): boolean {
  return selectCatalogSyncedAt(state) === null && selectCatalogFailureMessage(state) === null;
}

/** Tiles of the favorites or a category, or the rows that match `query` in any category. */
export const Catalog = memo(({ query, onClearQuery }: CatalogProps): ReactElement => {
  const { isPhoneLandscape, isTwoPane } = useLayout();
  const categories = useAppSelector(selectCategories);
  const isFirstSyncRunning = useAppSelector(selectIsFirstSyncRunning);
  const favoriteIds = useAppSelector(selectFavoriteProductIds);
  const [filter, setFilter] = useCatalogFilter();
  const isSearching = query.trim() !== '';
  const category = !isSearching && filter.type === 'category' ? filter.category : null;
  const { isNearest, isIndexing, ...search } = useProductSearch({ query, category });
  const isShowingFavorites = !isSearching && filter.type === 'favorites';
  const productIds = isShowingFavorites ? favoriteIds : search.productIds;
  const sellProduct = useSellProduct(isSearching);
  // While the index is incomplete, an exact match may still follow the nearest ones.
  const isEmpty = productIds.length === 0 || (isNearest && isIndexing);

  // During a first sync, each page would move the tiles under the cashier's finger.
  if (isEmpty ? isIndexing || isFirstSyncRunning : isFirstSyncRunning && !isSearching) {
    return <CatalogSkeleton />;
  }
  if (isEmpty && isSearching) {
    return (
      <ScrollArea>
        <EmptyState
          icon={SearchX}
          title="No products found"
          message="Check the spelling, or try the SKU or barcode."
          action={{ label: 'Show all products', onPress: onClearQuery }}
        />
      </ScrollArea>
    );
  }
  if (isEmpty && category === null) {
    return <EmptyCatalog />;
  }

  const header = (
    <>
      {!isSearching && (categories.length > 0 || favoriteIds.length > 0) && (
        <CategoryChips
          categories={categories}
          hasFavorites={favoriteIds.length > 0}
          value={filter}
          onChange={setFilter}
        />
      )}
      {isNearest && <NearestMatchesNote query={query} />}
    </>
  );
  return (
    <>
      {!isPhoneLandscape && header}
      <ProductList
        variant={isSearching ? 'rows' : 'tiles'}
        productIds={productIds}
        filterKey={isSearching ? query : `${filter.type} ${category}`}
        header={isPhoneLandscape ? header : null}
        onPress={sellProduct}
        onEndReached={isShowingFavorites ? undefined : search.loadMore}
      />
      {!isTwoPane && <CatalogNote />}
    </>
  );
});
