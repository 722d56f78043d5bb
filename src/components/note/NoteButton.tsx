import type { ReactElement } from 'react';
import { hasContent } from '../../domain/cart/localCart';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { cartDialogOpened } from '../../store/slices/cartFeedbackSlice';
import { selectCart } from '../../store/slices/cartsSlice';
import { selectHasFeature } from '../../store/slices/catalogSlice';
import { LinkButton } from '../ui/LinkButton';

/** Appears with Clear, which would otherwise take its position when the first item is added. */
export function NoteButton(): ReactElement | null {
  const dispatch = useAppDispatch();
  const isShown = useAppSelector(
    state => selectHasFeature(state, 'sale_details') && hasContent(selectCart(state)),
  );
  return isShown ? (
    <LinkButton label="Note" onPress={() => dispatch(cartDialogOpened({ type: 'note' }))} />
  ) : null;
}
