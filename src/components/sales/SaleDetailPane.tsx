import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useGetSaleQuery } from '../../api/salesApi';
import type { Sale } from '../../domain/sale/sale';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { useMoney } from '../../hooks/app/useMoney';
import { useSaleReceipt } from '../../hooks/sales/useSaleReceipt';
import { useLayout } from '../../hooks/ui/useLayout';
import { createStyleHook } from '../../hooks/ui/useTheme';
import { selectIsSaleUnprinted } from '../../store/slices/cartsSlice';
import { printSale } from '../../store/thunks/saleReceiptThunks';
import { spacing } from '../../theme';
import { PrintButton } from '../receipt/PrintButton';
import { ReceiptSkeleton } from '../receipt/ReceiptSkeleton';
import { ReceiptView } from '../receipt/ReceiptView';
import { RequestErrorState } from '../status/RequestErrorState';
import { AmountDisplay } from '../ui/AmountDisplay';
import { Footer } from '../ui/Footer';
import { ScrollArea } from '../ui/ScrollArea';

const SIDE_PANE_WIDTH = '42%';

function PrintableReceipt({ sale }: { sale: Sale }): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const receipt = useSaleReceipt(sale);
  const isUnprinted = useAppSelector(state => selectIsSaleUnprinted(state, sale.id));
  const money = useMoney();
  const { isPhoneLandscape } = useLayout();

  return (
    <View style={[styles.fill, isPhoneLandscape && styles.row]}>
      <View style={styles.fill}>
        <ReceiptView receipt={receipt} />
      </View>
      <View style={isPhoneLandscape && styles.sidePane}>
        {isPhoneLandscape && (
          <AmountDisplay
            label="Total"
            amount={money.format(sale.total)}
            color="accentText"
            style={styles.total}
          />
        )}
        <Footer variant={isPhoneLandscape ? 'plain' : 'bar'}>
          <PrintButton
            label={isUnprinted ? 'Print receipt' : 'Print copy'}
            subject="Receipt"
            onPrint={() => dispatch(printSale(sale))}
          />
        </Footer>
      </View>
    </View>
  );
}

/** Loads a sale and shows its receipt. It fills a column, and ends in its own Footer. */
export function SaleDetailPane({ saleId }: { saleId: string }): ReactElement {
  const styles = useStyles();
  const query = useGetSaleQuery(saleId);
  const { currentData: sale, error } = query;
  const { isPhoneLandscape } = useLayout();
  if (sale) {
    return <PrintableReceipt key={sale.id} sale={sale} />;
  }
  return error ? (
    <ScrollArea>
      <RequestErrorState subject="The receipt" query={query} />
    </ScrollArea>
  ) : (
    <View style={[styles.fill, isPhoneLandscape && styles.besideSidePane]}>
      <ReceiptSkeleton />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  sidePane: {
    width: SIDE_PANE_WIDTH,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
    backgroundColor: colors.surface,
  },
  besideSidePane: { marginRight: SIDE_PANE_WIDTH },
  total: { flex: 1, justifyContent: 'center', marginHorizontal: spacing.lg },
}));
