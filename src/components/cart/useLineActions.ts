import { getLineTitle } from '../../domain/cart/describeLine';
import { useAppDispatch } from '../../hooks/app/reduxHooks';
import {
  changeCartLineQty,
  removeCartLine,
  restoreCartLine,
} from '../../store/thunks/cart/cartThunks';
import { showFailure } from '../ui/showFailure';
import { showToast } from '../ui/showToast';

const MAX_TOAST_NAME_LENGTH = 40;

interface LineActions {
  /** Removes the line and offers Undo. */
  removeWithUndo(): void;
  /** A `qty` of 0 removes the line. */
  setQty(qty: number): void;
}

export function useLineActions(lineId: string): LineActions {
  const dispatch = useAppDispatch();

  function removeWithUndo(): void {
    const result = dispatch(removeCartLine(lineId));
    if (!result.ok) {
      showFailure(result);
      return;
    }
    const title = getLineTitle(result.value.line);
    showToast({
      message: `Removed ${title.length > MAX_TOAST_NAME_LENGTH ? 'the item' : title}`,
      action: {
        label: 'Undo',
        onPress: () => showFailure(dispatch(restoreCartLine(result.value))),
      },
    });
  }

  return {
    removeWithUndo,
    setQty: qty =>
      qty === 0 ? removeWithUndo() : showFailure(dispatch(changeCartLineQty(lineId, qty))),
  };
}
