import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  useContext,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import { useIsScreenFocused } from '../../hooks/app/useIsScreenFocused';

/** FlashList's default would keep a row that is inserted at the top out of view. */
const SCROLL_ANCHORING = { disabled: true };
/** How far past the visible area rows are mounted. Each costs time whenever the data changes. */
const DRAW_DISTANCE = 150;
/** FlashList fills a new list two rows at a time by default, with a layout pass for each pair. */
const FIRST_DRAW_OPTIONS = { initialDrawBatchSize: 16 };

const ListRefContext = createContext<RefObject<Pick<
  FlashListRef<unknown>,
  'getLayout'
> | null> | null>(null);

/** A layout event can arrive after its row has left the data, and FlashList would then throw. */
function Cell({ index, onLayout, ...viewProps }: ViewProps & { index: number }): ReactElement {
  const listRef = useContext(ListRefContext);

  function handleLayout(event: LayoutChangeEvent): void {
    if (listRef?.current?.getLayout(index)) {
      onLayout?.(event);
    }
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}

interface VirtualListProps<Item> extends Omit<FlashListProps<Item>, 'CellRendererComponent'> {
  ref?: RefObject<FlashListRef<Item> | null>;
}

/**
 * The app's FlashList, which is safe when `data` shrinks (flash-list issues 2291 and 2440).
 * `data` must not change in a transition or through `useDeferredValue`: FlashList resizes its
 * layout table while it renders, and React may discard such a render.
 */
export function VirtualList<Item>({
  ref,
  data,
  onEndReached,
  ...listProps
}: VirtualListProps<Item>): ReactElement {
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? ownRef;
  const isScreenFocused = useIsScreenFocused();
  const [rowLimit, setRowLimit] = useState<number>();
  const isPaused = !isScreenFocused && rowLimit !== undefined;

  // On a covered screen the list ends at its last visible row, so it mounts and loads no more.
  // The other rows return one render after the focus, when the visible ones are measured again.
  useLayoutEffect(() => {
    const visibleRange = isScreenFocused ? undefined : listRef.current?.computeVisibleIndices();
    setRowLimit(visibleRange && Math.max(0, visibleRange.endIndex + 1));
  }, [isScreenFocused, listRef]);
  const rows = useMemo(
    () => (rowLimit === undefined ? data : data?.slice(0, rowLimit)),
    [data, rowLimit],
  );

  return (
    <ListRefContext value={listRef}>
      <FlashList
        ref={listRef}
        data={rows}
        onEndReached={rowLimit === undefined ? onEndReached : undefined}
        CellRendererComponent={Cell}
        drawDistance={isPaused ? 0 : DRAW_DISTANCE}
        keyboardShouldPersistTaps="always"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        overrideProps={FIRST_DRAW_OPTIONS}
        {...listProps}
      />
    </ListRefContext>
  );
}
