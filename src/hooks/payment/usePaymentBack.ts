import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { dismissRejection } from '../../store/thunks/tenderThunks';
import { useAppDispatch } from '../app/reduxHooks';
import { useAppNavigation } from '../app/useAppNavigation';
import type { Payment } from './usePayment';

/** What the header's and Android's Back buttons do on Payment. */
export function usePaymentBack({ entry, settlement, updateEntry, isSending }: Payment): void {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  // A split without tenders returns to the choice of method.
  const isEmptySplit = entry.isSplit && settlement.tenders.length === 0;
  usePreventRemove(isEmptySplit && !isSending, () => updateEntry({ type: 'reset' }));

  // The cashier leaves to change the order, which makes the rejection's message stale.
  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(dismissRejection())),
    [dispatch, navigation],
  );
}
