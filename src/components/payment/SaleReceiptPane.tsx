import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Sale } from '../../domain/sale';
import { useSaleReceipt } from '../../hooks/useSaleReceipt';
import { colors } from '../../theme';
import { ReceiptView } from '../receipt/ReceiptView';

export function SaleReceiptPane({ sale }: { sale: Sale }): ReactElement {
  const receipt = useSaleReceipt(sale);
  return (
    <View style={styles.pane}>
      <ReceiptView receipt={receipt} />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, backgroundColor: colors.background },
});
