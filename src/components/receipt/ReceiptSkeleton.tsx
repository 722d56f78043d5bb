import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Skeleton } from '../ui/Skeleton';
import { ReceiptBottomEdge, ReceiptPaper, ReceiptTopEdge } from './ReceiptPaper';

const LABEL_WIDTHS = ['30%', '45%', '60%', '40%', '55%', '25%'] as const;

export const ReceiptSkeleton = memo((): ReactElement => {
  return (
    <View accessible role="progressbar" aria-label="Loading receipt" style={styles.container}>
      <ReceiptTopEdge />
      <ReceiptPaper style={styles.lines}>
        <View style={styles.header}>
          <Skeleton width="60%" height={22} />
          <Skeleton width="40%" height={12} />
        </View>
        {LABEL_WIDTHS.map(width => (
          <View key={width} style={styles.line}>
            <Skeleton width={width} height={14} />
            <Skeleton width="18%" height={14} />
          </View>
        ))}
      </ReceiptPaper>
      <ReceiptBottomEdge />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', padding: spacing.lg },
  lines: { gap: spacing.md },
  header: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.md },
  line: { flexDirection: 'row', justifyContent: 'space-between' },
});
