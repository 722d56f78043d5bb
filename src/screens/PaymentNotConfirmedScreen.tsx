import type { ReactElement } from 'react';
import { NO_RESPONSE_ERROR } from '../api/apiError';
import { CheckoutLayout } from '../components/payment/CheckoutLayout';
import { OrderSummaryPane } from '../components/payment/OrderSummaryPane';
import { TenderSummaryRows } from '../components/payment/TenderSummaryRows';
import { UnconfirmedPane } from '../components/payment/UnconfirmedPane';
import { StatusBadges } from '../components/status/StatusBadges';
import { StatusBanner } from '../components/status/StatusBanner';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { Header } from '../components/ui/Header';
import { Notice } from '../components/ui/Notice';
import { showFailure } from '../components/ui/showFailure';
import { showToast } from '../components/ui/showToast';
import { SummaryRow } from '../components/ui/SummaryRow';
import { useAppDispatch, useAppSelector } from '../hooks/app/reduxHooks';
import { useLocale } from '../hooks/app/useLocale';
import { useMoney } from '../hooks/app/useMoney';
import { useLayout } from '../hooks/ui/useLayout';
import {
  selectCartTotals,
  selectItemCount,
  selectSettlement,
} from '../store/selectors/cartSelectors';
import { selectIsOffline } from '../store/slices/connectionSlice';
import { selectSubmission } from '../store/slices/submissionSlice';
import { holdCart } from '../store/thunks/heldOrders/holdThunks';
import { cancelSale, resendSale } from '../store/thunks/sale/saleThunks';
import { formatCount } from '../utils/formatCount';

function getAdvice(isBusy: boolean, isOffline: boolean): string {
  if (isBusy) {
    return 'Waiting for the store server to answer.';
  }
  return isOffline
    ? 'Try again once the register is online, or set this sale aside.'
    : 'Trying again cannot record it twice.';
}

function PaymentFigures(): ReactElement {
  const locale = useLocale();
  const money = useMoney();
  const itemCount = useAppSelector(selectItemCount);
  const { total } = useAppSelector(selectCartTotals);
  const { tenders, cashRounding, changeDue } = useAppSelector(selectSettlement);
  return (
    <Card>
      <SummaryRow
        label={`Total, ${formatCount(itemCount, 'item', locale)}`}
        value={money.format(total)}
      />
      <TenderSummaryRows tenders={tenders} cashRounding={cashRounding} />
      {changeDue > 0 && <SummaryRow label="Change" value={money.format(changeDue)} />}
    </Card>
  );
}

/** A submitting cart whose outcome is unknown. */
export function PaymentNotConfirmedScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const size = useLayout().isShort ? 'medium' : 'large';
  const isOffline = useAppSelector(selectIsOffline);
  const submission = useAppSelector(selectSubmission);

  const isBusy = submission.activity !== 'idle';
  const failure = submission.activity === 'idle' ? submission.failure : null;
  const isUnanswered = failure?.code === NO_RESPONSE_ERROR.code;
  const serverMessage = isUnanswered ? null : failure?.message;

  async function setAside(): Promise<void> {
    const result = await dispatch(holdCart());
    showFailure(result);
    if (result.ok) {
      showToast({ message: 'Set aside. Finish it from Held Orders.' });
    }
  }

  return (
    <CheckoutLayout
      header={<Header title="Payment" trailing={<StatusBadges />} />}
      banner={<StatusBanner />}
      sidePane={<OrderSummaryPane />}
    >
      <UnconfirmedPane
        subject="sale"
        title="Payment not confirmed"
        message={`The store server ${isUnanswered ? 'did not answer' : 'has not confirmed it'}, so this sale may or may not be saved.`}
        errorMessage={serverMessage}
        details={<PaymentFigures />}
        notice={
          <Notice
            tone="warning"
            title="Do not charge the customer again"
            message={getAdvice(isBusy, isOffline)}
          />
        }
        cancelMessage="If the store server already saved it, you will see its receipt. If not, the order reopens with its payments."
        activity={submission.activity}
        extraAction={
          <Button
            variant="outline"
            size={size}
            label="Set aside"
            disabled={isBusy}
            onPress={setAside}
          />
        }
        onResend={() => dispatch(resendSale())}
        onCancel={() => dispatch(cancelSale())}
      />
    </CheckoutLayout>
  );
}
