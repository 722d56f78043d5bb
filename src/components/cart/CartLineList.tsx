import { createSelector } from '@reduxjs/toolkit';
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useCallback, useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useIsScreenFocused } from '../../hooks/app/useIsScreenFocused';
import { selectLastChangedLine } from '../../store/selectors/cartSelectors';
import { selectLineGroups } from '../../store/selectors/lineSelectors';
import { sizes } from '../../theme';
import { EmptyState } from '../ui/EmptyState';
import { ScrollArea } from '../ui/ScrollArea';
import { VirtualList } from '../ui/VirtualList';
import { SwipeableCartLine } from './SwipeableCartLine';

/** The free space under the last line, so that a strip can appear without covering its stepper. */
const CONTENT_STYLE = { paddingBottom: sizes.touchTarget };

const selectLineIds = createSelector([selectLineGroups], groups =>
  groups.map(({ line }) => line.id),
);

function renderLine({ item }: ListRenderItemInfo<string>): ReactElement {
  return <SwipeableCartLine lineId={item} />;
}

function getLineKey(lineId: string): string {
  return lineId;
}

/** Scrolls no further than needed, since a finger may be on the row's stepper. */
function revealRow(list: FlashListRef<string>, index: number): void {
  const { y = 0, height = 0 } = list.getLayout(index) ?? {};
  const top = y - list.getAbsoluteLastScrollOffset();
  if (top < 0 || top + height > list.getWindowSize().height) {
    list.scrollToIndex({ index, viewPosition: top < 0 ? 0 : 1, animated: false });
  }
}

/** The lines of the cart. The one that changed last is highlighted and scrolled into view. */
export function CartLineList(): ReactElement {
  const lineIds = useAppSelector(selectLineIds, shallowEqual);
  const lastChangedLine = useAppSelector(selectLastChangedLine, shallowEqual);
  const isScreenFocused = useIsScreenFocused();
  const listRef = useRef<FlashListRef<string>>(null);
  const previousEndLineIdRef = useRef<string>(null);
  const [loadCount, setLoadCount] = useState(0);
  const countLoad = useCallback(() => setLoadCount(count => count + 1), []);

  const scrollIntoView = useEffectEvent((lineId: string) => {
    const endLineId = lineIds.at(-1) ?? null;
    const isNewLine = lineId === endLineId && lineId !== previousEndLineIdRef.current;
    previousEndLineIdRef.current = endLineId;
    if (isNewLine) {
      listRef.current?.scrollToEnd({ animated: false });
    } else if (listRef.current) {
      revealRow(listRef.current, lineIds.indexOf(lineId));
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
      contentContainerStyle={CONTENT_STYLE}
    />
  );
}
