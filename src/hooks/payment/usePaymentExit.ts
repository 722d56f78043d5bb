import type { NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Tender } from '../../domain/payment/tender';
import { cartDialogOpened } from '../../store/slices/cartFeedbackSlice';
import { dismissRejection } from '../../store/thunks/sale/tenderThunks';
import { useAppDispatch } from '../app/reduxHooks';
import { useAppNavigation } from '../app/useAppNavigation';
import type { Payment } from './usePayment';

/** An exit that waits for the cashier to say whether the money of `tender` was already taken. */
export interface PendingExit {
  tender: Tender;
  completeExit(): void;
}

export interface PaymentExit {
  isExitBlocked: boolean;
  handleBlockedExit(action: NavigationAction): void;
  pendingExit: PendingExit | null;
  clearPendingExit(): void;
  setOrderAside(): void;
}

/** The ways to leave Payment without a sale: the header's and Android's Back buttons, and Set aside. */
export function usePaymentExit(payment: Payment): PaymentExit {
  const { entry, entryTender, settlement, updateEntry, isSending, isOffline } = payment;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [pendingExit, setPendingExit] = useState<PendingExit | null>(null);

  // Offline, a charge that the terminal approved cannot be confirmed, and Back would lose it.
  const offlineCharge = isOffline && entryTender?.method === 'card' ? entryTender : null;
  // A split without tenders returns to a single payment.
  const isEmptySplit = entry.isSplit && settlement.tenders.length === 0;

  function handleBlockedExit(action: NavigationAction): void {
    if (offlineCharge) {
      setPendingExit({ tender: offlineCharge, completeExit: () => navigation.dispatch(action) });
    } else {
      updateEntry({ type: 'reset' });
    }
  }

  // The cashier leaves to change the order, which makes the rejection's message stale.
  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(dismissRejection())),
    [dispatch, navigation],
  );

  function openHoldDialog(): void {
    dispatch(cartDialogOpened({ type: 'hold' }));
  }

  function setOrderAside(): void {
    if (entryTender) {
      setPendingExit({ tender: entryTender, completeExit: openHoldDialog });
    } else {
      openHoldDialog();
    }
  }

  return {
    isExitBlocked: (offlineCharge !== null || isEmptySplit) && !isSending,
    handleBlockedExit,
    pendingExit,
    clearPendingExit: () => setPendingExit(null),
    setOrderAside,
  };
}
