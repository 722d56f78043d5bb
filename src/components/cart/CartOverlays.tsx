import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { useScanToCart } from '../scanner/useScanToCart';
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

/** Takes the scans of every screen that has no handler of its own. */
function FallbackScanHandler(): null {
  useScanToCart({ isCartShown: false });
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
      <FallbackScanHandler />
      {dialog?.type === 'hold' && <HoldDialog onClose={closeDialog} />}
      {dialog?.type === 'clear' && <ClearCartDialog onClose={closeDialog} />}
      {dialog?.type === 'quantity' && editedLine && (
        <QuantityDialog line={editedLine} typedQty={dialog.typedQty} onClose={closeDialog} />
      )}
      {productChoice && <ProductChoiceDialog choice={productChoice} />}
    </>
  );
}
