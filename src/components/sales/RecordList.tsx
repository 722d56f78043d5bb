import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { areOnSameDay } from '../../domain/sale/saleList';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import type { RecordListState } from '../../hooks/sales/useRecordList';
import { useBottomInset } from '../../hooks/ui/useBottomInset';
import { spacing } from '../../theme';
import { RequestErrorState } from '../status/RequestErrorState';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ErrorText } from '../ui/ErrorText';
import { ScrollArea } from '../ui/ScrollArea';
import { SkeletonList } from '../ui/Skeleton';
import { VirtualList } from '../ui/VirtualList';
import { RefundRow } from './RefundRow';
import { SaleRow } from './SaleRow';

interface RecordListProps {
  list: RecordListState;
  selectedId: string | null;
  onOpen: (id: string) => void;
  onClearSearch: () => void;
}

function RecordListPlaceholder({
  list,
  onClearSearch,
}: Pick<RecordListProps, 'list' | 'onClearSearch'>): ReactElement {
  const navigation = useAppNavigation();
  const { kind } = list;
  if (list.error) {
    return <RequestErrorState subject="Recent sales" query={list} />;
  }
  if (list.records === null) {
    return <SkeletonList label={`Loading ${kind}s`} rowCount={6} />;
  }
  return list.query ? (
    <EmptyState
      icon={SearchX}
      title={`No ${kind} matches`}
      message="Check the number on the receipt, or scan its barcode."
      action={{ label: `Show all ${kind}s`, onPress: onClearSearch }}
    />
  ) : (
    <EmptyState
      icon={ReceiptText}
      title={`No ${kind}s yet`}
      message={`Finished ${kind}s from every register appear here.`}
      action={{ label: 'Back to selling', onPress: navigation.goBack }}
    />
  );
}

function RecordListFooter({ list }: Pick<RecordListProps, 'list'>): ReactElement {
  return (
    <View style={styles.footer}>
      <ErrorText message={list.error?.message} align="center" />
      {list.hasMore && (
        <Button
          variant="tinted"
          size="medium"
          label={`Show older ${list.kind}s`}
          busy={list.isLoadingMore}
          onPress={list.loadMore}
        />
      )}
    </View>
  );
}

export function RecordList({
  list,
  selectedId,
  onOpen,
  onClearSearch,
}: RecordListProps): ReactElement {
  const paddingBottom = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { records } = list;

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await list.refetch();
    setIsRefreshing(false);
  }

  if (records === null || records.length === 0) {
    return (
      <ScrollArea>
        <RecordListPlaceholder list={list} onClearSearch={onClearSearch} />
      </ScrollArea>
    );
  }
  return (
    <VirtualList
      // A new search starts at the top.
      key={`${list.kind} ${list.query}`}
      data={records}
      keyExtractor={record => record.id}
      renderItem={({ item, index }) => {
        const placement = {
          isFirstOfDay: !areOnSameDay(records[index - 1], item),
          isLastOfDay: !areOnSameDay(item, records[index + 1]),
          isSelected: item.id === selectedId,
          onOpen,
        };
        return 'reason' in item ? (
          <RefundRow refund={item} {...placement} />
        ) : (
          <SaleRow sale={item} {...placement} />
        );
      }}
      ListFooterComponent={<RecordListFooter list={list} />}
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
