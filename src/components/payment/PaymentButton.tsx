import { useState, type ReactElement } from 'react';
import { MAX_USUAL_CHANGE } from '../../domain/payment/tenderEntry';
import { useConfig } from '../../hooks/app/useConfig';
import { useDebouncedValue } from '../../hooks/app/useDebouncedValue';
import { useMoney } from '../../hooks/app/useMoney';
import type { Payment } from '../../hooks/payment/usePayment';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { useLayout } from '../../hooks/ui/useLayout';
import { Button } from '../ui/Button';
import { showFailure } from '../ui/showFailure';
import { LargeChangeDialog } from './LargeChangeDialog';

const CONFIRM_LABEL = 'Confirm payment';
const SLOW_TEXT = { label: 'Waiting for the store server', caption: 'Do not take payment again' };

/** Adds a partial tender, or confirms the sale. */
export function PaymentButton({ payment }: { payment: Payment }): ReactElement {
  const money = useMoney();
  const size = useLayout().isPhoneLandscape ? 'medium' : 'large';
  const { mainAction, changeDue, performAction, isSending, isOffline } = payment;
  const [isCheckingChange, setIsCheckingChange] = useState(false);
  const isSlow = useDebouncedValue(isSending, useConfig().slowSaleAfterMs) && isSending;
  useAnnouncement(isSlow ? `${SLOW_TEXT.label}. ${SLOW_TEXT.caption}` : null);

  function submitAction(): void {
    setIsCheckingChange(false);
    performAction().then(showFailure);
  }

  if (mainAction.type === 'add') {
    const label = `Add ${money.format(mainAction.tender.amount)} ${mainAction.tender.method} payment`;
    return <Button variant="secondary" size={size} label={label} onPress={submitAction} />;
  }
  return (
    <>
      <Button
        size={size}
        {...(isSlow ? SLOW_TEXT : { label: CONFIRM_LABEL })}
        aria-label={CONFIRM_LABEL}
        busy={isSending}
        disabled={mainAction.type === 'blocked' || isOffline}
        onPress={changeDue > MAX_USUAL_CHANGE ? () => setIsCheckingChange(true) : submitAction}
      />
      {isCheckingChange && (
        <LargeChangeDialog
          payment={payment}
          onConfirm={submitAction}
          onCancel={() => setIsCheckingChange(false)}
        />
      )}
    </>
  );
}
