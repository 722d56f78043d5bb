import { useEffect } from 'react';
import { selectCart } from '../../store/slices/cartsSlice';
import { useAppSelector } from '../app/reduxHooks';
import { useAppNavigation } from '../app/useAppNavigation';
import { useIsScreenFocused } from '../app/useIsScreenFocused';

/** Opens Checkout whenever the screen is focused and the cart is not editable, as after a restart. */
export function useCheckoutRedirect(): void {
  const navigation = useAppNavigation();
  const isScreenFocused = useIsScreenFocused();
  const isCartActive = useAppSelector(state => selectCart(state).status === 'active');
  useEffect(() => {
    if (isScreenFocused && !isCartActive) {
      navigation.navigate('Checkout');
    }
  }, [isCartActive, isScreenFocused, navigation]);
}
