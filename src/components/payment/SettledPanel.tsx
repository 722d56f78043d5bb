import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { sumReceived } from '../../domain/payment/tender';
import { useMoney } from '../../hooks/app/useMoney';
import type { Payment } from '../../hooks/payment/usePayment';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';

function describeNextStep({ isSending, isOffline, settlement }: Payment): string {
  if (isSending) {
    return 'Recording the sale.';
  }
  const confirmText = isOffline ? 'Confirm once the register is online' : 'Confirm to finish';
  return settlement.tenders.length === 0
    ? `${confirmText}.`
    : `${confirmText}, go back to change the order, or remove the payments and return the money.`;
}

/** Replaces the tender form when nothing remains to pay. */
export function SettledPanel({ payment }: { payment: Payment }): ReactElement {
  const money = useMoney();
  const { tenders, changeDue, cardExcess } = payment.settlement;

  if (!payment.hasLines) {
    return (
      <Notice
        tone="warning"
        title="This order has no items"
        message={
          tenders.length > 0
            ? 'Go back and add items, or remove the payments and return the money.'
            : 'Go back and add items.'
        }
      />
    );
  }
  if (cardExcess > 0) {
    return (
      <Notice
        tone="error"
        title={`Card payments are ${money.format(cardExcess)} over the total`}
        message="Remove a card payment and void it on the terminal, or go back and change the order."
      />
    );
  }
  if (tenders.length === 0) {
    return (
      <EmptyState
        icon={Check}
        tone="success"
        title="Nothing to pay"
        message={describeNextStep(payment)}
      />
    );
  }
  const changeText = changeDue > 0 ? `, with ${money.format(changeDue)} change` : '';
  return (
    <Notice
      tone="warning"
      title={
        sumReceived(tenders, 'card') > 0
          ? 'Do not charge the card again'
          : 'Do not take the cash again'
      }
      message={`Paid in full${changeText}. ${describeNextStep(payment)}`}
    />
  );
}
