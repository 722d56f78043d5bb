import { useState } from 'react';
import { selectCart } from '../../store/slices/cartsSlice';
import { useAppSelector } from '../app/reduxHooks';

/** The chosen category of Sell, or null for All. It applies only to the cart that it was chosen for. */
export function useCategoryChoice(): [string | null, (category: string | null) => void] {
  const cartId = useAppSelector(state => selectCart(state).id);
  const [choice, setChoice] = useState<{ cartId: string; category: string | null } | null>(null);
  return [
    choice?.cartId === cartId ? choice.category : null,
    category => setChoice({ cartId, category }),
  ];
}
