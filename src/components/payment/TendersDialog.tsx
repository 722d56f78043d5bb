import type { ReactElement } from 'react';
import { useMoney } from '../../hooks/app/useMoney';
import type { Payment } from '../../hooks/payment/usePayment';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { TenderRow } from './TenderRow';

interface TendersDialogProps {
  payment: Payment;
  onClose: () => void;
}

/** Every recorded tender of a split payment, for a window that cannot list them beside the form. */
export function TendersDialog({ payment, onClose }: TendersDialogProps): ReactElement {
  const money = useMoney();
  return (
    <Dialog
      title="Payments so far"
      message={`${money.format(payment.amountDue)} remaining`}
      dismissOnBackdropPress
      onDismiss={onClose}
      actions={<Button label="Done" onPress={onClose} />}
    >
      <Card variant="list">
        {payment.settlement.tenders.map((tender, index) => (
          <TenderRow key={index} tender={tender} index={index} isDisabled={payment.isSending} />
        ))}
      </Card>
    </Dialog>
  );
}
