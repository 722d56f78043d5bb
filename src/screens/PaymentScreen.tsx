import { useCallback, useState, type ReactElement } from 'react';
import { RedeemDialog } from '../components/customer/RedeemDialog';
import { AmountDue } from '../components/payment/AmountDue';
import { CardInstructions } from '../components/payment/CardInstructions';
import { CheckoutLayout } from '../components/payment/CheckoutLayout';
import { KeepPaymentDialog } from '../components/payment/KeepPaymentDialog';
import { OrderSummaryPane } from '../components/payment/OrderSummaryPane';
import { PaymentFooter } from '../components/payment/PaymentFooter';
import { PaymentHeader } from '../components/payment/PaymentHeader';
import { PaymentNotices } from '../components/payment/PaymentNotices';
import { RewardStrip } from '../components/payment/RewardStrip';
import { SettledPanel } from '../components/payment/SettledPanel';
import { TenderForm } from '../components/payment/TenderForm';
import { TenderList } from '../components/payment/TenderList';
import { TotalChangeDialog } from '../components/payment/TotalChangeDialog';
import { StatusBanner } from '../components/status/StatusBanner';
import { ExitGuard } from '../components/ui/ExitGuard';
import { KeypadLayout } from '../components/ui/KeypadLayout';
import type { KeypadKey } from '../domain/money/amountEntry';
import { useRewardOffer } from '../hooks/customer/useRewardOffer';
import { usePayment } from '../hooks/payment/usePayment';
import { usePaymentExit } from '../hooks/payment/usePaymentExit';
import { useLayout } from '../hooks/ui/useLayout';

export function PaymentScreen(): ReactElement {
  const { isPhoneLandscape, isShort, isShortLandscape, isTablet, isTwoPane, isVeryShort } =
    useLayout();
  const payment = usePayment();
  const { isExitBlocked, handleBlockedExit, pendingExit, clearPendingExit, setOrderAside } =
    usePaymentExit(payment);
  const [isRedeeming, setIsRedeeming] = useState(false);
  const openRedeemDialog = useCallback(() => setIsRedeeming(true), []);
  const rewardOffer = useRewardOffer(openRedeemDialog);

  const { entry, settlement, updateEntry, isSending } = payment;
  const pressKey = useCallback(
    (key: KeypadKey) => updateEntry({ type: 'keyPressed', key }),
    [updateEntry],
  );
  const isSettled = settlement.remaining === 0;
  const hasKeypad = !isSettled && (entry.method === 'cash' || entry.isSplit);
  // Where height is scarce, the amount, the reward and the tenders move to the header.
  const isShortPhone = isShort && !isTwoPane;
  const isAmountInHeader =
    isShortPhone || (!isTablet && !isSettled && settlement.tenders.length > 1);
  const isRewardInHeader = isShortPhone || (!isTablet && settlement.tenders.length > 0);
  const areTendersInHeader =
    isPhoneLandscape && isVeryShort && !isSettled && settlement.tenders.length > 0;
  // In a low landscape window the card instructions take the keypad's column, and the notices join them.
  const hasSideColumn = isShortLandscape && !isSettled && !hasKeypad;

  return (
    <CheckoutLayout
      header={
        <PaymentHeader
          payment={payment}
          hasAmount={isAmountInHeader}
          hasTendersButton={areTendersInHeader}
          rewardOffer={isRewardInHeader ? rewardOffer : null}
        />
      }
      banner={<StatusBanner offlineMessage="Confirming needs the store server." />}
      sidePane={
        <OrderSummaryPane
          rewardActionLabel={isSending ? undefined : rewardOffer?.actionLabel}
          onRewardPress={openRedeemDialog}
        />
      }
    >
      <KeypadLayout
        // After each change of tenders, scrolls to the top for a rejection and closes their dialog.
        key={settlement.tenders.length}
        onKeyPress={hasKeypad ? pressKey : undefined}
        isKeypadDisabled={isSending}
        isEntryLast={!isPhoneLandscape || areTendersInHeader || settlement.tenders.length === 0}
        hasTextField
        sideContent={
          hasSideColumn && (
            <>
              <PaymentNotices />
              <CardInstructions payment={payment} />
            </>
          )
        }
        footer={
          <PaymentFooter onSetAside={setOrderAside} payment={payment} rewardOffer={rewardOffer} />
        }
      >
        {!isAmountInHeader && <AmountDue payment={payment} variant="display" />}
        {!hasSideColumn && <PaymentNotices />}
        {isSettled && <SettledPanel payment={payment} />}
        {rewardOffer && !isRewardInHeader && !isTwoPane && (
          <RewardStrip offer={rewardOffer} isDisabled={isSending} />
        )}
        {!isPhoneLandscape && <TenderList payment={payment} />}
        {!isSettled && <TenderForm payment={payment} />}
        {isPhoneLandscape && !areTendersInHeader && <TenderList payment={payment} />}
      </KeypadLayout>
      {isRedeeming && <RedeemDialog onClose={() => setIsRedeeming(false)} />}
      <ExitGuard isActive={isExitBlocked} onBlockedExit={handleBlockedExit} />
      {pendingExit && <KeepPaymentDialog pendingExit={pendingExit} onClose={clearPendingExit} />}
      <TotalChangeDialog payment={payment} />
    </CheckoutLayout>
  );
}
