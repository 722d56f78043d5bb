import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { areOnSameDay } from '../../domain/sale/saleList';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useBottomInset } from '../../hooks/ui/useBottomInset';
import type { SaleListState } from '../../hooks/sales/useSaleList';
import { spacing } from '../../theme';
import { RequestErrorState } from '../status/RequestErrorState';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorText } from '../ui/ErrorText';
import { ScrollArea } from '../ui/ScrollArea';
import { SkeletonList } from '../ui/Skeleton';
import { VirtualList } from '../ui/VirtualList';
import { SaleRow } from './SaleRow';

interface SaleListProps {
  list: SaleListState;
  selectedSaleId: string | null;
  onOpen: (saleId: string) => void;
  onClearSearch: () => void;
}

function SaleListPlaceholder({
  list,
  onClearSearch,
}: Pick<SaleListProps, 'list' | 'onClearSearch'>): ReactElement {
  const navigation = useAppNavigation();
  if (list.error) {
    return <RequestErrorState subject="Recent sales" query={list} />;
  }
  if (list.sales === null) {
    return <SkeletonList label="Loading sales" rowCount={6} />;
  }
  return list.query ? (
    <EmptyState
      icon={SearchX}
      title="No sale has that number"
      message="Check the number on the receipt, or scan its barcode."
      action={{ label: 'Show all sales', onPress: onClearSearch }}
    />
  ) : (
    <EmptyState
      icon={ReceiptText}
      title="No sales yet"
      message="Finished sales from every register appear here."
      action={{ label: 'Back to selling', onPress: navigation.goBack }}
    />
  );
}

function SaleListFooter({ list }: Pick<SaleListProps, 'list'>): ReactElement {
  return (
    <View style={styles.footer}>
      <ErrorText message={list.error?.message} align="center" />
      {list.hasMore && (
        <Button
          variant="tinted"
          size="medium"
          label="Show older sales"
          busy={list.isFetching}
          onPress={list.loadMore}
        />
      )}
    </View>
  );
}

export function SaleList({
  list,
  selectedSaleId,
  onOpen,
  onClearSearch,
}: SaleListProps): ReactElement {
  const paddingBottom = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { sales } = list;

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await list.refetch();
    setIsRefreshing(false);
  }

  if (sales === null || sales.length === 0) {
    return (
      <ScrollArea>
        <SaleListPlaceholder list={list} onClearSearch={onClearSearch} />
      </ScrollArea>
    );
  }
  return (
    <VirtualList
      // A new search starts at the top.
      key={list.query}
      data={sales}
      keyExtractor={sale => sale.id}
      renderItem={({ item, index }) => (
        <SaleRow
          sale={item}
          isFirstOfDay={!areOnSameDay(sales[index - 1], item)}
          isLastOfDay={!areOnSameDay(item, sales[index + 1])}
          isSelected={item.id === selectedSaleId}
          onOpen={onOpen}
        />
      )}
      ListFooterComponent={<SaleListFooter list={list} />}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
      refreshing={isRefreshing}
      onRefresh={refreshList}
      contentContainerStyle={{ ...styles.content, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.sm },
});
