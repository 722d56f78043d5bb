import type { ReactElement } from 'react';
import { CartContent } from '../components/cart/CartContent';
import { CartHeader } from '../components/cart/CartHeader';
import { useScanToCart } from '../components/scanner/useScanToCart';
import { Screen } from '../components/ui/Screen';
import { useGoBackWhen } from '../hooks/app/useGoBackWhen';
import { useLayout } from '../hooks/ui/useLayout';

export function CartScreen(): ReactElement {
  const { isTablet, isTwoPane } = useLayout();
  useScanToCart();

  // After a rotation into two panes, Sell shows the cart itself.
  useGoBackWhen(isTwoPane);

  return (
    <Screen layout="full" background={isTablet ? 'background' : 'surface'} header={<CartHeader />}>
      <CartContent />
    </Screen>
  );
}
