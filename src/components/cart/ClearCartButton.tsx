import type { ReactElement } from 'react';
import { hasContent } from '../../domain/cart/localCart';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { selectIsLocked } from '../../store/slices/authSlice';
import { cartDialogOpened } from '../../store/slices/cartFeedbackSlice';
import { selectCart } from '../../store/slices/cartsSlice';
import type { RootState } from '../../store/types';
import { LinkButton } from '../ui/LinkButton';

function selectHasAnythingToClear(state: RootState): boolean {
  const cart = selectCart(state);
  return !selectIsLocked(state) && (hasContent(cart) || Boolean(cart.label));
}

export function ClearCartButton(): ReactElement | null {
  const dispatch = useAppDispatch();
  return useAppSelector(selectHasAnythingToClear) ? (
    <LinkButton label="Clear" onPress={() => dispatch(cartDialogOpened({ type: 'clear' }))} />
  ) : null;
}
