import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import type { CartLine } from '../../domain/cart';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectCartLines, selectLastChangedLine } from '../../store/selectors/cartSelectors';
import { EmptyState } from '../ui/EmptyState';
import { ScrollArea } from '../ui/ScrollArea';
import { SwipeableCartLine } from './SwipeableCartLine';

/** The lines of the cart. The one that changed last is highlighted and scrolled into view. */
export function CartLineList(): ReactElement {
  const lines = useAppSelector(selectCartLines);
  const lastChangedLine = useAppSelector(selectLastChangedLine);
  const listRef = useRef<FlashListRef<CartLine>>(null);
  const [loadCount, setLoadCount] = useState(0);

  const scrollIntoView = useEffectEvent((line: CartLine) => {
    const list = listRef.current;
    const index = lines.indexOf(line);
    const { startIndex = 0, endIndex = 0 } = list?.computeVisibleIndices() ?? {};
    // The rows at both ends of the range may be partly hidden.
    if (index <= startIndex || index >= endIndex) {
      list?.scrollToIndex({ index, viewPosition: index <= startIndex ? 0 : 1, animated: false });
    }
  });

  useEffect(() => {
    if (lastChangedLine && loadCount > 0) {
      scrollIntoView(lastChangedLine);
    }
  }, [lastChangedLine, loadCount]);

  if (lines.length === 0) {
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
    <FlashList
      ref={listRef}
      data={lines}
      keyExtractor={line => line.productId}
      renderItem={({ item }) => (
        <SwipeableCartLine line={item} isHighlighted={item === lastChangedLine} />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="always"
      onLoad={() => setLoadCount(count => count + 1)}
    />
  );
}
