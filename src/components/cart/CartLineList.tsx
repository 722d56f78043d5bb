import { createSelector } from '@reduxjs/toolkit';
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useCallback, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useDebouncedValue } from '../../hooks/app/useDebouncedValue';
import { useIsScreenFocused } from '../../hooks/app/useIsScreenFocused';
import { selectCartLines, selectLastChangedLine } from '../../store/selectors/cartSelectors';
import { EmptyState } from '../ui/EmptyState';
import { ScrollArea } from '../ui/ScrollArea';
import { VirtualList } from '../ui/VirtualList';
import { SwipeableCartLine } from './SwipeableCartLine';

const selectProductIds = createSelector([selectCartLines], lines =>
  lines.map(line => line.productId),
);

function renderLine({ item }: ListRenderItemInfo<string>): ReactElement {
  return <SwipeableCartLine productId={item} />;
}

function getLineKey(productId: string): string {
  return productId;
}

/** The lines of the cart. The one that changed last is highlighted and scrolled into view. */
export function CartLineList(): ReactElement {
  const productIds = useAppSelector(selectProductIds, shallowEqual);
  const lastChangedLine = useAppSelector(selectLastChangedLine, shallowEqual);
  // The list has all of its rows again just after its screen regains the focus.
  const isScreenFocused = useDebouncedValue(useIsScreenFocused(), 0);
  const listRef = useRef<FlashListRef<string>>(null);
  const [loadCount, setLoadCount] = useState(0);
  const countLoad = useCallback(() => setLoadCount(count => count + 1), []);

  const scrollIntoView = useEffectEvent((productId: string) => {
    const list = listRef.current;
    const index = productIds.indexOf(productId);
    const { startIndex = 0, endIndex = 0 } = list?.computeVisibleIndices() ?? {};
    // The rows at both ends of the range may be partly hidden.
    if (index <= startIndex || index >= endIndex) {
      list?.scrollToIndex({ index, viewPosition: index <= startIndex ? 0 : 1, animated: false });
    }
  });

  useEffect(() => {
    if (lastChangedLine && loadCount > 0 && isScreenFocused) {
      scrollIntoView(lastChangedLine.productId);
    }
  }, [isScreenFocused, lastChangedLine, loadCount]);

  if (productIds.length === 0) {
    return (
      <ScrollArea>
        <EmptyState
          icon={ScanBarcode}
          title="Ready to sell"
          message="Scan an item or tap a product."
        />
      </ScrollArea>
    );
  }
  return (
    <VirtualList
      ref={listRef}
      data={productIds}
      keyExtractor={getLineKey}
      renderItem={renderLine}
      onLoad={countLoad}
    />
  );
}
