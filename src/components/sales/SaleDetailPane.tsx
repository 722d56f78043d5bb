import type { ReactElement } from 'react';
import { useGetSaleQuery } from '../../api/salesApi';
import { getRefundBasis, getRefundStatus } from '../../domain/refund/refundBasis';
import type { Sale } from '../../domain/sale/sale';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useSaleReceipt } from '../../hooks/sales/useSaleReceipt';
import { selectIsSaleUnprinted } from '../../store/slices/cartsSlice';
import { selectHasFeature } from '../../store/slices/catalogSlice';
import { printSale } from '../../store/thunks/sale/saleReceiptThunks';
import { PrintButton } from '../receipt/PrintButton';
import { Button } from '../ui/Button';
import { DocumentPane, DocumentPlaceholder } from './DocumentPane';

function SaleReceipt({ sale }: { sale: Sale }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const receipt = useSaleReceipt(sale);

  const isUnprinted = useAppSelector(state => selectIsSaleUnprinted(state, sale.id));
  const hasRefunds = useAppSelector(state => selectHasFeature(state, 'refunds'));
  const basis = getRefundBasis(sale);
  const isRefunded = basis !== null && getRefundStatus(basis) === 'full';

  const refundButton = hasRefunds && (
    <Button
      variant="outline"

      label={isRefunded ? 'Refunded' : 'Refund'}
      disabled={isRefunded}
      onPress={() => navigation.navigate('Refund', { saleId: sale.id })}
    />
  );

  return (
    <DocumentPane document={receipt} total={sale.total}>
      <PrintButton
        label={isUnprinted ? 'Print receipt' : 'Print copy'}
        subject="Receipt"
        secondaryAction={refundButton}
        onPrint={() => dispatch(printSale(sale))}
      />
    </DocumentPane>
  );
}

/** Loads a sale and shows its receipt. */
export function SaleDetailPane({ saleId }: { saleId: string }): ReactElement {
  const query = useGetSaleQuery(saleId);
  const sale = query.currentData;
  return sale ? (
    <SaleReceipt key={sale.id} sale={sale} />
  ) : (
    <DocumentPlaceholder subject="The receipt" query={query} />
  );
}
