import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { CheckoutLayout } from '../components/payment/CheckoutLayout';
import { OutcomePane } from '../components/payment/OutcomePane';
import { PointsRows } from '../components/payment/PointsRows';
import { ReceiptNotice } from '../components/payment/ReceiptNotice';
import { SaleCompleteHeadline } from '../components/payment/SaleCompleteHeadline';
import { SaleReceiptPane } from '../components/payment/SaleReceiptPane';
import { TenderSummaryRows } from '../components/payment/TenderSummaryRows';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { SummaryRow } from '../components/ui/SummaryRow';
import type { CompletedCart } from '../domain/cart/localCart';
import { useAppDispatch, useAppSelector } from '../hooks/app/reduxHooks';
import { useMoney } from '../hooks/app/useMoney';
import { selectReceiptStatus } from '../store/selectors/receiptSelectors';
import { isDrawerPulseDue, printSaleReceipt } from '../store/thunks/printThunks';
import { startNewSale } from '../store/thunks/saleThunks';

export function ReceiptDoneScreen({ cart }: { cart: CompletedCart }): ReactElement {
  const { sale } = cart;
  const dispatch = useAppDispatch();
  const money = useMoney();
  const receiptStatus = useAppSelector(state => selectReceiptStatus(state, sale.id));
  const isDrawerPulseUnsent = useAppSelector(state => isDrawerPulseDue(state, cart));

  return (
    <CheckoutLayout sidePane={<SaleReceiptPane sale={sale} />}>
      <OutcomePane
        headline={<SaleCompleteHeadline sale={sale} />}
        details={
          <Card>
            <SummaryRow label="Total" value={money.format(sale.total)} />
            <TenderSummaryRows tenders={sale.tenders} />
            <PointsRows sale={sale} />
          </Card>
        }
        notice={<ReceiptNotice status={receiptStatus} isDrawerPulseUnsent={isDrawerPulseUnsent} />}
        secondaryAction={
          receiptStatus !== 'not_set_up' && (
            <Button
              variant="outline"
              icon={Printer}
              label="Reprint"
              busy={receiptStatus === 'printing'}
              onPress={() => dispatch(printSaleReceipt())}
            />
          )
        }
        mainAction={<Button label="New sale" onPress={() => dispatch(startNewSale())} />}
      />
    </CheckoutLayout>
  );
}
