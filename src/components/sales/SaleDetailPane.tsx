import type { ReactElement } from 'react';
import { useGetSaleQuery } from '../../api/salesApi';
import type { Sale } from '../../domain/sale';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useSaleReceipt } from '../../hooks/useSaleReceipt';
import { selectIsSaleUnprinted } from '../../store/slices/cartsSlice';
import { printSale } from '../../store/thunks/printThunks';
import { PrintButton } from '../receipt/PrintButton';
import { ReceiptSkeleton } from '../receipt/ReceiptSkeleton';
import { ReceiptView } from '../receipt/ReceiptView';
import { RequestErrorState } from '../status/RequestErrorState';
import { Footer } from '../ui/Footer';
import { ScrollArea } from '../ui/ScrollArea';

function PrintableReceipt({ sale }: { sale: Sale }): ReactElement {
  const dispatch = useAppDispatch();
  const receipt = useSaleReceipt(sale);
  const isUnprinted = useAppSelector(state => selectIsSaleUnprinted(state, sale.id));
  return (
    <>
      <ReceiptView receipt={receipt} />
      <Footer>
        <PrintButton
          label={isUnprinted ? 'Print receipt' : 'Print copy'}
          subject="Receipt"
          onPrint={() => dispatch(printSale(sale))}
        />
      </Footer>
    </>
  );
}

/** Loads a sale and shows its receipt. It fills a column, and ends in its own Footer. */
export function SaleDetailPane({ saleId }: { saleId: string }): ReactElement {
  const { currentData: sale, error, isFetching, refetch } = useGetSaleQuery(saleId);
  if (sale) {
    return <PrintableReceipt key={sale.id} sale={sale} />;
  }
  return error ? (
    <ScrollArea>
      <RequestErrorState
        subject="The receipt"
        error={error}
        isRetrying={isFetching}
        onRetry={refetch}
      />
    </ScrollArea>
  ) : (
    <ReceiptSkeleton />
  );
}
