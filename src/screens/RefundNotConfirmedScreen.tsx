import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState, type ReactElement } from 'react';
import { OutcomePane } from '../components/payment/OutcomePane';
import { RefundMethodRows } from '../components/refund/RefundAmountRows';
import { StatusScreen } from '../components/status/StatusScreen';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { ConfirmDialog } from '../components/ui/ConfirmDialog';
import { EmptyState } from '../components/ui/EmptyState';
import { Notice } from '../components/ui/Notice';
import { showFailure } from '../components/ui/showFailure';
import { showToast } from '../components/ui/showToast';
import { SummaryRow } from '../components/ui/SummaryRow';
import type { SubmittingRefund } from '../domain/refund/localRefund';
import { useAppDispatch, useAppSelector } from '../hooks/app/reduxHooks';
import { useAnnouncement } from '../hooks/ui/useAnnouncement';
import { useLayout } from '../hooks/ui/useLayout';
import { selectIsOffline } from '../store/slices/connectionSlice';
import { selectRefundRequest } from '../store/slices/refundActivitySlice';
import { cancelRefund, resendRefund } from '../store/thunks/refund/refundThunks';

const TITLE = 'Refund not confirmed';

/** A refund whose outcome is unknown. The cashier may leave it, and sell meanwhile. */
export function RefundNotConfirmedScreen({ pending }: { pending: SubmittingRefund }): ReactElement {
  const dispatch = useAppDispatch();
  const size = useLayout().isShort ? 'medium' : 'large';
  const isOffline = useAppSelector(selectIsOffline);
  const request = useAppSelector(selectRefundRequest);
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const isDisabled = request !== null || isOffline;
  useAnnouncement(TITLE);

  // Toasts, because a rejection replaces this screen.
  async function resendPending(): Promise<void> {
    showFailure(await dispatch(resendRefund()));
  }

  async function confirmCancel(): Promise<void> {
    setIsConfirmingCancel(false);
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
      <OutcomePane
        headline={
          <EmptyState
            icon={CircleQuestionMark}
            tone="warning"
            titleVariant="title"
            title={TITLE}
            message="The store server has not confirmed it, so this refund may or may not be saved."
          />
        }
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
        secondaryAction={
          <Button
            variant="destructive"
            size={size}
            label="Cancel refund"
            busy={request === 'cancelling'}
            disabled={isDisabled}
            onPress={() => setIsConfirmingCancel(true)}
          />
        }
        mainAction={
          <Button
            size={size}
            label="Try again"
            busy={request === 'resending'}
            disabled={isDisabled}
            onPress={resendPending}
          />
        }
      />
      {isConfirmingCancel && (
        <ConfirmDialog
          icon={CircleQuestionMark}
          tone="error"
          title="Cancel this refund?"
          message="If the store server already saved it, you will see what to give back. If not, nothing is refunded."
          confirmLabel="Cancel refund"
          cancelLabel="Keep refund"
          onConfirm={confirmCancel}
          onCancel={() => setIsConfirmingCancel(false)}
        />
      )}
    </StatusScreen>
  );
}
