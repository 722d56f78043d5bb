import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState, type ReactElement } from 'react';
import { isRejection } from '../../api/apiError';
import type { CashMovementRequest } from '../../api/schemas/cashMovements';
import { CASH_MOVEMENT_LABELS, hasAmount } from '../../domain/register/cashMovement';
import { useAppDispatch } from '../../hooks/app/reduxHooks';
import { useMoney } from '../../hooks/app/useMoney';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useLayout } from '../../hooks/ui/useLayout';
import {
  discardPendingMovement,
  resendMovement,
} from '../../store/thunks/register/cashMovementThunks';
import { Columns } from '../layout/Columns';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { EmptyState } from '../ui/EmptyState';
import { showToast } from '../ui/showToast';
import { SummaryRow } from '../ui/SummaryRow';
import { useToastAction } from '../ui/useToastAction';
import { reportRecordedMovement } from './reportRecordedMovement';

interface PendingMovementCardProps {
  request: CashMovementRequest;
  isOffline: boolean;
}

/** A movement whose outcome is unknown, with the button that resends it. */
export function PendingMovementCard({
  request,
  isOffline,
}: PendingMovementCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const money = useMoney();
  const { isPhoneLandscape } = useLayout();
  const title = `${CASH_MOVEMENT_LABELS[request.type]} not confirmed`;
  useAnnouncement(title);
  const [wasRefused, setWasRefused] = useState(false);
  const resend = useToastAction(async () => {
    const result = await dispatch(resendMovement());
    if (!result.ok && isRejection(result.error)) {
      setWasRefused(true);
    }
    return result;
  }, reportRecordedMovement);
  const discard = useToastAction(
    () => dispatch(discardPendingMovement()),
    () => showToast({ tone: 'info', message: 'Entry removed. It was not recorded.' }),
  );

  const details = (
    <>
      {!isPhoneLandscape && <Divider />}
      {hasAmount(request.type) && (
        <SummaryRow label="Amount" value={money.format(request.amount)} />
      )}
      <SummaryRow label="Reason" value={request.reason} />
      <Button
        label="Try again"
        disabled={isOffline || discard.isBusy}
        busy={resend.isBusy}
        onPress={resend.runAction}
      />
      {wasRefused && (
        <Button
          variant="outline"
          label="Remove if not recorded"
          disabled={isOffline || resend.isBusy}
          busy={discard.isBusy}
          onPress={discard.runAction}
        />
      )}
    </>
  );

  return (
    <Card>
      <Columns
        isSideBySide={isPhoneLandscape}
        first={
          <EmptyState
            icon={CircleQuestionMark}
            iconSize="medium"
            tone="warning"
            title={title}
            message="The store server did not confirm it, so it may or may not be saved. Trying again cannot record it twice."
          />
        }
        second={details}
      />
    </Card>
  );
}
