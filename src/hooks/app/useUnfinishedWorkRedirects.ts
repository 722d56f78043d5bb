import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { selectResumableCount } from '../../store/selectors/registerSelectors';
import { selectIsLocked } from '../../store/slices/authSlice';
import { selectCart } from '../../store/slices/cartsSlice';
import { selectLocalRefund } from '../../store/slices/refundSlice';
import type { RootState } from '../../store/types';
import { useAppSelector } from './reduxHooks';
import { useAppNavigation } from './useAppNavigation';
import { useIsScreenFocused } from './useIsScreenFocused';

function useRedirect(screen: 'Checkout' | 'Refund', shouldRedirect: boolean): void {
  const navigation = useAppNavigation();
  const isScreenFocused = useIsScreenFocused();

  useEffect(() => {
    if (shouldRedirect && isScreenFocused) {
      navigation.navigate(screen);
    }
  }, [isScreenFocused, navigation, screen, shouldRedirect]);
}

/** Reopens the payment, the closing count or the refund that a restart or a sign-in interrupted. */
export function useUnfinishedWorkRedirects(): void {
  const navigation = useAppNavigation();
  const reduxStore = useStore<RootState>();
  const isCartActive = useAppSelector(state => selectCart(state).status === 'active');
  const isRefundRecorded = useAppSelector(state => selectLocalRefund(state)?.status === 'recorded');
  const isLocked = useAppSelector(selectIsLocked);

  useRedirect('Checkout', !isCartActive);

  // Only on mount, because the count also exists while Close register is closing.
  useEffect(() => {
    const state = reduxStore.getState();
    if (selectResumableCount(state) && !selectIsLocked(state)) {
      navigation.navigate('CloseRegister');
    }
  }, [navigation, reduxStore]);

  // A locked register has no Refund screen.
  useRedirect('Refund', isRefundRecorded && !isLocked);
}
