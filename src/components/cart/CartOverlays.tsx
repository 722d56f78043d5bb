import type { ReactElement } from 'react';
import { getLineTitle } from '../../domain/cart/describeLine';
import { formatWeight } from '../../domain/cart/weight';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { selectCartLine, selectLastChangedLine } from '../../store/selectors/cartSelectors';
import {
  cartDialogClosed,
  selectCartDialog,
  selectLineEntryRequest,
  selectProductChoice,
} from '../../store/slices/cartFeedbackSlice';
import { selectCart } from '../../store/slices/cartsSlice';
import { selectLocale } from '../../store/slices/catalogSlice';
import type { RootState } from '../../store/types';
import { AgeCheckDialog } from '../ageCheck/AgeCheckDialog';
import { ChangeWeightDialog } from '../lineEntry/ChangeWeightDialog';
import { CodeDialog } from '../lineEntry/CodeDialog';
import { LineEntryDialog } from '../lineEntry/LineEntryDialog';
import { NoteDialog } from '../note/NoteDialog';
import { useScanToCart } from '../scanner/useScanToCart';
import { ClearCartDialog } from './ClearCartDialog';
import { selectLineWarning } from './getLineWarning';
import { HoldDialog } from './HoldDialog';
import { ProductChoiceDialog } from './ProductChoiceDialog';
import { QuantityDialog } from './QuantityDialog';

function selectLineAnnouncement(state: RootState): string | null {
  const line = selectLastChangedLine(state);
  if (!line || selectCart(state).status !== 'active') {
    return null;
  }
  const warning = selectLineWarning(state, line);
  const weight = line.details?.weight;
  const amount = weight ? formatWeight(weight, selectLocale(state)) : `quantity ${line.qty}`;
  return `${getLineTitle(line)}, ${amount}${warning ? `. ${warning}` : ''}`;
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
  const lineEntryRequest = useAppSelector(selectLineEntryRequest);
  const editedLine = useAppSelector(state =>
    dialog && 'lineId' in dialog ? selectCartLine(state, dialog.lineId) : undefined,
  );

  function closeDialog(): void {
    dispatch(cartDialogClosed());
  }

  return (
    <>
      <LineAnnouncer />
      <FallbackScanHandler />
      {dialog?.type === 'hold' && <HoldDialog onClose={closeDialog} />}
      {dialog?.type === 'note' && <NoteDialog onClose={closeDialog} />}
      {dialog?.type === 'clear' && <ClearCartDialog onClose={closeDialog} />}
      {dialog?.type === 'quantity' && editedLine && (
        <QuantityDialog line={editedLine} typedQty={dialog.typedQty} onClose={closeDialog} />
      )}
      {dialog?.type === 'code' && <CodeDialog onClose={closeDialog} />}
      {dialog?.type === 'weight' && editedLine?.details?.weight && (
        <ChangeWeightDialog
          line={editedLine}
          weight={editedLine.details.weight}
          onClose={closeDialog}
        />
      )}
      {/* One at a time, so that a scan puts no other dialog over a half-typed weight or price. */}
      {lineEntryRequest && <LineEntryDialog key={lineEntryRequest.id} request={lineEntryRequest} />}
      {!lineEntryRequest && productChoice && <ProductChoiceDialog choice={productChoice} />}
      {!lineEntryRequest && !productChoice && <AgeCheckDialog />}
    </>
  );
}
