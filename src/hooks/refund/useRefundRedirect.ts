import { useEffect } from 'react';
import { selectIsLocked } from '../../store/slices/authSlice';
import { selectLocalRefund } from '../../store/slices/refundSlice';
import { useAppSelector } from '../app/reduxHooks';
import { useAppNavigation } from '../app/useAppNavigation';
import { useIsScreenFocused } from '../app/useIsScreenFocused';

/** Opens the recorded refund whenever the screen is focused before Done, as after a restart. */
export function useRefundRedirect(): void {
  const navigation = useAppNavigation();
  const isScreenFocused = useIsScreenFocused();
  const isRecorded = useAppSelector(state => selectLocalRefund(state)?.status === 'recorded');
  // A locked register has no Refund screen.
  const isLocked = useAppSelector(selectIsLocked);
  useEffect(() => {
    if (isScreenFocused && isRecorded && !isLocked) {
      navigation.navigate('Refund');
    }
  }, [isLocked, isRecorded, isScreenFocused, navigation]);
}
