import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { PriceCheckView } from '../../hooks/catalog/usePriceCheck';
import { useProductSearch } from '../../hooks/catalog/useProductSearch';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { spacing } from '../../theme';
import { NearestMatchesNote } from '../catalog/NearestMatchesNote';
import { ProductList } from '../catalog/ProductList';
import { EmptyState } from '../ui/EmptyState';
import { ScrollArea } from '../ui/ScrollArea';
import { SkeletonList } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { CheckedProduct } from './CheckedProduct';

interface PriceCheckContentProps {
  view: PriceCheckView;
  onSelect: (productId: string) => void;
}

function NotFound({ title }: { title: string }): ReactElement {
  useAnnouncement(title);
  return (
    <ScrollArea>
      <EmptyState
        icon={SearchX}
        tone="warning"
        title={title}
        message="Scan again, or search by name or SKU."
      />
    </ScrollArea>
  );
}

function SearchResults({
  query,
  onSelect,
}: {
  query: string;
  onSelect: (productId: string) => void;
}): ReactElement {
  const { productIds, isNearest, isIndexing, loadMore } = useProductSearch({ query });
  if (isIndexing && (productIds.length === 0 || isNearest)) {
    return (
      <ScrollArea>
        <SkeletonList label="Loading products" />
      </ScrollArea>
    );
  }
  if (productIds.length === 0) {
    return <NotFound title="No products found" />;
  }
  return (
    <ProductList
      variant="rows"
      productIds={productIds}
      filterKey={query}
      header={isNearest ? <NearestMatchesNote query={query} /> : null}
      onPress={onSelect}
      onEndReached={loadMore}
    />
  );
}

export function PriceCheckContent({ view, onSelect }: PriceCheckContentProps): ReactElement {
  switch (view.type) {
    case 'prompt':
      return (
        <ScrollArea>
          <EmptyState
            icon={ScanBarcode}
            title="Scan or search for an item"
            message="Checking a price does not change the cart."
          />
        </ScrollArea>
      );
    case 'search':
      return <SearchResults query={view.query} onSelect={onSelect} />;
    case 'choice':
      return (
        <>
          <Text weight="medium" style={styles.choiceTitle}>
            Several products have this code
          </Text>
          <ProductList
            variant="rows"
            productIds={view.productIds}
            filterKey=""
            onPress={onSelect}
          />
        </>
      );
    case 'failure':
      return <NotFound title={view.message} />;
    case 'product':
      return (
        <CheckedProduct
          match={view.match}
          fallback={<NotFound title="This product was removed from the catalog" />}
        />
      );
  }
}

const styles = StyleSheet.create({
  choiceTitle: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
