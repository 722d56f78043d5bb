import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { useMoney } from '../../hooks/app/useMoney';
import type { Payment } from '../../hooks/payment/usePayment';
import { selectAcknowledgedTotal } from '../../store/selectors/cartSelectors';
import { selectCartMessages } from '../../store/slices/cartFeedbackSlice';
import { acknowledgeCartChanges } from '../../store/thunks/cart/editCart';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { SummaryRow } from '../ui/SummaryRow';
import { Text } from '../ui/Text';

/** Blocks Payment until the cashier acknowledges a total that they did not produce. */
export function TotalChangeDialog({ payment }: { payment: Payment }): ReactElement | null {
  const dispatch = useAppDispatch();
  const money = useMoney();
  const previousTotal = useAppSelector(selectAcknowledgedTotal);
  const messages = useAppSelector(selectCartMessages);
  const { total, entry, isSending } = payment;

  function acknowledgeTotal(): void {
    dispatch(acknowledgeCartChanges(total));
  }

  if (total === previousTotal || isSending) {
    return null;
  }
  return (
    <Dialog
      icon={TriangleAlert}
      tone="warning"
      title="The total changed"
      message={messages.join('\n') || 'The store changed a discount, fee or reward on this order.'}
      onDismiss={acknowledgeTotal}
      actions={<Button label="Use new total" onPress={acknowledgeTotal} />}
    >
      <Card>
        <SummaryRow label="Was" value={money.format(previousTotal)} />
        <SummaryRow variant="strong" label="Now" value={money.format(total)} />
      </Card>
      {entry.method === 'card' && (
        <Text variant="caption" weight="medium" color="warning" align="center">
          If the terminal already approved the old amount, void that charge first.
        </Text>
      )}
    </Dialog>
  );
}
