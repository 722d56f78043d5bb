import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CashMovementRequest } from '../../api/schemas/cashMovements';
import { CASH_MOVEMENT_LABELS, hasAmount } from '../../domain/register/cashMovement';
import { useAppDispatch } from '../../hooks/app/reduxHooks';
import { useMoney } from '../../hooks/app/useMoney';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { sendPendingMovement } from '../../store/thunks/cashMovementThunks';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { EmptyState } from '../ui/EmptyState';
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
  const title = `${CASH_MOVEMENT_LABELS[request.type]} not confirmed`;
  useAnnouncement(title);
  const resend = useToastAction(() => dispatch(sendPendingMovement()), reportRecordedMovement);

  return (
    <Card style={styles.card}>
      <EmptyState
        icon={CircleQuestionMark}
        iconSize="medium"
        tone="warning"
        title={title}
        message="The store server did not confirm it, so it may or may not be saved. Trying again cannot record it twice."
      />
      <Divider />
      {hasAmount(request.type) && (
        <SummaryRow label="Amount" value={money.format(request.amount)} />
      )}
      <SummaryRow label="Reason" value={request.reason} />
      <Button
        label="Try again"
        disabled={isOffline}
        busy={resend.isBusy}
        onPress={resend.runAction}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
