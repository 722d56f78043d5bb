import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import type { RewardOffer } from '../../hooks/customer/useRewardOffer';
import type { Payment } from '../../hooks/payment/usePayment';
import { useLayout } from '../../hooks/ui/useLayout';
import { sizes } from '../../theme';
import { StatusBadges } from '../status/StatusBadges';
import { Header } from '../ui/Header';
import { IconButton } from '../ui/IconButton';
import { AmountDue } from './AmountDue';
import { TendersButton } from './TendersButton';

interface PaymentHeaderProps {
  payment: Payment;
  /** Shows the amount in place of the title. A phone in landscape always shows both. */
  hasAmount: boolean;
  /** Shows a button for the recorded tenders, on a phone in landscape. */
  hasTendersButton: boolean;
  /** Shown as an icon button, except on a phone in landscape, whose footer has it. */
  rewardOffer: RewardOffer | null;
}

export function PaymentHeader({
  payment,
  hasAmount,
  hasTendersButton,
  rewardOffer,
}: PaymentHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const { isPhoneLandscape } = useLayout();
  const { entry, settlement, isSending } = payment;
  const title = entry.isSplit && settlement.remaining > 0 ? 'Split payment' : 'Payment';
  const backButton = (
    <IconButton icon={ArrowLeft} label="Back" disabled={isSending} onPress={navigation.goBack} />
  );

  if (isPhoneLandscape) {
    const amount = <AmountDue payment={payment} variant="inline" />;
    return (
      <Header title={title} leading={backButton} trailing={amount}>
        <StatusBadges />
        {/* The key closes the dialog once a tender is removed. */}
        {hasTendersButton && <TendersButton key={settlement.tenders.length} payment={payment} />}
      </Header>
    );
  }
  return (
    <Header
      title={hasAmount ? undefined : title}
      leading={backButton}
      trailing={
        <>
          <StatusBadges />
          {rewardOffer && (
            <IconButton
              variant="tinted"
              icon={Gift}
              iconSize={sizes.iconSmall}
              label={`${rewardOffer.actionLabel}, ${rewardOffer.summary}`}
              disabled={isSending}
              onPress={rewardOffer.openDialog}
            />
          )}
        </>
      }
    >
      {hasAmount && <AmountDue payment={payment} variant="stacked" />}
    </Header>
  );
}
