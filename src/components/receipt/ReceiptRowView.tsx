import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import type { ReceiptRow } from '../../domain/receipt/receipt';
import { useColors } from '../../hooks/ui/useTheme';
import { spacing } from '../../theme';
import { Text } from '../ui/Text';
import { ReceiptBarcode } from './ReceiptBarcode';

const TEXT_PROPS = {
  normal: { variant: 'body', weight: 'regular' },
  bold: { variant: 'body', weight: 'semibold' },
  large: { variant: 'heading', weight: 'semibold' },
} as const;

export function ReceiptRowView({ row }: { row: ReceiptRow }): ReactElement {
  const colors = useColors();
  switch (row.kind) {
    case 'text':
      return (
        <Text {...TEXT_PROPS[row.style]} align="center">
          {row.text}
        </Text>
      );
    case 'value':
      return (
        <View accessible role="group" aria-label={`${row.label}: ${row.value}`} style={styles.pair}>
          <Text {...TEXT_PROPS[row.style]} style={styles.label}>
            {row.label}
          </Text>
          <Text {...TEXT_PROPS[row.style]} align="right" numberOfLines={3} style={styles.value}>
            {row.value}
          </Text>
        </View>
      );
    case 'detail':
      return (
        <Text variant="caption" color="textSecondary" style={styles.detail}>
          {row.text}
        </Text>
      );
    case 'divider':
      return (
        <Svg width="100%" height={spacing.xl}>
          <Line x2="100%" y1="50%" y2="50%" stroke={colors.switchTrack} strokeDasharray="4 4" />
        </Svg>
      );
    case 'spacer':
      return <View style={styles.spacer} />;
    case 'barcode':
      return <ReceiptBarcode value={row.value} />;
  }
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: spacing.lg, paddingVertical: 2 },
  label: { flex: 1 },
  value: { maxWidth: '65%' },
  detail: { paddingLeft: spacing.md, paddingBottom: 2 },
  spacer: { height: spacing.md },
});
