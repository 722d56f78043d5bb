import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { sumReceived, type Settlement } from '../../domain/tender';
import { useMoney } from '../../hooks/useMoney';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';

/** Replaces the tender form when nothing remains to pay. */
export function SettledPanel({ settlement }: { settlement: Settlement }): ReactElement {
  const money = useMoney();
  const { tenders, changeDue, cardExcess } = settlement;

  if (cardExcess > 0) {
    return (
      <Notice
        tone="error"
        icon={CircleAlert}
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
        message="Confirm to finish this sale."
      />
    );
  }
  const nextStep =
    changeDue > 0
      ? `Confirm to finish, with ${money.format(changeDue)} change.`
      : 'Confirm to finish.';
  return (
    <Notice
      tone="warning"
      title={
        sumReceived(tenders, 'card') > 0
          ? 'Do not charge the card again'
          : 'Do not take the cash again'
      }
      message={`The order is paid in full. ${nextStep} If the sale is off, remove the payments and return the money.`}
    />
  );
}
