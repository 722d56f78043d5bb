import type { ReactElement } from 'react';
import { useMoney } from '../../hooks/app/useMoney';
import type { Payment } from '../../hooks/payment/usePayment';
import { ActionPair } from '../ui/ActionPair';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { TENDER_METHODS } from './tenderMethods';

interface LargeChangeDialogProps {
  payment: Payment;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Its main action is the correction, since a typing error is the likelier cause. */
export function LargeChangeDialog({
  payment,
  onConfirm,
  onCancel,
}: LargeChangeDialogProps): ReactElement {
  const money = useMoney();
  return (
    <Dialog
      icon={TENDER_METHODS.cash.icon}
      tone="warning"
      title={`Give ${money.format(payment.changeDue)} in change?`}
      message={`The total is ${money.format(payment.total)}. Check the cash received.`}
      onDismiss={onCancel}
      actions={
        <ActionPair
          isMainFirst
          mainAction={<Button label="Fix amount" onPress={onCancel} />}
          secondaryAction={<Button variant="outline" label="Give change" onPress={onConfirm} />}
        />
      }
    />
  );
}
