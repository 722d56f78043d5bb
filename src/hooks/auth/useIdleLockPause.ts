import { useEffect } from 'react';
import { paymentVisibilityChanged } from '../../store/slices/appSlice';
import { useAppDispatch } from '../app/reduxHooks';

/** Keeps the idle timer from locking the register while `isPaying` and the caller is mounted. */
export function useIdleLockPause(isPaying: boolean): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(paymentVisibilityChanged(isPaying));
    return () => {
      dispatch(paymentVisibilityChanged(false));
    };
  }, [dispatch, isPaying]);
}
