import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useProductSearch } from '../../hooks/catalog/useProductSearch';
import { useLayout } from '../../hooks/ui/useLayout';
import { selectIsFirstSyncRunning } from '../../store/selectors/storeSelectors';
import { EmptyState } from '../ui/EmptyState';
import { ScrollArea } from '../ui/ScrollArea';
import { CatalogNote } from './CatalogNote';
import { CatalogSkeleton } from './CatalogSkeleton';
import { NearestMatchesNote } from './NearestMatchesNote';
import { ProductList } from './ProductList';
import { useSellProduct } from './useSellProduct';

interface SearchResultsProps {
  query: string;
  onClearQuery: () => void;
}

/** The products that match `query`, in any category. */
export function SearchResults({ query, onClearQuery }: SearchResultsProps): ReactElement {
  const { isPhoneLandscape, hasTallCartPane } = useLayout();
  const isFirstSyncRunning = useAppSelector(selectIsFirstSyncRunning);
  const { productIds, isNearest, isIndexing, loadMore } = useProductSearch({ query });
  const sellProduct = useSellProduct(true);
  // While the index is incomplete, an exact match may still follow the nearest ones.
  const isEmpty = productIds.length === 0 || (isNearest && isIndexing);

  if (isEmpty && (isIndexing || isFirstSyncRunning)) {
    return <CatalogSkeleton />;
  }
  if (isEmpty) {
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

  const note = isNearest ? <NearestMatchesNote query={query} /> : null;
  return (
    <>
      {!isPhoneLandscape && note}
      <ProductList
        variant="rows"
        productIds={productIds}
        filterKey={query}
        header={isPhoneLandscape ? note : null}
        onPress={sellProduct}
        onEndReached={loadMore}
      />
      {!hasTallCartPane && <CatalogNote />}
    </>
  );
}
