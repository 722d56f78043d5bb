import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import type { HeldCart } from '../../domain/cart/cart';
import { isDelivered } from '../../domain/receipt/delivery';
import { useAppDispatch, useAppSelector } from '../../hooks/app/reduxHooks';
import { useAsyncAction } from '../../hooks/app/useAsyncAction';
import { selectHasPrinter } from '../../store/selectors/printerSelectors';
import { printHeldOrderSlip } from '../../store/thunks/printing/printThunks';
import { sizes } from '../../theme';
import { SUCCESS } from '../../utils/result';
import { formatDeliveryTitle, PRINT_FAILURE_TEXT } from '../status/printFailureText';
import { showDeliveryToast } from '../status/showDeliveryToast';
import { IconButton } from '../ui/IconButton';
import { showToast } from '../ui/showToast';

interface PrintSlipButtonProps {
  cart: HeldCart;
  title: string;
  disabled: boolean;
}

/** Prints one slip at a time. Renders nothing without a printer. */
export function PrintSlipButton({
  cart,
  title,
  disabled,
}: PrintSlipButtonProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const hasPrinter = useAppSelector(selectHasPrinter);
  const job = useAsyncAction(async () => {
    const { document, printerStatus } = await dispatch(printHeldOrderSlip(cart));
    if (isDelivered(document)) {
      showDeliveryToast('Slip', document);
    } else {
      showToast({
        tone: 'error',
        message: `${formatDeliveryTitle('Slip', document)}. ${PRINT_FAILURE_TEXT[printerStatus]}`,
      });
    }
    return SUCCESS;
  });

  return hasPrinter ? (
    <IconButton
      icon={Printer}
      iconSize={sizes.iconSmall}
      color="textSecondary"
      label={`Print slip for ${title}`}
      disabled={disabled || job.isBusy}
      onPress={job.runAction}
    />
  ) : null;
}
