import { selectItemCount } from '../../store/selectors/cartSelectors';
import { selectCart } from '../../store/slices/cartsSlice';
import { formatCount } from '../../utils/formatCount';
import { useAppSelector } from '../app/reduxHooks';
import { useLocale } from '../app/useLocale';

/** The cart's label or "Cart", and its item count unless it is empty. */
export function useCartHeading(): { title: string; subtitle: string | undefined } {
  const locale = useLocale();
  const label = useAppSelector(state => selectCart(state).label);
  const itemCount = useAppSelector(selectItemCount);
  return {
    title: label || 'Cart',
    subtitle: itemCount > 0 ? formatCount(itemCount, 'item', locale) : undefined,
  };
}
