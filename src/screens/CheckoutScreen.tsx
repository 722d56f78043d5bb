import type { ReactElement } from 'react';
import { useScanToCart } from '../components/scanner/useScanToCart';
import { ExitGuard } from '../components/ui/ExitGuard';
import type { LocalCart } from '../domain/cart/localCart';
import { useAppSelector } from '../hooks/app/reduxHooks';
import { useIdleLockPause } from '../hooks/auth/useIdleLockPause';
import type { ScreenProps } from '../navigation/types';
import { selectCart } from '../store/slices/cartsSlice';
import { selectSubmission } from '../store/slices/submissionSlice';
import { AlreadySoldScreen } from './AlreadySoldScreen';
import { PaymentNotConfirmedScreen } from './PaymentNotConfirmedScreen';
import { PaymentScreen } from './PaymentScreen';
import { ReceiptDoneScreen } from './ReceiptDoneScreen';

function CartStatusScreen({ cart }: { cart: LocalCart }): ReactElement {
  const isSending = useAppSelector(state => selectSubmission(state).activity === 'sending');
  if (cart.status === 'completed') {
    return <ReceiptDoneScreen sale={cart.sale} />;
  }
  if (cart.status === 'already_sold') {
    return <AlreadySoldScreen saleNumber={cart.saleNumber} tenders={cart.tenders} />;
  }
  return cart.status === 'active' || isSending ? <PaymentScreen /> : <PaymentNotConfirmedScreen />;
}

/** Shows the screen for the cart's status. The navigator closes it when the cart is replaced. */
export function CheckoutScreen({ navigation }: ScreenProps<'Checkout'>): ReactElement {
  const cart = useAppSelector(selectCart);

  useIdleLockPause(cart.status !== 'completed');

  useScanToCart({
    isCartShown: false,
    isPaying: true,
    // After a sale, the new cart closes this screen.
    onProduct: () => cart.status === 'active' && navigation.popTo('Sell'),
  });

  return (
    <>
      {/* Only an editable cart has a screen to go back to. */}
      <ExitGuard isActive={cart.status !== 'active'} />
      <CartStatusScreen cart={cart} />
    </>
  );
}
