import { useLayout } from '../../hooks/ui/useLayout';
import { useScanToCart, type ScanToCartOptions } from './useScanToCart';

/** `useScanToCart` for a screen that shows the cart only in two panes. */
export function useScanBesideCart(options?: ScanToCartOptions): void {
  useScanToCart({ isCartShown: useLayout().isTwoPane, ...options });
}
