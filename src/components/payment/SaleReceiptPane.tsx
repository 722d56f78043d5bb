import { memo, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Sale } from '../../domain/sale/sale';
import { useSaleReceipt } from '../../hooks/sales/useSaleReceipt';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { ReceiptView } from '../receipt/ReceiptView';

function SaleReceipt({ sale }: { sale: Sale }): ReactElement {
  return <ReceiptView receipt={useSaleReceipt(sale)} />;
}

/** The receipt mounts after the first render, so that it does not hold up the change due. */
export const SaleReceiptPane = memo(({ sale }: { sale: Sale }): ReactElement => {
  const styles = useStyles();
  const [isReceiptMounted, setIsReceiptMounted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsReceiptMounted(true), 0);
    return () => clearTimeout(timer);
  }, []);
  return <View style={styles.pane}>{isReceiptMounted && <SaleReceipt sale={sale} />}</View>;
});

const useStyles = createStyleHook(colors => ({
  pane: { flex: 1, backgroundColor: colors.background },
}));
