import { useEffect } from 'react';
import type { PayStepParams } from '../../navigation/types';
import {
  selectCanOpenPayment,
  selectIsPayStepPending,
  type PayStepScreen,
} from '../../store/selectors/payStepSelectors';
import { useAppSelector } from '../app/reduxHooks';
import { useAppNavigation } from '../app/useAppNavigation';
import { useIsScreenFocused } from '../app/useIsScreenFocused';
import { useStartPayment } from './useStartPayment';

/** Leaves a step's screen once it is answered: towards Payment if Pay opened it, otherwise back. */
export function usePayStep(route: { name: PayStepScreen; params?: PayStepParams }): void {
  const navigation = useAppNavigation();
  const startPayment = useStartPayment();
  const isScreenFocused = useIsScreenFocused();
  const isPending = useAppSelector(state => selectIsPayStepPending(state, route.name));
  const shouldPay = useAppSelector(selectCanOpenPayment) && route.params?.isPaying;

  useEffect(() => {
    if (isPending || !navigation.isFocused()) {
      return;
    }
    if (shouldPay) {
      startPayment();
    } else {
      navigation.goBack();
    }
  }, [isPending, isScreenFocused, navigation, shouldPay, startPayment]);
}
