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
}

export function PaymentFooter({ payment, rewardOffer }: PaymentFooterProps): ReactElement {
  const { isPhoneLandscape } = useLayout();

  return (
    <View style={styles.row}>
      {isPhoneLandscape && rewardOffer && (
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
