import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useBottomInset } from '../../hooks/ui/useBottomInset';
import { CardRow } from '../ui/CardRow';
import { VirtualList } from '../ui/VirtualList';
import { ProductRow } from './ProductRow';
import { ProductTile } from './ProductTile';
import { GRID_PADDING, TILE_MARGIN, useTileLayout } from './useTileLayout';

/** Fewer rows than usual are drawn ahead, because each key of a search renders them again. */
const ROWS_OPTIONS = { drawDistance: 32, onScrollBeginDrag: Keyboard.dismiss };

interface ProductListProps {
  variant: 'tiles' | 'rows';
  productIds: string[];
  /** The list returns to its top when this changes. */
  filterKey: string;
  /** Scrolls with the tiles, at the full width of the pane. */
  header?: ReactElement | null;
  onPress: (productId: string) => void;
  onEndReached?: () => void;
}

export function ProductList({
  variant,
  productIds,
  filterKey,
  header,
  onPress,
  onEndReached,
}: ProductListProps): ReactElement {
  const { columnCount, tileHeight } = useTileLayout();
  const paddingBottom = useBottomInset();
  const listRef = useRef<FlashListRef<string>>(null);

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filterKey]);

  // Tiles do not depend on the last id, so another page of them re-renders none.
  const lastRowId = variant === 'rows' ? productIds.at(-1) : undefined;
  const renderItem = useCallback(
    ({ item, index }: ListRenderItemInfo<string>) => {
      if (variant === 'tiles') {
        return <ProductTile productId={item} height={tileHeight} onPress={onPress} />;
      }
      return (
        <CardRow
          isFirst={index === 0}
          isLast={item === lastRowId}
          style={[styles.row, index === 0 && styles.firstRow]}
        >
          <ProductRow productId={item} onPress={onPress} />
        </CardRow>
      );
    },
    [onPress, lastRowId, tileHeight, variant],
  );

  return (
    <VirtualList
      key={variant}
      ref={listRef}
      data={productIds}
      keyExtractor={productId => productId}
      renderItem={renderItem}
      numColumns={variant === 'tiles' ? columnCount : 1}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}

      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      contentContainerStyle={{ paddingHorizontal: GRID_PADDING, paddingBottom }}
      {...(variant === 'rows' && ROWS_OPTIONS)}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: -GRID_PADDING },
  row: { marginHorizontal: TILE_MARGIN },
  firstRow: { marginTop: TILE_MARGIN },
});
