import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Sale } from '../../domain/sale/sale';
import { useSaleReceipt } from '../../hooks/sales/useSaleReceipt';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { ReceiptView } from '../receipt/ReceiptView';

export function SaleReceiptPane({ sale }: { sale: Sale }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.pane}>
      <ReceiptView receipt={useSaleReceipt(sale)} />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  pane: { flex: 1, backgroundColor: colors.background },
}));
