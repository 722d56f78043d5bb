import { useEffect, type ReactElement } from 'react';
import { CartContent } from '../components/cart/CartContent';
import { CartHeader } from '../components/cart/CartHeader';
import { Screen } from '../components/ui/Screen';
import { useIsScreenFocused } from '../hooks/app/useIsScreenFocused';
import { useLayout } from '../hooks/ui/useLayout';
import { useScanToCart } from '../components/scanner/useScanToCart';
import type { ScreenProps } from '../navigation/types';

export function CartScreen({ navigation }: ScreenProps<'Cart'>): ReactElement {
  const { isTablet, isTwoPane } = useLayout();
  const isScreenFocused = useIsScreenFocused();
  useScanToCart();

  // After a rotation into two panes, Sell shows the cart itself.
  useEffect(() => {
    if (isTwoPane && isScreenFocused) {
      navigation.goBack();
    }
  }, [isScreenFocused, isTwoPane, navigation]);

  return (
    <Screen layout="full" background={isTablet ? 'background' : 'surface'} header={<CartHeader />}>
      <CartContent />
    </Screen>
  );
}
