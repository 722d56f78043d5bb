import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/ui/useLayout';
import type { Payment } from '../../hooks/payment/usePayment';
import type { RewardOffer } from '../../hooks/customer/useRewardOffer';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';
import { PaymentButton } from './PaymentButton';

interface PaymentFooterProps {
  payment: Payment;
  rewardOffer: RewardOffer | null;
  onSetAside: () => void;
}

export function PaymentFooter({
  payment,
  rewardOffer,
  onSetAside,
}: PaymentFooterProps): ReactElement {
  const { isPhoneLandscape } = useLayout();
  const canSetAside = payment.isOffline && !payment.isSending;

  return (
    <View style={styles.row}>
      {canSetAside && (
        <Button
          variant="secondary"
          size={isPhoneLandscape ? 'medium' : 'large'}
          label="Set aside"
          onPress={onSetAside}
        />
      )}
      {isPhoneLandscape && rewardOffer && !canSetAside && (
        <Button
          variant="tinted"
          size="medium"
          icon={Gift}
          label={rewardOffer.actionLabel}
          disabled={payment.isSending}
          onPress={rewardOffer.openDialog}
        />
      )}
      <View style={styles.mainAction}>
        <PaymentButton payment={payment} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  mainAction: { flex: 1 },
});
