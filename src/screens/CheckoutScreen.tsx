import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { showToast } from '../components/ui/showToast';
import { useAppDispatch, useAppSelector } from '../hooks/app/reduxHooks';
import { useHardwareScan } from '../hooks/scanning/useHardwareScan';
import { selectCart } from '../store/slices/cartsSlice';
import { selectSubmission } from '../store/slices/submissionSlice';
import { scanBarcode, signalScan } from '../store/thunks/scanThunks';
import { AlreadySoldScreen } from './AlreadySoldScreen';
import { PaymentNotConfirmedScreen } from './PaymentNotConfirmedScreen';
import { PaymentScreen } from './PaymentScreen';
import { ReceiptDoneScreen } from './ReceiptDoneScreen';

/** Shows the screen for the cart's status. The navigator closes it when the cart is replaced. */
export function CheckoutScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const cart = useAppSelector(selectCart);
  const isSending = useAppSelector(state => selectSubmission(state).activity === 'sending');

  // Only an editable cart has a screen to go back to.
  usePreventRemove(cart.status !== 'active', () => undefined);

  useHardwareScan(scan => {
    if (cart.status === 'completed') {
      dispatch(scanBarcode(scan));
    } else {
      dispatch(signalScan(false));
      showToast({ tone: 'error', message: 'Items cannot be added during payment.' });
    }
  });

  if (cart.status === 'completed') {
    return <ReceiptDoneScreen cart={cart} />;
  }
  if (cart.status === 'already_sold') {
    return <AlreadySoldScreen saleNumber={cart.saleNumber} tenders={cart.tenders} />;
  }
  return cart.status === 'active' || isSending ? <PaymentScreen /> : <PaymentNotConfirmedScreen />;
}
