import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { CheckoutLayout } from '../components/payment/CheckoutLayout';
import { OrderSummaryPane } from '../components/payment/OrderSummaryPane';
import { OutcomePane } from '../components/payment/OutcomePane';
import { TenderSummaryRows } from '../components/payment/TenderSummaryRows';
import { StatusBadges } from '../components/status/StatusBadges';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { Notice } from '../components/ui/Notice';
import { sumReceived, type Tender } from '../domain/payment/tender';
import { useAppDispatch } from '../hooks/app/reduxHooks';
import { useAnnouncement } from '../hooks/ui/useAnnouncement';
import { useMoney } from '../hooks/app/useMoney';
import { startNewSale } from '../store/thunks/sale/saleThunks';

const TITLE = 'Already paid on another register';

interface AlreadySoldScreenProps {
  saleNumber: string | null;
  /** The money that this register took. */
  tenders: readonly Tender[];
}

export function AlreadySoldScreen({ saleNumber, tenders }: AlreadySoldScreenProps): ReactElement {
  const dispatch = useAppDispatch();
  const money = useMoney();
  useAnnouncement(TITLE);

  const cash = sumReceived(tenders, 'cash');
  const card = sumReceived(tenders, 'card');
  const instructions = [
    ...(card > 0 ? [`Void ${money.format(card)} on the card terminal.`] : []),
    ...(cash > 0 ? [`Give back ${money.format(cash)} in cash.`] : []),
  ];
  const hasTenders = tenders.length > 0;

  return (
    <CheckoutLayout
      header={<Header title="Payment" trailing={<StatusBadges />} />}
      sidePane={<OrderSummaryPane />}
    >
      <OutcomePane
        headline={
          <EmptyState
            icon={ReceiptText}
            tone="warning"
            titleVariant="title"
            title={TITLE}
            message={`This order is ${saleNumber ? `sale ${saleNumber}` : 'already a sale'}. Nothing was recorded here.`}
          />
        }
        details={
          hasTenders && (
            <Card>
              <TenderSummaryRows tenders={tenders} />
            </Card>
          )
        }
        notice={
          hasTenders && (
            <Notice
              tone="warning"
              title={`Return ${money.format(cash + card)} to the customer`}
              message={instructions.join(' ')}
            />
          )
        }
        mainAction={<Button label="New sale" onPress={() => dispatch(startNewSale())} />}
      />
    </CheckoutLayout>
  );
}
