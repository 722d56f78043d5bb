import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Receipt, ReceiptRow } from '../../domain/receipt/receipt';
import { AppearanceContext } from '../../hooks/ui/useTheme';
import { spacing } from '../../theme';
import { VirtualList } from '../ui/VirtualList';
import { ReceiptBottomEdge, ReceiptPaper, ReceiptTopEdge } from './ReceiptPaper';
import { ReceiptRowView } from './ReceiptRowView';

function renderRow({ item }: ListRenderItemInfo<ReceiptRow>): ReactElement {
  return (
    <ReceiptPaper style={styles.row}>
      <ReceiptRowView row={item} />
    </ReceiptPaper>
  );
}

function getRowKind(row: ReceiptRow): string {
  return row.kind;
}

/** A paper receipt, centered in a scrolling area that fills its parent. */
export function ReceiptView({ receipt }: { receipt: Receipt }): ReactElement {
  return (
    <View role="group" aria-label="Receipt" style={styles.container}>
      {/* Paper is white in both appearances. */}
      <AppearanceContext value="light">
        <VirtualList
          data={receipt.rows}
          renderItem={renderRow}
          getItemType={getRowKind}
          ListHeaderComponent={ReceiptTopEdge}
          ListFooterComponent={ReceiptBottomEdge}
          contentContainerStyle={styles.content}
        />
      </AppearanceContext>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // Rows overlap, because rounded positions would otherwise show hairline gaps in the paper.
  row: { paddingBottom: 2, marginBottom: -2 },
  content: { padding: spacing.lg },
});
