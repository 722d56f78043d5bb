import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { selectNextPayStep } from '../../store/selectors/payStepSelectors';
import type { RootState } from '../../store/types';
import { useOpenOrderScreen } from '../cart/useOpenOrderScreen';

/** Returns what Pay does: it opens the first pending step, or Payment if there is none. */
export function useStartPayment(): () => void {
  // Read at the press, because a subscription would check every line after each stock event.
  const reduxStore = useStore<RootState>();
  const openScreen = useOpenOrderScreen();

  return useCallback(() => {
    const step = selectNextPayStep(reduxStore.getState());
    if (step === null) {
      openScreen('Checkout');
    } else {
      openScreen(step, { isPaying: true });
    }
  }, [openScreen, reduxStore]);
}
