import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMoney } from '../../hooks/app/useMoney';
import type { Payment } from '../../hooks/payment/usePayment';
import { EmptyState } from '../ui/EmptyState';
import { TENDER_METHODS } from './tenderMethods';

export function CardInstructions({ payment }: { payment: Payment }): ReactElement {
  const amount = useMoney().format(payment.settlement.remaining);
  if (payment.isOffline && !payment.isSending) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title="Do not charge the card now"
        message={`If ${amount} is already approved, Set aside keeps it with this order.`}
        style={styles.instructions}
      />
    );
  }
  return (
    <EmptyState
      icon={TENDER_METHODS.card.icon}
      title={`Charge ${amount} on the terminal`}
      message="Confirm here once it is approved."
      style={styles.instructions}
    />
  );
}

const styles = StyleSheet.create({ instructions: { paddingHorizontal: 0, paddingBottom: 0 } });
