import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useListHeldCartsQuery } from '../../api/heldCartsApi';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useBottomInset } from '../../hooks/ui/useBottomInset';
import { selectHeldOrders, type HeldOrder } from '../../store/selectors/heldOrderSelectors';
import { selectIsOffline } from '../../store/slices/connectionSlice';
import { centeredColumn, spacing } from '../../theme';
import { RequestErrorNotice } from '../status/RequestErrorNotice';
import { RequestErrorState } from '../status/RequestErrorState';
import { EmptyState } from '../ui/EmptyState';
import { ScrollArea } from '../ui/ScrollArea';
import { VirtualList } from '../ui/VirtualList';
import { HeldOrderCard } from './HeldOrderCard';
import { HeldOrdersSkeleton } from './HeldOrdersSkeleton';

interface HeldOrderListProps {
  recallingCartId: string | null;
  onRecall: (order: HeldOrder) => void;
  onDelete: (order: HeldOrder) => void;
}

/** This device's holds, which are always listed, and the server's, which are fetched on mount. */
export function HeldOrderList({ recallingCartId, ...handlers }: HeldOrderListProps): ReactElement {
  const navigation = useAppNavigation();
  const bottomPadding = { paddingBottom: useBottomInset() };
  const orders = useAppSelector(selectHeldOrders);
  const isOffline = useAppSelector(selectIsOffline);
  const query = useListHeldCartsQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const hasFailed = isOffline || query.error !== undefined;
  const isLoading = !hasFailed && query.data === undefined;

  if (orders.length === 0) {
    return (
      <ScrollArea>
        {hasFailed && <RequestErrorState subject="Held orders" query={query} />}
        {isLoading && <HeldOrdersSkeleton />}
        {!hasFailed && !isLoading && (
          <EmptyState
            icon={CirclePause}
            title="No held orders"
            message="Tap Hold during a sale to finish it later, here or on another register."
            action={{ label: 'Back to selling', onPress: () => navigation.popTo('Sell') }}
          />
        )}
      </ScrollArea>
    );
  }
  return (
    <View style={styles.column}>
      <VirtualList
        data={orders}
        extraData={recallingCartId}
        keyExtractor={order => order.cart.id}
        renderItem={({ item }) => (
          <HeldOrderCard
            order={item}
            isRecalling={item.cart.id === recallingCartId}
            disabled={recallingCartId !== null}
            {...handlers}
          />
        )}
        ListHeaderComponent={
          hasFailed ? (
            <View style={styles.notice}>
              <RequestErrorNotice subject="Other held orders" query={query} />
            </View>
          ) : null
        }
        ListFooterComponent={isLoading ? <HeldOrdersSkeleton /> : null}
        contentContainerStyle={[styles.content, bottomPadding]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { ...centeredColumn, flex: 1 },
  content: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
  notice: { marginBottom: spacing.md },
});
