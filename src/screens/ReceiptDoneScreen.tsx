import { memo, type ReactElement } from 'react';
import { CheckoutLayout } from '../components/payment/CheckoutLayout';
import { OutcomePane } from '../components/payment/OutcomePane';
import { PointsRows } from '../components/payment/PointsRows';
import { ReceiptButton } from '../components/payment/ReceiptButton';
import { ReceiptNotice } from '../components/payment/ReceiptNotice';
import { SaleCompleteHeadline } from '../components/payment/SaleCompleteHeadline';
import { TenderSummaryRows } from '../components/payment/TenderSummaryRows';
import { ReceiptPane } from '../components/receipt/ReceiptPane';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { SummaryRow } from '../components/ui/SummaryRow';
import type { Sale } from '../domain/sale/sale';
import { useAppDispatch, useAppSelector } from '../hooks/app/reduxHooks';
import { useMoney } from '../hooks/app/useMoney';
import { useSaleReceipt } from '../hooks/sales/useSaleReceipt';
import { selectHasPrinter } from '../store/selectors/printerSelectors';
import { startNewSale } from '../store/thunks/sale/saleThunks';

/** Memoized, because the cart changes at each stage of printing. */
export const ReceiptDoneScreen = memo(({ sale }: { sale: Sale }): ReactElement => {
  const dispatch = useAppDispatch();
  const money = useMoney();
  const receipt = useSaleReceipt(sale);
  const hasPrinter = useAppSelector(selectHasPrinter);

  return (
    <CheckoutLayout sidePane={<ReceiptPane receipt={receipt} />}>
      <OutcomePane
        headline={<SaleCompleteHeadline sale={sale} />}
        details={
          <Card>
            <SummaryRow label="Total" value={money.format(sale.total)} />
            <TenderSummaryRows tenders={sale.tenders} cashRounding={sale.cashRounding} />
            <PointsRows sale={sale} />
          </Card>
        }
        notice={<ReceiptNotice saleId={sale.id} />}
        secondaryAction={hasPrinter && <ReceiptButton saleId={sale.id} />}
        mainAction={<Button label="New sale" onPress={() => dispatch(startNewSale())} />}
      />
    </CheckoutLayout>
  );
});
