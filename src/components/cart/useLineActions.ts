import type { CartLine } from '../../domain/cart/cart';
import { useAppDispatch } from '../../hooks/app/reduxHooks';
import { removeLine, restoreLine, setLineQty } from '../../store/thunks/cartThunks';
import { showFailure } from '../ui/showFailure';
import { showToast } from '../ui/showToast';

const MAX_TOAST_NAME_LENGTH = 40;

interface LineActions {
  /** Removes the line and offers Undo. */
  removeWithUndo(): void;
  /** A `qty` of 0 removes the line. */
  setQty(qty: number): void;
}

export function useLineActions({
  productId,
  nameSnapshot,
}: Pick<CartLine, 'productId' | 'nameSnapshot'>): LineActions {
  const dispatch = useAppDispatch();

  function removeWithUndo(): void {
    const result = dispatch(removeLine(productId));
    if (!result.ok) {
      showFailure(result);
      return;
    }
    showToast({
      message: `Removed ${nameSnapshot.length > MAX_TOAST_NAME_LENGTH ? 'the item' : nameSnapshot}`,
      action: { label: 'Undo', onPress: () => showFailure(dispatch(restoreLine(result.value))) },
    });
  }

  return {
    removeWithUndo,
    setQty: qty =>
      qty === 0 ? removeWithUndo() : showFailure(dispatch(setLineQty(productId, qty))),
  };
}
