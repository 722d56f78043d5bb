import { createSelector } from '@reduxjs/toolkit';
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useCallback, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useIsScreenFocused } from '../../hooks/app/useIsScreenFocused';
import { selectLastChangedLine } from '../../store/selectors/cartSelectors';
import { selectLineGroups } from '../../store/selectors/lineSelectors';
import { EmptyState } from '../ui/EmptyState';
import { ScrollArea } from '../ui/ScrollArea';
import { VirtualList } from '../ui/VirtualList';
import { SwipeableCartLine } from './SwipeableCartLine';

const selectLineIds = createSelector([selectLineGroups], groups =>
  groups.map(({ line }) => line.id),
);

function renderLine({ item }: ListRenderItemInfo<string>): ReactElement {
  return <SwipeableCartLine lineId={item} />;
}

function getLineKey(lineId: string): string {
  return lineId;
}

/** The lines of the cart. The one that changed last is highlighted and scrolled into view. */
export function CartLineList(): ReactElement {
  const lineIds = useAppSelector(selectLineIds, shallowEqual);
  const lastChangedLine = useAppSelector(selectLastChangedLine, shallowEqual);
  const isScreenFocused = useIsScreenFocused();
  const listRef = useRef<FlashListRef<string>>(null);
  const [loadCount, setLoadCount] = useState(0);
  const countLoad = useCallback(() => setLoadCount(count => count + 1), []);

  const scrollIntoView = useEffectEvent((lineId: string) => {
    const list = listRef.current;
    const index = lineIds.indexOf(lineId);
    const { startIndex = 0, endIndex = 0 } = list?.computeVisibleIndices() ?? {};
    // The rows at both ends of the range may be partly hidden.
    if (index <= startIndex || index >= endIndex) {
      list?.scrollToIndex({ index, viewPosition: index <= startIndex ? 0 : 1, animated: false });
    }
  });

  useEffect(() => {
    if (lastChangedLine && loadCount > 0 && isScreenFocused) {
      scrollIntoView(lastChangedLine.id);
    }
  }, [isScreenFocused, lastChangedLine, loadCount]);

  if (lineIds.length === 0) {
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
      data={lineIds}
      keyExtractor={getLineKey}
      renderItem={renderLine}
      onLoad={countLoad}
    />
  );
}
