import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/app/reduxHooks';
import { useLayout } from '../../hooks/ui/useLayout';
import { useMoney } from '../../hooks/app/useMoney';
import type { Payment } from '../../hooks/payment/usePayment';
import { selectIsOffline } from '../../store/slices/connectionSlice';
import { Button } from '../ui/Button';
import { showFailure } from '../ui/showFailure';

/** Adds a partial tender, or confirms the sale. */
export function PaymentButton({ payment }: { payment: Payment }): ReactElement {
  const money = useMoney();
  const size = useLayout().isPhoneLandscape ? 'medium' : 'large';
  const isOffline = useAppSelector(selectIsOffline);
  const { step, performStep, isSending } = payment;

  function handlePress(): void {
    performStep().then(showFailure);
  }

  if (step.type === 'add') {
    const label = `Add ${money.format(step.tender.amount)} ${step.tender.method} payment`;
    return <Button variant="secondary" size={size} label={label} onPress={handlePress} />;
  }
  return (
    <Button
      size={size}
      label="Confirm payment"
      busy={isSending}
      disabled={step.type === 'blocked' || isOffline}
      onPress={handlePress}
    />
  );
}
