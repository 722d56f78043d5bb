import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, useContext, useRef, type ReactElement, type RefObject } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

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
export function VirtualList<Item>({ ref, ...listProps }: VirtualListProps<Item>): ReactElement {
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? ownRef;

  return (
    <ListRefContext value={listRef}>
      <FlashList
        ref={listRef}

        CellRendererComponent={Cell}
        drawDistance={DRAW_DISTANCE}
        keyboardShouldPersistTaps="always"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        overrideProps={FIRST_DRAW_OPTIONS}
        {...listProps}
      />
    </ListRefContext>
  );
}
