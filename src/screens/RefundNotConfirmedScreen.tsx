import type { ReactElement } from 'react';
import { UnconfirmedPane } from '../components/payment/UnconfirmedPane';
import { RefundMethodRows } from '../components/refund/RefundAmountRows';
import { StatusScreen } from '../components/status/StatusScreen';
import { Card } from '../components/ui/Card';
import { Notice } from '../components/ui/Notice';
import { showFailure } from '../components/ui/showFailure';
import { showToast } from '../components/ui/showToast';
import { SummaryRow } from '../components/ui/SummaryRow';
import type { SubmittingRefund } from '../domain/refund/localRefund';
import { useAppDispatch, useAppSelector } from '../hooks/app/reduxHooks';
import { selectRefundActivity } from '../store/slices/refundActivitySlice';
import { cancelRefund, resendRefund } from '../store/thunks/refund/refundThunks';

/** A refund whose outcome is unknown. The cashier may leave it, and sell meanwhile. */
export function RefundNotConfirmedScreen({ pending }: { pending: SubmittingRefund }): ReactElement {
  const dispatch = useAppDispatch();
  const activity = useAppSelector(selectRefundActivity);

  // Toasts, because a rejection replaces this screen.
  async function resendPending(): Promise<void> {
    showFailure(await dispatch(resendRefund()));
  }

  async function cancelPending(): Promise<void> {
    const result = await dispatch(cancelRefund());
    showFailure(result);
    if (result.ok && result.value === null) {
      showToast({ message: 'Cancelled. Nothing was refunded.' });
    }
  }

  return (
    <StatusScreen
      layout="full"
      title="Refund"
      offlineMessage="Finishing this refund needs the store server."
    >
      <UnconfirmedPane
        subject="refund"
        title="Refund not confirmed"
        message="The store server has not confirmed it, so this refund may or may not be saved."
        details={
          <Card>
            <SummaryRow
              label="Sale"
              value={pending.saleNumber ? `#${pending.saleNumber}` : 'No receipt'}
            />
            <RefundMethodRows amounts={pending.content} />
          </Card>
        }
        notice={
          <Notice
            tone="warning"
            title="Do not give any money back yet"
            message="Trying again cannot record it twice."
          />
        }
        cancelMessage="If the store server already saved it, you will see what to give back. If not, nothing is refunded."
        activity={activity}
        onResend={resendPending}
        onCancel={cancelPending}
      />
    </StatusScreen>
  );
}
