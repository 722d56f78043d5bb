import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { selectCartLine, selectLastChangedLine } from '../../store/selectors/cartSelectors';
import {
  cartDialogClosed,
  selectCartDialog,
  selectProductChoice,
} from '../../store/slices/cartFeedbackSlice';
import { selectCart } from '../../store/slices/cartsSlice';
import { selectProductById } from '../../store/slices/productsSlice';
import type { RootState } from '../../store/types';
import { ClearCartDialog } from './ClearCartDialog';
import { getLineWarning } from './getLineWarning';
import { HoldDialog } from './HoldDialog';
import { ProductChoiceDialog } from './ProductChoiceDialog';
import { QuantityDialog } from './QuantityDialog';

function selectLineAnnouncement(state: RootState): string | null {
  const line = selectLastChangedLine(state);
  if (!line || selectCart(state).status !== 'active') {
    return null;
  }
  const warning = getLineWarning(line, selectProductById(state, line.productId));
  return `${line.nameSnapshot}, quantity ${line.qty}${warning ? `. ${warning}` : ''}`;
}

function LineAnnouncer(): null {
  useAnnouncement(useAppSelector(selectLineAnnouncement));
  return null;
}

/** The cart's dialogs and announcements. Mounted once, whichever screen shows the cart. */
export function CartOverlays(): ReactElement {
  const dispatch = useAppDispatch();
  const dialog = useAppSelector(selectCartDialog);
  const productChoice = useAppSelector(selectProductChoice);
  const editedLine = useAppSelector(state =>
    dialog?.type === 'quantity' ? selectCartLine(state, dialog.lineId) : undefined,
  );

  function closeDialog(): void {
    dispatch(cartDialogClosed());
  }

  return (
    <>
      <LineAnnouncer />
      {dialog?.type === 'hold' && <HoldDialog onClose={closeDialog} />}
      {dialog?.type === 'clear' && <ClearCartDialog onClose={closeDialog} />}
      {editedLine && <QuantityDialog line={editedLine} onClose={closeDialog} />}
      {productChoice && <ProductChoiceDialog productIds={productChoice} />}
    </>
  );
}
